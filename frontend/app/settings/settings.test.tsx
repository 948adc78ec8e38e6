import { createPairedPhone } from '@dev/testing/pairedPhone';
import { launchApp, pressButton, pressControl, pressTab, restartApp } from '@dev/testing/renderApp';
import { signInPhone } from '@dev/testing/testPhone';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { loadSettings } from '@/services/settingsStorage';

let phone;

async function reopenSettings() {
  await restartApp(phone);
  await pressTab('Settings');
}

beforeEach(async () => {
  phone = await createPairedPhone();
  await launchApp(phone);
  await pressTab('Settings');
});

it('shows the robot’s firmware version', () => {
  expect(screen.getByText(`Firmware ${phone.robot.getSnapshot().firmware}`)).toBeOnTheScreen();
});

it('has vibration on by default', () => {
  expect(screen.getByRole('switch', { name: 'Vibration' })).toBeChecked();
});

it('triggers one haptic for a primary button', async () => {
  await pressTab('Home');
  await pressButton('Play mode');

  expect(phone.device.getState().hapticCount).toBe(1);
});

it('triggers no haptic while vibration is off', async () => {
  await pressControl('switch', 'Vibration');
  await pressTab('Home');
  await pressButton('Play mode');

  expect(phone.device.getState().hapticCount).toBe(0);
});

it('keeps the control layout after a restart', async () => {
  await pressButton(/Control layout/);
  await pressControl('radio', /Throttle/);
  await reopenSettings();

  expect(screen.getByRole('button', { name: /Control layout.*Throttle/ })).toBeOnTheScreen();
});

it('keeps the accent colour after a restart', async () => {
  await pressButton(/Appearance/);
  await pressControl('radio', 'Coral');
  await reopenSettings();
  await pressButton(/Appearance/);

  expect(screen.getByRole('radio', { name: 'Coral' })).toBeChecked();
});

it('shows a failed save', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await pressControl('switch', 'Vibration');
  warn.mockRestore();

  expect(screen.getByText(/Couldn’t save that choice/)).toBeOnTheScreen();
});

it('keeps the default settings for another account', async () => {
  await pressControl('switch', 'Vibration');

  const otherUserId = await signInPhone(phone, 'other@example.com');

  expect(await loadSettings(otherUserId)).toMatchObject({ isVibrationEnabled: true });
});

it('offers pairing after the robot is unpaired', async () => {
  await pressButton('Unpair robot');
  await pressButton('Unpair');

  expect(screen.getByText('No robot is paired')).toBeOnTheScreen();
});
