import { screen } from '@testing-library/react-native';

import {
  queryHeading,
  queryScanner,
  setUpAdminScenarios,
  unmountAfterEach,
} from '../../support/supervisor';

const { renderAdminScreen } = setUpAdminScenarios();

const TICKET = { code: 'TICKET-00A7K3QF', holderName: 'Ana de la Cruz' };
const NOTE = 'Guest of the band';

async function renderUnknownBypass(options = {}) {
  const scenario = await renderAdminScreen('Manual lookup', options);
  await scenario.app.pressButton('Not in the list?');
  return scenario;
}

async function renderFilledBypass() {
  const scenario = await renderUnknownBypass();
  await scenario.app.typeText('Unknown ticket', 'GL-8855TR20PA');
  await scenario.app.pressButton('Other', 'radio');
  await scenario.app.typeText('Note', NOTE);
  return scenario;
}

async function renderKnownBypass() {
  const scenario = await renderAdminScreen('Manual lookup', { tickets: [TICKET] });
  await scenario.app.typeText('Name or ticket code', 'cruz');
  await scenario.app.pressButton(/^Ana de la Cruz/);
  await scenario.app.pressButton('Bypass');
  return scenario;
}

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm bypass' });

describe('the bypass of an unknown ticket', () => {
  unmountAfterEach();

  it('is blocked while the reason is Other and the note is blank', async () => {
    const { app } = await renderFilledBypass();

    await app.typeText('Note', '  ');

    expect(screen.getByText('Add a note when the reason is Other')).toBeVisible();
    expect(getConfirmButton()).toBeDisabled();
  });

  it.each([
    ['', /Type the code/],
    ['X'.repeat(257), /at most 256 characters/],
  ])('is blocked with an error beside an invalid code (%#)', async (code, expectedError) => {
    const { app } = await renderFilledBypass();

    await app.typeText('Unknown ticket', code);

    expect(screen.getByText(expectedError)).toBeVisible();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('is logged with its reason and note', async () => {
    const { app } = await renderFilledBypass();

    await app.pressButton('Confirm bypass');
    expect(screen.getByText('BYPASS ADMITTED')).toBeVisible();
    await app.advanceTime(1500);
    await app.pressButton('Back');
    await app.pressButton('Scan log');

    expect(screen.getByRole('listitem')).toHaveAccessibleName(/^Bypass, …TR20PA/);
    expect(screen.getByText(`Other: ${NOTE}`)).toBeVisible();
  });

  it('needs a gate', async () => {
    await renderUnknownBypass({ gateId: null });

    expect(screen.getByText('Admit and Bypass need a gate')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Confirm bypass' })).toBeNull();
  });
});

describe('the bypass of a known ticket', () => {
  unmountAfterEach();

  it('shows the ticket without its whole code, and waits for a reason', async () => {
    await renderKnownBypass();

    expect(screen.getByLabelText('Ana de la Cruz, General, …A7K3QF, Not used')).toBeVisible();
    expect(screen.queryByText(new RegExp(TICKET.code))).toBeNull();
    expect(getConfirmButton()).toBeDisabled();
  });

  it('returns to the search, which lists the ticket as used', async () => {
    const { app } = await renderKnownBypass();
    await app.pressButton('Lost or damaged code', 'radio');

    await app.pressButton('Confirm bypass');
    await app.advanceTime(1500);

    expect(screen.getByRole('button', { name: /^Ana de la Cruz.*Used/ })).toBeVisible();
  });
});

describe('typed text', () => {
  unmountAfterEach();

  it('survives a failed save, and is saved once space has been freed', async () => {
    const { app, device } = await renderFilledBypass();
    const freeStorage = await device.fillStorage();
    await app.pressButton('Confirm bypass');
    await freeStorage();
    await app.pressButton('Try again');

    await app.pressButton('Confirm bypass');

    const { scans } = await device.services.scans.readScanLogPage({});
    expect(scans).toMatchObject([{ result: 'BYPASS_ADMITTED', bypassNote: NOTE }]);
  });

  it('is kept when Back is answered with "Keep editing"', async () => {
    const { app } = await renderFilledBypass();
    await app.pressButton('Back');

    await app.pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('is dropped when Back is answered with "Discard"', async () => {
    const { app } = await renderFilledBypass();
    await app.pressButton('Back');

    await app.pressButton('Discard');

    expect(queryHeading('Manual lookup')).toBeVisible();
  });

  it('does not keep the admin screens open in the background', async () => {
    const { app } = await renderFilledBypass();

    await app.setForeground(false);
    await app.setForeground(true);

    expect(queryScanner()).toBeVisible();
  });
});
