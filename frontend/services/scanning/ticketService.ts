import sortBy from 'lodash/sortBy';

import {
  SEARCH_MAX_LENGTH,
  SEARCH_MAX_RESULT_COUNT,
  SEARCH_MIN_LENGTH,
} from '../../constants/limits';
import type { Attendance, Ticket, TicketSearchResult } from '../../types/tickets';
import { foldSearchText, splitSearchTerms, truncateText } from '../../utils/text';
import type { ServiceContext } from '../context';
import {
  countTickets,
  findTicketByCode,
  findTicketsByTerms,
  readAttendance,
} from '../database/ticketQueries';

export interface TicketService {
  /** Matches each word of `query` against any part of the holder's name or the code. */
  searchTickets(query: string): Promise<TicketSearchResult>;
  findTicketByCode(code: string): Promise<Ticket | null>;
  countTickets(): Promise<number>;
  readAttendance(): Promise<Attendance>;
}

/** Sorts by name, with the tickets that match only by a part of their code last. */
function sortMatches(tickets: Ticket[], terms: string[]): Ticket[] {
  const foldName = (ticket: Ticket): string => foldSearchText(ticket.holderName ?? '');
  const isCodeMatch = (ticket: Ticket): boolean =>
    terms.some((term) => !foldName(ticket).includes(term));
  return sortBy(tickets, isCodeMatch, foldName, 'code');
}

export function createTicketService({ database }: ServiceContext): TicketService {
  async function searchTickets(query: string): Promise<TicketSearchResult> {
    const trimmedQuery = truncateText(query.trim(), SEARCH_MAX_LENGTH);
    const terms = splitSearchTerms(trimmedQuery);
    if (trimmedQuery.length < SEARCH_MIN_LENGTH || terms.length === 0) {
      return { tickets: [], hasMore: false };
    }

    const tickets = await database.read((connection) =>
      findTicketsByTerms(connection, terms, SEARCH_MAX_RESULT_COUNT + 1),
    );
    return {
      tickets: sortMatches(tickets, terms).slice(0, SEARCH_MAX_RESULT_COUNT),
      hasMore: tickets.length > SEARCH_MAX_RESULT_COUNT,
    };
  }

  return {
    searchTickets,
    findTicketByCode: (code) => database.read((connection) => findTicketByCode(connection, code)),
    countTickets: () => database.read(countTickets),
    readAttendance: () => database.read(readAttendance),
  };
}
