import * as Sentry from '@sentry/react-native';

import type { ErrorReporter } from '../../types/dependencies';
import { pickAllowedFields, removeNonBundleFrames } from './errorAllowList';

/** Reports handled and unhandled errors to Sentry. When `dsn` is null, nothing is sent. */
export function createErrorReporter(dsn: string | null, appVersion: string): ErrorReporter {
  if (dsn === null) return { reportError: () => {} };

  Sentry.init({
    dsn,
    release: `gateline@${appVersion}`,
    // The native SDKs skip beforeSend, and store events on the device while it is offline.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: [
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      // This precedes the rewrite, which gives every frame the bundle's filename.
      { name: 'RemoveNonBundleFrames', processEvent: removeNonBundleFrames },
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend: pickAllowedFields,
  });

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
