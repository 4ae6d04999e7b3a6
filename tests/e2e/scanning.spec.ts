import { expect, test, TICKETS } from './support/fixtures';

test.beforeEach(({ pairedPhone }) => pairedPhone.setControls({ hasNetwork: false }));

test('admits an unused ticket offline, with a tone and a pending scan', async ({ pairedPhone }) => {
  const result = await pairedPhone.scan(TICKETS.first.code);

  expect(result).toMatch(/^VALID$/m);
  expect(result).toContain(TICKETS.first.holderName);
  await expect.poll(() => pairedPhone.playedToneUrls).toEqual([expect.stringContaining('/valid.')]);
  await expect(pairedPhone.footer).toHaveAccessibleName(/1 scanned in, 1 pending, Offline/);
});

test('refuses a ticket scanned again after 5 s, with the first scan’s time', async ({
  pairedPhone,
}) => {
  const firstScanTime = new Date();
  firstScanTime.setUTCSeconds(58);
  await pairedPhone.page.clock.setFixedTime(firstScanTime);
  await pairedPhone.scan(TICKETS.first.code);
  await pairedPhone.page.clock.setFixedTime(firstScanTime.getTime() + 5000);

  const result = await pairedPhone.scan(TICKETS.first.code);

  expect(result).toContain('ALREADY USED');
  // The second scan falls in the next minute, so only the first one has this time.
  const minutes = String(firstScanTime.getUTCMinutes()).padStart(2, '0');
  expect(result).toMatch(
    new RegExp(`First scanned at 0?${firstScanTime.getUTCHours()}:${minutes}`),
  );
});

test('names the type of a ticket that the gate does not admit', async ({ pairedPhone }) => {
  const result = await pairedPhone.scan(TICKETS.vip.code);

  expect(result).toContain('WRONG TYPE');
  expect(result).toMatch(/^VIP$/m);
});

test('still refuses a used ticket after an offline restart', async ({ pairedPhone }) => {
  await pairedPhone.scan(TICKETS.first.code);
  await pairedPhone.restart();

  const result = await pairedPhone.scan(TICKETS.first.code);

  expect(result).toContain('ALREADY USED');
});
