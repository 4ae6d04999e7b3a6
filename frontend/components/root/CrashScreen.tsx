import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { useAppContext } from '../../hooks/useAppContext';
import { FailureScreen } from './FailureScreen';

/** Replaces the screens after a rendering error. Sync keeps running behind it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { dependencies, stores } = useAppContext();
  useEffect(() => dependencies.errorReporter.reportError(error), [dependencies, error]);

  // The result overlay or an admin screen may be what threw, so recovery starts without them.
  function recoverApp(): void {
    stores.scanner.getState().resetScanner();
    stores.admin.getState().lockAdmin();
    void retry();
  }

  return (
    <FailureScreen
      title="Something went wrong"
      message="Every scan on this device is safe. Try again to carry on."
      onRetry={recoverApp}
    />
  );
}
