import { getButton, getTextbox, savePet, signUp } from '../support/app';
import { test } from '../support/fixtures';

test('pet setup', async ({ page, captureScreen }) => {
  await signUp(page);
  await captureScreen('pet-setup');

  await getTextbox(page, /Weight/).fill('400');
  await getButton(page, 'Save').click();
  await captureScreen('pet-setup-errors');

  await getButton(page, /Birth date/).click();
  await captureScreen('pet-birth-date');
  await getButton(page, 'Done').click();
  await getTextbox(page, /Weight/).fill('4,2');
  await savePet(page);
  await captureScreen('home');
});
