import { expect, type Page } from '@playwright/test';

/** Playwright retries a tap that the backdrop intercepts by scrolling, which displaces a pager. */
export function waitForSheetToClose(page: Page) {
  return expect(page.getByLabel('Dismiss')).toHaveCount(0);
}
