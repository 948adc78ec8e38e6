import { expect, type Page } from '@playwright/test';

import { getText } from './app';

/** Replaces the sample history of every pet. The app restarts, and ends on Home. */
export async function loadSampleHistory(
  page: Page,
  options: { dayCount?: number } = {},
): Promise<void> {
  await page.evaluate(`pouncerDev.loadSampleHistory(${JSON.stringify(options)})`);
  await expect(getText(page, 'Latest from the diary')).toBeVisible();
}
