import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RIDE_COLORS} from '../../constants/theme';
import {useReadout} from '../../contexts/RideContext';

export const WARNING_BORDER_WIDTH = 9;

// Two flashes a second, under the photosensitivity limit of three.
const FADE_MS = 250;
const ROUNDED_SCREEN_RADIUS = 46;

const LitBorder = () => {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isFlashing =
    useReadout(({isWarningFlashing}) => isWarningFlashing) && !isMotionReduced;
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      isFlashing ? withRepeat(withTiming(0, {duration: FADE_MS}), -1, true) : 1,
    );
  }, [isFlashing, opacity]);

  // A screen with a cutout also has rounded corners.
  const hasCutout = insets.top + insets.left + insets.right > 0;
  return (
    <Animated.View
      testID="warning-border"
      style={[styles.border, hasCutout && styles.rounded, opacityStyle]}
    />
  );
};

export const WarningBorder = () =>
  useReadout(({warning}) => warning) && <LitBorder />;

const styles = StyleSheet.create({
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: WARNING_BORDER_WIDTH,
    borderColor: RIDE_COLORS.warning,
    pointerEvents: 'none',
  },
  rounded: {borderRadius: ROUNDED_SCREEN_RADIUS},
});
