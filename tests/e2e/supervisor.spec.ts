import { expect, test, TICKETS } from './support/fixtures';
import { enterPin, openAdminMenu, pressButton, searchTickets } from './support/supervisor';

test('a supervisor admits, bypasses, syncs and unpairs', async ({ event, pairedPhone, server }) => {
  const { page, result } = pairedPhone;
  await openAdminMenu(page, event.pin);
  await pressButton(page, 'Manual lookup');

  await searchTickets(page, 'okafor');
  await pressButton(page, /^Amara Okafor/);
  await pressButton(page, 'Admit');
  await expect(result).toContainText('VALID');

  await expect(result).toBeHidden();
  await searchTickets(page, 'sofia');
  await pressButton(page, /^Sofía Herrera/);
  await pressButton(page, 'Bypass');
  await page.getByRole('radio', { name: 'Type mismatch approved' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('VIP entrance is closed');
  expect(page.url()).not.toContain(TICKETS.vip.code);
  await pressButton(page, 'Confirm bypass');
  await expect(result).toContainText('BYPASS ADMITTED');

  await expect(result).toBeHidden();
  await pressButton(page, 'Back');
  await pressButton(page, 'Sync now');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await pressButton(page, 'Unpair');
  await pressButton(page, 'Unpair device');

  await expect(page.getByRole('button', { name: 'Pair device' })).toBeVisible();
  const scans = await server.query(
    'SELECT result, bypass_note FROM scan WHERE event_id = $1 ORDER BY scanned_at',
    [event.id],
  );
  expect(scans).toEqual([
    { result: 'VALID', bypass_note: null },
    { result: 'BYPASS_ADMITTED', bypass_note: 'VIP entrance is closed' },
  ]);
});

test('a link to an admin screen opens the scanner', async ({ pairedPhone }) => {
  await pairedPhone.page.goto(`${process.env.PREVIEW_URL}/admin/settings?frame=off`);

  await expect(pairedPhone.footer).toBeVisible();
  await expect(pairedPhone.page.getByText('Dismiss time')).toHaveCount(0);
});

test('a link to PIN entry continues to its action, and Back leads to the scanner', async ({
  event,
  pairedPhone: { page, footer },
}) => {
  await page.goto(`${process.env.PREVIEW_URL}/pin?next=gate&frame=off`);

  await enterPin(page, event.pin);
  await expect(page.getByRole('heading', { name: 'Gate & ticket types' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(footer).toBeVisible();
});

test('the history does not reopen the Admin menu', async ({
  event,
  pairedPhone: { page, footer },
}) => {
  await openAdminMenu(page, event.pin);
  await page.goBack();
  await expect(footer).toBeVisible();

  await page.goForward();

  await expect(footer).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Admin' })).toHaveCount(0);
});

test('a tap restarts the 2 minutes after which the Admin menu locks', async ({
  event,
  pairedPhone,
}) => {
  const { page } = pairedPhone;
  const heading = page.getByRole('heading', { name: 'Admin' });
  await page.clock.install();
  await pairedPhone.restart();
  await openAdminMenu(page, event.pin);
  await page.clock.fastForward('01:20');

  await heading.click();
  await page.clock.fastForward('01:20');
  await expect(heading).toBeVisible();
  await page.clock.fastForward('00:40');

  await expect(pairedPhone.footer).toBeVisible();
});
