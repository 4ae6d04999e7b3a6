import { createHash } from 'node:crypto';

import { version } from '../../../frontend/package.json';
import type { ServiceDependencies } from '../../../frontend/types/dependencies';
import { systemClock } from '../../../frontend/utils/systemClock';
import { createMemoryStorage } from './memoryStorage';
import { createObservableFlag } from './observableFlag';

type Overrides = Partial<ServiceDependencies> & Pick<ServiceDependencies, 'openDatabase'>;

/** Lets the app's services run in Node, as a device that is in the foreground with a network. */
export function createNodeDependencies(overrides: Overrides): ServiceDependencies {
  return {
    config: { defaultServerUrl: null, allowsHttp: true },
    fetch: (request, init) => fetch(request, init),
    clock: systemClock,
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    connectivity: createObservableFlag(true),
    appLifecycle: createObservableFlag(true),
    deviceInformation: { appVersion: version, getBatteryPercent: async () => null },
    errorReporter: { reportError: (error) => console.error(error) },
    ...overrides,
  };
}
