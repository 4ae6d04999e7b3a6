import { fireEvent, screen } from '@testing-library/react-native';

import { HOUR_MS } from '../../../frontend/constants/timing';
import { renderApp } from '../../support/renderApp';
import { openAdminMenu, setUpAdminScenarios, unmountAfterEach } from '../../support/supervisor';

const { createPairedDevice, renderAdminScreen } = setUpAdminScenarios();

const TICKET = { code: 'TICKET-00A7K3QF' };
const UNKNOWN_CODE = 'UNKNOWN-0310042';

const renderLog = (scannedCodes: string[]) =>
  renderAdminScreen('Scan log', { tickets: [TICKET], scannedCodes });

/** Opens the log of an offline device on which `recordScans` has run. */
async function renderStoredLog(recordScans) {
  const { device, event } = await createPairedDevice();
  await device.setNetwork(false);
  await recordScans(device);
  const app = await renderApp(device);
  await openAdminMenu(app, event.pin);
  await app.pressButton('Scan log');
  return app;
}

const listRowLabels = () => screen.queryAllByRole('listitem').map((row) => row.props['aria-label']);

describe('the scan log', () => {
  unmountAfterEach();

  it('says so when nothing has been scanned', async () => {
    await renderLog([]);

    expect(screen.getByText('No scans yet')).toBeVisible();
  });

  it('shows one pending scan after a valid scan offline', async () => {
    await renderLog([TICKET.code]);

    expect(listRowLabels()).toEqual([
      expect.stringMatching(/^Valid, …A7K3QF · General, \d+:\d\d:\d\d.*, Pending$/),
    ]);
  });

  it('lists the newest scan first', async () => {
    await renderLog([TICKET.code, UNKNOWN_CODE, TICKET.code]);

    const results = listRowLabels().map((label) => label.split(',')[0]);
    expect(results).toEqual(['Already used', 'Not found', 'Valid']);
  });

  it('filters by result', async () => {
    const { app } = await renderLog([TICKET.code, UNKNOWN_CODE]);

    await app.pressButton('Not found', 'radio');

    expect(listRowLabels()).toEqual([expect.stringMatching(/^Not found, …310042/)]);
  });

  it('shows an upload while it is open', async () => {
    const { app } = await renderLog([TICKET.code]);

    await app.setNetwork(true);

    expect(listRowLabels()).toEqual([expect.stringMatching(/Synced$/)]);
  });

  it("gives the server's reason for a rejected scan", async () => {
    const { app, device } = await renderLog([TICKET.code]);
    device.network.interceptRequests('/scans/batch', async (request) => {
      const [{ id }] = (await request.json()).scans;
      const result = { id, status: 'rejected', result: null, conflict: false, error: 'Bad time' };
      return Response.json({ results: [result], tickets: [] });
    });

    await app.setNetwork(true);

    expect(screen.getByText('Failed')).toBeVisible();
    expect(screen.getByText('The server refused it: Bad time')).toBeVisible();
  });

  it('has a heading for each day', async () => {
    await renderStoredLog(async (device) => {
      device.clock.shiftTime(-24 * HOUR_MS);
      await device.scanCode('FIRST-CODE');
      device.clock.shiftTime(24 * HOUR_MS);
      await device.scanCode('SECOND-CODE');
      await device.scanCode('THIRD-CODE');
    });

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Scan log', 'Today', 'Yesterday']);
  });

  it('reads one further page each time the end is reached', async () => {
    const app = await renderStoredLog(async (device) => {
      for (let index = 0; index < 120; index++) await device.scanCode(`CODE-${index}`);
    });
    const getList = () => screen.getByTestId('scan-list');
    const loadedCounts = [getList().props.data.length];

    for (let page = 0; page < 3; page++) {
      await app.runAction(() => fireEvent(getList(), 'endReached'));
      loadedCounts.push(getList().props.data.length);
    }

    expect(loadedCounts).toEqual([50, 100, 120, 120]);
  });
});
