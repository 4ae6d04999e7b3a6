import { screen } from '@testing-library/react-native';

import { setUpAdminScenarios, unmountAfterEach } from '../../support/supervisor';

const { renderAdminMenu } = setUpAdminScenarios();

describe.each([
  { subject: 'the attendance', menuItem: /^Attendance/, loadedText: 'No tickets to count' },
  { subject: 'the scan log', menuItem: 'Scan log', loadedText: 'No scans yet' },
])('reading $subject', ({ subject, menuItem, loadedText }) => {
  unmountAfterEach();

  it('shows progress until the database answers', async () => {
    const { app, device } = await renderAdminMenu();
    const { query } = device.connection;
    let releaseQuery;
    const queryReleased = new Promise((resolve) => (releaseQuery = resolve));
    jest
      .spyOn(device.connection, 'query')
      .mockImplementationOnce((...parameters) => queryReleased.then(() => query(...parameters)));
    await app.pressButton(menuItem);
    expect(screen.getByRole('progressbar', { name: `Loading ${subject}` })).toBeVisible();

    await app.runAction(releaseQuery);

    expect(screen.getByText(loadedText)).toBeVisible();
  });

  it('can be repeated after a failure', async () => {
    const { app, device } = await renderAdminMenu();
    jest.spyOn(device.connection, 'query').mockRejectedValueOnce(new Error('disk I/O error'));
    await app.pressButton(menuItem);
    expect(screen.getByText(`Could not read ${subject}`)).toBeVisible();

    await app.pressButton('Try again');

    expect(screen.getByText(loadedText)).toBeVisible();
  });
});
