import { useEffect, useState } from 'react';

import { useAppContext } from './useAppContext';

export function useIsForeground(): boolean {
  const { appLifecycle } = useAppContext().dependencies;
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => appLifecycle.subscribe(setIsForeground), [appLifecycle]);
  return isForeground;
}
