import type { CDPSession, Page } from '@playwright/test';

import { getButton, getText, savePet, signUp } from './support/app';
import { openDrive, updateDevice, waitForPreview } from './support/drive';
import { expect, test } from './support/fixtures';
import {
  getPhotoTiles,
  listStoredPaths,
  loadSamplePhotos,
  openGallery,
  waitForUploads,
} from './support/photos';
import { pairRobot } from './support/robot';
import { signIn } from './support/signIn';

async function uploadSamplePhotos(page: Page, dailyCounts: number[]): Promise<void> {
  await loadSamplePhotos(page, { dailyCounts });
  await openGallery(page);
  await waitForUploads(page);
}

const TOUCH_START = { x: 280, y: 300 };
const DRAG_STEP_COUNT = 50;
const DRAG_STEP_SEC = 0.008;

/** The viewer reads a drag's direction from its velocity, so the events have fixed timestamps. */
async function dragPhoto(client: CDPSession, deltaX: number, deltaY: number): Promise<void> {
  const startedAtSec = Date.now() / 1000;
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const progress = step / DRAG_STEP_COUNT;
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: TOUCH_START.x + deltaX * progress, y: TOUCH_START.y + deltaY * progress }],
      timestamp: startedAtSec + step * DRAG_STEP_SEC,
    });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 8: a photo from the shutter is pending, then uploaded when online', async ({
  page,
}) => {
  await signUp(page);
  await savePet(page);
  await pairRobot(page);
  await openDrive(page);
  await waitForPreview(page);
  await updateDevice(page, { isOnline: false });

  await getButton(page, 'Take photo').tap();
  await openGallery(page);
  await expect(getPhotoTiles(page)).toHaveAccessibleName(/Mochi.*Waiting to upload/);
  await expect(page.getByRole('alert').or(page.getByRole('dialog'))).toHaveCount(0);

  await updateDevice(page, { isOnline: true });
  await expect(getPhotoTiles(page)).toHaveAccessibleName(/Mochi.*Uploaded/);
});

test('a second phone restores the photos and follows later changes', async ({
  page,
  secondPage,
}) => {
  const email = await signUp(page);
  await savePet(page);
  await uploadSamplePhotos(page, [1, 1]);

  await test.step('restores thumbnails and no original', async () => {
    await signIn(secondPage, email);
    await savePet(secondPage);
    await openGallery(secondPage);
    await expect(getPhotoTiles(secondPage).locator('img')).toHaveCount(2);
    const thumbnailPath = expect.stringContaining('/thumbnails/');
    expect(await listStoredPaths(secondPage)).toEqual([thumbnailPath, thumbnailPath]);
  });

  await test.step('shows a new photo live', async () => {
    await uploadSamplePhotos(page, [1]);
    await expect(getPhotoTiles(secondPage)).toHaveCount(3);
  });

  await test.step('shares the downloaded original', async () => {
    await getPhotoTiles(secondPage).first().click();
    const download = secondPage.waitForEvent('download');
    await getButton(secondPage, 'Share photo').click();
    expect((await download).suggestedFilename()).toMatch(/\.jpg$/);
  });

  await test.step('sends an offline deletion to the first phone', async () => {
    await updateDevice(secondPage, { isOnline: false });
    await getButton(secondPage, 'Delete photo').click();
    await getButton(secondPage, 'Delete').click();
    await updateDevice(secondPage, { isOnline: true });
    await expect(getPhotoTiles(page)).toHaveCount(2);
  });
});

test('the viewer swipes, zooms and closes by touch', async ({ page }) => {
  await signUp(page);
  await savePet(page);
  await uploadSamplePhotos(page, [1, 1]);
  await getPhotoTiles(page).first().click();
  const client = await page.context().newCDPSession(page);
  const getPhotoWidth = async () =>
    (await page.getByRole('img', { name: /^Photo/ }).boundingBox())?.width;

  await expect.poll(getPhotoWidth).toBe(390);
  await dragPhoto(client, -270, 0);
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();

  await client.send('Input.synthesizePinchGesture', {
    x: 195,
    y: 330,
    gestureSourceType: 'touch',
    scaleFactor: 2.5,
  });
  await expect.poll(getPhotoWidth).toBeGreaterThan(500);

  await getButton(page, 'Previous photo').click();
  await expect.poll(getPhotoWidth).toBe(390);
  await dragPhoto(client, 0, 250);
  await expect(getText(page, 'Gallery')).toBeVisible();
});
