import type EventEmitter from 'eventemitter3';

import type { ServiceDependencies } from '../types/dependencies';
import type { Pairing } from '../types/pairing';
import type { SyncStatus } from '../types/sync';
import type { Database } from './database/database';

/** An event about stored data is emitted after the commit. */
export type ServiceEvents = EventEmitter<{
  pairingChanged: [pairing: Pairing | null];
  /** This device recorded a scan. */
  scanRecorded: [];
  /** The sync state of stored scans changed. */
  scansUpdated: [];
  /** Tickets arrived from the server. */
  ticketsReceived: [];
  syncStatusChanged: [status: SyncStatus];
}>;

export interface ServiceContext extends ServiceDependencies {
  database: Database;
  events: ServiceEvents;
}
