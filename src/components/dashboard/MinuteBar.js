import {StyleSheet, View} from 'react-native';
import {RADII, RIDE_COLORS} from '../../constants/theme';
import {SECONDS_PER_MINUTE} from '../../constants/units';
import {useReadout} from '../../contexts/RideContext';
import {clamp} from '../../utils/numbers';

// The bar spans the rider's minute and this margin on each side of it.
const MARGIN_SEC = 30;
const SPAN_SEC = SECONDS_PER_MINUTE + 2 * MARGIN_SEC;
const MARKER_SIZE = 22;

const selectMarkerPercent = ({deltaSec}) =>
  clamp((deltaSec + MARGIN_SEC) / SPAN_SEC, 0, 1) * 100;

/** Shows where the rider is within their minute. */
export const MinuteBar = () => {
  const markerPercent = useReadout(selectMarkerPercent);
  return (
    <View style={styles.bar}>
      <View style={[styles.segment, styles.margin]} />
      <View style={[styles.segment, styles.minute]} />
      <View style={[styles.segment, styles.margin]} />
      <View style={[styles.marker, {left: `${markerPercent}%`}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: MARKER_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    marginHorizontal: MARKER_SIZE / 4,
  },
  segment: {
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: RIDE_COLORS.onStatus,
  },
  margin: {flex: MARGIN_SEC, opacity: 0.22},
  minute: {flex: SECONDS_PER_MINUTE},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 4,
    borderColor: RIDE_COLORS.onStatus,
    backgroundColor: RIDE_COLORS.figure,
  },
});
