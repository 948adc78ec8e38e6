import { getButton, getTextbox, savePet, signUp } from '../support/app';
import { test } from '../support/fixtures';

test('pets', async ({ page, captureScreen }) => {
  await signUp(page);
  await captureScreen('pet-setup');

  await getTextbox(page, /Weight/).fill('400');
  await getButton(page, 'Save').click();
  await captureScreen('pet-setup-errors');

  await getButton(page, /Birth date/).click();
  await page.getByLabel('Date', { exact: true }).fill('2023-03-04');
  await getButton(page, 'Done').click();
  await getTextbox(page, /Weight/).fill('4,2');
  await savePet(page);

  await getButton(page, 'Add a pet').click();
  await savePet(page, 'Sir Biscuit Wigglesworth III ✨', 'Dog');
  await captureScreen('home-long-name');
  await getButton(page, /switch pet/).click();
  await captureScreen('home-pet-switcher');
  await getButton(page, 'Add or edit pets').click();
  await captureScreen('pets');

  await getButton(page, /^Mochi/).click();
  await captureScreen('pet-edit');
  await getButton(page, 'Delete pet').click();
  await captureScreen('pet-delete');
  await getButton(page, 'Cancel').click();
  await getTextbox(page, 'Name').fill('Mochi II');
  await getButton(page, 'Back').click();
  await captureScreen('pet-discard');
});
