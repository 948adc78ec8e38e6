import { PASSWORD_RESET_CODE } from '@dev/testLogins';
import {
  createPhoneWithUserData,
  FULL_USER_DATA,
  NO_USER_DATA,
  readUserData,
} from '@dev/testing/accountServices';
import { deleteAccountOnServer, revokeTokenOnServer } from '@dev/testing/apiRoutes';
import { silenceWarnings, submitCredentials } from '@dev/testing/authScreens';
import { createPairedPhone } from '@dev/testing/pairedPhone';
import { advanceTime, enterText, launchApp, pressButton, pressTab } from '@dev/testing/renderApp';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { fireEvent, screen } from '@testing-library/react-native';

const WELCOME_TEXT = 'Playtime, even when you’re out';
const EXPIRED_TEXT = 'Your sign-in has expired';

let phone;

async function openSettingsDialog(rowName) {
  await pressTab('Settings');
  await pressButton(rowName);
}

/** The dialog's button follows the row of the same name. */
async function confirmSignOut() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime(1000);
}

describe('with a usable token', () => {
  beforeEach(async () => {
    phone = await createPhoneWithUserData();
    await launchApp(phone);
  });

  it('signs out offline', async () => {
    phone.device.setState({ isOnline: false });
    silenceWarnings();

    await openSettingsDialog('Sign out');
    await confirmSignOut();

    expect(screen.getByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  it.each([
    ['owner@example.com', 'Mochi'],
    ['other@example.com', 'Meet your pet'],
  ])('after a sign-out, shows %s only their own pets', async (email, expectedText) => {
    await openSettingsDialog('Sign out');
    await confirmSignOut();

    await submitCredentials('Sign in', email);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('deletes the account after a confirmation', async () => {
    await openSettingsDialog('Delete account');
    await pressButton('Delete for good');

    expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
    expect(await readUserData(phone)).toEqual(NO_USER_DATA);
  });

  it.each([
    [/You’re offline/, () => phone.device.setState({ isOnline: false })],
    [/The server didn’t confirm/, () => phone.api.setFault({ status: 503 })],
  ])('explains a failed deletion with %s', async (expectedText, arrangeFailure) => {
    silenceWarnings();
    arrangeFailure();

    await openSettingsDialog('Delete account');
    await pressButton('Delete for good');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('deletes the account from Pet setup', async () => {
  await launchApp(await createSignedInPhone({ pets: [] }));

  await pressButton('Delete account');
  await pressButton('Delete for good');

  expect(await screen.findByText('Your account was deleted.')).toBeOnTheScreen();
});

describe('sign-out during a play', () => {
  beforeEach(async () => {
    phone = await createPairedPhone();
    await launchApp(phone);
    await advanceTime(2000);
    await pressButton('Play mode');
    await pressButton('Start playing');
    await advanceTime(2000);
    await pressButton('Close and keep playing');
    await openSettingsDialog('Sign out');
  });

  it('says that the play will be stopped', () => {
    expect(screen.getByText(/Zippy is playing right now/)).toBeOnTheScreen();
  });

  it('stops the robot', async () => {
    await confirmSignOut();

    expect(phone.robot.getSnapshot().play).toBeNull();
  });

  it('completes when the robot does not respond', async () => {
    phone.robot.update({ isDroppingCommands: true });

    await confirmSignOut();
    await advanceTime(5000);

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  });
});

describe('with a rejected token', () => {
  beforeEach(async () => {
    phone = await createPhoneWithUserData();
    await revokeTokenOnServer(phone);
    await launchApp(phone);
  });

  it('shows Home with a banner', () => {
    expect(screen.getByText('Mochi')).toBeOnTheScreen();
    expect(screen.getByText(EXPIRED_TEXT)).toBeOnTheScreen();
  });

  it('returns to Home with no banner after a sign-in', async () => {
    await pressButton('Sign in again');
    await enterText('Password', 'correct-password');
    await pressButton('Sign in');

    expect(screen.getByText('Mochi')).toBeOnTheScreen();
    expect(screen.queryByText(EXPIRED_TEXT)).not.toBeOnTheScreen();
  });

  it('returns to Home after a password reset', async () => {
    await pressButton('Sign in again');
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await enterText('8-digit code', PASSWORD_RESET_CODE);
    await enterText('New password', 'another-password');
    await pressButton('Save and sign in');

    expect(screen.getByText('Mochi')).toBeOnTheScreen();
  });

  it('signs out before another account can sign in', async () => {
    await pressButton('Sign in again');
    await pressButton('Use another account');
    await confirmSignOut();

    expect(screen.getByText(WELCOME_TEXT)).toBeOnTheScreen();
  });

  it('asks for a sign-in before a deletion', async () => {
    await openSettingsDialog('Delete account');
    await pressButton('Sign in');

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });
});

describe('after a deletion from another phone', () => {
  beforeEach(async () => {
    phone = await createPhoneWithUserData();
    await deleteAccountOnServer(phone);
    await launchApp(phone);
  });

  it('says that the account is gone, and keeps its data', async () => {
    expect(screen.getByText('This account was deleted')).toBeOnTheScreen();
    expect(await readUserData(phone)).toEqual(FULL_USER_DATA);
  });

  it('removes the copy after a confirmation', async () => {
    await pressButton('Remove from this phone');
    await pressButton('Remove and sign out');

    expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
    expect(await readUserData(phone)).toEqual(NO_USER_DATA);
  });
});
