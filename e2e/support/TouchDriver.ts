import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

const MOVE_STEP_COUNT = 16;
const FRAME_INTERVAL_MS = 16;
const PULL_DISTANCE = 220;

interface Point {
  x: number;
  y: number;
}

type Destination = Locator | { deltaX?: number; deltaY?: number };

interface DragOptions {
  /** The delay before touchEnd; 0 releases with velocity, as a fling. */
  releaseDelayMs?: number;
}

/** Sends touch input through Chromium's input pipeline, so that scrolling competes as on a phone. */
export class TouchDriver {
  private position: Point = { x: 0, y: 0 };

  constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  async drag(
    source: Locator,
    destination: Destination,
    { releaseDelayMs = 200 }: DragOptions = {},
  ) {
    await this.press(source);
    await this.moveTo(destination);
    await this.page.waitForTimeout(releaseDelayMs);
    await this.release();
  }

  /** `listContent` is any element near the top of the list. */
  pullToRefresh(listContent: Locator) {
    return this.drag(listContent, { deltaY: PULL_DISTANCE });
  }

  /** `target` must be on screen, or moving onto it. */
  async press(target: Locator) {
    // An opening sheet rests below the screen for a few frames, where it would count as stable.
    await expect(target).toBeInViewport();
    // This also waits until the target has stopped moving.
    await target.scrollIntoViewIfNeeded();
    await this.dispatchTouch('touchStart', await getCenter(target));
  }

  async moveTo(destination: Destination) {
    const start = this.position;
    const end =
      'boundingBox' in destination
        ? await getCenter(destination)
        : { x: start.x + (destination.deltaX ?? 0), y: start.y + (destination.deltaY ?? 0) };

    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      await this.dispatchTouch('touchMove', {
        x: start.x + (end.x - start.x) * fraction,
        y: start.y + (end.y - start.y) * fraction,
      });
      await this.page.waitForTimeout(FRAME_INTERVAL_MS);
    }
  }

  async release() {
    await this.session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  private async dispatchTouch(type: 'touchStart' | 'touchMove', point: Point) {
    this.position = point;
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
}

async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`${locator} is not visible`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
