import { TICKETS } from '../e2e/support/fixtures';
import { openAdminMenu, pressButton, searchTickets } from '../e2e/support/supervisor';
import { captureScreen, expect, test } from './support/fixtures';

test('start-up', async ({ openPhone }) => {
  const phone = await openPhone({ isStorageFull: true });
  const { page } = phone;
  await expect(page.getByText('Storage is full')).toBeVisible();
  await captureScreen(page, 'startup-storage-full');

  await phone.setControls({ databaseState: 'failing' });
  await pressButton(page, 'Try again');
  await expect(page.getByText('Gateline could not start')).toBeVisible();
  await captureScreen(page, 'startup-failed');
});

test('the scanner', async ({ event, pairedPhone: phone }) => {
  const { page } = phone;
  await phone.setControls({ hasRenderError: true });
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'error-boundary');
  await phone.setControls({ hasRenderError: false });
  await pressButton(page, 'Try again');

  await phone.setControls({ databaseState: 'failing', presentedCode: TICKETS.first.code });
  await expect(page.getByText('Scan not saved')).toBeVisible();
  await captureScreen(page, 'scan-not-saved');
  await phone.setControls({ databaseState: 'working', presentedCode: null });
  await pressButton(page, 'Try again');

  await phone.setControls({ isStorageFull: true });
  await event.putTickets([{ code: 'SOLD-LATER' }]);
  await phone.setControls({ isForeground: false });
  await phone.setControls({ isForeground: true });
  await expect(page.getByText('The ticket list cannot update')).toBeVisible();
  await captureScreen(page, 'scanner-storage-full');
});

test('the admin screens', async ({ event, pairedPhone: phone }) => {
  const { page } = phone;

  /** Captures the screen that `openScreen` leads to while its read waits, and after it has failed. */
  async function captureRead(name: string, failureText: string, openScreen: () => Promise<void>) {
    await phone.setControls({ databaseState: 'blocked' });
    await openScreen();
    await captureScreen(page, `${name}-loading`);
    await phone.setControls({ databaseState: 'failing' });
    await expect(page.getByText(failureText)).toBeVisible();
    await captureScreen(page, `${name}-read-failed`);
  }

  await captureRead('admin-menu', 'Could not count the tickets', () =>
    openAdminMenu(page, event.pin),
  );
  await captureRead('attendance', 'Could not read the attendance', () =>
    pressButton(page, /^Attendance/),
  );
  await pressButton(page, 'Back');
  await captureRead('log', 'Could not read the scan log', () => pressButton(page, 'Scan log'));
  await pressButton(page, 'Back');
  await pressButton(page, 'Manual lookup');
  await captureRead('lookup', 'Could not read the tickets', () => searchTickets(page, 'amara'));
  await pressButton(page, 'Back');

  await pressButton(page, 'Unpair');
  await pressButton(page, 'Unpair device');
  await expect(page.getByText('Nothing was removed')).toBeVisible();
  await captureScreen(page, 'admin-unpair-failed');
});
