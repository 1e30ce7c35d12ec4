import {StyleSheet} from 'react-native';
import {RADII, RIDE_COLORS} from '../../constants/theme';
import {TouchTarget} from '../TouchTarget';
import {RideText} from './RideText';

export const TopBarChip = ({
  label,
  isInverted,
  children,
  ...pressableProps
}) => (
  <TouchTarget
    aria-label={label}
    style={[styles.chip, isInverted && styles.inverted]}
    {...pressableProps}
  >
    {children}
    <RideText
      variant="compact"
      color={isInverted ? RIDE_COLORS.onStatus : RIDE_COLORS.figure}
    >
      {label}
    </RideText>
  </TouchTarget>
);

const styles = StyleSheet.create({
  chip: {
    width: 90,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.pill,
    backgroundColor: RIDE_COLORS.tile,
  },
  inverted: {backgroundColor: RIDE_COLORS.figure},
});
