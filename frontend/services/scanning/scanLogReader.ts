import type { ScanResult } from '../../types/api';
import type { ScanLogPage, StoredScan } from '../../types/scans';
import type { ScanService } from './scanService';

export interface ScanLogReader {
  /** Returns the requested pages as one. Only the pages that are not cached are read. */
  readScans(): Promise<ScanLogPage>;
  /** Makes `readScans` return one page more than it last did. */
  requestNextPage(): void;
  clearCache(): void;
}

export function createScanLogReader(scanService: ScanService, result?: ScanResult): ScanLogReader {
  const pagesByCursor = new Map<number | undefined, ScanLogPage>();
  let requestedPageCount = 1;
  let returnedPageCount = 0;

  async function readScans(): Promise<ScanLogPage> {
    const scans: StoredScan[] = [];
    let hasMore = true;
    let pageCount = 0;
    for (; hasMore && pageCount < requestedPageCount; pageCount += 1) {
      const beforeSequence = scans.at(-1)?.sequence;
      const page =
        pagesByCursor.get(beforeSequence) ??
        (await scanService.readScanLogPage({ result, beforeSequence }));
      pagesByCursor.set(beforeSequence, page);
      scans.push(...page.scans);
      hasMore = page.hasMore;
    }
    returnedPageCount = pageCount;
    return { scans, hasMore };
  }

  function requestNextPage(): void {
    requestedPageCount = returnedPageCount + 1;
  }

  return { readScans, requestNextPage, clearCache: () => pagesByCursor.clear() };
}
