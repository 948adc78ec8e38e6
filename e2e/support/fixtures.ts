import path from 'node:path';

import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { emulateSafeArea, findSeriousViolations, saveSettledScreenshot } from './screenshots';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../screenshots/output');

interface Fixtures {
  /** A page in another browser context, with its own storage: a second phone. */
  secondPage: Page;
  /** Saves `<project>/<name>.png`, and fails the test on a serious or critical axe violation. */
  captureScreen: (name: string) => Promise<void>;
}

async function failOnPageError(context: BrowserContext, run: () => Promise<void>): Promise<void> {
  const errors: Error[] = [];
  context.on('weberror', (webError) => errors.push(webError.error()));
  await run();
  expect(
    errors.map((error) => error.stack || error.message),
    'uncaught page errors',
  ).toEqual([]);
}

export const test = base.extend<Fixtures>({
  context: async ({ context }, provide) => {
    await failOnPageError(context, () => provide(context));
  },

  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await failOnPageError(context, async () => provide(await context.newPage())).finally(() =>
      context.close(),
    );
  },

  captureScreen: async ({ page }, provide, { project }) => {
    await emulateSafeArea(page);
    await provide(async (name) => {
      const imagePath = path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`);
      await saveSettledScreenshot(page, imagePath);
      // A soft assertion lets the test capture its remaining screens.
      expect.soft(await findSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
    });
  },
});

export { expect };
