import {createContext, useContext} from 'react';

export const AppLockedContext = createContext(false);

/** True in the background with a lock set. An overlay keeps its state then, but is not drawn. */
export const PrivacyCoverContext = createContext(false);

export function useIsAppLocked(): boolean {
  return useContext(AppLockedContext);
}
