import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { LAST_RESULT_TIMEOUT_MS, MINUTE_MS } from '../../frontend/constants/timing';
import { resultStyles } from '../../frontend/theme';
import { formatTime } from '../../frontend/utils/formatting';
import { renderApp } from '../support/renderApp';
import { buildTickets } from '../support/scenario';
import { setUpScreenScenarios } from '../support/screenScenario';

const { createEvent, createDevice, renderScanner, renderOfflineScanner } = setUpScreenScenarios();

const TICKET = { code: 'GL-7K2M9QX4ABCD', holderName: 'Zoë Müller' };
const queryOverlay = () => screen.queryByTestId('result-overlay');

describe('the result overlay', () => {
  it('shows a green VALID with a tone while offline', async () => {
    const { app, device } = await renderOfflineScanner({ tickets: [TICKET] });

    await app.showCode(TICKET.code);

    expect(queryOverlay()).toHaveStyle({ backgroundColor: resultStyles.VALID.fill });
    expect(queryOverlay()).toHaveTextContent(/VALIDLet them inZoë MüllerGeneral…X4ABCD/);
    expect(device.feedback.playTone).toHaveBeenCalledWith('VALID');
  });

  it('counts the offline scan as pending once it has closed', async () => {
    const { app } = await renderOfflineScanner({ tickets: [TICKET] });
    await app.showCode(TICKET.code);

    await app.advanceTime(1500);

    expect(screen.getByRole('button', { name: /1 scanned in, 1 pending, Offline/ })).toBeVisible();
  });

  it('shows a red ALREADY USED with the time of the first scan', async () => {
    const { app, device } = await renderOfflineScanner({ tickets: [TICKET] });
    const firstScanTime = formatTime(device.clock.now());
    await app.showCode(TICKET.code);
    await app.advanceTime(5000);

    await app.showCode(TICKET.code);

    expect(queryOverlay()).toHaveStyle({ backgroundColor: resultStyles.ALREADY_USED.fill });
    expect(screen.getByText('ALREADY USED')).toBeVisible();
    expect(screen.getByText(firstScanTime)).toBeVisible();
    expect(screen.getByText('this device')).toBeVisible();
  });

  it('names the other device that admitted the ticket', async () => {
    const event = await createEvent([TICKET]);
    const [firstDevice, device] = [createDevice(), createDevice()];
    await firstDevice.pairWith(event, { label: 'South 1' });
    await firstDevice.scanCode(TICKET.code);
    await firstDevice.services.sync.syncNow();
    await device.pairWith(event);
    const app = await renderApp(device);

    await app.showCode(TICKET.code);

    expect(screen.getByText(/First scanned at .* on South 1/)).toBeVisible();
  });

  it('shows an orange WRONG TYPE with the type and the gate that admits it', async () => {
    const event = await createEvent();
    await event.putTickets([{ ...TICKET, ticketTypeId: event.ticketTypes.vip.id }]);
    const device = createDevice();
    await device.pairWith(event);
    const app = await renderApp(device);

    await app.showCode(TICKET.code);

    expect(queryOverlay()).toHaveStyle({ backgroundColor: resultStyles.WRONG_TYPE.fill });
    expect(screen.getByText('VIP')).toBeVisible();
    expect(screen.getByText('Send them to VIP Entrance')).toBeVisible();
    expect(screen.getByText('This gate admits General')).toBeVisible();
  });

  it.each([
    ['VOID', TICKET.code, 'This ticket was cancelled'],
    ['WRONG EVENT', 'evt_000000000000:ABCDEF', 'This ticket is for another event'],
    ['NOT FOUND', 'https://example.org/menu', 'Call a supervisor'],
  ])('shows %s with its instruction', async (title, code, instruction) => {
    const { app } = await renderOfflineScanner({ tickets: [{ ...TICKET, status: 'void' }] });

    await app.showCode(code);

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByText(instruction)).toBeVisible();
  });

  it('gives the age of the ticket list with NOT FOUND', async () => {
    const { app, device } = await renderOfflineScanner();
    device.clock.shiftTime(4 * MINUTE_MS);

    await app.showCode('UNKNOWN-CODE');

    expect(screen.getByText('Ticket list last updated 4 minutes ago')).toBeVisible();
  });

  it('shows no placeholder for a ticket without a holder', async () => {
    const { app } = await renderOfflineScanner({ tickets: buildTickets(1) });

    await app.showCode('TICKET-1');

    expect(queryOverlay()).toHaveTextContent(/Let them inGeneral…ET-1Tap anywhere/);
  });

  it('is announced to screen readers', async () => {
    const { app } = await renderOfflineScanner({ tickets: [TICKET] });

    await app.showCode(TICKET.code);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'VALID. Let them in. Zoë Müller. General',
    );
  });

  it('neither shows nor announces the holder when that setting is off', async () => {
    const { app } = await renderOfflineScanner({
      tickets: [TICKET],
      settings: { showHolder: false },
    });

    await app.showCode(TICKET.code);

    expect(screen.queryByText(TICKET.holderName)).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'VALID. Let them in. General',
    );
  });

  it('hides the scanner from screen readers', async () => {
    const { app } = await renderOfflineScanner({ tickets: [TICKET] });

    await app.showCode(TICKET.code);

    expect(screen.getAllByRole('button')).toHaveLength(1);
  });

  it('closes on a tap', async () => {
    const { app } = await renderOfflineScanner({ tickets: [TICKET] });
    await app.showCode(TICKET.code);

    await app.pressButton(/^VALID/);

    expect(queryOverlay()).toBeNull();
  });

  if (Platform.OS === 'android') {
    it('closes on Back', async () => {
      const { app } = await renderOfflineScanner({ tickets: [TICKET] });
      await app.showCode(TICKET.code);

      await app.pressBack();

      expect(queryOverlay()).toBeNull();
    });
  }
});

describe('the reopened last result', () => {
  async function reopenLastResult() {
    const scenario = await renderScanner({ tickets: [TICKET] });
    await scenario.app.showCode(TICKET.code);
    await scenario.app.advanceTime(1500);
    await scenario.app.pressButton(/^Last: Valid/);
    return scenario;
  }

  it('stays open longer than a new result, and records nothing', async () => {
    const { app, device } = await reopenLastResult();

    await app.advanceTime(LAST_RESULT_TIMEOUT_MS - 1);

    expect(screen.getByText(/^Last result/)).toBeVisible();
    expect(screen.getByText(TICKET.holderName)).toBeVisible();
    expect(await device.readScanCounts()).toMatchObject({ totalCount: 1 });
  });

  it('closes after its timeout', async () => {
    const { app } = await reopenLastResult();

    await app.advanceTime(LAST_RESULT_TIMEOUT_MS);

    expect(queryOverlay()).toBeNull();
  });

  it('is replaced by a new result, which its timeout does not close', async () => {
    const { app } = await reopenLastResult();
    await app.advanceTime(LAST_RESULT_TIMEOUT_MS - 1);

    await app.showCode('UNKNOWN');
    await app.advanceTime(1);

    expect(screen.getByText('NOT FOUND')).toBeVisible();
  });
});
