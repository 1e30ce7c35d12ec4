import {StyleSheet, View} from 'react-native';
import {RADII, RIDE_COLORS, STATUS_COLORS} from '../../constants/theme';
import {useReadout} from '../../contexts/RideContext';
import {t} from '../../i18n';
import {formatStatusSeconds} from '../../utils/format';
import {FittedFigure} from './FittedFigure';
import {MinuteBar} from './MinuteBar';
import {RideText} from './RideText';

const GO_SCALE = 1.25;

// Barlow's capitals sit 0.05 em below the middle of their line.
const getCapitalsStyle = fontSize => ({
  fontSize,
  lineHeight: fontSize * 1.2,
  top: -fontSize * 0.05,
});

export const StatusTile = ({width, height}) => {
  const status = useReadout(readout => readout.status);
  const canGo = useReadout(({go}) => go);
  const isMileageHeld = useReadout(({signal}) => signal === 'none');

  const fontSize = Math.max(
    20,
    Math.round(Math.min(width * 0.125, height * 0.15)),
  );

  return (
    <View
      accessible
      testID="status-tile"
      style={[
        styles.tile,
        {backgroundColor: STATUS_COLORS[status], gap: fontSize / 5},
      ]}
    >
      <View
        style={[
          styles.heading,
          {height: getCapitalsStyle(fontSize * GO_SCALE).lineHeight},
        ]}
      >
        <RideText
          variant="title"
          color={RIDE_COLORS.onStatus}
          testID="status"
          style={getCapitalsStyle(fontSize)}
        >
          {t(`dashboard.status.${status}`)}
        </RideText>
        {canGo && (
          <View style={[styles.goBadge, {paddingHorizontal: fontSize * 0.6}]}>
            <RideText
              variant="title"
              style={getCapitalsStyle(fontSize * GO_SCALE)}
            >
              {t('dashboard.go')}
            </RideText>
          </View>
        )}
      </View>
      <FittedFigure
        selectText={formatStatusSeconds}
        template="+00"
        color={RIDE_COLORS.onStatus}
        textAlign="center"
        testID="status-seconds"
      />
      {isMileageHeld ? (
        <View style={styles.heldBadge}>
          <RideText variant="label" isCentered>
            {t('dashboard.heldMileage')}
          </RideText>
        </View>
      ) : (
        <MinuteBar />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.sheet,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  goBadge: {borderRadius: RADII.pill, backgroundColor: RIDE_COLORS.onStatus},
  heldBadge: {
    height: 22,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: RIDE_COLORS.onStatus,
  },
});
