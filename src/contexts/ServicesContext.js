import {createContext, useContext, useEffect, useState} from 'react';
import {useObservable} from '../hooks/useObservable';
import {createServices} from '../ride/services';
import {useDevices} from './DevicesContext';

const ServicesContext = createContext(null);

export const ServicesProvider = ({children}) => {
  const devices = useDevices();
  const [services] = useState(() => createServices(devices));

  useEffect(() => {
    services.launch();
    return services.shutDown;
  }, [services]);

  return (
    <ServicesContext.Provider value={services}>
      {children}
    </ServicesContext.Provider>
  );
};

export const useServices = () => useContext(ServicesContext);

export const useMutations = () => useServices().mutations;

export const useSheets = () => useObservable(useServices().records.sheets);

export const useSettings = () => useObservable(useServices().records.settings);
