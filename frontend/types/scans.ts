import type { BypassReason, ScanResult } from './api';
import type { Ticket } from './tickets';

export type SyncState = 'pending' | 'synced' | 'failed';

export interface Scan {
  id: string;
  gateId: string;
  ticketId: string | null;
  ticketTypeId: string | null;
  rawCode: string;
  /** The result that this device showed. A conflict that the server finds does not change it. */
  result: ScanResult;
  bypassReason: BypassReason | null;
  bypassNote: string | null;
  scannedAt: string;
}

export interface StoredScan extends Scan {
  /** Increases with each scan, whatever the device clock does. */
  sequence: number;
  syncState: SyncState;
  /** The server's reason, when it rejected the scan. */
  syncError: string | null;
}

export interface ScanOutcome {
  scan: Scan;
  /** The ticket as it was before this scan, or null for an unknown code. */
  ticket: Ticket | null;
}

export interface BypassInput {
  code: string;
  reason: BypassReason;
  note: string;
}

export interface ScanCounts {
  totalCount: number;
  /** This device's admissions, bypasses included. */
  admittedCount: number;
  pendingCount: number;
  failedCount: number;
  syncedCount: number;
  /** Pending and failed scans. */
  unsyncedCount: number;
}

export interface ScanLogQuery {
  result?: ScanResult;
  /** The `sequence` of the last scan of the previous page. */
  beforeSequence?: number;
}

export interface ScanLogPage {
  scans: StoredScan[];
  hasMore: boolean;
}
