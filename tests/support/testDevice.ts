import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeDependencies } from '../../dev/adapters/node/dependencies';
import { createObservableFlag } from '../../dev/adapters/node/observableFlag';
import { openNodeDatabase } from '../../dev/adapters/node/sqlite';
import { createServices } from '../../frontend/services/createServices';
import { createStores } from '../../frontend/stores/createStores';
import { startApp } from '../../frontend/stores/startApp';
import type { Dependencies } from '../../frontend/types/dependencies';
import { createManualClock } from './manualClock';
import type { TestEvent } from './serverOrganizer';
import { createTestCamera } from './testCamera';
import { createTestNetwork } from './testNetwork';

export type TestDevice = ReturnType<typeof createTestDevice>;

const disposers: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const disposeDevice of disposers.splice(0)) await disposeDevice();
});

/** A phone with the app installed but not started: real services on a real SQLite file. */
export function createTestDevice(serverUrl: string) {
  const directory = mkdtempSync(join(tmpdir(), 'gateline-device-'));
  const databasePath = join(directory, 'gateline.db');
  const network = createTestNetwork();
  const clock = createManualClock(network.waitUntilIdle);
  const appLifecycle = createObservableFlag(true);
  const camera = createTestCamera();
  const feedback = { playTone: jest.fn(), vibrate: jest.fn() };
  const errorReporter = { reportError: jest.fn() };
  let keepAwakeCount = 0;
  let stopApp = () => {};

  const dependencies: Dependencies = {
    ...createNodeDependencies({
      config: { defaultServerUrl: serverUrl, allowsHttp: true },
      openDatabase: async () => device.connection,
      fetch: network.fetch,
      connectivity: network.connectivity,
      clock,
      appLifecycle,
      errorReporter,
    }),
    camera,
    feedback,
    keepAwake: {
      activate() {
        keepAwakeCount += 1;
        return () => void (keepAwakeCount -= 1);
      },
    },
  };

  function createProcess() {
    const services = createServices(dependencies);
    const stores = createStores(services, dependencies);
    return { connection: openNodeDatabase(databasePath), services, stores };
  }

  async function endProcess() {
    stopApp();
    await network.waitUntilIdle();
    clock.clearTimers();
    device.connection.close();
  }

  const device = {
    ...createProcess(),
    dependencies,
    network,
    clock,
    appLifecycle,
    camera,
    feedback,
    errorReporter,
    isKeptAwake: () => keepAwakeCount > 0,

    /** Loads the stores and starts sync, as the root component does. */
    async startApp() {
      stopApp = await startApp(device.stores, device.services, dependencies);
      await network.waitUntilIdle();
    },

    /** Ends the process. What is left is on disk, with new services and stores to start. */
    async killApp() {
      await endProcess();
      stopApp = () => {};
      Object.assign(device, createProcess());
    },

    async restartApp() {
      await device.killApp();
      await device.startApp();
    },

    /** Pairs with a new device code of `event` and downloads its tickets. */
    async pairWith(event: TestEvent, options: { label?: string; gateId?: string | null } = {}) {
      const { id, code } = await event.createDevice(options.gateId);
      const label = options.label ?? 'North 1';
      await device.services.pairing.pairDevice({ serverUrl, code, label });
      await device.services.sync.downloadTickets();
      await network.waitUntilIdle();
      return { id, code };
    },

    async setNetwork(hasNetwork: boolean) {
      network.connectivity.setValue(hasNetwork);
      await network.waitUntilIdle();
    },

    async scanCode(rawCode: string) {
      return (await device.services.scans.scanCode(rawCode)).scan.result;
    },

    readScanCounts: () => device.services.scans.readScanCounts(),

    /** Makes SQLite refuse each further scan as it does on a full disk. Returns the undo function. */
    async fillStorage() {
      await device.connection.execute(`
        CREATE TABLE padding (data BLOB);
        CREATE TRIGGER pad_scan AFTER INSERT ON scans BEGIN
          INSERT INTO padding VALUES (zeroblob(1000000));
        END;
        PRAGMA max_page_count = 1;
      `);
      return () => device.connection.execute('PRAGMA max_page_count = 1000000');
    },
  };

  disposers.push(async () => {
    await endProcess();
    rmSync(directory, { recursive: true });
  });
  return device;
}
