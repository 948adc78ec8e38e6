import { getButton, getText, savePet, signUp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { pairRobot, startPlay, updateBluetooth, updateRobot } from '../support/robot';

import { encodeCommand } from '@/services/robot/protocol/codec';

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await signUp(page);
  await savePet(page);
  await pairRobot(page);
});

test('play setup', async ({ page, captureScreen }) => {
  await getButton(page, 'Play mode').click();
  await captureScreen('play-setup');

  await updateRobot(page, { batteryPct: 10 });
  await captureScreen('play-setup-low-battery');

  await updateRobot(page, { batteryPct: 82, hasFault: true });
  await captureScreen('play-setup-fault');

  await updateRobot(page, { hasFault: false });
  const command = { name: 'startPlay', playId: 7, intensity: 'normal', durationSec: 600 } as const;
  await page.evaluate(
    (bytes) => pouncerDev.robot.receiveCommand(Uint8Array.from(bytes)),
    [...encodeCommand(command, 200)],
  );
  await captureScreen('play-setup-already-playing');
  await updateRobot(page, { isInRange: false });
  await getButton(page, 'Stop').click();
  await getButton(page, 'Back').click();
  await expect(getText(page, 'Waiting to stop')).toBeVisible();
  await captureScreen('play-home-unknown-stop-pending');
  await getButton(page, 'Play mode').click();
  await updateRobot(page, { isInRange: true });
  await expect(getButton(page, 'Start playing')).toBeEnabled();

  await updateRobot(page, { isDroppingCommands: true });
  await getButton(page, 'Start playing').click();
  await captureScreen('play-setup-starting');
  await expect(getText(page, 'Robot didn’t respond')).toBeVisible();
  await captureScreen('play-setup-no-response');

  await updateRobot(page, { isInRange: false });
  await expect(getText(page, 'Zippy isn’t connected')).toBeVisible();
  await captureScreen('play-setup-not-connected');
});

test('play running', async ({ page, captureScreen }) => {
  await startPlay(page);
  // Moves only the robot 8 minutes ahead: a jump of the phone's clock would time the link out.
  await page.evaluate(() => pouncerDev.robot.update({ simulatedUntil: Date.now() - 8 * 60_000 }));
  await expect(getText(page, '8 min')).toBeVisible();
  await captureScreen('play-running');

  await getButton(page, 'Close and keep playing').click();
  await captureScreen('play-home');
  await getButton(page, /Mochi is playing/).click();

  await updateBluetooth(page, { state: 'poweredOff' });
  await captureScreen('play-running-bluetooth-off');

  await updateBluetooth(page, { state: 'poweredOn', permission: 'denied' });
  await captureScreen('play-running-permission-revoked');

  await updateBluetooth(page, { permission: 'granted' });
  await expect(getText(page, 'Connected')).toBeVisible();
  await updateRobot(page, { isInRange: false });
  await expect(getText(page, 'Zippy is out of range')).toBeVisible();
  await captureScreen('play-running-out-of-range');

  await getButton(page, 'Stop').click();
  await expect(getButton(page, 'Waiting to stop…')).toBeVisible();
  await captureScreen('play-running-stop-pending');

  await getButton(page, 'Close and keep playing').click();
  await captureScreen('play-home-stop-pending');
});

test('play while away', async ({ page, captureScreen }) => {
  await startPlay(page);
  await getButton(page, 'Close and keep playing').click();
  await updateRobot(page, { isInRange: false });
  await page.clock.fastForward('05:00');
  await expect(getText(page, 'Mochi may still be playing')).toBeVisible();
  await captureScreen('play-home-away');
});
