import type { Page } from '@playwright/test';

import { getButton, getText, openTab, savePet, signUp } from '../support/app';
import { updateDevice } from '../support/drive';
import { expect, test } from '../support/fixtures';
import { getPhotoTiles, loadSamplePhotos, openGallery, waitForUploads } from '../support/photos';

const UPLOAD_URL = '**/photos';
const FEED_URL = /\/photos\?/;
const ORIGINAL_URL = /\/photos\/[^/]+$/;

/** Answers the requests to `url` with an API error, until a later route replaces it. */
async function failRoute(
  page: Page,
  url: string | RegExp,
  status: number,
  code: string,
): Promise<void> {
  await page.route(url, (route) =>
    route.fulfill({ status, json: { code, detail: 'test failure' } }),
  );
}

test('gallery and viewer', async ({ page, captureScreen }) => {
  await signUp(page);
  await savePet(page);
  await openGallery(page);
  await expect(getText(page, 'No photos yet')).toBeVisible();
  await captureScreen('gallery-empty');

  await updateDevice(page, { isOnline: false });
  await captureScreen('gallery-empty-offline');
  await failRoute(page, FEED_URL, 503, 'service_unavailable');
  await updateDevice(page, { isOnline: true });
  await expect(getText(page, /couldn’t check for photos/)).toBeVisible();
  await captureScreen('gallery-feed-failed');
  await page.unroute(FEED_URL);

  await getButton(page, 'Back').click();
  await openTab(page, 'Settings');
  await getButton(page, /^Pets/).click();
  for (const [name, species] of [
    ['Sir Biscuit Wigglesworth Third', 'Dog'],
    ['Clover', 'Other'],
  ]) {
    await getButton(page, /^Add/).click();
    await savePet(page, name, species);
  }
  await loadSamplePhotos(page, { dailyCounts: [3, 6, 0, 3] });
  await openGallery(page);
  await waitForUploads(page);
  await captureScreen('gallery');

  await getPhotoTiles(page).nth(1).click();
  await captureScreen('photo-viewer');
  await getButton(page, /change pet/).click();
  await captureScreen('photo-pet');
  await getButton(page, 'No pet').click();
  await getButton(page, 'Delete photo').click();
  await captureScreen('photo-delete');

  await updateDevice(page, { isOnline: false });
  await loadSamplePhotos(page, { dailyCounts: [2] });
  await openGallery(page);
  await captureScreen('gallery-offline');

  await page.route(UPLOAD_URL, (route) => route.abort());
  await updateDevice(page, { isOnline: true });
  await expect(getText(page, /^2 photos didn’t upload yet/)).toBeVisible();
  await captureScreen('gallery-retrying');

  await loadSamplePhotos(page, { dailyCounts: [1], uploadState: 'failed' });
  await openGallery(page);
  await captureScreen('gallery-failed');
  await getPhotoTiles(page, 'Upload failed').click();
  await captureScreen('photo-upload-failed');

  await page.evaluate("pouncerDev.adapters.files.deleteDirectory('photos')");
  await updateDevice(page, { isOnline: false });
  await page.reload();
  await openGallery(page);
  await captureScreen('gallery-not-downloaded');
  await getPhotoTiles(page, 'Upload failed').click();
  await captureScreen('photo-lost');
  await getButton(page, 'Back').click();
  await getPhotoTiles(page, 'Uploaded').first().click();
  await expect(getText(page, /will download when you’re online/)).toBeVisible();
  await captureScreen('photo-offline');

  await page.route(ORIGINAL_URL, () => {});
  await updateDevice(page, { isOnline: true });
  await expect(getText(page, /^Downloading/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Photo/ })).toBeVisible();
  await captureScreen('photo-downloading');
});

test('gallery and viewer failures', async ({ page, captureScreen }) => {
  await signUp(page);
  await savePet(page);
  await loadSamplePhotos(page, { dailyCounts: [2] });
  await openGallery(page);
  await waitForUploads(page);
  await page.evaluate("pouncerDev.adapters.files.deleteDirectory('photos')");

  await failRoute(page, UPLOAD_URL, 413, 'quota_exceeded');
  await loadSamplePhotos(page, { dailyCounts: [1] });
  await openGallery(page);
  await expect(getText(page, 'Your photo storage is full')).toBeVisible();
  await captureScreen('gallery-storage-full');

  await failRoute(page, ORIGINAL_URL, 503, 'service_unavailable');
  await getPhotoTiles(page, 'Uploaded').first().click();
  await expect(getText(page, /didn’t download/)).toBeVisible();
  await captureScreen('photo-download-failed');

  await page.unroute(ORIGINAL_URL);
  await page.evaluate(
    "void (pouncerDev.adapters.files.writeBytes = () => Promise.reject(new Error('ENOSPC')))",
  );
  await getButton(page, 'Try again').click();
  await expect(getText(page, /Free up some space/)).toBeVisible();
  await captureScreen('photo-disk-full');

  await failRoute(page, ORIGINAL_URL, 401, 'invalid_token');
  await getButton(page, 'Try again').click();
  await expect(getText(page, /full-size photo can’t download/)).toBeVisible();
  await captureScreen('photo-expired');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Sign in again')).toBeVisible();
  await captureScreen('gallery-expired');
});
