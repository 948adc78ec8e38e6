import type { Page } from '@playwright/test';

import { getButton, getText, getTextbox, openTab, savePet, signUp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { loadSampleHistory } from '../support/history';
import { loadSamplePhotos } from '../support/photos';
import { pairRobot, startPlay, updateRobot } from '../support/robot';

const LONG_NAME = 'Sir Wigglesworth of Marmaladia';

async function addPet(page: Page, name: string, species: string): Promise<void> {
  await openTab(page, 'Home');
  await getButton(page, 'Add a pet').click();
  await savePet(page, name, species);
}

async function openEntry(page: Page, name: RegExp): Promise<void> {
  await openTab(page, 'Diary');
  await getButton(page, name).first().click();
  await expect(getTextbox(page, 'Your note')).toBeVisible();
}

/** Taps the chart at `fraction` of its width. */
async function tapChart(page: Page, fraction: number): Promise<void> {
  const chart = page.getByRole('img', { name: /^Play per/ });
  const width = await chart.evaluate((element) => element.clientWidth);
  await chart.tap({ position: { x: width * fraction, y: 60 } });
  await expect(getText(page, /: \d+ min$/)).toBeVisible();
}

test.beforeEach(async ({ page }) => {
  await signUp(page);
  await savePet(page);
});

test('diary', async ({ page, captureScreen }) => {
  await openTab(page, 'Diary');
  await expect(getText(page, 'No play sessions yet')).toBeVisible();
  await captureScreen('diary-empty');

  await addPet(page, 'Biscuit', 'Dog');
  await addPet(page, LONG_NAME, 'Other');
  await loadSampleHistory(page, { dayCount: 5 });
  await openTab(page, 'Diary');
  await expect(getText(page, 'Yesterday')).toBeAttached();
  await captureScreen('diary-list');

  await openEntry(page, /^Sir.*Calm/);
  await captureScreen('diary-entry-long-name');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Mochi' }).click();
  await openEntry(page, /battery ran out/);
  await captureScreen('diary-entry-cut-short');
});

test('editing a diary entry', async ({ page, captureScreen }) => {
  await addPet(page, LONG_NAME, 'Other');
  await loadSamplePhotos(page, { dailyCounts: [3] });
  await loadSampleHistory(page, { dayCount: 1 });
  await openEntry(page, /^Mochi.*Happy/);
  await getTextbox(page, 'Your note').fill('Found her asleep on the robot when I got home.');
  await captureScreen('diary-entry');
  await getButton(page, /Change pet/).click();
  await captureScreen('diary-change-pet');
  await page.getByRole('dialog').getByRole('radio', { name: LONG_NAME }).click();
  await expect(getText(page, new RegExp(`^${LONG_NAME} ·`))).toBeVisible();
  await getButton(page, 'Delete entry').click();
  await page.getByRole('checkbox').click();
  await captureScreen('diary-delete');
  await getButton(page, 'Cancel').click();
  await getTextbox(page, 'Your note').fill('Zoomies all over the hall. '.repeat(19));
  await getText(page, /^Not saved/).scrollIntoViewIfNeeded();
  await captureScreen('diary-note-too-long');
});

test('provisional diary entry', async ({ page, captureScreen }) => {
  await pairRobot(page);
  await startPlay(page);
  await getButton(page, 'Close and keep playing').click();
  await updateRobot(page, { isInRange: false });
  await page.clock.setSystemTime(Date.now() + 90_000);
  await openTab(page, 'Diary');
  await expect(getButton(page, /Cut short: /)).toBeVisible();
  await captureScreen('diary-list-provisional');
  await openTab(page, 'Stats');
  await expect(getText(page, /^Includes 1 session/)).toBeVisible();
  await captureScreen('stats-provisional');

  await openEntry(page, /Cut short: /);
  await captureScreen('diary-entry-provisional');
  await updateRobot(page, { isInRange: true });
  await expect(getText(page, 'Back in touch')).toBeVisible({ timeout: 45_000 });
  await captureScreen('diary-entry-resumed');
});

test('stats', async ({ page, captureScreen }) => {
  await openTab(page, 'Stats');
  await expect(getText(page, 'No play in these 7 days')).toBeVisible();
  await captureScreen('stats-empty');

  await loadSampleHistory(page, { dayCount: 1 });
  await openTab(page, 'Stats');
  await expect(getText(page, '18 min of play')).toBeVisible();
  await captureScreen('stats-one-bar');

  await loadSampleHistory(page);
  await addPet(page, LONG_NAME, 'Dog');
  await openTab(page, 'Stats');
  await page.getByRole('radio', { name: 'Mochi' }).click();
  await expect(getText(page, /in the 7 days before$/)).toBeVisible();
  await tapChart(page, 0.53);
  await captureScreen('stats-7-days');
  await openTab(page, '30 days');
  await expect(getText(page, /in the 30 days before$/)).toBeVisible();
  await getText(page, /Tap a bar$/).scrollIntoViewIfNeeded();
  await captureScreen('stats-30-days');
  await openTab(page, '12 months');
  await expect(page.getByRole('img', { name: /^Play per month/ })).toBeVisible();
  await tapChart(page, 0.84);
  await captureScreen('stats-12-months');
  await getText(page, /^Minutes are active time/).scrollIntoViewIfNeeded();
  await captureScreen('stats-streak');
});
