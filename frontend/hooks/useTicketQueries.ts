import { useCallback } from 'react';

import type { Attendance, TicketSearchResult } from '../types/tickets';
import { useAppContext } from './useAppContext';
import { useServiceQuery, type ServiceEventName, type ServiceQuery } from './useServiceQuery';

const TICKET_CHANGE_EVENTS: ServiceEventName[] = ['scanRecorded', 'ticketsReceived'];

export function useTicketSearch(query: string): ServiceQuery<TicketSearchResult> {
  const { tickets } = useAppContext().services;
  const searchTickets = useCallback(() => tickets.searchTickets(query), [tickets, query]);
  return useServiceQuery(searchTickets, TICKET_CHANGE_EVENTS);
}

export function useAttendance(): ServiceQuery<Attendance> {
  return useServiceQuery(useAppContext().services.tickets.readAttendance, TICKET_CHANGE_EVENTS);
}
