import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../frontend/constants/timing';
import { launchAppFromLink, renderApp } from '../support/renderApp';
import { buildTickets } from '../support/scenario';
import { setUpScreenScenarios } from '../support/screenScenario';
import { respondWithError } from '../support/testNetwork';

const { getServer, createEvent, createDevice, createPairedDevice, renderScanner } =
  setUpScreenScenarios();

async function renderPairing(config = {}) {
  const event = await createEvent(buildTickets(2));
  const { code } = await event.createDevice();
  const device = createDevice();
  Object.assign(device.dependencies.config, config);
  return { event, code, device, app: await renderApp(device) };
}

async function submitForm(app, code) {
  await app.typeText('Device code', code);
  await app.typeText('Device label', 'North 2');
  await app.pressButton('Pair device');
}

function buildLink(code, serverUrl = getServer().url) {
  return `gateline://pair?server=${encodeURIComponent(serverUrl)}&code=${code}`;
}

describe('pairing with a typed code', () => {
  it('ends on the scanner with the event name and the allowed types', async () => {
    const { app, code } = await renderPairing();

    await submitForm(app, code);

    expect(await screen.findByText('North Gate')).toBeVisible();
    expect(screen.getByText('Harbour Lights Festival')).toBeVisible();
    expect(screen.getByText('General')).toBeVisible();
    expect(screen.queryByText('VIP')).toBeNull();
  });

  it('stays on the form with its input when offline', async () => {
    const { app, code } = await renderPairing();
    await app.setNetwork(false);

    await submitForm(app, code);

    expect(screen.getByText('No connection — pairing needs internet once')).toBeVisible();
    expect(screen.getByLabelText('Device code')).toHaveDisplayValue(code);
  });

  it('shows "Code not found" for an unknown code', async () => {
    const { app } = await renderPairing();

    await submitForm(app, 'ZZZZ9999');

    expect(screen.getByText('Code not found')).toBeVisible();
  });

  it('refuses a code that another device has claimed', async () => {
    const { app, event } = await renderPairing();
    const { code } = await createDevice().pairWith(event);

    await submitForm(app, code);

    expect(screen.getByText('Code already paired to another device')).toBeVisible();
  });

  it('refuses the code of an ended event', async () => {
    const { app } = await renderPairing();
    const endedEvent = await getServer().organizer.createEvent({
      startsAt: new Date(Date.now() - 3 * HOUR_MS).toISOString(),
      endsAt: new Date(Date.now() - HOUR_MS).toISOString(),
    });

    await submitForm(app, (await endedEvent.createDevice()).code);

    expect(screen.getByText('Event has ended')).toBeVisible();
  });

  it('reports a server failure', async () => {
    const { app, code, device } = await renderPairing();
    device.network.interceptRequests('/pair', respondWithError(500, 'internal_error'));

    await submitForm(app, code);

    expect(screen.getByText('The server has a problem')).toBeVisible();
  });

  it('accepts a pasted code in lower case with a dash', async () => {
    const { app } = await renderPairing();

    await app.typeText('Device code', ' 7k2m-9qx4 ');

    expect(screen.getByLabelText('Device code')).toHaveDisplayValue('7K2M9QX4');
  });

  it('explains why a zero is not accepted', async () => {
    const { app } = await renderPairing();

    await app.typeText('Device code', 'N0');

    expect(screen.getByText(/no 0 or 1/)).toBeVisible();
  });

  it('disables the button while the label is blank', async () => {
    const { app, code } = await renderPairing();

    await app.typeText('Device code', code);
    await app.typeText('Device label', '  ');

    expect(screen.getByRole('button', { name: 'Pair device' })).toBeDisabled();
  });
});

describe('the server address', () => {
  it('can be typed in a build without a default', async () => {
    const { app, code } = await renderPairing({ defaultServerUrl: null });
    await app.typeText('Server address', getServer().url);

    await submitForm(app, code);

    expect(await screen.findByText('North Gate')).toBeVisible();
  });

  it('shows an error beside a malformed address, and sends no request', async () => {
    const { app, code, device } = await renderPairing();
    await app.pressButton(/Change server/);
    await app.typeText('Server address', 'not an address');

    await submitForm(app, code);

    expect(screen.getByText(/Enter an address such as/)).toBeVisible();
    expect(device.network.countRequests()).toBe(0);
  });
});

describe('pairing by QR code', () => {
  it('fills in the code and shows the host without pairing', async () => {
    const { app, code, device } = await renderPairing({ defaultServerUrl: null });
    await app.typeText('Device label', 'North 2');
    await app.pressButton('Scan pairing code');

    await app.showCode(buildLink(code));

    expect(screen.getByLabelText('Device code')).toHaveDisplayValue(code);
    expect(screen.getByText(`Code for ${new URL(getServer().url).host}`)).toBeVisible();
    expect(device.network.countRequests()).toBe(0);
    expect(device.camera.state.previewProps).toBeNull();
  });

  it('pairs with the scanned server after a tap', async () => {
    const { app, code } = await renderPairing({ defaultServerUrl: null });
    await app.pressButton('Scan pairing code');
    await app.showCode(buildLink(code));
    await app.typeText('Device label', 'North 2');

    await app.pressButton('Pair device');

    expect(await screen.findByText('North Gate')).toBeVisible();
  });

  it('keeps scanning after a foreign QR code', async () => {
    const { app, device } = await renderPairing();
    await app.pressButton('Scan pairing code');

    await app.showCode('https://example.org/menu');

    expect(screen.getByText('That is not a pairing code')).toBeVisible();
    expect(device.camera.state.previewProps).not.toBeNull();
  });

  it('leads back to the form when the camera is denied', async () => {
    const { app, device } = await renderPairing();
    device.camera.state.permission = 'denied';
    await app.pressButton('Scan pairing code');

    await app.pressButton('Type the code');

    expect(screen.getByLabelText('Device code')).toBeOnTheScreen();
  });
});

describe('a pairing link', () => {
  it('fills in the form without pairing, and keeps a typed label', async () => {
    const { app, code, device } = await renderPairing({ defaultServerUrl: null });
    await app.typeText('Device label', 'North 2');

    await app.openLink(buildLink(code));

    expect(screen.getByLabelText('Device code')).toHaveDisplayValue(code);
    expect(screen.getByLabelText('Device label')).toHaveDisplayValue('North 2');
    expect(screen.getByText(`Code for ${new URL(getServer().url).host}`)).toBeVisible();
    expect(device.network.countRequests()).toBe(0);
  });

  it('is reported when its code is incomplete', async () => {
    const { app } = await renderPairing();

    await app.openLink(buildLink('ABC'));

    expect(screen.getByText('That pairing link is incomplete')).toBeVisible();
  });

  it('leaves a paired device on its scanner', async () => {
    const { app, event } = await renderScanner();

    await app.openLink(buildLink((await event.createDevice()).code));

    expect(screen.getByText('North Gate')).toBeVisible();
    expect(screen.queryByLabelText('Device code')).toBeNull();
  });

  it('fills in the form when it starts the app', async () => {
    await launchAppFromLink(createDevice(), buildLink('7K2M9QX4'));

    expect(screen.getByLabelText('Device code')).toHaveDisplayValue('7K2M9QX4');
  });

  it('opens the scanner when it starts a paired app', async () => {
    const { device } = await createPairedDevice();

    await launchAppFromLink(device, buildLink('7K2M9QX4'));

    expect(screen.getByText('North Gate')).toBeVisible();
  });
});
