import {StyleSheet} from 'react-native';
import {COLORS, RADII, RIDE_COLORS, SHADOWS, SIZES} from '../constants/theme';
import {TouchTarget} from './TouchTarget';
import {Typography} from './Typography';

const TEXT_COLORS = {
  accent: COLORS.onAccent,
  tinted: COLORS.accent,
  outlined: COLORS.ink,
  danger: COLORS.danger,
  dark: RIDE_COLORS.figure,
};

export const PillButton = ({
  label,
  variant = 'accent',
  isLarge = false,
  style,
  ...pressableProps
}) => (
  <TouchTarget
    aria-label={label}
    style={[styles.button, styles[variant], isLarge && styles.large, style]}
    {...pressableProps}
  >
    <Typography
      variant={isLarge ? 'section' : 'strong'}
      color={TEXT_COLORS[variant]}
      allowFontScaling={!isLarge}
      isCentered
    >
      {label}
    </Typography>
  </TouchTarget>
);

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    justifyContent: 'center',
  },
  large: {minHeight: SIZES.gloveTarget},
  accent: {backgroundColor: COLORS.accent, boxShadow: SHADOWS.accent},
  tinted: {backgroundColor: COLORS.accentTint},
  outlined: {
    backgroundColor: COLORS.surface,
    borderWidth: 1,
    borderColor: COLORS.hairline,
  },
  danger: {backgroundColor: COLORS.dangerTint},
  dark: {backgroundColor: RIDE_COLORS.control},
});
