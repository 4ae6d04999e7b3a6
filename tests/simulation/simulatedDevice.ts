import { join } from 'node:path';

import { createMemoryStorage } from '../../dev/adapters/node/memoryStorage';
import type { PairingInput } from '../../frontend/types/pairing';
import type { ScanOutcome } from '../../frontend/types/scans';
import { type Hardware, startAppProcess } from './appProcess';
import { createFaultyNetwork } from './faultyNetwork';
import type { OccurrenceCounter } from './occurrences';
import { pollUntil } from './pollUntil';
import type { History } from './types';

interface DeviceOptions {
  id: string;
  directory: string;
  history: History;
  counter: OccurrenceCounter;
  reportError(error: unknown): void;
}

export type SimulatedDevice = Awaited<ReturnType<typeof startSimulatedDevice>>;

/** A phone with the app running. Each result that it shows is appended to `history`. */
export async function startSimulatedDevice(options: DeviceOptions) {
  const { id, history, counter } = options;
  let clockSkewMs = 0;
  const hardware: Hardware = {
    databasePath: join(options.directory, `${id}.db`),
    secureStorage: createMemoryStorage(),
    network: createFaultyNetwork(counter),
    getTime: () => Date.now() + clockSkewMs,
    reportError: options.reportError,
  };
  let app = await startAppProcess(hardware);

  function recordOutcome({ scan }: ScanOutcome) {
    const { rawCode, result, scannedAt } = scan;
    history.shownScans.push({ id: scan.id, deviceId: id, rawCode, result, scannedAt });
    if (result === 'ALREADY_USED') counter.addCount('repeat scans refused');
    if (result === 'VALID' && clockSkewMs !== 0) counter.addCount('admissions on a skewed clock');
  }

  return {
    id,
    databasePath: hardware.databasePath,
    network: hardware.network,
    getApp: () => app,

    setClockSkew(skewMs: number) {
      clockSkewMs = skewMs;
    },

    async pairAndDownload(input: PairingInput, signal: AbortSignal) {
      await app.services.pairing.pairDevice(input);
      await pollUntil(async () => (await app.services.sync.downloadTickets()) === null, signal);
    },

    async scanCode(code: string) {
      recordOutcome(await app.services.scans.scanCode(code));
    },

    async bypassCode(code: string) {
      const input = { code, reason: 'other', note: 'Approved' } as const;
      const outcome = await app.services.scans.bypassTicket(input);
      recordOutcome(outcome);
      if (outcome.ticket) counter.addCount('bypasses of known tickets');
    },

    async restartApp() {
      app.kill();
      app = await startAppProcess(hardware);
      const { unsyncedCount } = await app.services.scans.readScanCounts();
      if (unsyncedCount > 0) counter.addCount('apps killed with unsynced scans');
    },
  };
}
