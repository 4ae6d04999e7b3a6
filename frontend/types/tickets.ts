import type { ServerTicket } from './api';

export type Ticket = Omit<ServerTicket, 'eventId'>;

export interface TicketSearchResult {
  tickets: Ticket[];
  /** More tickets match than `tickets` holds. */
  hasMore: boolean;
}

export interface AttendanceCounts {
  ticketCount: number;
  checkedInCount: number;
}

/** Attendance over all gates, as far as this device knows it. Void tickets are not counted. */
export interface Attendance extends AttendanceCounts {
  byTicketType: (AttendanceCounts & { ticketTypeId: string })[];
  /** In time order, without the minutes in which nobody arrived. */
  arrivalsByMinute: { minute: string; arrivalCount: number }[];
}
