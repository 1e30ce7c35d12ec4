import {StyleSheet, View} from 'react-native';
import {RIDE_COLORS} from '../../constants/theme';
import {useReadout} from '../../contexts/RideContext';
import {t} from '../../i18n';
import {formatClockTime, formatDuration} from '../../utils/format';
import {clamp} from '../../utils/numbers';
import {CountdownTrack} from './CountdownTrack';
import {FittedFigure} from './FittedFigure';
import {RideText} from './RideText';

// A smaller circle leaves too little room for the figure, so the dial widens.
const MIN_CIRCLE_DIAMETER = 270;

export const CountdownDial = ({width, height}) => {
  const state = useReadout(readout => readout.state);
  const remainingSec = useReadout(({countdown}) => countdown);
  const totalSec = useReadout(({countdownTotalSec}) => countdownTotalSec);
  const endsAt = useReadout(({countdownEndsAt}) => countdownEndsAt);

  const diameter = Math.min(width, height);
  const isCircle = diameter >= MIN_CIRCLE_DIAMETER;
  const dialSize = {width: isCircle ? diameter : width, height: diameter};

  return (
    <View accessible role="timer" style={[styles.dial, dialSize]}>
      {diameter > 0 && (
        <CountdownTrack
          {...dialSize}
          fraction={clamp(remainingSec / totalSec, 0, 1)}
        />
      )}
      <View style={[styles.content, isCircle && styles.circleContent]}>
        <RideText
          variant={isCircle ? 'title' : 'section'}
          color={RIDE_COLORS.accent}
          isCentered
        >
          {t(`dashboard.countdown.${state}`)}
        </RideText>
        <FittedFigure
          selectText={({countdown}) => formatDuration(countdown)}
          template="0:00"
          textAlign="center"
          testID="countdown"
        />
        <RideText
          variant={isCircle ? 'strong' : 'compact'}
          color={RIDE_COLORS.label}
          isCentered
        >
          {t(state === 'ready' ? 'dashboard.startAt' : 'dashboard.leaveAt', {
            time: formatClockTime(endsAt),
          })}
        </RideText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dial: {margin: 'auto', alignItems: 'center', justifyContent: 'center'},
  content: {width: '80%', height: '74%', gap: 4},
  circleContent: {height: '62%'},
});
