import { fireEvent, screen } from '@testing-library/react-native';

import { CAMERA_IDLE_TIMEOUT_MS } from '../../frontend/constants/timing';
import { renderApp, restartApp } from '../support/renderApp';
import { buildTickets } from '../support/scenario';
import { setUpScreenScenarios } from '../support/screenScenario';

const { createPairedDevice, renderOfflineScanner } = setUpScreenScenarios();

const tickets = buildTickets(1);
const RUNNING = { isMounted: true, isKeptAwake: true };
const STOPPED = { isMounted: false, isKeptAwake: false };

function getCameraUsage(device) {
  return {
    isMounted: device.camera.state.previewProps !== null,
    isKeptAwake: device.isKeptAwake(),
  };
}

async function renderWithPermission(permission) {
  const { device } = await createPairedDevice({ tickets });
  device.camera.state.permission = permission;
  return { device, app: await renderApp(device) };
}

describe('the camera permission', () => {
  it('is explained before the system prompt', async () => {
    const { device } = await renderWithPermission('undetermined');

    expect(screen.getByText(/uses the camera only to read tickets/)).toBeVisible();
    expect(device.camera.requestPermission).not.toHaveBeenCalled();
  });

  it('starts the camera when it is granted', async () => {
    const { app, device } = await renderWithPermission('undetermined');

    await app.pressButton('Allow camera');

    expect(getCameraUsage(device)).toEqual(RUNNING);
  });

  it('shows an explanation and a settings button when it is denied', async () => {
    const { app, device } = await renderWithPermission('denied');

    await app.pressButton('Open settings');

    expect(screen.getByText('Camera access is off')).toBeVisible();
    expect(device.camera.openSystemSettings).toHaveBeenCalledTimes(1);
    expect(getCameraUsage(device)).toEqual(STOPPED);
  });

  it('leaves Manual lookup behind the PIN when it is denied', async () => {
    const { app } = await renderWithPermission('denied');

    await app.pressButton('Manual lookup');

    expect(screen.getByText('Supervisor PIN')).toBeVisible();
  });

  it('is read again on return from system settings', async () => {
    const { app, device } = await renderWithPermission('denied');
    await app.setForeground(false);
    device.camera.state.permission = 'granted';

    await app.setForeground(true);

    expect(getCameraUsage(device)).toEqual(RUNNING);
  });
});

describe('the camera', () => {
  it('starts again on Retry after it failed to start', async () => {
    const { app, device } = await renderOfflineScanner({ tickets });
    await app.runAction(() => device.camera.state.previewProps.onError());
    expect(screen.getByText('Camera did not start')).toBeVisible();
    expect(getCameraUsage(device)).toEqual(STOPPED);

    await app.pressButton('Retry');

    expect(getCameraUsage(device)).toEqual(RUNNING);
  });

  it('pauses after 60 s without a read', async () => {
    const { app, device } = await renderOfflineScanner({ tickets });

    await app.advanceTime(CAMERA_IDLE_TIMEOUT_MS);

    expect(screen.getByText('Camera paused')).toBeVisible();
    expect(getCameraUsage(device)).toEqual(STOPPED);
  });

  it('counts the 60 s from the latest read', async () => {
    const { app, device } = await renderOfflineScanner({ tickets });
    await app.advanceTime(CAMERA_IDLE_TIMEOUT_MS - 1);
    await app.showCode('TICKET-1');

    await app.advanceTime(CAMERA_IDLE_TIMEOUT_MS - 1);

    expect(getCameraUsage(device)).toEqual(RUNNING);
  });

  it.each(['Tap to resume', 'Camera paused', 'North Gate'])(
    'resumes on a tap on "%s"',
    async (text) => {
      const { app, device } = await renderOfflineScanner({ tickets });
      await app.advanceTime(CAMERA_IDLE_TIMEOUT_MS);

      await app.runAction(() => fireEvent.press(screen.getByText(text)));

      expect(getCameraUsage(device)).toEqual(RUNNING);
    },
  );

  it('stops in the background', async () => {
    const { app, device } = await renderOfflineScanner({ tickets });

    await app.setForeground(false);

    expect(getCameraUsage(device)).toEqual(STOPPED);
  });

  it('stops under another screen, and starts again on return', async () => {
    const { app, device } = await renderOfflineScanner({ tickets });
    await app.pressButton(/^Sync status/);
    expect(getCameraUsage(device)).toEqual(STOPPED);
    await app.advanceTime(CAMERA_IDLE_TIMEOUT_MS);

    await app.pressButton('Back');

    expect(getCameraUsage(device)).toEqual(RUNNING);
  });

  it('keeps running under a result', async () => {
    const { app, device } = await renderOfflineScanner({ tickets });

    await app.showCode('TICKET-1');

    expect(getCameraUsage(device)).toEqual(RUNNING);
  });

  it('faces back on a fresh install, with a torch that can be turned on', async () => {
    const { app, device } = await renderOfflineScanner({ tickets });

    await app.pressButton('Turn torch on');

    expect(device.camera.state.previewProps).toMatchObject({ facing: 'back', isTorchOn: true });
  });

  it('still faces front after a restart, without a torch', async () => {
    const { app, device } = await renderOfflineScanner({ tickets });
    await app.pressButton('Switch to front camera');

    await restartApp(device);

    expect(device.camera.state.previewProps).toMatchObject({ facing: 'front' });
    expect(screen.queryByRole('button', { name: /torch/ })).toBeNull();
  });
});
