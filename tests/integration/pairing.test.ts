import { MINUTE_MS } from '../../frontend/constants/timing';
import { setUpScenarios } from '../support/scenario';
import { createTestDevice } from '../support/testDevice';
import { failRequest } from '../support/testNetwork';
import { endEvent, submitCode } from './pairingSteps';

const { getServer, createEvent, startPairedDevice } = setUpScenarios();

describe('pairing', () => {
  it('fails with code_not_found for an unknown code', async () => {
    expect(await submitCode(createTestDevice(getServer().url), 'ZZZZ2222')).toBe('code_not_found');
  });

  it('fails with code_already_paired for the code of another device', async () => {
    const { deviceCode } = await startPairedDevice();

    const failure = await submitCode(createTestDevice(getServer().url), deviceCode);

    expect(failure).toBe('code_already_paired');
  });

  it('fails with event_ended after the end', async () => {
    const event = await createEvent();
    const { code } = await event.createDevice();
    await endEvent(getServer(), event);

    expect(await submitCode(createTestDevice(getServer().url), code)).toBe('event_ended');
  });

  it('fails with no_connection offline', async () => {
    const device = createTestDevice(getServer().url);
    await device.setNetwork(false);

    expect(await submitCode(device, 'ZZZZ2222')).toBe('no_connection');
  });

  it('fails with invalid_response when a web page answers', async () => {
    const device = createTestDevice(getServer().url);
    device.network.interceptRequests('/pair', async () => new Response('<html>', { status: 404 }));

    expect(await submitCode(device, 'ZZZZ2222')).toBe('invalid_response');
  });

  it('sends nothing over HTTP when the build does not allow it', async () => {
    const device = createTestDevice(getServer().url);
    device.dependencies.config.allowsHttp = false;

    expect(await submitCode(device, 'ZZZZ2222')).toBe('insecure_server');
    expect(device.network.countRequests()).toBe(0);
  });

  it('succeeds on a second attempt after a lost response and a restart', async () => {
    const { code } = await (await createEvent()).createDevice();
    const device = createTestDevice(getServer().url);
    const removeInterceptor = device.network.interceptRequests(
      '/pair',
      async (request, forward) => {
        await forward();
        return failRequest(request, forward);
      },
    );
    await submitCode(device, code);
    removeInterceptor();
    await device.restartApp();

    expect(await submitCode(device, code)).toBeNull();
  });

  it.each([
    [12, true],
    [-12, true],
    [4, false],
  ])('with a clock offset of %d minutes sets the warning to %s', async (minutes, isExpected) => {
    const device = createTestDevice(getServer().url);
    device.clock.shiftTime(minutes * MINUTE_MS);

    await device.pairWith(await createEvent());

    expect((await device.services.pairing.loadPairing()).isClockWarningPending).toBe(isExpected);
  });

  it('refuses to pair a paired device', async () => {
    const { device } = await startPairedDevice();

    await expect(device.pairWith(await createEvent())).rejects.toThrow('already paired');
  });
});
