import { createContext, useContext } from 'react';

import type { Services } from '../services/createServices';
import type { Stores } from '../stores/createStores';
import type { Dependencies } from '../types/dependencies';

export interface AppContextValue {
  dependencies: Dependencies;
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext was called outside AppContext');
  return value;
}
