import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Returns the device object that the entry point passed to App. */
export const useDevice = () => useContext(DeviceContext);
