import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(parent: Page | Locator, name: string | RegExp) {
  return parent.getByRole('button', { name, exact: true });
}

/** Ignores the screens that stay mounted under the current one. */
export function getVisibleText(parent: Page | Locator, text: string | RegExp) {
  return parent
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .and(parent.locator(':not([aria-hidden="true"] *)'));
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tablist').last().getByRole('tab', { name }).click();
}

/** Answers the open date picker. */
export async function pickDate(page: Page, date: string) {
  await page.locator('input[type=date]').fill(date);
  await getButton(page.getByRole('dialog').last(), 'Done').click();
}

export async function fillDateField(page: Page, label: string, date: string) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await pickDate(page, date);
}

/** Chooses an option of a SelectField or FilterChip. */
export async function selectOption(page: Page, label: string, optionLabel: string) {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog').last().getByRole('radio', { name: optionLabel }).click();
}

export async function selectMenuAction(page: Page, label: string, menuLabel = 'More actions') {
  await getButton(page, menuLabel).click();
  await page.getByRole('dialog').getByRole('button').getByText(label, { exact: true }).click();
}

export async function submitSignIn(page: Page, account: { email: string; password: string }) {
  await page.getByLabel('Work e-mail').fill(account.email);
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await getButton(page, 'Sign in').click();
}

/** Returns everything that the app has stored on the device, as text. */
export function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

/** The cache is saved shortly after a load. Call this before an offline reload. */
export async function waitUntilCached(page: Page, text: string) {
  await expect.poll(() => readStorage(page)).toContain(text);
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    seriousViolations.map(
      ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200)).join(' ')}`,
    ),
  ).toEqual([]);
}
