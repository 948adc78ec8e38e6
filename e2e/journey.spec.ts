import { readFile } from 'node:fs/promises';

import { getButton, getText, getTextbox, openTab, savePet, signUp } from './support/app';
import { expect, test } from './support/fixtures';
import { pairRobot, startPlay, updateRobot } from './support/robot';
import { signIn } from './support/signIn';

const NOTE = 'Asleep on the robot 🐾';

test('an owner signs up, adds a pet, pairs, plays and finds the diary entry after a reload', async ({
  page,
}) => {
  await signUp(page);
  await savePet(page, 'Mochi');
  await pairRobot(page);
  await startPlay(page);

  await updateRobot(page, { simulationSpeed: 600 });
  await expect(getText(page, /played for 20 minutes/)).toBeVisible();
  await getTextbox(page, 'Your note').fill(NOTE);
  await expect(getText(page, /^Saved/)).toBeVisible();
  await page.reload();

  await expect(getText(page, '20 of 30 min today')).toBeVisible();
  await expect(getText(page, 'Connected')).toBeVisible();
  await openTab(page, 'Diary');
  await getButton(page, /Mochi.*20 min/).click();
  await expect(getTextbox(page, 'Your note')).toHaveValue(NOTE);
});

test('a backup file brings a pet and its photo to a second phone', async ({ page, secondPage }) => {
  const email = await signUp(page);
  const photoChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add a photo').click();
  await (await photoChooser).setFiles('frontend/assets/images/icon.png');
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await savePet(page, 'もち');
  await openTab(page, 'Settings');
  await getButton(page, 'Backup and export').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Save a backup').click();
  const buffer = await readFile(await (await download).path());

  await signIn(secondPage, email);
  const backupChooser = secondPage.waitForEvent('filechooser');
  await getButton(secondPage, /Restore a backup/).click();
  await (
    await backupChooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });

  await expect(getButton(secondPage, 'Edit もち').locator('img')).toHaveJSProperty(
    'naturalWidth',
    720,
  );
});
