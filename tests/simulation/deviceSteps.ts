import { setTimeout as sleep } from 'node:timers/promises';

import type { Faker } from '@faker-js/faker';

import { MINUTE_MS } from '../../frontend/constants/timing';
import { ProcessKilledError } from './appProcess';
import { NETWORK_FAULTS } from './faultyNetwork';
import type { OccurrenceCounter } from './occurrences';
import { pollUntil } from './pollUntil';
import type { SimulatedDevice } from './simulatedDevice';
import type { SimulatedOrganizer } from './simulatedOrganizer';
import type { History } from './types';

const MAX_CLOCK_SKEW_MS = 10 * MINUTE_MS;
const RECENT_SCAN_COUNT = 20;
const UPCOMING_CODE_COUNT = 10;
/** A scan runs at least BEGIN, two reads and an insert before its COMMIT. */
const SCAN_STATEMENT_COUNT = 4;
const MAX_KILL_DELAY_MS = 30;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

export interface StepContext {
  device: SimulatedDevice;
  organizer: SimulatedOrganizer;
  history: History;
  counter: OccurrenceCounter;
  random: Faker;
}

type Step = (context: StepContext) => Promise<void> | void;

const scanAnyTicket: Step = ({ device, organizer, random }) =>
  device.scanCode(organizer.pickListedCode(random));

/** Scans a code that was recently scanned on any device. */
const repeatRecentScan: Step = async ({ device, history, random }) => {
  const scan = history.shownScans.at(-random.number.int({ min: 1, max: RECENT_SCAN_COUNT }));
  if (scan) await device.scanCode(scan.rawCode);
};

const bypassAnyTicket: Step = ({ device, organizer, random }) =>
  device.bypassCode(organizer.pickListedCode(random));

const bypassUpcomingCode: Step = ({ device, organizer, random }) =>
  device.bypassCode(organizer.pickUpcomingCode(random, UPCOMING_CODE_COUNT));

const skewClock: Step = ({ device, random }) =>
  device.setClockSkew(random.number.int({ min: -MAX_CLOCK_SKEW_MS, max: MAX_CLOCK_SKEW_MS }));

const startNetworkFault: Step = ({ device, random }) =>
  device.network.setMode(random.helpers.arrayElement(NETWORK_FAULTS));

const restoreNetwork: Step = ({ device }) => device.network.setMode('healthy');

const killDuringScan: Step = async (context) => {
  const { device, counter, random } = context;
  device.getApp().killAfterStatements(random.number.int({ min: 1, max: SCAN_STATEMENT_COUNT }));
  try {
    await scanAnyTicket(context);
  } catch (error) {
    if (!(error instanceof ProcessKilledError)) throw error;
    counter.addCount('apps killed during a scan');
  }
  await device.restartApp();
};

const killDuringUpload: Step = async (context) => {
  await scanAnyTicket(context);
  await sleep(context.random.number.int(MAX_KILL_DELAY_MS));
  await context.device.restartApp();
};

// The remaining steps force orderings that are too rare for a short run to meet by chance.

/** Sells a ticket that only this device knows of, and leaves the device fully synced. */
async function syncNewTicket({ device, organizer, random }: StepContext) {
  const code = random.string.uuid();
  device.network.setMode('healthy');
  await organizer.sellUnlistedTicket(code);
  await device.getApp().services.sync.syncNow();
  return code;
}

const receiveRowOverUnsyncedAdmission: Step = async (context) => {
  const { device, organizer } = context;
  const code = await syncNewTicket(context);
  device.network.setMode('blockedUploads');
  await device.scanCode(code);
  await organizer.renameTickets([code]);
  await device.getApp().services.sync.downloadTickets();
  await device.scanCode(code);
};

const receiveTicketOverUnsyncedBypass: Step = async ({ device, organizer, counter, random }) => {
  const code = random.string.uuid();
  device.network.setMode('blockedUploads');
  await device.bypassCode(code);
  await organizer.sellUnlistedTicket(code);
  counter.addCount('bypasses of codes sold later');
  await device.getApp().services.sync.downloadTickets();
  await device.scanCode(code);
};

const receiveAcknowledgementAfterNewerRow: Step = async (context) => {
  const { device, organizer } = context;
  const code = await syncNewTicket(context);
  device.network.setMode('delayedAcknowledgements');
  await device.scanCode(code);
  const timeout = AbortSignal.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS);
  await pollUntil(device.network.isDelayingAcknowledgement, timeout);
  await organizer.voidTicket(code);
  await device.getApp().services.sync.downloadTickets();
  device.network.setMode('healthy');
  await pollUntil(() => !device.network.isDelayingAcknowledgement(), timeout);
};

const loseAcknowledgement: Step = async (context) => {
  context.device.network.setMode('lostResponses');
  await scanAnyTicket(context);
  await context.device.getApp().services.sync.syncNow();
};

const scanWithoutRoute: Step = async (context) => {
  context.device.network.setMode('noRoute');
  await scanAnyTicket(context);
  await context.device.getApp().services.sync.syncNow();
};

const STEP_COUNTS: [step: Step, count: number][] = [
  [scanAnyTicket, 55],
  [repeatRecentScan, 20],
  [bypassAnyTicket, 3],
  [bypassUpcomingCode, 2],
  [skewClock, 2],
  [startNetworkFault, 4],
  [restoreNetwork, 6],
  [killDuringScan, 1],
  [killDuringUpload, 2],
  [receiveRowOverUnsyncedAdmission, 1],
  [receiveTicketOverUnsyncedBypass, 1],
  [receiveAcknowledgementAfterNewerRow, 1],
  [loseAcknowledgement, 1],
  [scanWithoutRoute, 1],
];

/** One round. A device runs all of these in a seeded order, so every seed has every kind of step. */
export const ROUND_STEPS = STEP_COUNTS.flatMap(([step, count]) => Array<Step>(count).fill(step));
