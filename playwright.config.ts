import type { PlaywrightTestConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/getChromiumLaunchOptions';

/** Runs Playwright in the system Chromium, against the dev server on `port`. */
export function createPreviewConfig(port: number, serverOptions = ''): PlaywrightTestConfig {
  return {
    testDir: 'test/e2e',
    outputDir: 'test-results/e2e',
    timeout: 360_000,
    expect: { timeout: 20_000 },
    workers: 1,
    reporter: 'list',
    use: {
      baseURL: `http://localhost:${port}`,
      viewport: { width: 390, height: 844 },
      locale: 'en-US',
      timezoneId: 'America/New_York',
      actionTimeout: 30_000,
      contextOptions: { reducedMotion: 'reduce' },
      launchOptions: getChromiumLaunchOptions(),
    },
    webServer: {
      command: `npm run dev -- --port ${port} ${serverOptions}`,
      cwd: __dirname,
      port,
      env: { BROWSER: 'none', EXPO_NO_TELEMETRY: '1' },
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
  };
}

export default createPreviewConfig(Number(process.env.PREVIEW_PORT ?? 8091));
