import type { Page } from '@playwright/test';

import { control, tap } from './steps';

type Point = { x: number; y: number };

export const tileOf = (page: Page, kind: string) => control(page, new RegExp(`^${kind}: column`));

/** Opens the pages of a new activity, laid out by a starter. */
export async function openBuilder(page: Page, starter: string) {
  await page.goto('/author');
  await tap(page, 'Pages', 'tab');
  await tap(page, 'Layout');
  await tap(page, starter, 'radio');
}

/** A point of a tile, once it has come to rest, as shares of its width and height. */
export async function pointOf(page: Page, kind: string, across = 0.5, down = 0.5): Promise<Point> {
  await tileOf(page, kind).click();
  const { x, y, width, height } = (await tileOf(page, kind).boundingBox())!;
  return { x: x + 8 + (width - 16) * across, y: y + 8 + (height - 16) * down };
}

export async function dragByMouse(page: Page, { x, y }: Point, dx: number, dy: number) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 24 });
  await page.mouse.up();
}

export async function dragByTouch(page: Page, { x, y }: Point, dx: number, dy: number) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= 24; step++) {
    const touchPoints = [{ x: x + (dx * step) / 24, y: y + (dy * step) / 24 }];
    await session.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
