import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import type { TestServer } from '../support/server';
import { createOccurrenceCounter } from './occurrences';
import { checkConvergence } from './oracle';
import { pollUntil } from './pollUntil';
import { type SimulatedDevice, startSimulatedDevice } from './simulatedDevice';
import { createSimulatedOrganizer } from './simulatedOrganizer';
import { readSnapshot } from './snapshot';
import type { History } from './types';
import { runWorkload, type WorkloadOptions } from './workload';

/** Every sixth device is at the VIP gate. */
const DEVICES_PER_VIP_DEVICE = 6;
const SNAPSHOT_INTERVAL_MS = 1000;

export interface SimulationOptions extends WorkloadOptions {
  deviceCount: number;
  ticketCount: number;
  /** How long the devices may take to agree once all faults have ended. */
  convergenceTimeoutMs: number;
}

export type SimulationResult = Awaited<ReturnType<typeof runSimulation>>;

/** Rejoins the network and leaves the rest to automatic sync. Only failed scans get "Sync now". */
async function drainDevice(device: SimulatedDevice, signal: AbortSignal) {
  const { scans, sync } = device.getApp().services;
  device.network.setMode('noNetwork');
  device.network.setMode('healthy');
  await pollUntil(async () => {
    const { failedCount, unsyncedCount } = await scans.readScanCounts();
    if (failedCount > 0) await sync.syncNow();
    return unsyncedCount === 0;
  }, signal);
}

/** After the timeout it returns the snapshot as it is, so that the oracle names the differences. */
async function awaitConvergence(
  server: TestServer,
  devices: SimulatedDevice[],
  history: History,
  { signal, convergenceTimeoutMs }: SimulationOptions,
) {
  // Node 20 garbage-collects an AbortSignal.timeout that only AbortSignal.any refers to.
  const timeout = new AbortController();
  setTimeout(() => timeout.abort(), convergenceTimeoutMs).unref();
  const stopSignal = AbortSignal.any([signal, timeout.signal]);
  await Promise.all(devices.map((device) => drainDevice(device, stopSignal)));

  while (true) {
    const snapshot = await readSnapshot(server, devices);
    signal.throwIfAborted();
    if (stopSignal.aborted || checkConvergence(history, snapshot).length === 0) return snapshot;
    await sleep(SNAPSHOT_INTERVAL_MS);
  }
}

/** Runs the workload against `server`, which must hold no other event, and returns the evidence. */
export async function runSimulation(server: TestServer, options: SimulationOptions) {
  const { signal } = options;
  const history: History = { shownScans: [], soldTickets: new Map() };
  const counter = createOccurrenceCounter();
  const event = await server.organizer.createEvent();
  const organizer = createSimulatedOrganizer({ event, history, counter, signal });
  await organizer.listTickets(options.ticketCount);

  const directory = await mkdtemp(join(tmpdir(), 'gateline-simulation-'));
  const devices: SimulatedDevice[] = [];
  const reportedErrors: unknown[] = [];
  const reportError = (error: unknown) => void reportedErrors.push(error);

  async function addDevice(deviceNumber: number) {
    const gate = deviceNumber % DEVICES_PER_VIP_DEVICE === 0 ? event.gates.vip : event.gates.north;
    const { id, code } = await event.createDevice(gate.id);
    const device = await startSimulatedDevice({ id, directory, history, counter, reportError });
    devices.push(device);
    const label = `Device ${deviceNumber}`;
    await device.pairAndDownload({ serverUrl: server.url, code, label }, signal);
  }

  try {
    while (devices.length < options.deviceCount) await addDevice(devices.length + 1);
    await runWorkload(options, { organizer, history, counter }, devices);

    const snapshot = await awaitConvergence(server, devices, history, options);
    const conflicts = snapshot.serverScans.filter((scan) => scan.conflict);
    counter.addCount('conflicts flagged', conflicts.length);
    return { history, snapshot, counter, reportedErrors };
  } finally {
    devices.forEach((device) => device.getApp().kill());
    await rm(directory, { recursive: true });
  }
}
