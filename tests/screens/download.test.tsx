import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '../../frontend/constants/timing';
import { renderApp, restartApp } from '../support/renderApp';
import { buildTickets } from '../support/scenario';
import { setUpScreenScenarios } from '../support/screenScenario';
import { failRequest, respondWithError } from '../support/testNetwork';

const { getServer, createEvent, createDevice } = setUpScreenScenarios();

/** A device that has claimed a code and has not downloaded anything yet. */
async function createClaimedDevice({ ticketCount = 1, clockOffsetMs = 0 } = {}) {
  const event = await createEvent(buildTickets(ticketCount));
  const { code } = await event.createDevice();
  const device = createDevice();
  device.clock.shiftTime(clockOffsetMs);
  await device.services.pairing.pairDevice({ serverUrl: getServer().url, code, label: 'North 1' });
  return device;
}

function failAfterFirstPage(device) {
  return device.network.interceptRequests('/bundle', (request, forward) =>
    new URL(request.url).searchParams.get('cursor') ? failRequest(request, forward) : forward(),
  );
}

describe('an interrupted download', () => {
  it('shows how far it got and why it stopped', async () => {
    const device = await createClaimedDevice({ ticketCount: 800 });
    failAfterFirstPage(device);

    await renderApp(device);

    expect(screen.getByText('500 of 800 tickets')).toBeVisible();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 62 });
    expect(screen.getByText('No connection')).toBeVisible();
  });

  it('ends on the scanner after Retry', async () => {
    const device = await createClaimedDevice({ ticketCount: 501 });
    const restoreNetwork = failAfterFirstPage(device);
    const app = await renderApp(device);
    restoreNetwork();

    await app.pressButton('Retry');

    expect(screen.getByText('North Gate')).toBeVisible();
  });

  it('leads back to Pairing when the code has been revoked', async () => {
    const device = await createClaimedDevice();
    device.network.interceptRequests('/bundle', respondWithError(401, 'unauthorized'));
    const app = await renderApp(device);
    expect(screen.getByText('Device unpaired')).toBeVisible();

    await app.pressButton('Back to pairing');

    expect(screen.getByText('Pair this device')).toBeVisible();
  });
});

describe('the clock warning', () => {
  it.each([
    [12, 'This device’s clock is 12 minutes fast'],
    [-7, 'This device’s clock is 7 minutes slow'],
  ])('stays after the download with an offset of %d minutes', async (offsetMinutes, title) => {
    await renderApp(await createClaimedDevice({ clockOffsetMs: offsetMinutes * MINUTE_MS }));

    expect(screen.getByText('Tickets downloaded')).toBeVisible();
    expect(screen.getByText(title)).toBeVisible();
  });

  it('survives a restart', async () => {
    const device = await createClaimedDevice({ clockOffsetMs: 12 * MINUTE_MS });
    await renderApp(device);

    await restartApp(device);

    expect(screen.getByText(/clock is 12 minutes fast/)).toBeVisible();
  });

  it('gives way to the scanner once it is acknowledged', async () => {
    const app = await renderApp(await createClaimedDevice({ clockOffsetMs: 12 * MINUTE_MS }));

    await app.pressButton('Got it');

    expect(screen.getByText('North Gate')).toBeVisible();
  });
});
