import {useState} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {COLORS, RADII, RIDE_COLORS, SIZES} from '../../constants/theme';
import {useRide} from '../../contexts/RideContext';
import {useHoldHandlers} from '../../hooks/useHoldHandlers';
import {t} from '../../i18n';
import {ConfirmationModal} from '../ConfirmationModal';
import {RideText} from './RideText';

const HOLD_MS = 2000;
// The fill reports progress, so it also runs with reduced motion.
const HOLD_TIMING = {
  duration: HOLD_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export const ZeroButton = () => {
  const {loops, getZeroLoop, zeroMileage} = useRide();
  const [isAsking, setIsAsking] = useState(false);
  const [loop, setLoop] = useState(0);
  const progress = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{scaleX: progress.get()}],
  }));

  const askToZero = () => {
    setLoop(getZeroLoop());
    setIsAsking(true);
  };

  const holdHandlers = useHoldHandlers(HOLD_MS, askToZero);

  const startHold = () => {
    holdHandlers.onPressIn();
    progress.set(withTiming(1, HOLD_TIMING));
  };

  const cancelHold = () => {
    holdHandlers.onPressOut();
    progress.set(0);
  };

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('dashboard.zero')}
        accessibilityActions={[{name: 'activate'}]}
        onAccessibilityAction={askToZero}
        onPressIn={startHold}
        onPressOut={cancelHold}
        style={styles.button}
      >
        <Animated.View style={[styles.fill, fillStyle]} />
        <RideText variant="section">{t('dashboard.zero')}</RideText>
        <RideText variant="hint">{t('dashboard.zeroHint')}</RideText>
      </Pressable>
      <ConfirmationModal
        isVisible={isAsking}
        isDark
        title={
          loops.length > 1
            ? t('dashboard.zeroLoopTitle', {number: loop + 1})
            : t('dashboard.zeroTitle')
        }
        message={t('dashboard.zeroMessage')}
        confirmLabel={t('dashboard.zeroConfirm')}
        onConfirm={() => zeroMileage(loop)}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  button: {
    height: SIZES.gloveTarget,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: RIDE_COLORS.control,
  },
  fill: {
    position: 'absolute',
    inset: 0,
    transformOrigin: 'left',
    backgroundColor: COLORS.accent,
  },
});
