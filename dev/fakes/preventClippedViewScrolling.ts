/**
 * Unlike a phone, a browser scrolls a view with `overflow: hidden` to reveal an element, as on focus
 * or when Playwright retries a tap. That would leave a pager between two pages.
 */
export function preventClippedViewScrolling(): void {
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (!(target instanceof HTMLDivElement)) return;
      // Any assignment to scrollLeft also aborts an animated vertical scroll.
      if (target.scrollLeft !== 0 && getComputedStyle(target).overflowX === 'hidden') {
        target.scrollLeft = 0;
      }
    },
    { capture: true },
  );
}
