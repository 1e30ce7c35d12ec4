import {createContext, useContext} from 'react';
import {useObservable} from '../hooks/useObservable';

const RideContext = createContext(null);

export const RideProvider = RideContext.Provider;

export const useRide = () => useContext(RideContext);

/** Selects one primitive from the readout, and renders only when it changes. */
export const useReadout = selectValue =>
  useObservable(useRide().readout, selectValue);
