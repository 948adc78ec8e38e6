import { getButton, getText, openTab, savePet, signUp } from '../support/app';
import {
  createTouchscreen,
  installRoomCamera,
  openDrive,
  updateDevice,
  waitForPreview,
} from '../support/drive';
import { expect, test } from '../support/fixtures';
import { pairRobot, startPlay, updateBluetooth, updateRobot } from '../support/robot';

test('drive layouts', async ({ page, captureScreen }) => {
  await signUp(page);
  await savePet(page);
  await pairRobot(page);
  await installRoomCamera(page);
  await openDrive(page);
  await waitForPreview(page);
  const touchscreen = await createTouchscreen(page);
  await captureScreen('drive-first-use');

  await (await touchscreen.press('Joystick')).moveBy(26, -32);
  await (await touchscreen.press('Take photo')).lift();
  await expect(getText(page, 'Photo saved')).toBeVisible();
  await captureScreen('drive-joystick');
  await touchscreen.cancel();

  await getButton(page, /^Speed limit/).click();
  await captureScreen('drive-speed-limit');
  await page.getByRole('radio', { name: '75%' }).click();

  await openTab(page, 'Throttle');
  await (await touchscreen.press('Throttle')).moveBy(0, -64);
  await captureScreen('drive-throttle');
  await touchscreen.cancel();

  await openTab(page, 'Button');
  await captureScreen('drive-button');
  await getButton(page, 'Photos of Mochi').click();
  await captureScreen('drive-pet');
});

test('drive locks and camera problems', async ({ page, captureScreen }) => {
  async function captureState(title: string, name: string): Promise<void> {
    await expect(getText(page, title)).toBeVisible();
    await captureScreen(name);
  }

  await signUp(page);
  await savePet(page, 'Sir Wigglesworth the Third Jr.');
  await pairRobot(page, 'Captain Thunderwheel');
  await installRoomCamera(page);
  await startPlay(page);
  await getButton(page, 'Close and keep playing').click();
  await openDrive(page);
  await waitForPreview(page);
  await captureState('Play in progress', 'drive-playing');
  await getButton(page, 'Stop play').click();

  await openTab(page, 'Throttle');
  await updateRobot(page, { isInRange: false });
  await captureState('Reconnecting…', 'drive-reconnecting');
  await updateRobot(page, { isInRange: true, batteryPct: 4 });
  await openTab(page, 'Button');
  await captureState('Battery below 5%', 'drive-low-battery');
  await updateRobot(page, { batteryPct: 80, hasFault: true });
  await captureState('Robot problem', 'drive-fault');
  await updateRobot(page, { hasFault: false });
  await updateBluetooth(page, { state: 'poweredOff' });
  await captureState('Bluetooth is off', 'drive-bluetooth-off');
  await updateBluetooth(page, { state: 'unauthorized' });
  await captureState('Bluetooth is blocked', 'drive-bluetooth-blocked');
  await updateBluetooth(page, { state: 'unsupported' });
  await captureState('Can’t connect', 'drive-bluetooth-unsupported');
  await updateRobot(page, { protocolVersion: 2 });
  await updateBluetooth(page, { state: 'poweredOn' });
  await captureState('Update needed', 'drive-update-app');
  await updateRobot(page, { protocolVersion: 1 });
  await updateBluetooth(page, { state: 'poweredOff' });
  await updateBluetooth(page, { state: 'poweredOn' });

  await openTab(page, 'Joystick');
  await getButton(page, 'Close').click();
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The camera is in use'));
  });
  await openDrive(page);
  await captureState('The camera isn’t available', 'drive-camera-unavailable');

  await getButton(page, 'Close').click();
  await updateDevice(page, { cameraPermission: 'denied' });
  await openDrive(page);
  await captureState('The camera is off', 'drive-camera-off');

  const touchscreen = await createTouchscreen(page);
  const thumb = await touchscreen.press('Joystick');
  await (await touchscreen.press('Take photo')).lift();
  await captureState('Let go of the controls to turn on the camera.', 'drive-message');
  await thumb.lift();
  await getButton(page, 'Take photo').tap();
  await captureState('Turn on the camera', 'drive-camera-prompt');
});
