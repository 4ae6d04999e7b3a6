import { type Faults, FAULTS_PATH, NO_FAULTS } from '../../dev/memoryServer/faults';
import { ServerUnreachableError } from '../../frontend/services/api/errors';
import { buildScan, setUpImplementation } from './arrangements';
import { startMemoryImplementation } from './implementations';

const { arrangePairedDevice, getUrl } = setUpImplementation(startMemoryImplementation);

function putFaults(faults: Partial<Faults>) {
  const body = JSON.stringify({ ...NO_FAULTS, ...faults });
  return fetch(`${getUrl()}${FAULTS_PATH}`, { method: 'PUT', body });
}

afterEach(() => putFaults({}));

it('sends no response while offline', async () => {
  const { api } = await arrangePairedDevice();

  await putFaults({ isOffline: true });

  await expect(api.fetchBundlePage(null)).rejects.toThrow(ServerUnreachableError);
});

it.each([401, 403, 500] as const)('refuses with status %i in the error shape', async (status) => {
  const { api } = await arrangePairedDevice();

  await putFaults({ refusalStatus: status });

  await expect(api.fetchBundlePage(null)).rejects.toMatchObject({ status });
});

it.each<Partial<Faults>>([{ isOffline: true }, { refusalStatus: 500 }])(
  'cuts an open stream on %j',
  async (faults) => {
    const { device } = await arrangePairedDevice();
    const { streamEnd } = await device.openStream();

    await putFaults(faults);

    await expect(streamEnd).rejects.toThrow(ServerUnreachableError);
  },
);

it('has stored nothing from a refused upload once the refusal is off', async () => {
  const { api, ticket } = await arrangePairedDevice();
  await putFaults({ refusalStatus: 500 });
  await expect(api.uploadScans([buildScan(ticket)])).rejects.toMatchObject({ status: 500 });

  await putFaults({});

  expect((await api.fetchBundlePage(null)).tickets).toEqual([ticket]);
});

it('delays a response by the latency', async () => {
  const { api } = await arrangePairedDevice();
  await putFaults({ latencyMs: 300 });
  const startTimeMs = performance.now();

  await api.fetchBundlePage(null);

  expect(performance.now() - startTimeMs).toBeGreaterThan(250);
});

it('keeps the current faults when the new ones are invalid', async () => {
  await putFaults({ isOffline: true });

  const response = await putFaults({ latencyMs: -1 });

  expect(response.status).toBe(422);
  const faults = await (await fetch(`${getUrl()}${FAULTS_PATH}`)).json();
  expect(faults).toEqual({ ...NO_FAULTS, isOffline: true });
});
