import { useEffect, useState } from 'react';

import { StorageFullError } from '../services/database/database';
import { startApp } from '../stores/startApp';
import type { AppContextValue } from './useAppContext';

export type StartupStatus = 'starting' | 'ready' | 'storage_full' | 'failed';

interface AppStartup {
  status: StartupStatus;
  retry(): void;
}

/** Loads the stores and runs sync for as long as the component is mounted. */
export function useAppStartup({ stores, services, dependencies }: AppContextValue): AppStartup {
  const [status, setStatus] = useState<StartupStatus>('starting');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const startup = startApp(stores, services, dependencies).then(
      (stopApp) => {
        setStatus('ready');
        return stopApp;
      },
      (error: unknown) => {
        dependencies.errorReporter.reportError(error);
        setStatus(error instanceof StorageFullError ? 'storage_full' : 'failed');
        return null;
      },
    );
    return () => void startup.then((stopApp) => stopApp?.());
  }, [stores, services, dependencies, retryCount]);

  function retry(): void {
    setStatus('starting');
    setRetryCount((count) => count + 1);
  }

  return { status, retry };
}
