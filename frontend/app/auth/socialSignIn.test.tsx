import { failRoute } from '@dev/testing/apiRoutes';
import { mockBrowserRedirect, mockGoogle, silenceWarnings } from '@dev/testing/authScreens';
import { launchApp, pressButton, restartApp } from '@dev/testing/renderApp';
import { createTestPhone } from '@dev/testing/testPhone';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const GOOGLE_BUTTON = 'Continue with Google';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  mockGoogle(phone, 'sam@example.com');
  openAuthSessionAsync.mockReset();
  mockBrowserRedirect('code=one-time-code');
});

it('leads to Pet setup', async () => {
  await launchApp(phone);

  await pressButton(GOOGLE_BUTTON);

  expect(await screen.findByText('Meet your pet')).toBeOnTheScreen();
});

describe('failures', () => {
  beforeEach(async () => {
    silenceWarnings();
    await launchApp(phone);
  });

  it.each([
    ['error=access_denied', 'Sign-in with Google was cancelled.'],
    ['error=provider_error', 'Google couldn’t sign you in. Try again.'],
  ])('shows the redirect %s inline', async (query, expectedText) => {
    mockBrowserRedirect(query);

    await pressButton(GOOGLE_BUTTON);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says to use the password when the email is taken', async () => {
    failRoute(phone, 'POST /auth/social', 409, 'email_taken_password');

    await pressButton(GOOGLE_BUTTON);

    expect(screen.getByText(/Sign in with its password/)).toBeOnTheScreen();
  });

  it('opens no browser when the server is unreachable', async () => {
    phone.device.setState({ isOnline: false });

    await pressButton(GOOGLE_BUTTON);

    expect(screen.getByText(/Sign-in service unreachable/)).toBeOnTheScreen();
    expect(openAuthSessionAsync).not.toHaveBeenCalled();
  });

  it('refuses another account in Sign in again', async () => {
    failRoute(phone, 'POST /auth/refresh', 401, 'invalid_token');
    await pressButton(GOOGLE_BUTTON);
    mockGoogle(phone, 'other@example.com');

    await pressButton('Sign in again');
    await pressButton(GOOGLE_BUTTON);

    expect(screen.getByText(/That’s a different account/)).toBeOnTheScreen();
  });
});

describe('the provider list', () => {
  beforeEach(silenceWarnings);

  it('comes from the cache offline', async () => {
    await launchApp(phone);
    phone.device.setState({ isOnline: false });

    await restartApp(phone);

    expect(screen.getByRole('button', { name: GOOGLE_BUTTON })).toBeOnTheScreen();
  });

  it('offers a retry when it fails with no cache', async () => {
    phone.device.setState({ isOnline: false });
    await launchApp(phone);
    phone.device.setState({ isOnline: true });

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: GOOGLE_BUTTON })).toBeOnTheScreen();
  });
});
