import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {COLORS} from '../../constants/theme';
import {t} from '../../i18n';
import {Typography} from '../Typography';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 90;

/**
 * Calls `onDelete` after a swipe to the left. Unlike a Swipeable it has no open
 * state, so a list can recycle it.
 */
export const SwipeToDelete = ({onDelete, children}) => {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const finishSwipe = () => {
    translateX.setValue(0);
    setIsSwiping(false);
  };

  const gesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setIsSwiping(true),
    onUpdate: ({translationX}) =>
      translateX.setValue(Math.min(0, translationX)),
    onDeactivate: ({canceled, translationX}) => {
      if (translationX <= -DELETE_DISTANCE && !canceled) {
        finishSwipe();
        onDelete();
      } else {
        Animated.timing(translateX, {
          toValue: 0,
          duration: 150,
          useNativeDriver: true,
        }).start(finishSwipe);
      }
    },
  });

  return (
    <>
      {isSwiping && (
        <View style={styles.background}>
          <Typography variant="strong" color={COLORS.onAccent}>
            {t('sheetEditor.deleteLine')}
          </Typography>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.foreground, {transform: [{translateX}]}]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </>
  );
};

const styles = StyleSheet.create({
  foreground: {backgroundColor: COLORS.surface},
  background: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 20,
    backgroundColor: COLORS.danger,
  },
});
