import {StyleSheet, View} from 'react-native';
import {RIDE_COLORS} from '../../constants/theme';
import {useReadout} from '../../contexts/RideContext';
import {formatClockTime} from '../../utils/format';
import {EndRideButton} from './EndRideButton';
import {RideText} from './RideText';
import {SourceIndicator} from './SourceIndicator';

const RideClock = () => {
  const text = useReadout(({clockNow}) => formatClockTime(clockNow));
  return (
    <RideText
      variant="figure"
      color={RIDE_COLORS.label}
      testID="clock"
      style={styles.clock}
    >
      {text}
    </RideText>
  );
};

export const RideTopBar = () => (
  <View style={styles.bar}>
    <SourceIndicator />
    <RideClock />
    <EndRideButton />
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  clock: {fontSize: 20},
});
