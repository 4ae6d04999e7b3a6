import { useEffect, useMemo } from 'react';

import { createScanLogReader } from '../services/scanning/scanLogReader';
import type { ScanResult } from '../types/api';
import type { ScanLogPage } from '../types/scans';
import { useAppContext } from './useAppContext';
import { useServiceQuery, type ServiceEventName, type ServiceQuery } from './useServiceQuery';

const SCAN_CHANGE_EVENTS: ServiceEventName[] = ['scanRecorded', 'scansUpdated'];

/** This device's scans, newest first, with all results or only `result`. */
export function useScanLog(result?: ScanResult): ServiceQuery<ScanLogPage> & { loadMore(): void } {
  const { scans, events } = useAppContext().services;
  const reader = useMemo(() => createScanLogReader(scans, result), [scans, result]);

  useEffect(() => {
    SCAN_CHANGE_EVENTS.forEach((name) => events.on(name, reader.clearCache));
    return () => SCAN_CHANGE_EVENTS.forEach((name) => events.off(name, reader.clearCache));
  }, [events, reader]);

  const query = useServiceQuery(reader.readScans, SCAN_CHANGE_EVENTS);

  function loadMore(): void {
    if (!query.data?.hasMore) return;
    reader.requestNextPage();
    query.reload();
  }

  return { ...query, loadMore };
}
