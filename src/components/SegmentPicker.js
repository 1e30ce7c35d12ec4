import {StyleSheet, View} from 'react-native';
import {COLORS, RADII} from '../constants/theme';
import {TouchTarget} from './TouchTarget';
import {Typography} from './Typography';

export const SegmentPicker = ({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}) => (
  <View role="radiogroup" aria-label={label} style={styles.track}>
    {options.map(option => (
      <TouchTarget
        key={option}
        role="radio"
        aria-label={getOptionLabel(option)}
        aria-checked={option === value}
        onPress={() => onChange(option)}
        style={[styles.segment, option === value && styles.selected]}
      >
        <Typography
          variant="compact"
          color={option === value ? COLORS.onAccent : COLORS.ink}
        >
          {getOptionLabel(option)}
        </Typography>
      </TouchTarget>
    ))}
  </View>
);

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 4,
    borderRadius: 26,
    backgroundColor: COLORS.track,
  },
  segment: {
    flexGrow: 1,
    minWidth: 56,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: {backgroundColor: COLORS.accent},
});
