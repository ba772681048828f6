import { test as baseTest, expect } from '@playwright/test';

import { PreviewPage } from './previewPage';

/** Adds `preview`: a fresh install at `START_TIME`. An uncaught page error fails the test. */
export const test = baseTest.extend<{ preview: PreviewPage }>({
  preview: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const preview = new PreviewPage(page);
    await preview.openPreview();

    await runTest(preview);

    expect(pageErrors).toEqual([]);
  },
});

export { expect };
