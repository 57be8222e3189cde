/** What a user does, by role and label. A string name must match exactly. */
import { expect, type Locator, type Page } from '@playwright/test';

export interface Credentials {
  email: string;
  password: string;
}

type Name = string | RegExp;

export function getButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: Name): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Ignores the screens beneath the current one. */
export function getText(page: Page, text: Name): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: Name): Promise<void> {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
}

export async function waitForDashboard(page: Page): Promise<void> {
  await expect(getButton(page, /^(Log ride|Add your first horse|Add a horse)$/)).toBeVisible();
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
  await waitForDashboard(page);
}

/** Opens the dropdown `fieldLabel` and picks `optionLabel`. */
export async function selectOption(page: Page, fieldLabel: string, optionLabel: string): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}: `));
  await page.getByRole('dialog').getByLabel(optionLabel, { exact: true }).click();
}

/** Confirms `date` (YYYY-MM-DD) in the open date picker. */
export async function confirmDate(page: Page, date: string): Promise<void> {
  await page.getByLabel('Choose a date').fill(date);
  await pressButton(page, 'Done');
}

export async function pickDate(page: Page, fieldLabel: string, date: string): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}: `));
  await confirmDate(page, date);
}

export async function tapRating(page: Page, rating: number): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Rating' });
  const width = await slider.evaluate((element) => element.clientWidth);
  await slider.click({ position: { x: 2 + ((width - 4) * (rating - 1)) / 9, y: 20 } });
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 130, y + height / 2, { steps: 10 });
  await page.mouse.up();
}
