import {Pressable, StyleSheet} from 'react-native';
import {SIZES} from '../constants/theme';

/** A Pressable with the minimum touch size and pressed feedback. */
export const TouchTarget = ({style, ...pressableProps}) => (
  <Pressable
    accessibilityRole="button"
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: {minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget},
  pressed: {opacity: 0.7},
});
