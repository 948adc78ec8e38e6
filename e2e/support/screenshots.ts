import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MAX_SCREENSHOT_ATTEMPTS = 5;
const SERIOUS_IMPACTS = ['serious', 'critical'];

const NOTCHED_PHONE_MIN_HEIGHT = 800;

/** Gives the page an iPhone's insets: a notch and home indicator, or only a status bar. */
export async function emulateSafeArea(page: Page): Promise<void> {
  const isNotched = (page.viewportSize()?.height ?? 0) >= NOTCHED_PHONE_MIN_HEIGHT;
  const insets = isNotched ? { top: 47, bottom: 34 } : { top: 20 };
  const client = await page.context().newCDPSession(page);
  await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Saves a screenshot once two in a row are equal. The camera preview never settles, hence the limit. */
export async function saveSettledScreenshot(page: Page, path: string): Promise<void> {
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt++) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

/** Returns one description for each element with a serious or critical axe violation. */
export async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}
