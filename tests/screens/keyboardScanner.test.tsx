import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { CAMERA_IDLE_TIMEOUT_MS } from '../../frontend/constants/timing';
import { renderApp } from '../support/renderApp';
import { setUpAdminScenarios, unmountAfterEach } from '../support/supervisor';

const { createPairedDevice, renderAdminScreen, renderOfflineScanner } = setUpAdminScenarios();

const INPUT_LABEL = 'Keyboard scanner input';
const CODES = Array.from({ length: 12 }, (_, index) => `TICKET-${index}-`.padEnd(32, 'X'));
const [FIRST_CODE] = CODES;
const VOID_CODE = 'VOID-TICKET';
const OPTIONS = {
  tickets: [...CODES.map((code) => ({ code })), { code: VOID_CODE, status: 'void' }],
  settings: { keyboardScanner: true },
};

const queryInput = () => screen.queryByLabelText(INPUT_LABEL, { includeHiddenElements: true });

const listFocusableControls = () =>
  screen.getAllByRole(/^(button|radio)$/).filter((control) => control.props.focusable);

/** Sends Enter. `text` is all that the native input holds, earlier codes included. */
function submitText(text) {
  fireEvent(queryInput(), 'submitEditing', { nativeEvent: { text } });
}

describe('a keyboard scanner', () => {
  unmountAfterEach();

  it('is ignored until it is switched on', async () => {
    await renderOfflineScanner({ tickets: OPTIONS.tickets });

    expect(queryInput()).toBeNull();
  });

  it('opens no on-screen keyboard', async () => {
    await renderOfflineScanner(OPTIONS);

    expect(queryInput().props).toMatchObject({ autoFocus: true, showSoftInputOnFocus: false });
  });

  it('gives one VALID for a code and Enter, and nothing for Enter alone', async () => {
    const { app, device } = await renderOfflineScanner(OPTIONS);
    await app.runAction(() => submitText(FIRST_CODE));
    expect(screen.getByText('VALID')).toBeVisible();
    await app.advanceTime(5000);

    await app.runAction(() => submitText(FIRST_CODE));

    expect(await device.readScanCounts()).toMatchObject({ totalCount: 1 });
  });

  it('gives ALREADY USED when the same ticket is read again', async () => {
    const { app } = await renderOfflineScanner(OPTIONS);
    await app.runAction(() => submitText(FIRST_CODE));
    await app.advanceTime(5000);

    await app.runAction(() => submitText(FIRST_CODE + FIRST_CODE));

    expect(screen.getByText('ALREADY USED')).toBeVisible();
  });

  it('replaces a result that is still showing', async () => {
    const { app } = await renderOfflineScanner(OPTIONS);
    await app.runAction(() => submitText(FIRST_CODE));

    await app.runAction(() => submitText(FIRST_CODE + VOID_CODE));

    expect(screen.getByText('VOID')).toBeVisible();
    expect(screen.queryByText('VALID')).toBeNull();
  });

  it('separates back-to-back codes when the input drops every clear', async () => {
    const { app, device } = await renderOfflineScanner(OPTIONS);

    await app.runAction(() =>
      CODES.forEach((_, index) => submitText(CODES.slice(0, index + 1).join(''))),
    );

    expect(await device.readScanCounts()).toMatchObject({ totalCount: 12, admittedCount: 12 });
  });

  it('reads the whole next code after the input has been cleared', async () => {
    const { app } = await renderOfflineScanner(OPTIONS);
    await app.runAction(() => submitText('X'.repeat(300)));

    await app.runAction(() => submitText(FIRST_CODE));

    expect(screen.getByText('VALID')).toBeVisible();
  });

  it('reads after a tap on the torch, and leaves the torch on', async () => {
    const { app, device } = await renderOfflineScanner(OPTIONS);
    await app.pressButton('Turn torch on');
    expect(screen.getByRole('button', { name: 'Turn torch off' })).toHaveProp('focusable', false);

    await app.runAction(() => submitText(FIRST_CODE));

    expect(screen.getByText('VALID')).toBeVisible();
    expect(device.camera.state.previewProps).toMatchObject({ isTorchOn: true });
  });

  it('keeps its focus through a tap on any scroll view', async () => {
    await renderOfflineScanner(OPTIONS);

    const tapModes = screen
      .UNSAFE_getAllByType(ScrollView)
      .map(({ props }) => props.keyboardShouldPersistTaps);

    expect(new Set(tapModes)).toEqual(new Set(['always']));
  });

  it('reads while the camera is paused, with the screen kept awake', async () => {
    const { app, device } = await renderOfflineScanner(OPTIONS);
    await app.advanceTime(CAMERA_IDLE_TIMEOUT_MS);

    await app.runAction(() => submitText(FIRST_CODE));

    expect(screen.getByText('VALID')).toBeVisible();
    expect(device.camera.state.previewProps).toBeNull();
    expect(device.isKeptAwake()).toBe(true);
  });

  it('reads while the camera is denied', async () => {
    const { device } = await createPairedDevice(OPTIONS);
    device.camera.state.permission = 'denied';
    const app = await renderApp(device, OPTIONS.settings);

    await app.runAction(() => submitText(FIRST_CODE));

    expect(screen.getByText('VALID')).toBeVisible();
  });

  it('is named as the way to scan while the camera is denied', async () => {
    const { device } = await createPairedDevice(OPTIONS);
    device.camera.state.permission = 'denied';

    await renderApp(device, OPTIONS.settings);

    expect(screen.getByText('Keyboard scanner is on')).toBeVisible();
  });

  it('can reach no input and no control on the PIN screen', async () => {
    const { app } = await renderOfflineScanner(OPTIONS);

    await app.pressButton('Supervisor menu');

    expect(screen.getByText('Supervisor PIN')).toBeVisible();
    expect(queryInput()).toBeNull();
    expect(listFocusableControls()).toEqual([]);
  });

  it('can reach no input and no control on the scan log', async () => {
    await renderAdminScreen('Scan log', OPTIONS);

    expect(screen.getByText('No scans yet')).toBeVisible();
    expect(queryInput()).toBeNull();
    expect(listFocusableControls()).toEqual([]);
  });
});
