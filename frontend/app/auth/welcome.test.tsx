import { WRONG_LOGIN } from '@dev/testLogins';
import { failRoute, spyOnRoute } from '@dev/testing/apiRoutes';
import { submitCredentials } from '@dev/testing/authScreens';
import {
  advanceTime,
  enterText,
  launchApp,
  pressButton,
  pressTab,
  restartApp,
} from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';
import { fireEvent, screen } from '@testing-library/react-native';

const EMAIL = 'sam@example.com';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  await launchApp(phone);
});

it('acceptance check 1: sign-up leads to Pet setup, then to Home with "Pair robot"', async () => {
  await pressTab('Create account');
  await submitCredentials('Create account', EMAIL);
  expect(await screen.findByText('Meet your pet')).toBeOnTheScreen();

  await enterText('Name', 'Mochi');
  await pressButton('Save');

  expect(await screen.findByText('Mochi')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pair robot' })).toBeOnTheScreen();
});

it('says that a robot is required', () => {
  expect(screen.getByText(/Needs a Pouncer robot/)).toBeOnTheScreen();
});

it('opens offline after a sign-in', async () => {
  await submitCredentials('Sign in', EMAIL);
  phone.device.setState({ isOnline: false });

  await restartApp(phone);

  expect(screen.getByText('Meet your pet')).toBeOnTheScreen();
});

it('shows the password on request', async () => {
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('sends one request when the return key is pressed twice', async () => {
  const login = spyOnRoute(phone, 'POST /auth/login');
  phone.api.setFault({ delayMs: 1000 });
  await enterText('Email', EMAIL);
  await enterText('Password', 'correct-password');

  for (let pressCount = 0; pressCount < 2; pressCount++) {
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime();
  }

  expect(login).toHaveBeenCalledTimes(1);
});

it('keeps the typed email and drops the error when the mode changes', async () => {
  await submitCredentials('Sign in', WRONG_LOGIN.email, WRONG_LOGIN.password);

  await pressTab('Create account');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue(WRONG_LOGIN.email);
  expect(screen.queryByText('Wrong email or password')).not.toBeOnTheScreen();
});

describe('inline errors', () => {
  it('shows a wrong password', async () => {
    await submitCredentials('Sign in', WRONG_LOGIN.email, WRONG_LOGIN.password);

    expect(screen.getByText('Wrong email or password')).toBeOnTheScreen();
  });

  it('shows a short new password', async () => {
    await pressTab('Create account');
    await submitCredentials('Create account', EMAIL, 'short');

    expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  });

  it.each([
    ['email_taken_password', /Sign in with its password/],
    ['email_taken_social', /Use the “Continue with” button/],
  ])('says which way to sign in on %s', async (code, expectedText) => {
    failRoute(phone, 'POST /auth/signup', 409, code);

    await pressTab('Create account');
    await submitCredentials('Create account', EMAIL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says how long a rate limit lasts', async () => {
    failRoute(phone, 'POST /auth/login', 429, 'rate_limited', { 'Retry-After': '700' });

    await submitCredentials('Sign in', EMAIL);

    expect(screen.getByText('Too many attempts. Try again in 12 minutes.')).toBeOnTheScreen();
  });

  it.each([
    ['no network', () => phone.device.setState({ isOnline: false })],
    ['a 5xx', () => phone.api.setFault({ status: 503 })],
    ['a timeout', () => phone.api.setFault({ delayMs: 11_000 })],
  ])('shows "unreachable" on %s', async (_cause, arrangeFailure) => {
    arrangeFailure();

    await submitCredentials('Sign in', EMAIL);
    await advanceTime(12_000);

    expect(screen.getByText(/Sign-in service unreachable/)).toBeOnTheScreen();
  });

  it('allows another attempt after a failure', async () => {
    phone.api.setFault({ status: 503 });
    await submitCredentials('Sign in', EMAIL);
    phone.api.setFault({});

    await pressButton('Sign in');

    expect(await screen.findByText('Meet your pet')).toBeOnTheScreen();
  });
});
