import {useEffect, useRef, useState} from 'react';
import {AccessibilityInfo, Animated, StyleSheet, View} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {COLORS, RADII, RIDE_COLORS} from '../constants/theme';
import {useIsInitialRender} from '../hooks/useIsInitialRender';
import {Typography} from './Typography';

const DEFAULT_DURATION_MS = 6000;
const SLIDE_MS = 200;

const Toast = ({title, actionLabel, rideHeight}) => {
  const isRide = rideHeight !== undefined;
  const textProps = {
    variant: isRide ? 'section' : 'strong',
    allowFontScaling: !isRide,
  };
  return (
    <View
      testID="toast"
      style={[
        styles.toast,
        isRide && [styles.rideToast, {minHeight: rideHeight}],
      ]}
    >
      <Typography
        {...textProps}
        color={isRide ? COLORS.ink : COLORS.onAccent}
        isCentered={!actionLabel}
        style={styles.title}
      >
        {title}
      </Typography>
      {actionLabel && (
        <Typography
          {...textProps}
          color={isRide ? COLORS.accent : RIDE_COLORS.accent}
        >
          {actionLabel}
        </Typography>
      )}
    </View>
  );
};

// The notifier slides from the top; this mirrors it to slide from the bottom.
const getContainerStyle = translateY => ({
  ...styles.container,
  transform: [{translateY: Animated.multiply(translateY, -1)}],
});

/**
 * Shows each new `toast` at the bottom of the parent view.
 *
 * @param {?{message, action, durationMs}} toast A tap anywhere runs `action`.
 * @param {?number} rideHeight Selects the dashboard's look, at this height.
 */
export const ToastHost = ({toast, rideHeight}) => {
  const notifierRef = useRef(null);
  const isInitialRender = useIsInitialRender();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      notifierRef.current.showNotification({
        title: toast.message,
        duration: toast.durationMs ?? DEFAULT_DURATION_MS,
        componentProps: {actionLabel: toast.action?.label},
        onPress: toast.action?.onPress,
      });
    } else {
      notifierRef.current?.clearQueue(true);
    }
  }, [toast]);

  if (isInitialRender && !toast) {
    return null;
  }

  // The notifier keeps a hidden toast mounted off screen.
  return (
    <View aria-hidden={!isShown} style={styles.host}>
      <NotifierRoot
        ref={notifierRef}
        omitGlobalMethodsHookup
        Component={Toast}
        componentProps={{rideHeight}}
        animationDuration={rideHeight === undefined ? SLIDE_MS : 0}
        swipeEnabled={false}
        containerStyle={getContainerStyle}
        onShown={() => setIsShown(true)}
        onHidden={() => setIsShown(false)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  container: {position: 'absolute', top: 'auto', bottom: 0},
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    margin: 12,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.card,
    backgroundColor: COLORS.ink,
  },
  rideToast: {margin: 0, backgroundColor: COLORS.surface},
  title: {flex: 1},
});
