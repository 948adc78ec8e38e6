import type { Page } from '@playwright/test';

import { getText, openTab, savePet, signUp } from './support/app';
import { createTouchscreen, openDrive, waitForPreview } from './support/drive';
import { expect, test } from './support/fixtures';
import { pairRobot } from './support/robot';

async function expectLastFrame(page: Page, left: number, right: number): Promise<void> {
  await expect
    .poll(() => page.evaluate('pouncerDev.robot.getDriveFrames().at(-1)'))
    .toMatchObject({ left, right });
}

test.beforeEach(async ({ page }) => {
  await signUp(page);
  await savePet(page);
  await pairRobot(page);
  await openDrive(page);
});

test('drives with two thumbs while a third finger takes a photo', async ({ page }) => {
  await waitForPreview(page);
  await openTab(page, 'Throttle');
  const touchscreen = await createTouchscreen(page);

  const leftThumb = await touchscreen.press('Throttle');
  await leftThumb.moveBy(0, -120);
  await expectLastFrame(page, 100, 100);

  const rightThumb = await touchscreen.press('Steering');
  await rightThumb.moveBy(70, 0);
  await expectLastFrame(page, 100, 25);

  const finger = await touchscreen.press('Take photo');
  await finger.lift();
  await expect(getText(page, 'Photo saved')).toBeVisible();
  await expectLastFrame(page, 100, 25);

  await rightThumb.lift();
  await expectLastFrame(page, 100, 100);
  await leftThumb.lift();
  await expectLastFrame(page, 0, 0);
});

test('acceptance check 7: a still hold sends 60/60 until it is released or cancelled', async ({
  page,
}) => {
  await openTab(page, 'Button');
  const touchscreen = await createTouchscreen(page);

  const thumb = await touchscreen.press('Hold to go');
  await expectLastFrame(page, 60, 60);
  await thumb.lift();
  await expectLastFrame(page, 0, 0);

  await touchscreen.press('Hold to go');
  await expectLastFrame(page, 60, 60);
  await touchscreen.cancel();
  await expectLastFrame(page, 0, 0);
});
