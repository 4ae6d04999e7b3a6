import { buildTickets, setUpScenarios } from '../support/scenario';

const { startOfflineDevice } = setUpScenarios();

const FRAME_INTERVAL_MS = 100;

async function startScanner(tickets = buildTickets(2)) {
  const { device } = await startOfflineDevice(tickets);
  const getScanner = () => device.stores.scanner.getState();

  /** Keeps `codes` in the camera's view, one per frame in turn. */
  async function presentCodes(codes, durationMs) {
    for (let frameIndex = 0; frameIndex * FRAME_INTERVAL_MS < durationMs; frameIndex += 1) {
      await getScanner().handleCameraRead(codes[frameIndex % codes.length]);
      await device.clock.advanceTime(FRAME_INTERVAL_MS);
    }
  }

  async function listResults() {
    const { scans } = await device.services.scans.readScanLogPage({});
    return scans.map((scan) => scan.result).reverse();
  }

  return { device, getScanner, presentCodes, listResults };
}

describe('camera reads', () => {
  it('log one scan for a ticket held in view for 10 seconds', async () => {
    const { presentCodes, listResults } = await startScanner();

    await presentCodes(['TICKET-1'], 10_000);

    expect(await listResults()).toEqual(['VALID']);
  });

  it('give ALREADY_USED for a ticket that is shown again 5 seconds later', async () => {
    const { device, presentCodes, listResults } = await startScanner();
    await presentCodes(['TICKET-1'], 500);
    await device.clock.advanceTime(5000);

    await presentCodes(['TICKET-1'], 500);

    expect(await listResults()).toEqual(['VALID', 'ALREADY_USED']);
  });

  it('log two scans for two codes that alternate', async () => {
    const { presentCodes, listResults } = await startScanner();

    await presentCodes(['TICKET-1', 'TICKET-2'], 10_000);

    expect(await listResults()).toEqual(['VALID', 'VALID']);
  });

  it('log one scan for two codes in the same frame', async () => {
    const { getScanner, listResults } = await startScanner();

    await Promise.all(['TICKET-1', 'TICKET-2'].map(getScanner().handleCameraRead));

    expect(await listResults()).toEqual(['VALID']);
  });

  it('give NOT_FOUND for a foreign URL and then VALID for a ticket', async () => {
    const { presentCodes, listResults } = await startScanner();

    await presentCodes(['https://example.org/menu'], 500);
    await presentCodes(['TICKET-1'], 3000);

    expect(await listResults()).toEqual(['NOT_FOUND', 'VALID']);
  });

  it('admit 20 tickets in a row without a tap', async () => {
    const { presentCodes, listResults } = await startScanner(buildTickets(20));

    for (const { code } of buildTickets(20)) await presentCodes([code], 1600);

    expect(await listResults()).toEqual(Array(20).fill('VALID'));
  });

  it('leave only the timer of the closing time after 6,000 scans', async () => {
    const { device, getScanner } = await startScanner(buildTickets(6000));
    await device.connection.execute('PRAGMA synchronous = OFF');

    for (const { code } of buildTickets(6000)) {
      await getScanner().handleCameraRead(code);
      await device.clock.advanceTime(1500);
    }

    expect(device.stores.sync.getState().scanCounts.admittedCount).toBe(6000);
    expect(device.clock.listTimerDelays()).toHaveLength(1);
  });
});

describe('keyboard reads', () => {
  it('log one scan for a code that is read twice in a row', async () => {
    const { getScanner, listResults } = await startScanner();

    await Promise.all(['TICKET-1', 'TICKET-1'].map(getScanner().handleKeyboardRead));

    expect(await listResults()).toEqual(['VALID']);
  });

  it("replace another ticket's VALID when a refused code is read again within 3 s", async () => {
    const { getScanner } = await startScanner();
    await getScanner().handleKeyboardRead('UNKNOWN');
    await getScanner().handleKeyboardRead('TICKET-1');

    await getScanner().handleKeyboardRead('UNKNOWN');

    expect(getScanner().lastOutcome.scan.result).toBe('NOT_FOUND');
  });

  it('log nothing for a blank line', async () => {
    const { getScanner, listResults } = await startScanner();

    await getScanner().handleKeyboardRead('  ');

    expect(await listResults()).toEqual([]);
  });

  it('log back-to-back codes in order and show the last result', async () => {
    const { getScanner, listResults } = await startScanner([
      { code: 'TICKET-1' },
      { code: 'TICKET-2', status: 'void' },
    ]);

    await Promise.all(['TICKET-1', 'TICKET-2'].map(getScanner().handleKeyboardRead));

    expect(await listResults()).toEqual(['VALID', 'VOID']);
    expect(getScanner().lastOutcome.scan.result).toBe('VOID');
  });
});

describe('the result', () => {
  it.each([
    ['TICKET-1', 1500],
    ['UNKNOWN', 3000],
  ])('for %s closes after %d ms', async (code, expectedMs) => {
    const { device, getScanner } = await startScanner();
    await getScanner().handleCameraRead(code);
    await device.clock.advanceTime(expectedMs - 1);
    expect(getScanner().overlay).toBe('result');

    await device.clock.advanceTime(1);

    expect(getScanner().overlay).toBeNull();
  });

  it('of a manual admission ignores the debounce', async () => {
    const { getScanner, listResults } = await startScanner();
    await getScanner().handleCameraRead('TICKET-1');
    getScanner().dismissOverlay();

    await getScanner().admitTicket('TICKET-1');

    expect(await listResults()).toEqual(['VALID', 'ALREADY_USED']);
  });
});

describe('a full disk', () => {
  it('gives a failure in place of a result or a tone', async () => {
    const { device, getScanner } = await startScanner();
    await device.fillStorage();

    await getScanner().handleCameraRead('TICKET-1');

    expect(getScanner()).toMatchObject({ failure: 'storage_full', overlay: null });
    expect(device.feedback.playTone).not.toHaveBeenCalled();
  });

  it('keeps earlier scans and leaves the ticket unused', async () => {
    const { device, getScanner, listResults } = await startScanner();
    await device.scanCode('TICKET-1');
    const freeStorage = await device.fillStorage();
    await getScanner().handleCameraRead('TICKET-2');
    await freeStorage();
    getScanner().clearFailure();

    await getScanner().handleCameraRead('TICKET-2');

    expect(await listResults()).toEqual(['VALID', 'VALID']);
  });
});
