import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useRide} from '../../contexts/RideContext';

// A gloved tap on a shaking handlebar slides a little, and must stay a tap.
const ACTIVATION_DISTANCE = 24;
const MIN_SWIPE_DISTANCE = 30;

/** Turns each horizontal swipe over `children` into one mileage adjustment. */
export const SwipeArea = ({style, children}) => {
  const {swipeMileage} = useRide();
  const gesture = usePanGesture({
    testID: 'mileage-swipe',
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: ({canceled, translationX, translationY}) => {
      const isSwipe =
        Math.abs(translationX) >=
        Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (isSwipe && !canceled) {
        swipeMileage(Math.sign(translationX));
      }
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={style}>{children}</View>
    </GestureDetector>
  );
};
