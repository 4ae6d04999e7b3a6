import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { colors } from '../../../frontend/theme';
import { buildTickets } from '../../support/scenario';
import { queryHeading, setUpAdminScenarios, unmountAfterEach } from '../../support/supervisor';

const { renderAdminScreen } = setUpAdminScenarios();

const FIELD_LABEL = 'Name or ticket code';
const ANA = { code: 'TICKET-00A7K3QF', holderName: 'Ana de la Cruz' };
const NAMES = ['Luis Díaz', 'Zoë Müller', 'Łukasz Nowak', 'Søren Holm', "Niamh O'Brien", '100%%%'];
const TICKETS = [ANA, ...NAMES.map((holderName, index) => ({ code: `CODE-${index}`, holderName }))];

const renderLookup = (options = {}) =>
  renderAdminScreen('Manual lookup', { tickets: TICKETS, ...options });

const listRowLabels = () =>
  screen.queryAllByRole('button', { name: /, …/ }).map((row) => row.props.accessibilityLabel);

const listHolderNames = () => listRowLabels().map((label) => label.split(',')[0]);

async function openTicketSheet(options = {}) {
  const scenario = await renderLookup(options);
  await scenario.app.typeText(FIELD_LABEL, 'cruz');
  await scenario.app.pressButton(/^Ana de la Cruz/);
  return scenario;
}

describe('the search', () => {
  unmountAfterEach();

  it.each([
    ['ana cruz', ['Ana de la Cruz']],
    ['cruz ana', ['Ana de la Cruz']],
    ['a7k', ['Ana de la Cruz']],
    ['diaz', ['Luis Díaz']],
    ['DÍAZ', ['Luis Díaz']],
    ['muller', ['Zoë Müller']],
    ['lukasz', ['Łukasz Nowak']],
    ['soren', ['Søren Holm']],
    ["o'b", ["Niamh O'Brien"]],
    ['%%%', ['100%%%']],
    ['___', []],
  ])('for %s lists %j', async (query, expectedNames) => {
    const { app } = await renderLookup();

    await app.typeText(FIELD_LABEL, query);

    expect(listHolderNames()).toEqual(expectedNames);
  });

  it('asks for three characters', async () => {
    const { app } = await renderLookup();

    await app.typeText(FIELD_LABEL, 'an');

    expect(screen.getByText(/at least 3 characters/)).toBeVisible();
    expect(listRowLabels()).toEqual([]);
  });

  it('highlights the match in its original spelling', async () => {
    const { app } = await renderLookup();

    await app.typeText(FIELD_LABEL, 'mul');

    expect(screen.getByText('Mül')).toHaveStyle({ color: colors.accent });
  });

  it('says when more tickets match than it lists', async () => {
    const { app } = await renderLookup({ tickets: buildTickets(51) });

    await app.typeText(FIELD_LABEL, 'ticket');

    expect(screen.getByText(/More tickets match/)).toBeVisible();
  });

  it('hides the previous results while a search runs', async () => {
    const { app, device } = await renderLookup();
    await app.typeText(FIELD_LABEL, 'cruz');
    jest.spyOn(device.services.tickets, 'searchTickets').mockReturnValue(new Promise(() => {}));

    await app.typeText(FIELD_LABEL, 'diaz');

    expect(screen.getByText('Searching…')).toBeVisible();
    expect(listRowLabels()).toEqual([]);
  });

  it('ignores an earlier search that ends last', async () => {
    const { app, device } = await renderLookup();
    const earlierResult = await device.services.tickets.searchTickets('cruz');
    let finishEarlierSearch;
    jest
      .spyOn(device.services.tickets, 'searchTickets')
      .mockReturnValueOnce(new Promise((resolve) => (finishEarlierSearch = resolve)));
    await app.typeText(FIELD_LABEL, 'cruz');
    await app.typeText(FIELD_LABEL, 'diaz');

    await app.runAction(() => finishEarlierSearch(earlierResult));

    expect(listHolderNames()).toEqual(['Luis Díaz']);
  });

  it('can be repeated after a failure', async () => {
    const { app, device } = await renderLookup();
    jest.spyOn(device.services.tickets, 'searchTickets').mockRejectedValueOnce(new Error('I/O'));
    await app.typeText(FIELD_LABEL, 'cruz');

    await app.pressButton('Try again');

    expect(listHolderNames()).toEqual(['Ana de la Cruz']);
  });
});

describe('a result', () => {
  unmountAfterEach();

  it('shows the type, suffix and state that tell holders of one name apart', async () => {
    const { app, event } = await renderLookup({ scannedCodes: [ANA.code] });
    const namesakes = [
      { ...ANA, code: 'TICKET-00B11111' },
      { ...ANA, code: 'TICKET-00C22222', ticketTypeId: event.ticketTypes.vip.id },
      { ...ANA, code: 'TICKET-00D33333', status: 'void' },
    ];
    await app.runAction(() => event.putTickets(namesakes));
    await app.typeText(FIELD_LABEL, 'cruz');

    await app.setNetwork(true);
    await app.advanceTime(1000);

    expect(listRowLabels()).toEqual([
      expect.stringMatching(/^Ana de la Cruz, General, …A7K3QF, Used \d/),
      'Ana de la Cruz, General, …B11111, Not used',
      'Ana de la Cruz, VIP, …C22222, Other gate',
      'Ana de la Cruz, General, …D33333, Void',
    ]);
  });

  it('records nothing on the first tap, and never shows its whole code', async () => {
    const { device } = await openTicketSheet();

    expect(screen.getByRole('button', { name: 'Admit' })).toBeVisible();
    expect(await device.readScanCounts()).toMatchObject({ totalCount: 0 });
    expect(screen.queryByText(new RegExp(ANA.code), { includeHiddenElements: true })).toBeNull();
  });

  it('is VALID on Admit, and then listed as used', async () => {
    const { app } = await openTicketSheet();

    await app.pressButton('Admit');
    expect(screen.getByText('VALID')).toBeVisible();
    await app.advanceTime(1500);

    expect(listRowLabels()).toEqual([expect.stringContaining('Used')]);
  });

  it('is ALREADY USED on Admit after an earlier scan', async () => {
    const { app } = await openTicketSheet({ scannedCodes: [ANA.code] });

    await app.pressButton('Admit');

    expect(screen.getByText('ALREADY USED')).toBeVisible();
  });

  it('offers Admit only once a gate has been selected', async () => {
    const { app } = await openTicketSheet({ gateId: null });
    expect(screen.getByText('Admit and Bypass need a gate')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Admit' })).toBeNull();

    await app.pressButton('Select a gate');
    await app.pressButton('North Gate', 'radio');
    await app.pressButton('Save');

    expect(screen.getByRole('button', { name: 'Admit' })).toBeVisible();
  });

  if (Platform.OS === 'android') {
    it('leaves Back to the gate screen that its sheet has opened', async () => {
      const { app } = await openTicketSheet({ gateId: null });
      await app.pressButton('Select a gate');

      await app.pressBack();

      expect(queryHeading('Gate & ticket types')).toBeNull();
      expect(queryHeading(ANA.holderName)).toBeVisible();
    });
  }
});
