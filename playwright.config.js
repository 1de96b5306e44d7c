import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/chromium';
import { PREVIEW_URL } from './e2e/environment';

export default defineConfig({
  outputDir: 'out/playwright',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test often waits for an animation or a sync, so two workers would leave two cores partly idle.
  workers: 3,
  timeout: 180000,
  expect: { timeout: 20000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.js',
    },
    {
      name: 'job',
      testDir: 'e2e/job',
      testMatch: '*.job.js',
      timeout: 1800000,
    },
  ],
  webServer: {
    command: 'node -r @babel/register e2e/startServers.js',
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 600000,
    stderr: 'ignore',
  },
  globalSetup: './e2e/buildBundle.js',
});
