import {startTransition, useEffect, useState} from 'react';
import {View} from 'react-native';
import {useDevices} from '../../contexts/DevicesContext';
import {useRide} from '../../contexts/RideContext';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {t} from '../../i18n';
import {ToastHost} from '../ToastHost';

const DURATIONS_MS = {mileageChanged: 1500, checkRecorded: 8000};

const createToast = ({type, breakType, miles, undo}, {loop, mileage}) => ({
  message: t(`notices.${type}`, {
    context: breakType,
    loopNumber: loop + 1,
    mileage,
    miles,
  }),
  action: undo && {label: t('common.undo'), onPress: undo},
  durationMs: DURATIONS_MS[type],
});

/** Gives each notice of the ride a haptic tick and a toast over `children`. */
export const RideNotices = ({style, children}) => {
  const {haptics} = useDevices();
  const {readout, subscribeToNotices} = useRide();
  const [{height}, handleLayout] = useLayoutSize();
  const [toast, setToast] = useState(null);

  useEffect(
    () =>
      subscribeToNotices(notice => {
        const currentReadout = readout.getValue();
        haptics.playTick();
        // The figures are committed first; the toast follows them.
        startTransition(() =>
          setToast(() => createToast(notice, currentReadout)),
        );
      }),
    [haptics, readout, subscribeToNotices],
  );

  return (
    <View onLayout={handleLayout} style={style}>
      {children}
      <ToastHost toast={toast} rideHeight={height} />
    </View>
  );
};
