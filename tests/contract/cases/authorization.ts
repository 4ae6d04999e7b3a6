import type { DeviceApi } from '../../../frontend/services/api/deviceApi';
import type { ScanUpload } from '../../../frontend/types/api';
import { type Arrangements, buildScan, HEARTBEAT } from '../arrangements';

type Route = [name: string, call: (api: DeviceApi, scan: ScanUpload) => Promise<unknown>];

const ROUTES_WITH_PATH_ID: Route[] = [
  ['bundle', (api) => api.fetchBundlePage(null)],
  ['delta', (api) => api.fetchDeltaPage('')],
  ['stream', (api) => api.streamChanges(new AbortController(), async () => {})],
  ['heartbeat', (api) => api.sendHeartbeat(HEARTBEAT)],
  ['unpair', (api) => api.unpair()],
];
const ROUTES: Route[] = [
  ...ROUTES_WITH_PATH_ID,
  ['upload', (api, scan) => api.uploadScans([scan])],
];

const UNAUTHORIZED = { status: 401, code: 'unauthorized' };

export function describeAuthorization({ arrangePairedDevice, createApi, getUrl }: Arrangements) {
  describe('authorization', () => {
    it.each(ROUTES)('refuses the %s request of a device that was reset', async (_name, call) => {
      const { event, device, api, ticket } = await arrangePairedDevice();
      await event.resetDevice(device.id);

      await expect(call(api, buildScan(ticket))).rejects.toMatchObject(UNAUTHORIZED);
    });

    it.each(ROUTES_WITH_PATH_ID)('refuses the %s request for a foreign id', async (_name, call) => {
      const { device, ticket } = await arrangePairedDevice();
      const api = createApi('evt_anotherevent', 'dev_another', device.token);

      await expect(call(api, buildScan(ticket))).rejects.toMatchObject({
        status: 403,
        code: 'forbidden',
      });
    });

    it('refuses a request without a token', async () => {
      const { event, device } = await arrangePairedDevice();
      const api = createApi(event.id, device.id, '');

      await expect(api.fetchBundlePage(null)).rejects.toMatchObject(UNAUTHORIZED);
    });

    it('revokes the token on unpairing', async () => {
      const { api } = await arrangePairedDevice();

      await api.unpair();

      await expect(api.fetchBundlePage(null)).rejects.toMatchObject(UNAUTHORIZED);
    });

    it('ends the open stream of a device that is reset', async () => {
      const { event, device } = await arrangePairedDevice();
      const { streamEnd } = await device.openStream();

      await event.resetDevice(device.id);

      await expect(streamEnd).resolves.toBeUndefined();
    });

    it('forbids caching of ticket data', async () => {
      const { event, device } = await arrangePairedDevice();
      const headers = { Authorization: `Bearer ${device.token}` };

      const response = await fetch(`${getUrl()}/events/${event.id}/bundle`, { headers });

      expect(response.headers.get('Cache-Control')).toBe('no-store');
    });
  });
}
