import { enterCredentials, getButton, getText, openApp, savePet, signUp } from './support/app';
import { expect, test } from './support/fixtures';
import { createUniqueEmail } from './support/mail';
import { resetPassword, signIn, signInWithProvider } from './support/signIn';

// The local provider answers for Google with a query, and for Apple with a form post.
for (const providerName of ['Google', 'Apple']) {
  test(`social sign-in with ${providerName} creates an account`, async ({ page }) => {
    const email = createUniqueEmail();
    await openApp(page);

    await signInWithProvider(page, providerName, email);

    await expect(getText(page, 'Meet your pet')).toBeVisible();
    await expect(getText(page, email)).toBeVisible();
  });
}

test('a password reset makes the other phone sign in again', async ({ page, secondPage }) => {
  const email = await signUp(page);
  await savePet(page);

  await resetPassword(secondPage, email, 'another-password');
  await expect(getText(secondPage, 'Meet your pet')).toBeVisible();

  await getButton(page, 'Sign in again').click();
  await page.getByRole('textbox', { name: 'Password' }).fill('another-password');
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Mochi')).toBeVisible();
  await expect(getText(page, 'Your sign-in has expired')).toBeHidden();
});

test('a deletion reaches the other phone, which removes its copy', async ({ page, secondPage }) => {
  const email = await signUp(page);
  await savePet(page);
  await signIn(secondPage, email);

  await getButton(secondPage, 'Delete account').click();
  await getButton(secondPage, 'Delete for good').click();
  await expect(getText(secondPage, 'Your account was deleted.')).toBeVisible();

  await expect(getText(page, 'This account was deleted')).toBeVisible();
  await expect(getText(page, 'Mochi')).toBeVisible();
  await getButton(page, 'Remove from this phone').click();
  await getButton(page, 'Remove and sign out').click();

  await enterCredentials(page, email);
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Wrong email or password')).toBeVisible();
});
