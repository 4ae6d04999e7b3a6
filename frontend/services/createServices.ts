import EventEmitter from 'eventemitter3';

import type { ServiceDependencies } from '../types/dependencies';
import type { TransportOptions } from './api/transport';
import type { ServiceContext, ServiceEvents } from './context';
import { createDatabase } from './database/database';
import { createPairingService, type PairingService } from './pairing/pairingService';
import { createPinService, type PinService } from './pin/pinService';
import { createScanService, type ScanService } from './scanning/scanService';
import { createTicketService, type TicketService } from './scanning/ticketService';
import { createSettingsService, type SettingsService } from './settings/settingsService';
import { createSessionRunner } from './sync/deviceSession';
import { createStatusTracker } from './sync/statusTracker';
import { createSyncService, type SyncService } from './sync/syncService';

export interface Services {
  events: ServiceEvents;
  pairing: PairingService;
  scans: ScanService;
  tickets: TicketService;
  sync: SyncService;
  settings: SettingsService;
  pin: PinService;
}

/** Call once per process: the screens and the background task share one database connection. */
export function createServices(dependencies: ServiceDependencies): Services {
  const events: ServiceEvents = new EventEmitter();
  const database = createDatabase(dependencies.openDatabase);
  const context: ServiceContext = { ...dependencies, database, events };

  const statusTracker = createStatusTracker(events);
  const transport: TransportOptions = {
    fetch: dependencies.fetch,
    clock: dependencies.clock,
    recordReachability: (isServerReachable) => statusTracker.updateStatus({ isServerReachable }),
  };
  const runWithSession = createSessionRunner(context, transport);

  return {
    events,
    pairing: createPairingService(context, transport),
    scans: createScanService(context),
    tickets: createTicketService(context),
    sync: createSyncService({ ...context, statusTracker, runWithSession }),
    settings: createSettingsService(dependencies),
    pin: createPinService(dependencies),
  };
}
