import { MINUTE_MS } from '../../../frontend/constants/timing';
import { parseTimestamp } from '../../../frontend/utils/timestamps';
import { type Arrangements, HEARTBEAT } from '../arrangements';

export function describePairing({
  createEvent,
  pairWithCode,
  arrangePairedDevice,
  getUrl,
}: Arrangements) {
  async function arrangeFreeCode() {
    const event = await createEvent();
    return { event, ...(await event.createDevice()) };
  }

  describe('pairing', () => {
    it('returns the device with its gate, and the event', async () => {
      const { event, id, code } = await arrangeFreeCode();

      expect(await pairWithCode(code, { label: ' Side door ' })).toMatchObject({
        device: { id, label: 'Side door', eventId: event.id, gateId: expect.any(String) },
        event: { id: event.id },
      });
    });

    it('accepts a code with lower case, spaces and dashes', async () => {
      const { id, code } = await arrangeFreeCode();

      const { device } = await pairWithCode(` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());

      expect(device.id).toBe(id);
    });

    it('refuses an unknown code', async () => {
      await expect(pairWithCode('NOSUCH22')).rejects.toMatchObject({
        status: 404,
        code: 'code_not_found',
      });
    });

    it.each([
      ['another installation', 'first', 'second'],
      ['a request without an installation id', undefined, undefined],
    ])('refuses a paired code to %s', async (_name, firstId, secondId) => {
      const { code } = await arrangeFreeCode();
      await pairWithCode(code, { installationId: firstId });

      const pairing = pairWithCode(code, { installationId: secondId });

      await expect(pairing).rejects.toMatchObject({ status: 409, code: 'code_already_paired' });
    });

    it('lets the same installation repeat its request', async () => {
      const { code } = await arrangeFreeCode();
      const first = await pairWithCode(code, { installationId: 'same' });

      const second = await pairWithCode(code, { installationId: 'same' });

      expect(second.device).toEqual(first.device);
    });

    it('refuses a code of an ended event', async () => {
      const { event, code } = await arrangeFreeCode();
      await event.endEvent();

      await expect(pairWithCode(code)).rejects.toMatchObject({ status: 410, code: 'event_ended' });
    });

    it('accepts a code of an ended event from a phone that expects that event', async () => {
      const { event, id, code } = await arrangeFreeCode();
      await event.endEvent();

      const { device } = await pairWithCode(code, { expectedEventId: event.id });

      expect(device.id).toBe(id);
    });

    it('refuses a code of an unexpected event without claiming it', async () => {
      const { id, code } = await arrangeFreeCode();

      const pairing = pairWithCode(code, { expectedEventId: 'evt_anotherevent' });

      await expect(pairing).rejects.toMatchObject({ status: 409, code: 'event_mismatch' });
      expect((await pairWithCode(code)).device.id).toBe(id);
    });

    it.each([' ', 'x'.repeat(31)])('refuses the label "%s"', async (label) => {
      const { code } = await arrangeFreeCode();

      await expect(pairWithCode(code, { label })).rejects.toMatchObject({
        status: 422,
        code: 'invalid_request',
      });
    });

    it('refuses a body that is not JSON, in the error shape', async () => {
      const headers = { 'Content-Type': 'application/json' };

      const response = await fetch(`${getUrl()}/pair`, { method: 'POST', headers, body: '{' });

      expect(response.status).toBe(422);
      expect(await response.json()).toMatchObject({ error: { code: 'invalid_request' } });
    });

    it('frees the code on unpairing', async () => {
      const { api, device } = await arrangePairedDevice();

      await api.unpair();

      expect((await pairWithCode(device.code)).device.id).toBe(device.id);
    });
  });

  describe('heartbeat', () => {
    it("returns the server's time, not the device's", async () => {
      const { api } = await arrangePairedDevice();

      const { serverTime } = await api.sendHeartbeat(HEARTBEAT);

      expect(Math.abs(parseTimestamp(serverTime) - Date.now())).toBeLessThan(MINUTE_MS);
    });

    it('refuses a battery level above 100', async () => {
      const { api } = await arrangePairedDevice();

      const heartbeat = api.sendHeartbeat({ ...HEARTBEAT, batteryPct: 101 });

      await expect(heartbeat).rejects.toMatchObject({ status: 422, code: 'invalid_request' });
    });
  });
}
