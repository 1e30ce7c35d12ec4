import {StyleSheet} from 'react-native';
import {COLORS, RADII} from '../constants/theme';
import {TouchTarget} from './TouchTarget';

export const RoundButton = ({
  Icon,
  label,
  color,
  backgroundColor = COLORS.track,
  disabled,
  onPress,
}) => (
  <TouchTarget
    aria-label={label}
    disabled={disabled}
    onPress={onPress}
    style={[styles.button, {backgroundColor}, disabled && styles.disabled]}
  >
    <Icon color={color} />
  </TouchTarget>
);

const styles = StyleSheet.create({
  button: {
    width: 48,
    height: 48,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.35},
});
