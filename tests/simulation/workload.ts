import { setTimeout as sleep } from 'node:timers/promises';

import { base, Faker } from '@faker-js/faker';

import { ROUND_STEPS, type StepContext } from './deviceSteps';
import { pollUntil } from './pollUntil';
import type { SimulatedDevice } from './simulatedDevice';

const EDIT_INTERVAL_MS = 100;
const EDIT_CYCLES_PER_BULK_EDIT = 50;

export interface WorkloadOptions {
  seed: number;
  /** How many times each device runs `ROUND_STEPS`. */
  roundCount: number;
  maxStepIntervalMs: number;
  /** Each runs once, at evenly spaced points of the workload, while the devices continue. */
  outages?: (() => Promise<void>)[];
  signal: AbortSignal;
}

type SharedContext = Omit<StepContext, 'device' | 'random'>;

/** Runs all devices, the organizer and the outages concurrently, until the devices finish. */
export async function runWorkload(
  { seed, roundCount, maxStepIntervalMs, outages = [], signal: outerSignal }: WorkloadOptions,
  context: SharedContext,
  devices: SimulatedDevice[],
) {
  const failure = new AbortController();
  const signal = AbortSignal.any([outerSignal, failure.signal]);
  const totalStepCount = devices.length * roundCount * ROUND_STEPS.length;
  let completedStepCount = 0;

  /** Each actor has its own generator, so the interleaving does not change its order of steps. */
  function createRandom(actorIndex: number) {
    const random = new Faker({ locale: base });
    random.seed([seed, actorIndex]);
    return random;
  }

  async function runDevice(device: SimulatedDevice, deviceIndex: number) {
    const random = createRandom(deviceIndex);
    const rounds = Array.from({ length: roundCount }, () => random.helpers.shuffle(ROUND_STEPS));
    for (const step of rounds.flat()) {
      signal.throwIfAborted();
      await step({ ...context, device, random });
      completedStepCount += 1;
      await sleep(random.number.int(maxStepIntervalMs));
    }
  }

  async function runOrganizer() {
    const { organizer } = context;
    const random = createRandom(devices.length);
    for (let cycleIndex = 0; completedStepCount < totalStepCount; cycleIndex++) {
      signal.throwIfAborted();
      await organizer.sellNextTicket();
      await organizer.renameTickets([organizer.pickListedCode(random)]);
      await organizer.voidTicket(organizer.pickListedCode(random));
      if (cycleIndex % EDIT_CYCLES_PER_BULK_EDIT === 1) await organizer.renameInBulk(random);
      await sleep(EDIT_INTERVAL_MS);
    }
  }

  async function runOutages() {
    for (const [index, causeOutage] of outages.entries()) {
      const dueStepCount = (totalStepCount * (index + 1)) / (outages.length + 1);
      if (await pollUntil(() => completedStepCount >= dueStepCount, signal)) await causeOutage();
    }
  }

  // The first failure stops the other actors, so none of them is still running during cleanup.
  const actors = [...devices.map(runDevice), runOrganizer(), runOutages()];
  await Promise.all(actors.map((actor) => actor.catch((error) => failure.abort(error))));
  signal.throwIfAborted();
}
