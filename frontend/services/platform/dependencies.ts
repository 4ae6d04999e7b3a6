import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Dependencies, ServiceDependencies } from '../../types/dependencies';
import { systemClock } from '../../utils/systemClock';
import { appLifecycle } from './appLifecycle';
import { readBuildConfig } from './buildConfig';
import { camera } from './camera';
import { createConnectivity } from './connectivity';
import { openDatabase } from './database';
import { deviceInformation } from './deviceInformation';
import { createErrorReporter } from './errorReporter';
import { createFeedback } from './feedback';
import { hashSha256 } from './hashing';
import { createKeepAwake } from './keepAwake';
import { secureStorage } from './secureStorage';

export function createServiceDependencies(): ServiceDependencies {
  const { sentryDsn, ...config } = readBuildConfig();
  return {
    errorReporter: createErrorReporter(sentryDsn, deviceInformation.appVersion),
    config,
    openDatabase,
    // Expo installs expo/fetch as the global, which streams response bodies.
    fetch: (request, init) => fetch(request, init),
    clock: systemClock,
    secureStorage,
    keyValueStorage: AsyncStorage,
    hashSha256,
    connectivity: createConnectivity(),
    appLifecycle,
    deviceInformation,
  };
}

/** Adds the adapters that only the screens need. It loads the tones. */
export function createAppDependencies(serviceDependencies: ServiceDependencies): Dependencies {
  return {
    ...serviceDependencies,
    camera,
    feedback: createFeedback(serviceDependencies.errorReporter),
    keepAwake: createKeepAwake(serviceDependencies.errorReporter),
  };
}
