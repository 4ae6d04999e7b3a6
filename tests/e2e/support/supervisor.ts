import { expect, type Page } from '@playwright/test';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await pressButton(page, digit);
}

/** Goes from the scanner to the Admin menu. */
export async function openAdminMenu(page: Page, pin: string): Promise<void> {
  await pressButton(page, 'Supervisor menu');
  await enterPin(page, pin);
  await expect(page.getByRole('heading', { name: 'Admin' })).toBeVisible();
}

export async function searchTickets(page: Page, query: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name or ticket code' }).fill(query);
}
