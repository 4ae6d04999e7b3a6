import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ADMIN_IDLE_TIMEOUT_MS } from '../../../frontend/constants/timing';
import { restartApp } from '../../support/renderApp';
import {
  enterPin,
  openAdminMenu,
  queryHeading,
  queryScanner,
  setUpAdminScenarios,
  unmountAfterEach,
  WRONG_PIN,
} from '../../support/supervisor';

const { renderAdminMenu, renderAdminScreen, renderOfflineScanner } = setUpAdminScenarios();

async function renderPinEntry() {
  const scenario = await renderOfflineScanner();
  await scenario.app.pressButton('Supervisor menu');
  return scenario;
}

async function renderLockedKeypad() {
  const scenario = await renderPinEntry();
  await enterPin(scenario.app, WRONG_PIN.repeat(5));
  return scenario;
}

describe('PIN entry', () => {
  unmountAfterEach();

  it('opens the Admin menu offline with the correct PIN', async () => {
    const { app, event } = await renderPinEntry();

    await enterPin(app, event.pin);

    expect(queryHeading('Admin')).toBeVisible();
  });

  it('shows only the number of digits, and deletes the last one', async () => {
    const { app } = await renderPinEntry();
    await enterPin(app, '123');

    await app.pressButton('Delete');

    expect(screen.getByRole('img', { name: '2 of 4 digits entered' })).toBeVisible();
  });

  it('clears a wrong PIN and counts the remaining tries', async () => {
    const { app } = await renderPinEntry();

    await enterPin(app, WRONG_PIN);

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeVisible();
    expect(screen.getByRole('img', { name: '0 of 4 digits entered' })).toBeVisible();
  });

  it('counts down a lockout after five wrong entries, and refuses the correct PIN', async () => {
    const { app, event } = await renderLockedKeypad();
    expect(screen.getByText(/Try again in 60 s/)).toBeVisible();

    await app.advanceTime(59_000);
    await enterPin(app, event.pin);

    expect(screen.getByText(/Try again in 1 s/)).toBeVisible();
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
  });

  it('accepts the correct PIN 60 s after a lockout began', async () => {
    const { app, event } = await renderLockedKeypad();
    await app.advanceTime(60_000);

    await enterPin(app, event.pin);

    expect(queryHeading('Admin')).toBeVisible();
  });

  it('is still locked after a restart', async () => {
    const { device } = await renderLockedKeypad();

    const app = await restartApp(device);
    await app.pressButton('Supervisor menu');

    expect(queryHeading('Keypad locked')).toBeVisible();
  });

  it.each([
    ['lookup', 'Manual lookup'],
    ['gate', 'Gate & ticket types'],
    ['unpair', 'Unpair this device?'],
    ['pair-again', 'Admin'],
    ['/admin/settings', 'Admin'],
  ])('continues next=%s to "%s"', async (next, heading) => {
    const { app, event } = await renderOfflineScanner();
    await app.openLink(`gateline://pin?next=${next}`);

    await enterPin(app, event.pin);

    expect(queryHeading(heading)).toBeVisible();
  });
});

describe('the admin lock', () => {
  unmountAfterEach();

  it.each(['', '/attendance', '/gate', '/lookup', '/bypass', '/log', '/settings', '/pair-again'])(
    'keeps a link to /admin%s on the scanner',
    async (path) => {
      const { app } = await renderOfflineScanner();

      await app.openLink(`gateline://admin${path}`);

      expect(queryScanner()).toBeVisible();
    },
  );

  it.each([
    ['Lock', (app) => app.pressButton('Lock')],
    ['a link to the scanner', (app) => app.openLink('gateline://')],
    ['a link to Sync status', (app) => app.openLink('gateline://sync')],
    ['backgrounding', (app) => app.setForeground(false).then(() => app.setForeground(true))],
    ['2 idle minutes', (app) => app.advanceTime(ADMIN_IDLE_TIMEOUT_MS)],
  ])('closes after %s', async (_cause, leaveAdmin) => {
    const { app } = await renderAdminMenu();

    await leaveAdmin(app);
    await app.openLink('gateline://admin/settings');

    expect(screen.queryByText(/^(Admin|Settings)$/, { includeHiddenElements: true })).toBeNull();
  });

  it('closes when Back leaves the action that asked for the PIN', async () => {
    const { app, event } = await renderOfflineScanner();
    await app.openLink('gateline://pin?next=lookup');
    await enterPin(app, event.pin);

    await app.pressButton('Back');
    await app.openLink('gateline://admin');

    expect(queryScanner()).toBeVisible();
  });

  if (Platform.OS === 'android') {
    it('closes when the system Back leaves the menu', async () => {
      const { app } = await renderAdminMenu();

      await app.pressBack();
      await app.openLink('gateline://admin');

      expect(queryScanner()).toBeVisible();
    });
  }

  it('asks for the PIN again after it has closed', async () => {
    const { app, event } = await renderAdminScreen('Settings');
    await app.advanceTime(ADMIN_IDLE_TIMEOUT_MS);

    await openAdminMenu(app, event.pin);

    expect(queryHeading('Admin')).toBeVisible();
  });

  it.each([
    ['a touch', () => screen.getByTestId('auto-lock').props.onStartShouldSetResponderCapture()],
    ['typing', () => fireEvent.changeText(screen.getByLabelText('Name or ticket code'), 'a')],
  ])('counts the 2 minutes from %s', async (_cause, interact) => {
    const { app } = await renderAdminScreen('Manual lookup');
    await app.advanceTime(ADMIN_IDLE_TIMEOUT_MS - 1);

    await app.runAction(interact);
    await app.advanceTime(ADMIN_IDLE_TIMEOUT_MS - 1);
    expect(queryHeading('Manual lookup')).toBeVisible();
    await app.advanceTime(1);

    expect(queryScanner()).toBeVisible();
  });
});
