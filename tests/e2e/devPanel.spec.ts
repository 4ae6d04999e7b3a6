import { expect, test } from './support/fixtures';

test('presents a typed code to the app in the phone’s frame', async ({ pairedPhone }) => {
  const { page } = pairedPhone;
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`${process.env.PREVIEW_URL}/`);
  const app = page.frameLocator('iframe[title="Phone"]');
  await expect(app.getByTestId('simulated-camera')).toBeVisible();

  await page.getByRole('textbox', { name: 'Code to present' }).fill('UNKNOWN-CODE');
  await page.getByRole('button', { name: 'Present', exact: true }).click();

  await expect(app.getByText('NOT FOUND', { exact: true })).toBeVisible();
});
