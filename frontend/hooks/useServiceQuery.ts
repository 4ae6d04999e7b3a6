import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { QUERY_REFRESH_INTERVAL_MS } from '../constants/timing';
import type { ServiceEvents } from '../services/context';
import { coalesceCalls } from '../utils/coalesceCalls';
import { throttleCalls } from '../utils/throttleCalls';
import { useAppContext } from './useAppContext';

export type ServiceEventName = Parameters<ServiceEvents['on']>[0];

export interface ServiceQuery<Data> {
  /** Undefined while the first read runs, and after a failure. */
  data: Data | undefined;
  hasFailed: boolean;
  reload(): void;
}

interface QueryResult<Data> {
  read(): Promise<Data>;
  data?: Data;
  hasFailed: boolean;
}

/**
 * Calls `read` when the screen gains focus, and again after each of `eventNames`. Both arguments
 * must be stable: a new `read` is a new query, which never returns the data of an earlier one.
 */
export function useServiceQuery<Data>(
  read: () => Promise<Data>,
  eventNames: ServiceEventName[],
): ServiceQuery<Data> {
  const { services, dependencies } = useAppContext();
  const { clock, errorReporter } = dependencies;
  const [result, setResult] = useState<QueryResult<Data> | null>(null);
  const loadRef = useRef<() => void>(null);

  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;

      const load = coalesceCalls(async () => {
        try {
          const data = await read();
          if (isCurrent) setResult({ read, data, hasFailed: false });
        } catch (error) {
          errorReporter.reportError(error);
          if (isCurrent) setResult({ read, hasFailed: true });
        }
      });
      loadRef.current = load;

      // At a busy event tickets change many times a second, and a read can cover all of them.
      const refresh = throttleCalls(clock, QUERY_REFRESH_INTERVAL_MS, load);
      eventNames.forEach((name) => services.events.on(name, refresh.call));
      void load();
      return () => {
        isCurrent = false;
        refresh.cancel();
        eventNames.forEach((name) => services.events.off(name, refresh.call));
      };
    }, [clock, errorReporter, eventNames, read, services]),
  );

  const currentResult = result?.read === read ? result : null;
  return {
    data: currentResult?.data,
    hasFailed: currentResult?.hasFailed ?? false,
    reload: () => loadRef.current?.(),
  };
}
