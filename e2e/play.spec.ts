import { getButton, getText, getTextbox, savePet, signUp } from './support/app';
import { expect, test } from './support/fixtures';
import { pairRobot, startPlay } from './support/robot';

test('a play survives a reload, and Stop opens its diary entry', async ({ page }) => {
  await signUp(page);
  await savePet(page);
  await pairRobot(page);
  await startPlay(page);

  await page.reload();
  await expect(getText(page, 'Connected')).toBeVisible();
  await getButton(page, /Mochi is playing/).click();
  await getButton(page, 'Stop').click();

  await expect(getTextbox(page, 'Your note')).toBeVisible();
});
