import { launchApp, pressButton } from '@dev/testing/renderApp';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { screen } from '@testing-library/react-native';

let phone;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

it('opens Home with no network', async () => {
  phone.device.setState({ isOnline: false });

  await launchApp(phone);

  expect(screen.getByText('0 of 30 min today')).toBeOnTheScreen();
});

describe('after a failure at launch', () => {
  let consoleSpies;

  beforeEach(() => {
    consoleSpies = ['warn', 'error'].map((method) =>
      jest.spyOn(console, method).mockImplementation(() => {}),
    );
  });

  afterEach(() => consoleSpies.forEach((spy) => spy.mockRestore()));

  it('shows the error screen when the token cannot be read', async () => {
    jest.spyOn(phone.adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));

    await launchApp(phone);

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('shows the stored records when Retry opens the database', async () => {
    jest.spyOn(phone.adapters, 'openDatabase').mockRejectedValueOnce(new Error('busy'));
    await launchApp(phone);

    await pressButton('Retry');

    expect(await screen.findByText('Mochi')).toBeOnTheScreen();
  });
});
