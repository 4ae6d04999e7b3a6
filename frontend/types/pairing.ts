import type { Event, Gate, TicketType } from './api';

export interface Pairing {
  /** Random for each pairing, so that a response to an earlier pairing is never stored. */
  id: string;
  serverUrl: string;
  deviceId: string;
  deviceLabel: string;
  gateId: string | null;
  event: Event;
  gates: Gate[];
  ticketTypes: TicketType[];
  /** Server time minus device time. It is negative when the device clock is fast. */
  serverOffsetMs: number;
  isClockWarningPending: boolean;
  /** The server refused the token, or the token is missing. Scanning continues; sync does not. */
  isRevoked: boolean;
  cursor: string | null;
  serverTicketCount: number | null;
  /** Null until the first download is complete. */
  lastFullSyncAt: string | null;
  lastDeltaSyncAt: string | null;
  lastUploadAt: string | null;
}

export interface PairingInput {
  serverUrl: string;
  code: string;
  label: string;
}

export type PairingFailure =
  | 'code_not_found'
  | 'code_already_paired'
  | 'event_ended'
  | 'event_mismatch'
  | 'rate_limited'
  | 'no_connection'
  /** The address answered, but not as a Gateline server: a wrong address or a captive portal. */
  | 'invalid_response'
  | 'insecure_server'
  | 'server_error'
  | 'storage_full'
  | 'unexpected';
