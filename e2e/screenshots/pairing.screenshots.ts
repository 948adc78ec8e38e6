import { getButton, getText, getTextbox, openTab, savePet, signUp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { pairRobot, updateBluetooth, updateRobot } from '../support/robot';

const SCAN_DURATION_MS = 15_000;
const ROBOT_ROW = /Pouncer 7F3A/;

const BLOCKED_STATES = [
  ['pair-denied', 'Bluetooth access is off', { permission: 'denied' }],
  ['pair-location-denied', 'Location access is off', { permissionKind: 'location' }],
  ['pair-location-off', 'Turn on Location', { permission: 'granted', isLocationServicesOn: false }],
  ['pair-bluetooth-off', 'Turn on Bluetooth', { state: 'poweredOff' }],
  ['pair-unsupported', 'This phone can’t connect', { state: 'unsupported' }],
  [
    'pair-permission',
    'Let’s find your robot',
    { permissionKind: 'bluetooth', permission: 'undetermined' },
  ],
] as const;

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await signUp(page);
  await savePet(page);
});

test('permission and Bluetooth states', async ({ page, captureScreen }) => {
  for (const [name, title, conditions] of BLOCKED_STATES) {
    await updateBluetooth(page, conditions);
    await getButton(page, 'Pair robot').click();
    await expect(getText(page, title)).toBeVisible();
    await captureScreen(name);
    await getButton(page, 'Back').click();
  }
});

test('scan and connection', async ({ page, captureScreen }) => {
  await updateRobot(page, { isPoweredOn: false });
  await getButton(page, 'Pair robot').click();
  await expect(getText(page, 'Looking for your robot…')).toBeVisible();
  await page.clock.fastForward(SCAN_DURATION_MS);
  await expect(getText(page, 'No robot found')).toBeVisible();
  await captureScreen('pair-nothing-found');

  await page.evaluate(() => {
    const { bluetooth } = pouncerDev;
    const { startScan } = bluetooth;
    bluetooth.startScan = (_serviceUuid, listener) => {
      bluetooth.startScan = startScan;
      setTimeout(() => listener.onFailure('failed'));
      return () => {};
    };
  });
  await getButton(page, 'Scan again').click();
  await expect(getText(page, 'The search didn’t work')).toBeVisible();
  await captureScreen('pair-scan-failed');

  await updateRobot(page, { isPoweredOn: true });
  await getButton(page, 'Scan again').click();
  await expect(getButton(page, ROBOT_ROW)).toBeVisible();
  await captureScreen('pair-scanning');
  await page.clock.fastForward(SCAN_DURATION_MS);
  await captureScreen('pair-scan-finished');

  await updateRobot(page, { isConnectedToOtherPhone: true });
  await getButton(page, ROBOT_ROW).click();
  await captureScreen('pair-connecting');
  await expect(getText(page, 'Couldn’t connect')).toBeVisible();
  await captureScreen('pair-connection-failed');

  await updateRobot(page, { isConnectedToOtherPhone: false, protocolVersion: 2 });
  await getButton(page, 'Try again').click();
  await expect(getText(page, 'Update the app to use this robot')).toBeVisible();
  await captureScreen('pair-update-app');

  await updateRobot(page, { protocolVersion: 1 });
  await getButton(page, 'Scan again').click();
  await getButton(page, ROBOT_ROW).click();
  await expect(getText(page, 'You’re paired!')).toBeVisible();
  await captureScreen('pair-paired');
});

test('robot details and a move to another account', async ({ page, captureScreen }) => {
  await pairRobot(page);
  await getButton(page, /Zippy/).click();
  await captureScreen('robot');

  await getTextbox(page, 'Robot name').fill('Sir Rolls-a-Lot XIII');
  await getButton(page, 'Save name').click();
  await updateBluetooth(page, { state: 'poweredOff' });
  await captureScreen('robot-disconnected');

  await getButton(page, 'Unpair robot').click();
  await captureScreen('robot-unpair');
  await getButton(page, 'Cancel').click();
  await updateBluetooth(page, { state: 'poweredOn' });

  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getTextbox(page, 'Email')).toBeVisible();
  await signUp(page);
  await savePet(page);
  await getButton(page, 'Pair robot').click();
  await getButton(page, ROBOT_ROW).click();
  await expect(getText(page, 'Move this robot to you?')).toBeVisible();
  await captureScreen('pair-move');
});
