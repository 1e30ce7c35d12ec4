import {createContext, useContext} from 'react';

const DevicesContext = createContext(null);

export const DevicesProvider = DevicesContext.Provider;

/** The devices that the entry point gave to App. */
export const useDevices = () => useContext(DevicesContext);
