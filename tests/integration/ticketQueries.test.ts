import { buildTickets, setUpScenarios } from '../support/scenario';

const { startOfflineDevice } = setUpScenarios();

const HOLDER_NAMES = [
  'Ana de la Cruz',
  'Omar Díaz',
  'Zoë Müller',
  'Łukasz Nowak',
  'Søren Holm',
  "Niamh O'Brien",
  '100%%% Club',
];

describe('search', () => {
  it.each([
    ['ana cruz', ['Ana de la Cruz']],
    ['cruz, ana', ['Ana de la Cruz']],
    ['diaz', ['Omar Díaz']],
    ['DÍAZ', ['Omar Díaz']],
    ['muller', ['Zoë Müller']],
    ['lukasz', ['Łukasz Nowak']],
    ['soren', ['Søren Holm']],
    ["o'b", ["Niamh O'Brien"]],
    ['o’b', ["Niamh O'Brien"]],
    ['%%%', ['100%%% Club']],
    ['___', []],
    ['de-2', ['Zoë Müller']],
    ['an', []],
  ])('for "%s" finds %j', async (query, expectedNames) => {
    const { device } = await startOfflineDevice(
      HOLDER_NAMES.map((holderName, index) => ({ code: `CODE-${index}`, holderName })),
    );

    const { tickets } = await device.services.tickets.searchTickets(query);

    expect(tickets.map((ticket) => ticket.holderName)).toEqual(expectedNames);
  });

  it('lists a match by name before a match by code', async () => {
    const { device } = await startOfflineDevice([
      { code: 'XXMULXX', holderName: 'Ana Cruz' },
      { code: 'TICKET-2', holderName: 'Zoë Müller' },
    ]);

    const { tickets } = await device.services.tickets.searchTickets('mul');

    expect(tickets.map((ticket) => ticket.code)).toEqual(['TICKET-2', 'XXMULXX']);
  });

  it('returns 50 tickets and says that more match', async () => {
    const { device } = await startOfflineDevice(buildTickets(51));

    const { tickets, hasMore } = await device.services.tickets.searchTickets('ticket');

    expect([tickets.length, hasMore]).toEqual([50, true]);
  });
});

it('counts 7 of 13 after 7 of 14 are scanned and an unused ticket is voided', async () => {
  const { device, event } = await startOfflineDevice(buildTickets(14));
  for (const { code } of buildTickets(7)) await device.scanCode(code);
  await event.putTickets([{ code: 'TICKET-14', status: 'void' }]);

  await device.setNetwork(true);

  expect(await device.services.tickets.readAttendance()).toMatchObject({
    checkedInCount: 7,
    ticketCount: 13,
  });
});

it('pages the scan log without a gap or a repeat', async () => {
  const { device } = await startOfflineDevice();
  const codes = buildTickets(60).map((ticket) => ticket.code);
  for (const code of codes) await device.scanCode(code);

  const firstPage = await device.services.scans.readScanLogPage({ result: 'NOT_FOUND' });
  const secondPage = await device.services.scans.readScanLogPage({
    result: 'NOT_FOUND',
    beforeSequence: firstPage.scans.at(-1).sequence,
  });

  expect([...firstPage.scans, ...secondPage.scans].map((scan) => scan.rawCode)).toEqual(
    codes.reverse(),
  );
  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
});
