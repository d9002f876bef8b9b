import type { Locator, Page } from '@playwright/test';

/** Longer than the long-press duration of every draggable item. */
const LONG_PRESS_DURATION_MS = 600;
const MOVE_STEP_COUNT = 8;

type PointerType = 'mouse' | 'touch';
interface Point {
  x: number;
  y: number;
}

interface DragOptions {
  /** `touch` needs a page opened with `hasTouch: true`. */
  pointerType?: PointerType;
  /** Appears when the drag is active. Without it, the press lasts `LONG_PRESS_DURATION_MS`. */
  activeIndicator?: Locator;
}

/** Returns `target` itself, or the centre of its element. */
export async function getPoint(target: Locator | Point): Promise<Point> {
  if ('x' in target) return target;
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function createPointerDevice(page: Page, pointerType: PointerType) {
  if (pointerType === 'mouse') {
    return {
      sendDown: ({ x, y }: Point) => page.mouse.move(x, y).then(() => page.mouse.down()),
      sendMove: ({ x, y }: Point) => page.mouse.move(x, y),
      sendUp: () => page.mouse.up(),
    };
  }
  const session = await page.context().newCDPSession(page);
  const sendTouchEvent = (type, touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    sendDown: (point: Point) => sendTouchEvent('touchStart', [point]),
    sendMove: (point: Point) => sendTouchEvent('touchMove', [point]),
    sendUp: () => sendTouchEvent('touchEnd', []),
  };
}

function interpolatePoints(start: Point, end: Point): Point[] {
  return Array.from({ length: MOVE_STEP_COUNT }, (_, index) => {
    const fraction = (index + 1) / MOVE_STEP_COUNT;
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  });
}

/** Long-presses `source` and returns the pointer, still down. */
export async function startDrag(
  page: Page,
  source: Locator | Point,
  { pointerType = 'mouse', activeIndicator }: DragOptions = {},
) {
  const device = await createPointerDevice(page, pointerType);
  let currentPoint = await getPoint(source);
  await device.sendDown(currentPoint);
  await (activeIndicator ? activeIndicator.waitFor() : page.waitForTimeout(LONG_PRESS_DURATION_MS));
  return {
    async movePointer(target: Locator | Point) {
      const targetPoint = await getPoint(target);
      for (const point of interpolatePoints(currentPoint, targetPoint)) await device.sendMove(point);
      currentPoint = targetPoint;
    },
    releasePointer: device.sendUp,
  };
}

/** Long-presses `source`, moves to `target` and releases at once. */
export async function dragElement(
  page: Page,
  source: Locator | Point,
  target: Locator | Point,
  options?: DragOptions,
) {
  const { movePointer, releasePointer } = await startDrag(page, source, options);
  await movePointer(target);
  await releasePointer();
}

/** Swipes by `offset` with a finger, starting on `source`. The page needs `hasTouch: true`. */
export async function swipeElement(page: Page, source: Locator | Point, offset: Partial<Point>) {
  const device = await createPointerDevice(page, 'touch');
  const start = await getPoint(source);
  const end = { x: start.x + (offset.x ?? 0), y: start.y + (offset.y ?? 0) };
  const [firstPoint, ...laterPoints] = interpolatePoints(start, end);
  // Sent together, so that a slow acknowledgement of the press cannot turn it into a long press.
  await Promise.all([device.sendDown(start), device.sendMove(firstPoint)]);
  for (const point of laterPoints) await device.sendMove(point);
  await device.sendUp();
}
