import { expect, test, TICKETS } from './support/fixtures';
import type { Phone } from './support/phone';
import { openAdminMenu, pressButton } from './support/supervisor';

async function typeCodes({ page }: Phone, codes: string[]) {
  await page.keyboard.type(codes.map((code) => `${code}\n`).join(''));
}

test.beforeEach(async ({ event, pairedPhone: { page } }) => {
  await openAdminMenu(page, event.pin);
  await pressButton(page, 'Settings');
  await page.getByRole('switch', { name: /Keyboard scanner/ }).click();
  await pressButton(page, 'Back');
  await pressButton(page, 'Lock');
  await expect(page.getByRole('textbox', { name: 'Keyboard scanner input' })).toBeFocused();
});

test('admits every ticket of a back-to-back series', async ({ event, pairedPhone: phone }) => {
  const codes = Array.from({ length: 20 }, (_, index) => `SERIES-${index}-`.padEnd(32, 'X'));
  await event.putTickets(codes.map((code) => ({ code })));
  await pressButton(phone.page, /^Sync status/);
  await expect(phone.page.getByLabel('On this device: 24')).toBeVisible();
  await pressButton(phone.page, 'Back');

  await typeCodes(phone, codes);

  await expect(phone.footer).toHaveAccessibleName(/20 scanned in, 0 pending/);
});

test('reads a ticket after a tap on the torch', async ({ pairedPhone: phone }) => {
  await pressButton(phone.page, 'Turn torch on');

  await typeCodes(phone, [TICKETS.first.code]);

  await expect(phone.footer).toHaveAccessibleName(/1 scanned in/);
  await expect(phone.page.getByRole('button', { name: 'Turn torch off' })).toBeVisible();
});

test('does nothing on the PIN screen', async ({ pairedPhone: phone }) => {
  await pressButton(phone.page, 'Supervisor menu');

  await typeCodes(phone, ['12345678', '87654321']);

  await expect(phone.page.getByText('Enter the 4-digit event PIN')).toBeVisible();
});
