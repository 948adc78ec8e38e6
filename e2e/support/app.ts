import { expect, type Locator, type Page } from '@playwright/test';

import { createUniqueEmail } from './mail';

const PASSWORD = 'correct-password';

/** Opens the app with the control panel hidden, so that it fills the viewport as on a phone. */
export async function openApp(page: Page): Promise<void> {
  await page.goto('/?panel=hidden');
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string | RegExp): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens lower in the stack stay in the document, so this matches visible text only. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function enterCredentials(
  page: Page,
  email: string,
  password = PASSWORD,
): Promise<void> {
  await getTextbox(page, 'Email').fill(email);
  await getTextbox(page, 'Password').fill(password);
}

/** Opens the app, creates an account and returns its email. Ends on Pet setup. */
export async function signUp(page: Page, email = createUniqueEmail()): Promise<string> {
  await openApp(page);
  await openTab(page, 'Create account');
  await enterCredentials(page, email);
  await getButton(page, 'Create account').click();
  await expect(getText(page, 'Meet your pet')).toBeVisible();
  return email;
}

/** Submits the open pet form. Ends on Home when the form is Pet setup. */
export async function savePet(page: Page, name = 'Mochi', species = 'Cat'): Promise<void> {
  await getTextbox(page, 'Name').fill(name);
  await page.getByRole('combobox', { name: 'Species' }).selectOption({ label: species });
  await getButton(page, 'Save').click();
  await expect(getTextbox(page, 'Name')).toBeHidden();
}
