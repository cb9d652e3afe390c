import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 250;
/** Spinners, level bars and playback progress never stop; every transition is shorter than this. */
const MAX_ANIMATION_WAIT_MS = 1200;

export async function writeStableScreenshot(page: Page, path: string) {
  await page.evaluate(waitForAnimations, {
    idleMs: IDLE_DURATION_MS,
    timeoutMs: MAX_ANIMATION_WAIT_MS,
  });
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.screenshot({ path, animations: 'disabled' });
}

/** Reanimated animates by writing inline styles, so an unchanging DOM means that it has finished. */
function waitForAnimations({ idleMs, timeoutMs }: { idleMs: number; timeoutMs: number }) {
  let observer: MutationObserver;
  return new Promise((resolve) => {
    let idleTimer = setTimeout(resolve, idleMs);
    observer = new MutationObserver(() => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(resolve, idleMs);
    });
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    setTimeout(resolve, timeoutMs);
  }).finally(() => observer.disconnect());
}
