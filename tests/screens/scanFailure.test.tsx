import { screen } from '@testing-library/react-native';

import { setUpScreenScenarios } from '../support/screenScenario';

const { renderOfflineScanner } = setUpScreenScenarios();

const TICKET = { code: 'GL-7K2M9QX4ABCD' };

async function rejectWrites(device) {
  await device.connection.execute('PRAGMA query_only = ON');
  return () => device.connection.execute('PRAGMA query_only = OFF');
}

describe.each([
  ['Storage is full', (device) => device.fillStorage()],
  ['Scan not saved', rejectWrites],
])('"%s"', (title, injectFault) => {
  async function renderFailedScan() {
    const { app, device } = await renderOfflineScanner({ tickets: [TICKET] });
    const removeFault = await injectFault(device);
    await app.showCode(TICKET.code);
    return { app, device, removeFault };
  }

  it('shows in place of a result, and stops the camera', async () => {
    const { device } = await renderFailedScan();

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.queryByTestId('result-overlay', { includeHiddenElements: true })).toBeNull();
    expect(device.camera.state.previewProps).toBeNull();
  });

  it('leaves the ticket valid for a scan after "Try again"', async () => {
    const { app, removeFault } = await renderFailedScan();
    await removeFault();

    await app.pressButton('Try again');
    await app.showCode(TICKET.code);

    expect(screen.getByText('VALID')).toBeVisible();
  });
});
