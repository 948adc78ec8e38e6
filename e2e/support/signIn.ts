import { expect, type Page } from '@playwright/test';

import { enterCredentials, getButton, getText, getTextbox, openApp } from './app';
import { waitForMailText } from './mail';

/** Opens the app and signs in. Ends on Pet setup, or on Home if this page has the account's pets. */
export async function signIn(page: Page, email: string, password?: string): Promise<void> {
  await openApp(page);
  await enterCredentials(page, email, password);
  await getButton(page, 'Sign in').click();
  await expect(getTextbox(page, 'Password')).toBeHidden();
}

/** Presses a provider's button, and returns the window with its login page. */
export async function openProviderLogin(page: Page, providerName: string): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await getButton(page, `Continue with ${providerName}`).click();
  return popup;
}

export async function signInWithProvider(
  page: Page,
  providerName: string,
  email: string,
): Promise<void> {
  const loginPage = await openProviderLogin(page, providerName);
  await loginPage.getByLabel('Email').fill(email);
  await getButton(loginPage, 'Sign in').click();
}

/** Opens the app and replaces the password, which revokes the tokens of all other pages. */
export async function resetPassword(page: Page, email: string, password: string): Promise<void> {
  await openApp(page);
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  const code = /\d{8}/.exec(await waitForMailText(email))?.[0] ?? '';
  await getTextbox(page, '8-digit code').fill(code);
  await getTextbox(page, 'New password').fill(password);
  await getButton(page, 'Save and sign in').click();
  await expect(getText(page, 'Check your email')).toBeHidden();
}
