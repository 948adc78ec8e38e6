import { expect, type Page } from '@playwright/test';

import { getButton, getText, getTextbox } from './app';

import type { RobotConditions } from '@dev/robot/robotModel';
import type { PhoneConditions } from '@dev/robot/standInBluetooth';

export async function updateRobot(page: Page, conditions: Partial<RobotConditions>): Promise<void> {
  await page.evaluate(`pouncerDev.robot.update(${JSON.stringify(conditions)})`);
}

export async function updateBluetooth(
  page: Page,
  conditions: Partial<PhoneConditions>,
): Promise<void> {
  await page.evaluate(`pouncerDev.bluetooth.update(${JSON.stringify(conditions)})`);
}

/** Pairs the simulated robot. Starts and ends on Home. */
export async function pairRobot(page: Page, nickname = 'Zippy'): Promise<void> {
  await getButton(page, 'Pair robot').click();
  await getButton(page, /Pouncer 7F3A/).click();
  await getTextbox(page, 'Robot name').fill(nickname);
  await getButton(page, 'Done').click();
  await expect(getButton(page, 'Play mode')).toBeVisible();
}

/** Starts a play with the default options. Starts on Home and ends on the countdown. */
export async function startPlay(page: Page): Promise<void> {
  await getButton(page, 'Play mode').click();
  await getButton(page, 'Start playing').click();
  await expect(getText(page, /^left of/)).toBeVisible();
}
