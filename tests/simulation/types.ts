import type { ScanResult } from '../../frontend/types/api';

/** A scan as its device showed it, recorded outside the app's and the server's databases. */
export interface ShownScan {
  id: string;
  deviceId: string;
  rawCode: string;
  result: ScanResult;
  scannedAt: string;
}

export interface ServerScan extends ShownScan {
  deviceResult: ScanResult;
  conflict: boolean;
}

/** A ticket as the organizer last saved it. */
export interface SoldTicket {
  code: string;
  ticketTypeId: string;
  holderName: string;
  status: 'valid' | 'void';
}

export interface TicketState extends SoldTicket {
  firstScanAt: string | null;
  firstScanDeviceId: string | null;
}

/** What the actors did. Scans are in the order in which they were shown. */
export interface History {
  shownScans: ShownScan[];
  soldTickets: Map<string, SoldTicket>;
}

/** What the databases hold. */
export interface Snapshot {
  serverScans: ServerScan[];
  serverTickets: TicketState[];
  ticketsByDeviceId: Map<string, TicketState[]>;
}
