import { screen } from '@testing-library/react-native';

import { restartApp } from '../../support/renderApp';
import { setUpAdminScenarios } from '../../support/supervisor';

const { renderAdminScreen } = setUpAdminScenarios();

const TICKET = { code: 'TICKET-1', holderName: 'Ana de la Cruz' };

describe.each([
  ['at once', (app) => app.pressButton('Lock').then(() => app)],
  ['after a restart', (_app, device) => restartApp(device)],
])('a change takes effect %s', (_time, returnToScanner) => {
  async function scanAfterChange(name: string, role: string) {
    const { app: adminApp, device } = await renderAdminScreen('Settings', { tickets: [TICKET] });
    await adminApp.pressButton(name, role);
    await adminApp.pressButton('Back');
    const app = await returnToScanner(adminApp, device);
    await app.showCode(TICKET.code);
    return { app, feedback: device.feedback };
  }

  it('Sound', async () => {
    const { feedback } = await scanAfterChange('Sound', 'switch');

    expect(feedback.playTone).not.toHaveBeenCalled();
    expect(feedback.vibrate).toHaveBeenCalled();
  });

  it('Vibration', async () => {
    const { feedback } = await scanAfterChange('Vibration', 'switch');

    expect(feedback.vibrate).not.toHaveBeenCalled();
    expect(feedback.playTone).toHaveBeenCalled();
  });

  it('Show holder name', async () => {
    await scanAfterChange('Show holder name', 'switch');

    expect(screen.getByText('VALID')).toBeVisible();
    expect(screen.queryByText(TICKET.holderName)).toBeNull();
  });

  it('Dismiss time', async () => {
    const { app } = await scanAfterChange('3 s', 'radio');

    await app.advanceTime(2999);
    expect(screen.getByText('VALID')).toBeVisible();
    await app.advanceTime(1);
    expect(screen.queryByText('VALID')).toBeNull();
  });

  it('Keyboard scanner', async () => {
    await scanAfterChange('Keyboard scanner', 'switch');

    const input = screen.getByLabelText('Keyboard scanner input', { includeHiddenElements: true });
    expect(input).toBeOnTheScreen();
  });

  it('Gate', async () => {
    const { app: adminApp, device } = await renderAdminScreen('Gate & ticket types', {
      tickets: [TICKET],
    });
    await adminApp.pressButton('VIP Entrance', 'radio');
    await adminApp.pressButton('Save');
    const app = await returnToScanner(adminApp, device);

    await app.showCode(TICKET.code);

    expect(screen.getByText('WRONG TYPE')).toBeVisible();
  });
});

describe('Settings', () => {
  it('shows a failed save until "Save again" succeeds', async () => {
    const { app, device } = await renderAdminScreen('Settings');
    jest.spyOn(device.dependencies.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error());
    await app.pressButton('Sound', 'switch');
    expect(screen.getByText('Settings not saved')).toBeVisible();

    await app.pressButton('Save again');

    expect(screen.queryByText('Settings not saved')).toBeNull();
    expect(await device.services.settings.loadSettings()).toMatchObject({ sound: false });
  });
});

describe('Gate & ticket types', () => {
  it("shows a gate's ticket types without changing the gate before Save", async () => {
    const { app } = await renderAdminScreen('Gate & ticket types');

    await app.pressButton('VIP Entrance', 'radio');
    expect(screen.getByText('VIP')).toBeVisible();
    await app.pressButton('Back');

    expect(screen.getByText('North Gate · 1 type')).toBeVisible();
  });

  it('shows a failed save and keeps the choice', async () => {
    const { app, device } = await renderAdminScreen('Gate & ticket types');
    await device.connection.execute('PRAGMA query_only = true');
    await app.pressButton('VIP Entrance', 'radio');

    await app.pressButton('Save');

    expect(screen.getByText('Gate not saved')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'VIP Entrance' })).toBeChecked();
  });
});
