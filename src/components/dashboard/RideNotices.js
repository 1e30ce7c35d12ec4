import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevices} from '../../contexts/DevicesContext';
import {useRide} from '../../contexts/RideContext';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {ToastHost} from '../ToastHost';

const DURATIONS_MS = {mileageChanged: 1500, checkRecorded: 8000};

/** Gives each notice of the ride a haptic tick and a toast over `children`. */
export const RideNotices = ({style, children}) => {
  const {t} = useTranslation();
  const {haptics} = useDevices();
  const {readout, subscribeToNotices} = useRide();
  const [{height}, handleLayout] = useLayoutSize();
  const toastRef = useRef(null);

  useEffect(
    () =>
      subscribeToNotices(({type, breakType, miles, undo}) => {
        const {loop, mileage} = readout.getValue();
        haptics.playTick();
        toastRef.current.showToast({
          message: t(`notices.${type}`, {
            context: breakType,
            loopNumber: loop + 1,
            mileage,
            miles,
          }),
          action: undo && {label: t('common.undo'), onPress: undo},
          durationMs: DURATIONS_MS[type],
        });
      }),
    [haptics, readout, subscribeToNotices, t],
  );

  return (
    <View onLayout={handleLayout} style={style}>
      {children}
      <ToastHost ref={toastRef} rideHeight={height} />
    </View>
  );
};
