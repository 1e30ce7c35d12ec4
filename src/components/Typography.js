import {StyleSheet, Text} from 'react-native';
import {TEXT_STYLES} from '../constants/theme';

// Text that is already large grows less with the system's text size.
const MAX_FONT_SCALES = {title: 1.25, figure: 1.25, section: 1.5, label: 1.3};
const DEFAULT_MAX_FONT_SCALE = 2;

/** @param {keyof TEXT_STYLES} variant */
export const Typography = ({
  variant,
  color,
  isCentered,
  style,
  ...textProps
}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
    style={[
      styles[variant],
      color && {color},
      isCentered && styles.centered,
      style,
    ]}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  centered: {textAlign: 'center'},
});
