import { useEffect } from 'react';

import { useAppContext } from './useAppContext';

export function useKeepAwake(isEnabled: boolean): void {
  const { keepAwake } = useAppContext().dependencies;
  useEffect(() => (isEnabled ? keepAwake.activate() : undefined), [isEnabled, keepAwake]);
}
