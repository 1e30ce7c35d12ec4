import {StyleSheet, View} from 'react-native';
import {ForwardIcon} from '../../assets/icons/strokeIcons';
import {COLORS} from '../../constants/theme';
import {t} from '../../i18n';
import {ActionRow} from '../ActionRow';
import {SurfaceCard} from '../SurfaceCard';

// The lowest RSSI, in dBm, that fills each bar.
const BAR_THRESHOLDS = [-Infinity, -88, -76, -64];

export const SensorRow = ({sensor: {name, rssi}, onPress}) => {
  const barCount = BAR_THRESHOLDS.filter(threshold => rssi >= threshold).length;

  const bars = (
    <View style={styles.bars}>
      {BAR_THRESHOLDS.map((threshold, index) => (
        <View
          key={threshold}
          style={[
            styles.bar,
            index < barCount && styles.filled,
            {height: 8 + index * 6},
          ]}
        />
      ))}
    </View>
  );

  return (
    <SurfaceCard>
      <ActionRow
        title={name ?? t('pairing.unnamed')}
        hint={t('pairing.signal', {
          strength: t(`pairing.strength.${barCount}`),
          rssi,
        })}
        leading={bars}
        trailing={<ForwardIcon size={20} color={COLORS.muted} />}
        onPress={onPress}
      />
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  bars: {flexDirection: 'row', alignItems: 'flex-end', gap: 3},
  bar: {width: 5, borderRadius: 2, backgroundColor: COLORS.hairline},
  filled: {backgroundColor: COLORS.accent},
});
