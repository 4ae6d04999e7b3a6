import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchAppFromLink, renderApp } from '../support/renderApp';
import { buildTickets } from '../support/scenario';
import { setUpScreenScenarios } from '../support/screenScenario';

const { createDevice, createPairedDevice, renderOfflineScanner } = setUpScreenScenarios();

const tickets = buildTickets(1);

describe('a rendering error', () => {
  const error = new Error('The preview failed to render');
  let consoleError;

  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  async function renderCrashedApp() {
    const { device } = await createPairedDevice({ tickets });
    const preview = jest.spyOn(device.camera, 'Preview').mockImplementation(() => {
      throw error;
    });
    return { device, preview, app: await renderApp(device) };
  }

  it('is reported and explained', async () => {
    const { device } = await renderCrashedApp();

    expect(screen.getByText('Something went wrong')).toBeVisible();
    expect(device.errorReporter.reportError).toHaveBeenCalledWith(error);
  });

  it('ends with a working scanner after "Try again"', async () => {
    const { app, preview } = await renderCrashedApp();
    preview.mockRestore();

    await app.pressButton('Try again');
    await app.showCode('TICKET-1');

    expect(screen.getByText('VALID')).toBeVisible();
  });
});

describe('a database that does not open', () => {
  it('is not taken for an unpaired device, and opens on "Try again"', async () => {
    const { device } = await createPairedDevice({ tickets });
    await device.killApp();
    const execute = jest.spyOn(device.connection, 'execute').mockRejectedValue(new Error('I/O'));
    const app = await renderApp(device);
    expect(screen.getByText('Gateline could not start')).toBeVisible();
    execute.mockRestore();

    await app.pressButton('Try again');

    expect(screen.getByText('North Gate')).toBeVisible();
  });
});

describe('an unknown link', () => {
  it('leads to the only scanner in the stack', async () => {
    const { app, device } = await renderOfflineScanner({ tickets });

    await app.openLink('gateline://no/such/screen');

    expect(screen.getByText('North Gate')).toBeVisible();
    expect(device.camera.state.previewProps).not.toBeNull();
    expect(router.canGoBack()).toBe(false);
  });

  it('leads to Pairing on an unpaired device', async () => {
    const app = await renderApp(createDevice());

    await app.openLink('gateline://no/such/screen');

    expect(screen.getByText('Pair this device')).toBeVisible();
  });

  it('leads to the scanner when it starts the app', async () => {
    const { device } = await createPairedDevice({ tickets });

    await launchAppFromLink(device, 'gateline://no/such/screen');

    expect(screen.getByText('North Gate')).toBeVisible();
  });
});
