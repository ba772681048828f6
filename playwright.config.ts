import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const SERVER_ADDRESS = '127.0.0.1:8090';

/** Set PREVIEW_URL to test a preview that is already running, such as `npm run dev`'s. */
const PREVIEW_URL = process.env.PREVIEW_URL;

const exportedPreviewServer = {
  command: `npx expo export dev --platform web && npx serve dev/dist --listen tcp://${SERVER_ADDRESS} --no-clipboard`,
  url: `http://${SERVER_ADDRESS}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
  timeout: 300_000,
};

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // A test can include several 10 s hold challenges.
  timeout: 90_000,
  use: {
    baseURL: PREVIEW_URL ?? exportedPreviewServer.url,
    viewport: { width: 393, height: 852 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim(),
      // Playwright itself disables background networking, component updates and sync.
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: PREVIEW_URL ? undefined : exportedPreviewServer,
});
