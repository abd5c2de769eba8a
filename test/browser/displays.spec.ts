import { expect, test, type Page } from '@playwright/test';

import { deviceOf } from '../support/sizes';
import { recordUntil, setUpWith } from './recordingSteps';
import { choose, control, tap } from './steps';

const graphOn = (page: Page) => page.getByRole('img', { name: /^Graph of/ });

/** What the graph's spoken summary says that each axis shows, once it is zoomed. */
async function shownRanges(page: Page) {
  const summary = (await graphOn(page).getAttribute('aria-label')) ?? '';
  const [x, y] = [...summary.matchAll(/shown from (\S+) to (\S+)\./g)].map(([, min, max]) => ({
    min: +min,
    span: +max - +min,
  }));
  return { x, y };
}

/** How many of the graph's pixels have the colour of the third trace. */
async function greenPixels(page: Page) {
  const png = [...(await graphOn(page).screenshot())];
  return page.evaluate(async bytes => {
    const image = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return data.filter((red, at) => at % 4 === 0 && red < 60 && data[at + 1] > data[at + 2] + 25).length;
  }, png);
}

async function recordSpring(page: Page) {
  await setUpWith(page, 'Accelerometer');
  await recordUntil(page, 1.5);
  await tap(page, 'Stop');
  await expect(control(page, 'Start')).toBeVisible();
}

test.describe('with a mouse and keys', () => {
  test.use({ hasTouch: false });

  test('the wheel zooms, a drag pans, keys do both and a double click fits the data', async ({ page }) => {
    await recordSpring(page);
    await graphOn(page).press('+');
    await expect(control(page, 'Autoscale')).toBeVisible();
    await page.waitForTimeout(1100);
    const { x: keyed } = await shownRanges(page);

    await page.mouse.move(600, 400);
    await page.mouse.wheel(0, -300);
    await expect.poll(async () => (await shownRanges(page)).x.span).toBeLessThan(keyed.span * 0.6);
    const { x: wheeled } = await shownRanges(page);

    await page.mouse.down();
    await page.mouse.move(300, 400, { steps: 6 });
    await page.mouse.up();
    await expect.poll(async () => (await shownRanges(page)).x.min).toBeGreaterThan(wheeled.min + wheeled.span / 5);

    await page.mouse.dblclick(600, 400);
    await expect(control(page, 'Autoscale')).toBeHidden();
  });

  test('a live table keeps drawing new rows, lets the wheel look back, and ends on the last row', async ({ page }) => {
    await setUpWith(page, 'Accelerometer');
    await choose(page, 'Display: Graph', 'Table');
    await recordUntil(page, 1.5);
    const rows = page.getByTestId('table-rows');
    const picture = () => rows.locator('canvas').evaluate((canvas: HTMLCanvasElement) => canvas.toDataURL());
    await expect.poll(picture).not.toBe(await picture());

    await rows.hover();
    await page.mouse.wheel(0, -300);
    await expect(rows.locator('canvas')).toBeHidden();
    await rows.press('End');
    await expect(rows.locator('canvas')).toBeVisible();

    await tap(page, 'Stop');
    await expect(control(page, 'Start')).toBeVisible();
    const count = await page.getByRole('table').getAttribute('aria-rowcount');
    await expect(page.getByRole('row').last()).toHaveAttribute('aria-rowindex', count!);
  });

  test('a table scrolls by wheel and keys, and a snapshot of it reaches the journal', async ({ page }) => {
    await recordSpring(page);
    await choose(page, 'Display: Graph', 'Table');
    const firstTime = page.getByRole('cell').first();
    await expect(firstTime).toHaveText('0.00');
    await page.getByTestId('table-rows').hover();
    await page.mouse.wheel(0, 720);
    await expect(firstTime).toHaveText(/^0\.2\d$/);
    await page.getByTestId('table-rows').press('Home');
    await expect(firstTime).toHaveText('0.00');

    await tap(page, 'Snapshot');
    await tap(page, 'Journal');
    await expect(page.getByRole('img', { name: /Snapshot/ }).first()).toBeVisible();
  });
});

test.describe('on a phone', () => {
  test.use(deviceOf('phone'));

  test('a pinch zooms along the fingers, and a double tap fits the data', async ({ page, context }) => {
    await recordSpring(page);
    const session = await context.newCDPSession(page);
    async function pinch(dx: number, dy: number) {
      const fingers = (reach: number) => [-reach, reach].map((by, id) => ({ id, x: 200 + by * dx, y: 290 + by * dy }));
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
      for (let reach = 30; reach <= 110; reach += 10)
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(reach) });
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await page.waitForTimeout(1100);
      return shownRanges(page);
    }

    const upright = await pinch(0, 1);
    expect(upright.x.min).toBe(0);
    expect(upright.y.span).toBeLessThan(9);
    const level = await pinch(1, 0);
    expect(level.x.span).toBeLessThan(upright.x.span / 2);
    expect(level.y).toEqual(upright.y);

    const touches = [[{ x: 200, y: 290 }], [], [{ x: 200, y: 290 }], []];
    await Promise.all(
      touches.map(touchPoints =>
        session.send('Input.dispatchTouchEvent', {
          type: touchPoints.length > 0 ? 'touchStart' : 'touchEnd',
          touchPoints,
        }),
      ),
    );
    await expect(control(page, 'Autoscale')).toBeHidden();
  });

  test('the graph draws without WebGL, and only on the screen in front', async ({ page }) => {
    await page.addInitScript(() => {
      const { getContext } = HTMLCanvasElement.prototype;
      HTMLCanvasElement.prototype.getContext = function (this: HTMLCanvasElement, kind: string, options?: unknown) {
        return kind.includes('webgl') ? null : getContext.call(this, kind, options);
      } as typeof getContext;
    });
    await recordSpring(page);
    await expect.poll(() => greenPixels(page)).toBeGreaterThan(300);

    await tap(page, 'Full screen');
    await expect(control(page, 'Close')).toBeVisible();
    await expect.poll(() => greenPixels(page)).toBeGreaterThan(500);

    const pictures = () =>
      page.locator('canvas').evaluateAll((all: HTMLCanvasElement[]) => all.map(each => each.toDataURL()));
    const before = await pictures();
    await recordUntil(page, 0.5);
    const redrawn = async () => (await pictures()).map((picture, index) => picture !== before[index]);
    await expect.poll(redrawn).toEqual([false, true]);
  });
});

test('the graph draws through WebGL where there is a graphics processor', async ({ page }) => {
  await page.addInitScript(() => {
    const RENDERER_NAME = 0x9246;
    const { getParameter } = WebGL2RenderingContext.prototype;
    WebGL2RenderingContext.prototype.getParameter = function (this: WebGL2RenderingContext, name: number) {
      return name === RENDERER_NAME ? 'Graphics processor' : getParameter.call(this, name);
    };
  });
  await recordSpring(page);
  expect(
    await page.locator('canvas').evaluate((canvas: HTMLCanvasElement) => canvas.getContext('webgl2') !== null),
  ).toBe(true);
  await expect.poll(() => greenPixels(page)).toBeGreaterThan(500);

  // A browser allows only 16 such canvases, so a covered screen gives its own up.
  await tap(page, 'Full screen');
  await expect(control(page, 'Close')).toBeVisible();
  await expect.poll(() => greenPixels(page)).toBeGreaterThan(500);
  await expect(page.locator('canvas')).toHaveCount(1);
});
