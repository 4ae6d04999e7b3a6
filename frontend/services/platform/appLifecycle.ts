import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../../types/dependencies';

/** iOS reports 'inactive' under a permission prompt or Control Centre, with the app on screen. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let isForeground = isForegroundStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', (status) => {
      if (isForegroundStatus(status) === isForeground) return;
      isForeground = !isForeground;
      listener(isForeground);
    });
    listener(isForeground);
    return () => subscription.remove();
  },
};
