import EventEmitter from 'eventemitter3';

import type { Event, Gate, ScanUpload, ServerTicket, TicketType } from '../../frontend/types/api';

export interface DeviceRecord {
  id: string;
  code: string;
  gateId: string | null;
  label: string | null;
  /** Null while the code is free. */
  pairing: { token: string; installationId: string | null; pairedAt: string } | null;
}

/** `result` stays the device's own. The stored result of a conflict is ALREADY_USED. */
export interface ScanRecord extends ScanUpload {
  device: DeviceRecord;
  conflict: boolean;
}

export interface EventConfiguration {
  event: Event;
  gates: Gate[];
  ticketTypes: TicketType[];
}

/** Everything that the server holds for one event. */
export interface EventState extends EventConfiguration {
  /** By code, in the order of `updatedAt`. */
  tickets: Map<string, ServerTicket>;
  scans: Map<string, ScanRecord>;
  devices: DeviceRecord[];
  latestChangeMs: number;
  changes: EventEmitter<{ ticketChanged: [ticket: ServerTicket]; deviceReset: [id: string] }>;
}

export function createEventState(configuration: EventConfiguration): EventState {
  return {
    ...configuration,
    tickets: new Map(),
    scans: new Map(),
    devices: [],
    latestChangeMs: 0,
    changes: new EventEmitter(),
  };
}
