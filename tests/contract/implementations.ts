import { randomBytes } from 'node:crypto';

import getPort from 'get-port';

import { addDevice, resetDevice } from '../../dev/memoryServer/devices';
import { createEventState, type EventState } from '../../dev/memoryServer/eventState';
import { startMemoryServer } from '../../dev/memoryServer/server';
import { saveTicket } from '../../dev/memoryServer/tickets';
import { HOUR_MS } from '../../frontend/constants/timing';
import { formatTimestamp } from '../../frontend/utils/timestamps';
import { startTestServer } from '../support/server';
import { getResponseData, type TicketInput } from '../support/serverOrganizer';

/** The organizer's actions, which the in-memory server offers as functions instead of routes. */
export interface ContractEvent {
  id: string;
  putTickets(tickets: TicketInput[]): Promise<void>;
  createDevice(): Promise<{ id: string; code: string }>;
  resetDevice(deviceId: string): Promise<unknown>;
  endEvent(): Promise<unknown>;
}

export interface Implementation {
  url: string;
  createEvent(): Promise<ContractEvent>;
  stop(): Promise<void>;
}

export async function startRealImplementation(): Promise<Implementation> {
  const { url, organizer, stop } = await startTestServer();
  const { client } = organizer;

  async function createEvent(): Promise<ContractEvent> {
    const event = await organizer.createEvent();
    return {
      ...event,
      resetDevice: (deviceId) =>
        getResponseData(
          client.POST('/organizer/devices/{device_id}/reset', {
            params: { path: { device_id: deviceId } },
          }),
        ),
      endEvent: () =>
        getResponseData(
          client.PATCH('/organizer/events/{event_id}', {
            params: { path: { event_id: event.id } },
            body: { status: 'ended' },
          }),
        ),
    };
  }

  return { url, createEvent, stop };
}

function createEmptyEventState() {
  const eventId = `evt_${randomBytes(6).toString('hex')}`;
  return createEventState({
    event: {
      id: eventId,
      name: 'Contract event',
      startsAt: formatTimestamp(Date.now() - HOUR_MS),
      endsAt: formatTimestamp(Date.now() + HOUR_MS),
      pinHash: 'hash',
      pinSalt: 'salt',
      status: 'live',
    },
    gates: [{ id: 'north', eventId, name: 'North Gate', ticketTypeIds: ['general'] }],
    ticketTypes: [{ id: 'general', eventId, name: 'General', colour: '#20C7FF' }],
  });
}

export async function startMemoryImplementation(): Promise<Implementation> {
  const states: EventState[] = [];
  const server = await startMemoryServer({ port: await getPort({ host: '127.0.0.1' }), states });

  async function createEvent(): Promise<ContractEvent> {
    const state = createEmptyEventState();
    states.push(state);
    return {
      id: state.event.id,
      async putTickets(tickets) {
        const defaults = { ticketTypeId: 'general', holderName: null, status: 'valid' } as const;
        tickets.forEach((ticket) => saveTicket(state, { ...defaults, ...ticket }));
      },
      createDevice: async () =>
        addDevice(state, randomBytes(4).toString('hex').toUpperCase(), 'north'),
      resetDevice: async (deviceId) =>
        resetDevice({ state, device: state.devices.find(({ id }) => id === deviceId)! }),
      endEvent: async () => (state.event.status = 'ended'),
    };
  }

  return { ...server, createEvent };
}
