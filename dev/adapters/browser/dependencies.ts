import AsyncStorage from '@react-native-async-storage/async-storage';

import { version } from '../../../frontend/package.json';
import { createFeedback } from '../../../frontend/services/platform/feedback';
import { hashSha256 } from '../../../frontend/services/platform/hashing';
import type { Dependencies } from '../../../frontend/types/dependencies';
import { systemClock } from '../../../frontend/utils/systemClock';
import { type ControlStore, subscribeToControl } from '../../preview/controls';
import { createBrowserCamera } from './camera';
import { openBrowserDatabase } from './database';
import { createSwitchableFetch } from './network';

const BATTERY_PERCENT = 82;

/** Uses the phone's own adapters where they run in a browser, and stand-ins elsewhere. */
export function createBrowserDependencies(store: ControlStore): Dependencies {
  const errorReporter = { reportError: (error: unknown) => console.error(error) };

  return {
    config: { defaultServerUrl: store.getState().serverUrl, allowsHttp: true },
    openDatabase: () => openBrowserDatabase(store),
    fetch: createSwitchableFetch(store),
    clock: { ...systemClock, now: () => systemClock.now() + store.getState().clockOffsetMs },
    secureStorage: AsyncStorage,
    keyValueStorage: AsyncStorage,
    hashSha256,
    connectivity: { subscribe: (listener) => subscribeToControl(store, 'hasNetwork', listener) },
    appLifecycle: { subscribe: (listener) => subscribeToControl(store, 'isForeground', listener) },
    deviceInformation: { appVersion: version, getBatteryPercent: async () => BATTERY_PERCENT },
    errorReporter,
    camera: createBrowserCamera(store),
    feedback: createFeedback(errorReporter),
    keepAwake: { activate: () => () => {} },
  };
}
