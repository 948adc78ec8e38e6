import { PASSWORD_RESET_CODE } from '@dev/testLogins';
import { failRoute, spyOnRoute } from '@dev/testing/apiRoutes';
import { silenceWarnings } from '@dev/testing/authScreens';
import { advanceTime, enterText, launchApp, pressButton } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

const REQUEST_ROUTE = 'POST /auth/password-reset';

let phone;

async function submitCode(code) {
  await enterText('8-digit code', code);
  await enterText('New password', 'another-password');
  await pressButton('Save and sign in');
}

beforeEach(async () => {
  phone = await createTestPhone();
  await launchApp(phone);
  await enterText('Email', 'sam@example.com');
  await pressButton('Forgot password?');
});

it('requests a code for the email that was typed on Welcome', async () => {
  const request = spyOnRoute(phone, REQUEST_ROUTE);

  await pressButton('Send code');

  expect(request).toHaveBeenCalledTimes(1);
  expect(screen.getByText(/If sam@example.com has an account/)).toBeOnTheScreen();
});

it('stays on the request when the server is unreachable', async () => {
  phone.api.setFault({ status: 503 });

  await pressButton('Send code');

  expect(screen.getByText(/Sign-in service unreachable/)).toBeOnTheScreen();
});

it('accepts an earlier code with no new request', async () => {
  const request = spyOnRoute(phone, REQUEST_ROUTE);

  await pressButton('I already have a code');
  await submitCode(PASSWORD_RESET_CODE);

  expect(await screen.findByText('Meet your pet')).toBeOnTheScreen();
  expect(request).not.toHaveBeenCalled();
});

describe('after a request', () => {
  beforeEach(() => pressButton('Send code'));

  it('signs in with the code and a new password', async () => {
    await submitCode(PASSWORD_RESET_CODE);

    expect(await screen.findByText('Meet your pet')).toBeOnTheScreen();
  });

  it('shows a wrong code and keeps the new password', async () => {
    await submitCode('00000000');

    expect(screen.getByText('That code is wrong or has expired')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('another-password');
  });

  it('asks for a new code after too many attempts', async () => {
    failRoute(phone, `${REQUEST_ROUTE}/confirm`, 429, 'reset_attempts_exceeded');

    await submitCode('00000000');

    expect(screen.getByText('Too many wrong codes. Send a new one.')).toBeOnTheScreen();
  });

  it('disables the resend for 30 s', () => {
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });

  it('resends the code after 30 s', async () => {
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen();
  });

  it('shows a refused resend', async () => {
    silenceWarnings();
    failRoute(phone, REQUEST_ROUTE, 429, 'rate_limited', { 'Retry-After': '60' });
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(screen.getByText('Too many attempts. Try again in 1 minute.')).toBeOnTheScreen();
  });
});
