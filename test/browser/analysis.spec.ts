import { expect, test } from '@playwright/test';

import { deviceOf } from '../support/sizes';
import { choose, control, tap } from './steps';

test.use(deviceOf('phone'));

test('a table is typed, sketched on and read with cursors by keyboard', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'New Experiment');
  await tap(page, /^Type a table/);
  await control(page, 'Name of column 1', 'textbox').fill('Side');
  await control(page, 'Name of column 2', 'textbox').fill('Tiles');
  await tap(page, 'Next');
  await tap(page, 'Side, row 1', 'textbox');
  await page.keyboard.type('1\n1\n1,5\n2.25\n3\n9\n', { delay: 30 });

  await choose(page, 'Menu', 'Sketch a prediction');
  await control(page, /^Sketch pad/, 'application').focus();
  for (const key of ['ArrowUp', 'Enter', 'ArrowRight', 'Enter', 'Tab']) await page.keyboard.press(key);
  await tap(page, 'Done');
  await choose(page, 'Menu', 'Sketch a prediction');
  await tap(page, 'Undo');
  await expect(control(page, 'Undo')).toBeDisabled();
  await tap(page, 'Done');

  await tap(page, 'Analyse');
  await control(page, 'Cursor', 'switch').press('Space');
  await expect(control(page, 'Slope: 3, from 3 points', 'group')).toBeVisible();
  await control(page, 'Second cursor', 'switch').press('Space');
  await control(page, 'Cursor A', 'slider').press('ArrowLeft');
  await expect(control(page, 'Δ Tiles: 8', 'group')).toBeVisible();
  await control(page, 'Start of range', 'slider').press('PageUp');
  await expect(control(page, 'Mean: 5.625', 'group')).toBeVisible();
});

test('a refused number has its message in sight, and leaves none of its first keystrokes behind', async ({ page }) => {
  const slowly = { delay: 800 };
  await page.goto('/');
  for (const step of ['New Experiment', /^Type a table/, 'Next']) await tap(page, step);
  await tap(page, 'x, row 1', 'textbox');
  await page.keyboard.type('1\n10\n2\n20\n3\n60\n4\n', { delay: 30 });
  await page.keyboard.type('1,800', slowly);
  await expect(page.getByText(/^y, row 4: “1,800” can be read in two ways/)).toBeInViewport({ ratio: 0.9 });
  await expect(control(page, 'y, row 4', 'textbox')).toBeInViewport({ ratio: 0.9 });

  await tap(page, 'Analyse');
  await tap(page, 'To', 'textbox');
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.type('2,500', slowly);
  await expect(page.getByText(/^“2,500” can be read in two ways/)).toBeInViewport({ ratio: 0.9 });
  await expect(control(page, 'Mean: 30', 'group')).toBeVisible();
});
