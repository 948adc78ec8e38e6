import { getButton, getText, openTab, savePet, signUp } from '../support/app';
import { expect, test } from '../support/fixtures';
import { pairRobot, updateRobot } from '../support/robot';

test('home and settings', async ({ page, captureScreen }) => {
  await signUp(page);
  await savePet(page);
  await captureScreen('home-no-robot');

  await pairRobot(page);
  await page.evaluate('pouncerDev.loadSampleHistory()');
  await expect(getText(page, 'Connected')).toBeVisible();
  await expect(getText(page, 'Latest from the diary')).toBeVisible();
  await captureScreen('home');

  await getButton(page, 'Edit Mochi').click();
  await page.getByRole('combobox', { name: 'Daily play goal' }).selectOption({ label: '15 min' });
  await getButton(page, 'Save').click();
  await updateRobot(page, { batteryPct: 12 });
  await expect(getText(page, '18 of 15 min today')).toBeVisible();
  await captureScreen('home-goal-reached-low-battery');

  await updateRobot(page, { batteryPct: 82 });
  await openTab(page, 'Settings');
  await captureScreen('settings');
  await getButton(page, /^Control layout/).click();
  await captureScreen('settings-control-layout');
  await page.getByRole('radio', { name: 'Throttle' }).click();

  await getButton(page, 'Help').click();
  await captureScreen('help');
  await getButton(page, 'Back').click();

  await getButton(page, 'Backup and export').click();
  await captureScreen('backup');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore a backup').click();
  await (await fileChooser).setFiles('package.json');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('backup-wrong-file');
  await getButton(page, 'Back').click();

  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Coral' }).click();
  await captureScreen('appearance');
});

test('error screen', async ({ page, captureScreen }) => {
  await page.addInitScript(() => localStorage.setItem('secure/auth', 'not JSON'));
  await page.goto('/?panel=hidden');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('error');
});
