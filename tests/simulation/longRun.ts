import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { MINUTE_MS, SECOND_MS } from '../../frontend/constants/timing';
import { startTestServer } from '../support/server';
import { OUTAGE_OCCURRENCES, REQUIRED_OCCURRENCES } from './occurrences';
import { INVARIANTS } from './oracle';
import { runSimulation, type SimulationResult } from './runSimulation';
import { runWithTemporaryCluster, type TemporaryCluster } from './temporaryCluster';

const DEVICE_COUNT = 30;
const TICKET_COUNT = 20_000;
const TIME_LIMIT_MS = 30 * MINUTE_MS;
const OUTAGE_DURATION_MS = 5 * SECOND_MS;
const MAX_PRINTED_VIOLATION_COUNT = 5;

function parseSeed() {
  const { values } = parseArgs({ options: { seed: { type: 'string', default: '1' } } });
  if (!/^\d{1,9}$/.test(values.seed)) {
    throw new Error(`--seed must be an integer from 0 to 999999999, but is "${values.seed}"`);
  }
  return Number(values.seed);
}

/** An interrupt aborts the run instead of ending the process, so that cleanup still happens. */
function createStopSignal() {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) {
    process.on(name, () => controller.abort(new Error(`The run was interrupted by ${name}`)));
  }
  const timeoutError = new Error(`The run exceeded ${TIME_LIMIT_MS / MINUTE_MS} minutes`);
  setTimeout(() => controller.abort(timeoutError), TIME_LIMIT_MS).unref();
  return controller.signal;
}

function createOutage(name: string, stop: () => Promise<void>, start: () => Promise<void>) {
  return async () => {
    console.log(`Killing ${name} for ${OUTAGE_DURATION_MS / SECOND_MS} s`);
    await stop();
    await sleep(OUTAGE_DURATION_MS);
    await start();
  };
}

async function simulateEvent(cluster: TemporaryCluster, seed: number, signal: AbortSignal) {
  const server = await startTestServer({ clusterUrl: cluster.url });
  try {
    return await runSimulation(server, {
      seed,
      deviceCount: DEVICE_COUNT,
      ticketCount: TICKET_COUNT,
      roundCount: 10,
      maxStepIntervalMs: 100,
      convergenceTimeoutMs: 2 * MINUTE_MS,
      outages: [
        createOutage('the API', server.kill, server.restart),
        createOutage('PostgreSQL', cluster.crash, cluster.start),
      ],
      signal,
    });
  } finally {
    await server.stop();
  }
}

/** Prints each check, and returns whether all of them passed. */
function printReport({ history, snapshot, counter, reportedErrors }: SimulationResult) {
  const checks = [
    ...[...REQUIRED_OCCURRENCES, ...OUTAGE_OCCURRENCES].map((occurrence) => ({
      name: `${counter.getCount(occurrence)} ${occurrence}`,
      violations: counter.getCount(occurrence) > 0 ? [] : ['Expected at least one'],
    })),
    ...Object.entries(INVARIANTS).map(([name, listViolations]) => ({
      name,
      violations: listViolations(history, snapshot),
    })),
    { name: 'no unexpected error is reported', violations: reportedErrors },
  ];

  console.log(`${history.shownScans.length} scans, ${history.soldTickets.size} tickets at the end`);
  for (const { name, violations } of checks) {
    console.log(violations.length === 0 ? `pass  ${name}` : `FAIL  ${name} (${violations.length})`);
    violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach((line) => console.log('     ', line));
  }
  return checks.every(({ violations }) => violations.length === 0);
}

async function main() {
  const seed = parseSeed();
  const signal = createStopSignal();
  console.log(`Seed ${seed}: ${DEVICE_COUNT} devices, ${TICKET_COUNT} tickets`);
  const result = await runWithTemporaryCluster((cluster) => simulateEvent(cluster, seed, signal));
  if (!printReport(result)) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
