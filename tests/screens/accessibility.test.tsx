import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { setUpAdminScenarios, unmountAfterEach } from '../support/supervisor';
import { respondWithError } from '../support/testNetwork';

const { createDevice, createPairedDevice, renderAdminMenu, renderOfflineScanner } =
  setUpAdminScenarios();

const TICKET = { code: 'TICKET-1', holderName: 'Ana de la Cruz' };
const OPTIONS = { tickets: [TICKET], scannedCodes: [TICKET.code] };

/** Checks every native view that answers a press or takes text. A text input has its own role. */
function expectAccessibleControls() {
  const controls = screen.root
    .findAll(({ type, props }) => type === 'TextInput' || (type === 'View' && 'onClick' in props))
    .filter(({ props }) => props.accessible !== false)
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      label: props['aria-label'] ?? props.accessibilityLabel,
    }));

  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
}

async function pressButtons(app, names: (string | RegExp)[]) {
  for (const name of names) await app.pressButton(name);
}

describe('every control has a role and a label', () => {
  unmountAfterEach();

  it.each([
    ['Pairing', []],
    ['the pairing code scanner', ['Scan pairing code']],
  ])('on %s', async (_screenName, buttonNames) => {
    await pressButtons(await renderApp(createDevice()), buttonNames);

    expectAccessibleControls();
  });

  it('on Download', async () => {
    const { event } = await createPairedDevice();
    const device = createDevice();
    device.network.interceptRequests('/bundle', respondWithError(500, 'error'));
    await device.pairWith(event);
    await renderApp(device);

    expectAccessibleControls();
  });

  it.each([
    ['the scanner', []],
    ['Sync status', [/^Sync status/]],
    ['PIN entry', ['Supervisor menu']],
  ])('on %s', async (_screenName, buttonNames) => {
    await pressButtons((await renderOfflineScanner()).app, buttonNames);

    expectAccessibleControls();
  });

  it('on a result', async () => {
    await (await renderOfflineScanner()).app.showCode(TICKET.code);

    expectAccessibleControls();
  });

  it.each([
    ['the Admin menu', []],
    ['Attendance', [/^Attendance/]],
    ['Gate & ticket types', ['Gate & ticket types']],
    ['Bypass', ['Manual lookup', 'Not in the list?']],
    ['Scan log', ['Scan log']],
    ['Settings', ['Settings']],
    ['the first Unpair prompt', ['Unpair']],
    ['the second Unpair prompt', ['Unpair', 'Unpair device']],
  ])('on %s', async (_screenName, buttonNames) => {
    await pressButtons((await renderAdminMenu(OPTIONS)).app, buttonNames);

    expectAccessibleControls();
  });

  it('on Manual lookup and its sheet', async () => {
    const { app } = await renderAdminMenu(OPTIONS);
    await app.pressButton('Manual lookup');
    await app.typeText('Name or ticket code', 'cruz');
    await app.pressButton(/^Ana de la Cruz/);

    expectAccessibleControls();
  });

  it('on Pair again', async () => {
    const { app, device } = await renderAdminMenu();
    device.network.interceptRequests('', respondWithError(401, 'unauthorized'));
    await app.setNetwork(true);
    await app.pressButton('Pair again');

    expectAccessibleControls();
  });
});
