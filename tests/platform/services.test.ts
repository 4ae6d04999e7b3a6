import './mocks/installNativeMocks';

import { getItemAsync } from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { createServices } from '../../frontend/services/createServices';
import { createServiceDependencies } from '../../frontend/services/platform/dependencies';
import { startTestServer } from '../support/server';
import { waitUntil } from '../support/waitUntil';
import { storedItems } from './mocks/expoSecureStore';
import { connectPhone, createPairedServices } from './phone';

let server;
let event;
let services;

beforeAll(async () => {
  server = await startTestServer();
  event = await server.organizer.createEvent();
  await event.putTickets([{ code: 'TICKET-1', holderName: 'Zoë Åberg' }]);
  connectPhone(server.url);
  services = await createPairedServices(server.url, event);
});

afterAll(() => server.stop());

describe('services on the native adapters', () => {
  it('opens SQLite with WAL and synchronous FULL', async () => {
    const database = await openDatabaseAsync.mock.results[0].value;

    expect(await database.getAllAsync('PRAGMA journal_mode', [])).toEqual([
      { journal_mode: 'wal' },
    ]);
    expect(await database.getAllAsync('PRAGMA synchronous', [])).toEqual([{ synchronous: 2 }]);
  });

  it('keeps the device token in secure storage', () => {
    const jsonWebTokenPattern = /eyJ[\w-]+\.[\w-]+\.[\w-]+/;

    expect([...storedItems.values()]).toContainEqual(expect.stringMatching(jsonWebTokenPattern));
  });

  it('stays paired and uploads later when the token is unreadable after a restart', async () => {
    await services.scans.scanCode('PENDING-1');
    const restartedServices = createServices(createServiceDependencies());
    getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
    expect(await restartedServices.sync.uploadInBackground()).toBe(false);

    await restartedServices.sync.uploadInBackground();

    expect(await restartedServices.scans.readScanCounts()).toMatchObject({ syncedCount: 1 });
    expect(await restartedServices.pairing.loadPairing()).toMatchObject({ isRevoked: false });
  });

  it('validates a ticket that it downloaded through expo/fetch', async () => {
    expect(await services.scans.scanCode('TICKET-1')).toMatchObject({
      scan: { result: 'VALID' },
      ticket: { holderName: 'Zoë Åberg' },
    });
  });

  it('receives a new ticket on the change stream through expo/fetch', async () => {
    const stopSync = await services.sync.startSync();
    await waitUntil(() => expect(services.sync.getStatus().isStreamConnected).toBe(true));
    // The download that follows a connect must end first, so that only the stream can deliver.
    await services.sync.downloadTickets();

    await event.putTickets([{ code: 'TICKET-2', holderName: '山田 花子' }]);

    await waitUntil(async () =>
      expect(await services.tickets.findTicketByCode('TICKET-2')).toMatchObject({
        holderName: '山田 花子',
      }),
    );
    stopSync();
  });
});
