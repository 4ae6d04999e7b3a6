import { screen } from '@testing-library/react-native';

import { buildTickets } from '../../support/scenario';
import { setUpAdminScenarios } from '../../support/supervisor';

const { renderAdminMenu, renderAdminScreen } = setUpAdminScenarios();

const TICKETS = buildTickets(14);
const SEVEN_OF_14 = { tickets: TICKETS, scannedCodes: TICKETS.slice(0, 7).map(({ code }) => code) };

describe('Attendance', () => {
  it('is summarized on the Admin menu', async () => {
    await renderAdminMenu(SEVEN_OF_14);

    expect(screen.getByRole('button', { name: 'Attendance: 7 of 14 checked in' })).toBeVisible();
  });

  it('shows the counts and the arrivals offline, and says that they may be behind', async () => {
    await renderAdminScreen(/^Attendance/, SEVEN_OF_14);

    expect(screen.getByLabelText('General: 7 of 14 checked in')).toBeVisible();
    expect(screen.getByRole('img', { name: /^Chart of arrivals .* Busiest at/ })).toBeVisible();
    expect(screen.getByText('Not updating')).toBeVisible();
  });

  it('drops a ticket from the total when it is voided', async () => {
    const { app, event } = await renderAdminScreen(/^Attendance/, SEVEN_OF_14);
    await event.putTickets([{ code: 'TICKET-14', status: 'void' }]);

    await app.setNetwork(true);
    await app.advanceTime(1000);

    expect(screen.getByLabelText('7 of 13 checked in')).toBeVisible();
  });

  it('has no chart before the first arrival', async () => {
    await renderAdminScreen(/^Attendance/, { tickets: TICKETS });

    expect(screen.getByText(/starts with the first arrival/)).toBeVisible();
  });

  it('says so when the event has no tickets', async () => {
    await renderAdminScreen(/^Attendance/);

    expect(screen.getByText('No tickets to count')).toBeVisible();
  });
});
