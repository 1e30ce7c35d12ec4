import {useEffect, useRef, useState} from 'react';
import {useDevices} from '../contexts/DevicesContext';

/**
 * Runs a sensor scan or a wheel source while the component is mounted.
 *
 * @param createReader A stable factory that takes `{bluetooth, clock, onChange}`.
 * @returns {{reading: ?object, restart: () => void}}
 */
export const useSensorReading = createReader => {
  const {appState, bluetooth, clock} = useDevices();
  const [reading, setReading] = useState(null);
  const readerRef = useRef(null);

  useEffect(() => {
    const reader = createReader({
      bluetooth,
      clock,
      onChange: () => setReading(reader.getReading()),
    });
    const stopWatchingAppState = appState.subscribe(isForeground => {
      if (isForeground) {
        reader.start({canPrompt: false});
      }
    });
    readerRef.current = reader;
    reader.start({canPrompt: true});
    return () => {
      stopWatchingAppState();
      reader.stop();
    };
  }, [appState, bluetooth, clock, createReader]);

  return {reading, restart: () => readerRef.current.start({canPrompt: true})};
};
