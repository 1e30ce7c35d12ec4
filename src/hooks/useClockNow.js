import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {MS_PER_SECOND} from '../constants/units';
import {useDevices} from '../contexts/DevicesContext';
import {useSettings} from '../contexts/ServicesContext';
import {applyClockOffset} from '../timing/keyClock';

/** The app's clock, updated on each of its seconds while the screen is focused. */
export const useClockNow = () => {
  const {clock} = useDevices();
  const {clockOffsetSec} = useSettings();
  const [deviceTime, setDeviceTime] = useState(clock.now);

  useFocusEffect(
    useCallback(() => {
      let timer;
      const updateTime = () => {
        const now = clock.now();
        const msIntoSecond =
          applyClockOffset(now, clockOffsetSec) % MS_PER_SECOND;
        setDeviceTime(now);
        timer = clock.setTimeout(updateTime, MS_PER_SECOND - msIntoSecond);
      };
      updateTime();
      return () => clock.clearTimeout(timer);
    }, [clock, clockOffsetSec]),
  );

  return applyClockOffset(deviceTime, clockOffsetSec);
};
