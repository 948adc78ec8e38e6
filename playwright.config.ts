import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { stack, usesDevServer } from './e2e/support/stack';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const screenshotProjects = (['light', 'dark'] as const).flatMap((colorScheme) =>
  [LARGE_PHONE, SMALL_PHONE].map((viewport) => ({
    name: `${colorScheme}-${viewport.width}`,
    testMatch: 'screenshots/*.screenshots.ts',
    use: {
      colorScheme,
      viewport,
      deviceScaleFactor: 2,
      contextOptions: { reducedMotion: 'reduce' as const },
    },
  })),
);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: stack.appUrl,
    viewport: LARGE_PHONE,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    permissions: ['camera'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [{ name: 'journeys', testMatch: '*.spec.ts' }, ...screenshotProjects],
  webServer: usesDevServer
    ? undefined
    : {
        command: 'node --import tsx dev/scripts/startE2e.ts',
        // The API starts last, after the web export.
        url: `${stack.apiUrl}/health`,
        timeout: 600_000,
        stdout: 'pipe',
        gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
      },
});
