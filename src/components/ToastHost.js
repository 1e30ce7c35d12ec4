import {useImperativeHandle, useRef, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {NotifierRoot} from 'react-native-notifier';
import {COLORS, RADII, RIDE_COLORS} from '../constants/theme';
import {Typography} from './Typography';

const DEFAULT_DURATION_MS = 6000;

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

/**
 * Shows toasts at the bottom of its parent. `ref.showToast` takes
 * `{message, action, durationMs}`; a tap anywhere on the toast runs the action.
 *
 * @param {?number} rideHeight Selects the dashboard's look, at this height.
 */
export const ToastHost = ({ref, rideHeight}) => {
  const notifierRef = useRef(null);
  const [isShown, setIsShown] = useState(false);

  useImperativeHandle(ref, () => ({
    showToast: ({message, action, durationMs = DEFAULT_DURATION_MS}) => {
      AccessibilityInfo.announceForAccessibility(message);
      notifierRef.current.showNotification({
        title: message,
        duration: durationMs,
        componentProps: {actionLabel: action?.label, rideHeight},
        onPress: action?.onPress,
      });
    },
    hideToast: () => notifierRef.current.clearQueue(true),
  }));

  // The notifier keeps a hidden toast mounted off screen.
  return (
    <View aria-hidden={!isShown} style={styles.host}>
      <NotifierRoot
        ref={notifierRef}
        omitGlobalMethodsHookup
        Component={Toast}
        animationDuration={0}
        swipeEnabled={false}
        containerStyle={styles.container}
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
