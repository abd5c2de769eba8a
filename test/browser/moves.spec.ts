import { expect, test, type Page } from '@playwright/test';

import { APP_URL } from '../support/addresses';
import { deviceOf } from '../support/sizes';
import { openBuilder } from './builderSteps';
import { openSetupWith, recordUntil, setUpWith } from './recordingSteps';
import { choose, control, tap } from './steps';

test('a move first shows the new title, and going back finds the scrolling and the focus as they were', async ({
  page,
}) => {
  await page.goto(`${APP_URL}/settings`);
  const licences = control(page, /licences/i);
  await licences.focus();
  const place = await licences.boundingBox();
  const firstFrame = await licences.evaluate(async (row: HTMLElement) => {
    row.click();
    await new Promise(requestAnimationFrame);
    return [...document.querySelectorAll('h1, main')]
      .filter(each => each.checkVisibility())
      .map(each => each.textContent);
  });
  await expect(page.getByRole('banner').getByRole('heading')).toHaveText(firstFrame);
  expect(firstFrame[0]).toMatch(/licences/i);

  await expect(control(page, 'Menu')).toBeVisible();
  await expect(page.getByRole('banner').getByRole('heading')).toBeFocused();
  for (let presses = 0; presses < 4; presses++) {
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await page.goBack();
  await expect(licences).toBeFocused();
  expect(await licences.boundingBox()).toEqual(place);
});

test('a menu in a dialog opens at its choice, holds the focus, and closes alone', async ({ page }) => {
  await setUpWith(page, 'Accelerometer');
  await choose(page, 'Display: Graph', 'Meter');
  await tap(page, 'Display settings');
  const dialog = control(page, 'Display settings', 'dialog');
  const trigger = dialog.getByRole('button', { name: /^Display/ });
  const items = page.getByRole('menuitem');
  await trigger.press('Enter');
  await expect(items.nth(2)).toBeFocused();
  for (const [key, index] of [
    ['End', 4],
    ['Tab', 0],
    ['Shift+Tab', 4],
    ['ArrowUp', 3],
  ] as const) {
    await page.keyboard.press(key);
    await expect(items.nth(index)).toBeFocused();
  }

  const closings = [
    () => page.keyboard.press('Space'),
    () => page.keyboard.press('Escape'),
    () => page.mouse.click(5, 5),
  ];
  for (const close of closings) {
    await close();
    await expect(items).toHaveCount(0);
    await expect(trigger).toBeFocused();
    await expect(trigger).toHaveAccessibleName(/Digits/);
    await trigger.tap();
  }
});

test('a dialog over a dialog returns the focus to the control that opened it', async ({ page }) => {
  await setUpWith(page, 'Sound level');
  await recordUntil(page, 1);
  await tap(page, /^Runs/);
  for (const key of ['Enter', 'Escape']) {
    await choose(page, 'Options for Run 1', 'Rename');
    await expect(control(page, 'Name', 'textbox')).toBeFocused();
    await page.keyboard.press(key);
    await expect(control(page, 'Options for Run 1')).toBeFocused();
  }
});

test('a choice shows in the next frame, before the fields that it adds', async ({ page }) => {
  await openSetupWith(page, 'Accelerometer');
  const firstFrame = await control(page, 'Threshold', 'radio').evaluate(async (radio: HTMLElement) => {
    radio.click();
    await new Promise(requestAnimationFrame);
    return [radio.ariaChecked, document.querySelectorAll('[aria-label^=Level]').length];
  });
  expect(firstFrame).toEqual(['true', 0]);
  await expect(control(page, /^Level/, 'textbox')).toBeVisible();
});

/** Returns the function that lets them go on. */
async function holdFrames(page: Page) {
  const resume = await page.evaluateHandle(() => {
    const { requestAnimationFrame } = window;
    const held: FrameRequestCallback[] = [];
    window.requestAnimationFrame = callback => held.push(callback);
    return () => held.forEach(callback => (window.requestAnimationFrame = requestAnimationFrame)(callback));
  });
  return () => resume.evaluate(go => go());
}

test('a tap cannot overtake the choice before it, even with no frame between the two', async ({ page }) => {
  await openSetupWith(page, 'Accelerometer');
  const places = [await control(page, 'Keep points', 'radio').boundingBox(), await control(page, 'Next').boundingBox()];
  const resume = await holdFrames(page);
  for (const place of places) await page.mouse.click(place!.x + 20, place!.y + 20);
  await resume();
  await expect(control(page, 'Keep')).toBeVisible();
});

test('text that comes with no key, as when dictated, is not undone by the choice before it', async ({ page }) => {
  await openBuilder(page, 'Dashboard');
  await choose(page, 'Add tile', 'Assessment');
  await tap(page, 'Question', 'textbox');
  const place = await control(page, 'Free text', 'radio').boundingBox();
  const resume = await holdFrames(page);
  await page.mouse.click(place!.x + 20, place!.y + 20);
  await control(page, 'Question', 'textbox').focus();
  await page.keyboard.insertText('Why?');
  await resume();
  await expect(control(page, 'Option 1', 'textbox')).toBeHidden();
  await expect(control(page, 'Question', 'textbox')).toHaveValue('Why?');
});

test("as Safari, which raises its keyboard only during a tap, a menu's dialog takes the focus at once", async ({
  page,
}) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'vendor', { value: 'Apple Computer, Inc.' }));
  await setUpWith(page, 'Accelerometer');
  await tap(page, 'Menu');
  const focused = await control(page, 'Rename experiment', 'menuitem').evaluate(async (item: HTMLElement) => {
    item.click();
    await Promise.resolve();
    return document.activeElement?.ariaLabel;
  });
  expect(focused).toBe('Name');
});

test.describe('on a phone', () => {
  test.use(deviceOf('phone'));

  test('a press shows at once, and one that slides off opens nothing and blocks nothing', async ({ page }) => {
    await page.goto('/');
    await control(page, 'Menu').hover();
    await page.mouse.down();
    await expect(control(page, 'Menu')).toHaveCSS('opacity', '0.6');
    await page.mouse.move(20, 500);
    await page.mouse.up();
    await expect(page.getByRole('menuitem')).toHaveCount(0);
    await tap(page, 'Join Session');
    await expect(control(page, 'Join Session', 'heading')).toBeVisible();
  });
});
