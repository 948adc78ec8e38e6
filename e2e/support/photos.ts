import { expect, type Locator, type Page } from '@playwright/test';

import { getButton } from './app';

/** Restarts the app, and ends on Home. */
export async function loadSamplePhotos(
  page: Page,
  options: { dailyCounts?: number[]; uploadState?: 'pending' | 'failed' } = {},
): Promise<void> {
  await page.evaluate(`pouncerDev.loadSamplePhotos(${JSON.stringify(options)})`);
}

export async function openGallery(page: Page): Promise<void> {
  await getButton(page, 'Gallery').click();
  await expect(page.getByRole('heading', { name: 'Gallery' })).toBeVisible();
}

/** Returns the mounted tiles. `uploadLabel` is the end of a tile's accessible name. */
export function getPhotoTiles(page: Page, uploadLabel = ''): Locator {
  return getButton(page, new RegExp(`^Photo.*${uploadLabel}$`));
}

/** Waits for each mounted tile in the order of the queue, which is oldest first. */
export async function waitForUploads(page: Page): Promise<void> {
  await expect(getPhotoTiles(page).first()).toBeVisible();
  for (const tile of (await getPhotoTiles(page).all()).reverse()) {
    await expect(tile).toHaveAccessibleName(/Uploaded$/);
  }
}

/** Returns the paths in the phone's file storage. */
export function listStoredPaths(page: Page): Promise<string[]> {
  return page.evaluate('[...pouncerDev.adapters.files.contents.keys()]');
}
