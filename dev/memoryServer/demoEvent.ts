import { createHash, randomUUID } from 'node:crypto';

import { base, en, Faker } from '@faker-js/faker';
import snakeCase from 'lodash/snakeCase';

import { DEVICE_CODE_LENGTH } from '../../frontend/constants/limits';
import { HOUR_MS } from '../../frontend/constants/timing';
import type { Gate, ScanUpload } from '../../frontend/types/api';
import { formatTimestamp } from '../../frontend/utils/timestamps';
import demo from '../demo/event.json';
import { addDevice, pairDevice } from './devices';
import { createEventState, type EventConfiguration, type EventState } from './eventState';
import { storeScans } from './scans';
import { saveTicket } from './tickets';

// Ids and codes are the same after each start, so a phone can pair again and keep its scans.
const EVENT_ID = 'evt_harbourlight';
const RANDOM_SEED = 1;
const PIN_SALT = 'demo-salt';
const TICKET_CODE_SUFFIX_LENGTH = 16;

const formatTicketTypeId = (name: string): string => `typ_${snakeCase(name)}`;
const formatGateId = (name: string): string => `gat_${snakeCase(name)}`;

function buildConfiguration(): EventConfiguration {
  return {
    event: {
      id: EVENT_ID,
      name: demo.name,
      startsAt: formatTimestamp(Date.now() - demo.elapsedHours * HOUR_MS),
      endsAt: formatTimestamp(Date.now() + demo.remainingHours * HOUR_MS),
      pinHash: createHash('sha256').update(`${PIN_SALT}${demo.pin}`).digest('hex'),
      pinSalt: PIN_SALT,
      status: 'live',
    },
    gates: demo.gates.map(({ name, ticketTypeNames }) => ({
      id: formatGateId(name),
      eventId: EVENT_ID,
      name,
      ticketTypeIds: ticketTypeNames.map(formatTicketTypeId),
    })),
    ticketTypes: demo.ticketTypes.map(({ name, colour }) => ({
      id: formatTicketTypeId(name),
      eventId: EVENT_ID,
      name,
      colour,
    })),
  };
}

function createTickets(state: EventState, faker: Faker): void {
  for (const { name, ticketCount } of demo.ticketTypes) {
    for (let index = 0; index < ticketCount; index++) {
      saveTicket(state, {
        code: `${EVENT_ID}:${faker.string.alphanumeric(TICKET_CODE_SUFFIX_LENGTH).toUpperCase()}`,
        ticketTypeId: formatTicketTypeId(name),
        holderName: `${faker.person.firstName()} ${faker.person.lastName()}`,
        status: faker.datatype.boolean(demo.voidTicketRatio) ? 'void' : 'valid',
      });
    }
  }
}

/** Pairs a device at `gate`, and uploads the admissions that it made since the event began. */
function recordArrivals(state: EventState, gate: Gate, faker: Faker): void {
  const device = addDevice(state, faker.string.alpha(DEVICE_CODE_LENGTH).toUpperCase(), gate.id);
  pairDevice([state], { code: device.code, label: `${gate.name} 1` });
  const scans = [...state.tickets.values()]
    .filter(
      (ticket) => ticket.status === 'valid' && gate.ticketTypeIds.includes(ticket.ticketTypeId),
    )
    .filter(() => faker.datatype.boolean(demo.arrivedTicketRatio))
    .map((ticket): ScanUpload => ({
      id: randomUUID(),
      gateId: gate.id,
      ticketId: ticket.id,
      rawCode: ticket.code,
      result: 'VALID',
      bypassReason: null,
      bypassNote: null,
      scannedAt: formatTimestamp(Date.now() - faker.number.int(demo.elapsedHours * HOUR_MS)),
    }));
  storeScans(state, device, scans);
}

export function createDemoEvent(): EventState {
  const faker = new Faker({ locale: [en, base], seed: RANDOM_SEED });
  const state = createEventState(buildConfiguration());
  createTickets(state, faker);
  for (const [code, gateName] of Object.entries(demo.gateNamesByDeviceCode)) {
    addDevice(state, code, gateName && formatGateId(gateName));
  }
  state.gates
    .filter((_, index) => demo.gates[index]?.hasArrivals)
    .forEach((gate) => recordArrivals(state, gate, faker));
  return state;
}
