import {getEnv} from 'mobx-state-tree';
import {createContext, useContext} from 'react';

export const StoreContext = createContext(null);

export function useStore() {
  return useContext(StoreContext);
}

/** Returns the services that the entry point handed in. */
export function useServices() {
  return getEnv(useStore());
}
