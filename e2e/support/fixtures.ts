import { test as baseTest, expect } from '@playwright/test';

import { AppPage } from './appPage';
import { PreviewPage } from './previewPage';

/** Each test starts from a fresh install at `START_TIME`. An uncaught page error fails the test. */
export const test = baseTest.extend<{ preview: PreviewPage; app: AppPage }>({
  preview: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    const preview = new PreviewPage(page);
    await preview.openPreview();

    await runTest(preview);

    expect(pageErrors).toEqual([]);
  },
  app: ({ preview }, runTest) => runTest(new AppPage(preview)),
});

export { expect };
