import type { Page } from '@playwright/test';

import {
  enterCredentials,
  getButton,
  getText,
  getTextbox,
  openApp,
  openTab,
  savePet,
  signUp,
} from '../support/app';
import { expect, test } from '../support/fixtures';
import { createUniqueEmail } from '../support/mail';
import { pairRobot, startPlay } from '../support/robot';
import { openProviderLogin, resetPassword, signInWithProvider } from '../support/signIn';

async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(`pouncerDev.device.setState({ isOnline: ${isOnline} })`);
}

async function revealText(page: Page, text: string | RegExp): Promise<void> {
  await getText(page, text).scrollIntoViewIfNeeded();
}

test('welcome and password reset', async ({ page, captureScreen }) => {
  await page.route('**/auth/providers', (route) => route.abort(), { times: 1 });
  await openApp(page);
  await revealText(page, 'Try again');
  await captureScreen('welcome-providers-error');
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await revealText(page, 'Pouncer');
  await captureScreen('welcome');

  await enterCredentials(page, createUniqueEmail());
  await getButton(page, 'Sign in').click();
  await revealText(page, 'Wrong email or password');
  await captureScreen('welcome-wrong-password');

  await openTab(page, 'Create account');
  await getButton(page, 'Show password').click();
  await setOnline(page, false);
  await getButton(page, 'Create account').click();
  await revealText(page, /unreachable/);
  await captureScreen('welcome-unreachable');
  await setOnline(page, true);

  await openTab(page, 'Sign in');
  await getButton(await openProviderLogin(page, 'Google'), 'Cancel').click();
  await revealText(page, /was cancelled/);
  await captureScreen('welcome-social-cancelled');

  await getButton(page, 'Forgot password?').click();
  await captureScreen('forgot-password');
  await getButton(page, 'Send code').click();
  await revealText(page, 'Check your email');
  await captureScreen('reset-password');
  await getTextbox(page, '8-digit code').fill('1234 5678');
  await getTextbox(page, 'New password').fill('another-password');
  await getButton(page, 'Save and sign in').click();
  await revealText(page, /code is wrong/);
  await captureScreen('reset-password-wrong-code');
});

test('confirmations during a play', async ({ page, captureScreen }) => {
  await signUp(page);
  await savePet(page);
  await pairRobot(page);
  await startPlay(page);
  await getButton(page, 'Close and keep playing').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await captureScreen('sign-out-during-play');
  await getButton(page, 'Cancel').click();

  await setOnline(page, false);
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete for good').click();
  await revealText(page, /You’re offline/);
  await captureScreen('delete-account-offline');
});

test('expiry and deletion', async ({ page, secondPage, captureScreen }) => {
  const email = await signUp(page);
  await savePet(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await resetPassword(secondPage, email, 'another-password');
  await revealText(page, 'Sign in first');
  await captureScreen('delete-account-expired');
  await getButton(page, 'Sign in').click();
  await captureScreen('sign-in-again');
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign in again').scrollIntoViewIfNeeded();
  await captureScreen('banner-expired');

  await getButton(secondPage, 'Delete account').click();
  await getButton(secondPage, 'Delete for good').click();
  await expect(getText(secondPage, 'Your account was deleted.')).toBeVisible();
  await page.reload();
  await revealText(page, 'Remove from this phone');
  await captureScreen('banner-deleted');
  await getButton(page, 'Remove from this phone').click();
  await captureScreen('remove-local-data');
  await getButton(page, 'Remove and sign out').click();
  await revealText(page, 'Your account was deleted.');
  await captureScreen('welcome-after-deletion');
});

test('taken email', async ({ page, secondPage, captureScreen }) => {
  const email = await signUp(secondPage);
  await openApp(page);
  await openTab(page, 'Create account');
  await enterCredentials(page, email);
  await getButton(page, 'Create account').click();
  await revealText(page, /already has an account/);
  await captureScreen('welcome-email-taken');

  await openTab(page, 'Sign in');
  await signInWithProvider(page, 'Apple', email);
  await revealText(page, /Sign in with its password/);
  await captureScreen('welcome-social-email-taken');
});
