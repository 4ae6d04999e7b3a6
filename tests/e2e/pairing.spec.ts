import type { Route } from '@playwright/test';

import { expect, test } from './support/fixtures';

test('downloads the tickets after pairing, then shows the event and its allowed types', async ({
  event,
  phone,
}) => {
  await event.putTickets([{ code: 'GENERAL-0001' }]);
  const heldRequest = new Promise<Route>((resolve) =>
    phone.page.route('**/bundle*', resolve, { times: 1 }),
  );

  await phone.submitPairingForm((await event.createDevice()).code);

  await expect(phone.page.getByRole('progressbar', { name: /download/i })).toBeVisible();
  await (await heldRequest).continue();
  await expect(phone.footer).toBeVisible();
  await expect(phone.page.getByText(event.name)).toBeVisible();
  await expect(phone.page.getByText('General', { exact: true })).toBeVisible();
  await expect(phone.page.getByText('VIP', { exact: true })).toBeHidden();
});

test('stays on Pairing with an explanation while offline', async ({ event, openPhone }) => {
  const phone = await openPhone({ hasNetwork: false });

  await phone.submitPairingForm((await event.createDevice()).code);

  await expect(phone.page.getByText('No connection — pairing needs internet once')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: 'Pair device' })).toBeEnabled();
});

test('refuses a code that another phone has used', async ({ event, phone, openPhone }) => {
  const { code } = await event.createDevice();
  await phone.pair(code);
  const secondPhone = await openPhone();

  await secondPhone.submitPairingForm(code);

  await expect(secondPhone.page.getByText('Code already paired to another device')).toBeVisible();
});
