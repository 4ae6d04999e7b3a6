import { HOUR_MS } from '../../frontend/constants/timing';
import { ScanningUnavailableError } from '../../frontend/services/scanning/scanService';
import { buildTickets, setUpScenarios } from '../support/scenario';
import { createTestDevice } from '../support/testDevice';

const { getServer, createEvent, startOfflineDevice } = setUpScenarios();

describe('scanning offline', () => {
  it('stores a VALID scan as pending', async () => {
    const { device } = await startOfflineDevice(buildTickets(1));

    expect(await device.scanCode('TICKET-1')).toBe('VALID');
    expect(await device.readScanCounts()).toMatchObject({ admittedCount: 1, pendingCount: 1 });
  });

  it('returns the time and device of the first scan with ALREADY_USED', async () => {
    const { device } = await startOfflineDevice(buildTickets(1));
    const first = await device.services.scans.scanCode('TICKET-1');
    await device.clock.advanceTime(5000);

    expect(await device.services.scans.scanCode('TICKET-1')).toMatchObject({
      scan: { result: 'ALREADY_USED' },
      ticket: { firstScanAt: first.scan.scannedAt, firstScanDeviceLabel: 'North 1' },
    });
  });

  it('admits a ticket once when two scans of it run concurrently', async () => {
    const { device } = await startOfflineDevice(buildTickets(1));

    const results = await Promise.all([device.scanCode('TICKET-1'), device.scanCode('TICKET-1')]);

    expect(results).toEqual(['VALID', 'ALREADY_USED']);
  });

  it('leaves a ticket unused after WRONG_TYPE', async () => {
    const { device, event } = await startOfflineDevice(buildTickets(1));
    await device.services.pairing.selectGate(event.gates.vip.id);
    expect(await device.scanCode('TICKET-1')).toBe('WRONG_TYPE');

    await device.services.pairing.selectGate(event.gates.north.id);

    expect(await device.scanCode('TICKET-1')).toBe('VALID');
  });

  it('keeps the scan pending and the ticket used when the app is killed', async () => {
    const { device } = await startOfflineDevice(buildTickets(1));
    await device.scanCode('TICKET-1');

    await device.restartApp();

    expect(await device.readScanCounts()).toMatchObject({ pendingCount: 1 });
    expect(await device.scanCode('TICKET-1')).toBe('ALREADY_USED');
  });
});

describe('code matching', () => {
  it.each([
    ['surrounding white space', 'TICKET-1', ' TICKET-1\r\n', 'VALID'],
    ['an ECI prefix', 'TICKET-1', '\\000026TICKET-1', 'VALID'],
    ['an EAN-13 code without its leading zero', '0012345678905', '012345678905', 'VALID'],
    ['a UPC-A code with a leading zero', '012345678905', '0012345678905', 'VALID'],
    ['another letter case', 'TICKET-1', 'ticket-1', 'NOT_FOUND'],
    ['a valid code followed by NUL', 'TICKET-1', 'TICKET-1\0suffix', 'NOT_FOUND'],
    ['an SQL fragment', 'TICKET-1', "' OR 1=1 --", 'NOT_FOUND'],
    ['a code of 256 characters', 'A'.repeat(256), 'A'.repeat(256), 'VALID'],
  ])('handles %s', async (_description, code, rawCode, expectedResult) => {
    const { device } = await startOfflineDevice([{ code }]);

    expect(await device.scanCode(rawCode)).toBe(expectedResult);
  });

  it('logs an oversized read cut to 256 characters, and never matches it', async () => {
    const code = 'A'.repeat(256);
    const { device } = await startOfflineDevice([{ code }]);

    const { scan } = await device.services.scans.scanCode(`${code}B`);

    expect(scan).toMatchObject({ result: 'NOT_FOUND', rawCode: code, ticketId: null });
  });
});

describe('scanning availability', () => {
  it('logs nothing while no gate is selected', async () => {
    const device = createTestDevice(getServer().url);
    await device.pairWith(await createEvent(buildTickets(1)), { gateId: null });

    await expect(device.scanCode('TICKET-1')).rejects.toThrow(ScanningUnavailableError);
    expect(await device.readScanCounts()).toMatchObject({ totalCount: 0 });
  });

  // The test event ends 8 hours from now.
  it('still scans 11 hours after the end', async () => {
    const { device } = await startOfflineDevice(buildTickets(1));

    await device.clock.advanceTime(19 * HOUR_MS);

    expect(await device.scanCode('TICKET-1')).toBe('VALID');
  });

  it('closes 12 hours after the end', async () => {
    const { device } = await startOfflineDevice(buildTickets(1));

    await device.clock.advanceTime(20.1 * HOUR_MS);

    expect(device.stores.pairing.getState().isScanningClosed).toBe(true);
    await expect(device.scanCode('TICKET-1')).rejects.toThrow(ScanningUnavailableError);
  });

  it('stays open when only the device clock is past the closing time', async () => {
    const device = createTestDevice(getServer().url);
    device.clock.shiftTime(48 * HOUR_MS);
    await device.pairWith(await createEvent(buildTickets(1)));

    expect(await device.scanCode('TICKET-1')).toBe('VALID');
  });
});

describe('bypass', () => {
  it('marks a known ticket as used', async () => {
    const { device } = await startOfflineDevice(buildTickets(1));

    await device.services.scans.bypassTicket({
      code: 'TICKET-1',
      reason: 'lost_or_damaged_code',
      note: '',
    });

    expect(await device.scanCode('TICKET-1')).toBe('ALREADY_USED');
  });

  it('leaves a void ticket void', async () => {
    const { device } = await startOfflineDevice([{ code: 'TICKET-1', status: 'void' }]);

    await device.services.scans.bypassTicket({ code: 'TICKET-1', reason: 'other', note: 'Paid' });

    expect(await device.scanCode('TICKET-1')).toBe('VOID');
  });

  it('refuses the reason "other" with a blank note', async () => {
    const { device } = await startOfflineDevice();

    const bypass = device.services.scans.bypassTicket({
      code: 'GUEST',
      reason: 'other',
      note: ' ',
    });

    await expect(bypass).rejects.toThrow('note_missing');
  });
});
