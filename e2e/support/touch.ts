import type { Locator, Page } from '@playwright/test';

const MOVE_COUNT = 12;
/** Between the timestamps of consecutive events. It keeps a gesture's velocity independent of the machine's load. */
const EVENT_INTERVAL_S = 0.04;

export interface Point {
  x: number;
  y: number;
}

export interface Touch {
  moveTo(point: Point): Promise<void>;
  release(): Promise<void>;
}

/** Scrolls `locator` into view and waits until it is stable and uncovered. */
export async function getCenter(locator: Locator): Promise<Point> {
  await locator.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
  await locator.tap({ trial: true });
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function getTop(locator: Locator): Promise<number> {
  return Math.round((await locator.boundingBox())!.y);
}

/** Uses the DevTools protocol, so that the browser arbitrates between scrolling and the app's gestures. */
export async function startTouch(page: Page, start: Point): Promise<Touch> {
  const session = await page.context().newCDPSession(page);
  let position = start;
  let timestamp = Date.now() / 1000;

  async function sendEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    touchPoints: Point[],
  ): Promise<void> {
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints,
      timestamp,
    });
    timestamp += EVENT_INTERVAL_S;
  }

  await sendEvent('touchStart', [start]);
  return {
    async moveTo(end) {
      for (let index = 1; index <= MOVE_COUNT; index++) {
        await sendEvent('touchMove', [
          {
            x: position.x + ((end.x - position.x) * index) / MOVE_COUNT,
            y: position.y + ((end.y - position.y) * index) / MOVE_COUNT,
          },
        ]);
      }
      position = end;
    },
    async release() {
      // A pause before the release prevents a fling.
      timestamp += 0.2;
      await sendEvent('touchEnd', []);
      await session.detach();
    },
  };
}

/** Drags from the centre of `locator` by `x` and `y` pixels. */
export async function dragBy(
  locator: Locator,
  { x = 0, y = 0 }: Partial<Point>,
): Promise<void> {
  const start = await getCenter(locator);
  const touch = await startTouch(locator.page(), start);
  await touch.moveTo({ x: start.x + x, y: start.y + y });
  await touch.release();
}
