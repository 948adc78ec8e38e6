import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MAX_SCREENSHOT_ATTEMPTS = 5;
const SERIOUS_IMPACTS = ['serious', 'critical'];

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
