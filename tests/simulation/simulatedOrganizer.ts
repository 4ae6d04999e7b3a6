import type { Faker } from '@faker-js/faker';
import chunk from 'lodash/chunk';
import range from 'lodash/range';

import type { TestEvent } from '../support/serverOrganizer';
import type { OccurrenceCounter } from './occurrences';
import { pollUntil } from './pollUntil';
import type { History, SoldTicket } from './types';

const TICKETS_PER_REQUEST = 1000;
const TICKETS_PER_VIP_TICKET = 10;
/** More than the stream sends as rows, so the server asks each device for a delta instead. */
const BULK_EDIT_TICKET_COUNT = 550;

interface OrganizerOptions {
  event: TestEvent;
  history: History;
  counter: OccurrenceCounter;
  signal: AbortSignal;
}

export type SimulatedOrganizer = ReturnType<typeof createSimulatedOrganizer>;

/** Edits tickets through the organizer API, and writes each saved ticket to `history`. */
export function createSimulatedOrganizer({ event, history, counter, signal }: OrganizerOptions) {
  let listedTicketCount = 0;
  let nameCount = 0;

  const formatListedCode = (index: number) => `TICKET-${index}`;
  const pickListedCode = (random: Faker) =>
    formatListedCode(random.number.int(listedTicketCount - 1));

  function generateName() {
    nameCount += 1;
    return `Holder ${nameCount}`;
  }

  /** The upsert is idempotent, so it is repeated until the server is available. */
  async function saveTickets(tickets: SoldTicket[]) {
    for (const batch of chunk(tickets, TICKETS_PER_REQUEST)) {
      let cause: unknown;
      const trySave = () =>
        event.putTickets(batch).then(
          () => true,
          (error) => ((cause = error), false),
        );
      if (!(await pollUntil(trySave, signal))) throw new Error('The upsert failed', { cause });
      batch.forEach((ticket) => history.soldTickets.set(ticket.code, ticket));
    }
  }

  function buildTicket(code: string, ticketType = event.ticketTypes.general): SoldTicket {
    return { code, ticketTypeId: ticketType.id, holderName: generateName(), status: 'valid' };
  }

  function editTickets(codes: string[], getChanges: () => Partial<SoldTicket>) {
    return saveTickets(
      codes.map((code) => ({ ...history.soldTickets.get(code)!, ...getChanges() })),
    );
  }

  async function listTickets(ticketCount: number) {
    const { general, vip } = event.ticketTypes;
    const tickets = range(listedTicketCount, listedTicketCount + ticketCount).map((index) =>
      buildTicket(formatListedCode(index), index % TICKETS_PER_VIP_TICKET === 0 ? vip : general),
    );
    await saveTickets(tickets);
    listedTicketCount += ticketCount;
  }

  async function renameTickets(codes: string[]) {
    await editTickets(codes, () => ({ holderName: generateName() }));
    counter.addCount('tickets renamed', codes.length);
  }

  return {
    /** Extends the ticket list from which all random picks are made. */
    listTickets,
    pickListedCode,
    renameTickets,

    /** Returns a code that is not sold yet, but is among the next `maxDistance` to be listed. */
    pickUpcomingCode: (random: Faker, maxDistance: number) =>
      formatListedCode(listedTicketCount + random.number.int(maxDistance)),

    /** Sells a ticket that no random pick returns. */
    async sellUnlistedTicket(code: string) {
      await saveTickets([buildTicket(code)]);
      counter.addCount('tickets sold');
    },

    async sellNextTicket() {
      await listTickets(1);
      counter.addCount('tickets sold');
    },

    async voidTicket(code: string) {
      await editTickets([code], () => ({ status: 'void' }));
      counter.addCount('tickets voided');
    },

    renameInBulk(random: Faker) {
      const indexes = random.helpers.arrayElements(
        range(listedTicketCount),
        BULK_EDIT_TICKET_COUNT,
      );
      return renameTickets(indexes.map(formatListedCode));
    },
  };
}
