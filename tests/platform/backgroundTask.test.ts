import './mocks/installNativeMocks';

import { createAudioPlayer } from 'expo-audio';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { startTestServer } from '../support/server';
import {
  connectPhone,
  createPairedServices,
  loadEntryPoint,
  runBackgroundTask,
  setNetworkAvailable,
} from './phone';

let server;
/** Stands for the earlier process that paired the phone and recorded the scans. */
let earlierServices;

beforeAll(async () => {
  server = await startTestServer();
  const event = await server.organizer.createEvent();
  connectPhone(server.url);
  earlierServices = await createPairedServices(server.url, event);
  loadEntryPoint();
});

beforeEach(() => setNetworkAvailable(true));

afterAll(() => server.stop());

function queryScans(rawCode) {
  return server.query('SELECT result FROM scan WHERE raw_code = $1', [rawCode]);
}

describe('background task, with no React tree', () => {
  it('is defined while the entry point loads, and registered for every 15 minutes', () => {
    const [[taskName]] = defineTask.mock.calls;

    expect(registerTaskAsync.mock.calls).toEqual([[taskName, { minimumInterval: 15 }]]);
  });

  it('uploads a pending scan', async () => {
    await earlierServices.scans.scanCode('PENDING-1');

    expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
    expect(await queryScans('PENDING-1')).toEqual([{ result: 'NOT_FOUND' }]);
  });

  it('loads no tones', async () => {
    await runBackgroundTask();

    expect(createAudioPlayer).not.toHaveBeenCalled();
  });

  it('fails while offline, and uploads the scan on its next run', async () => {
    await earlierServices.scans.scanCode('PENDING-2');
    setNetworkAvailable(false);
    expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed);

    setNetworkAvailable(true);
    await runBackgroundTask();

    expect(await queryScans('PENDING-2')).toHaveLength(1);
  });
});
