import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

const VIEWPORTS = [
  { width: 375, height: 667 },
  { width: 393, height: 852 },
  { width: 440, height: 956 },
];

export default defineConfig(baseConfig, {
  testMatch: '*.capture.ts',
  projects: VIEWPORTS.map((viewport) => ({
    name: `${viewport.width}x${viewport.height}`,
    use: { viewport, deviceScaleFactor: 2, actionTimeout: 15_000 },
  })),
});
