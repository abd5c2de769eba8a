import { expect, test } from '@playwright/test';

import { APP_URL } from '../support/addresses';
import { deviceOf } from '../support/sizes';
import { choose, control, tap } from './steps';

const EMPTY = 'No experiments yet – connect a sensor or start with a lab activity.';

test.use({ ...deviceOf('phone'), baseURL: APP_URL });

test('check 1: a fresh install shows the empty message and the four actions', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText(EMPTY)).toBeVisible();
  for (const name of ['New Experiment', 'Open Lab Activity', 'Join Session', 'Help']) {
    await expect(control(page, name)).toBeInViewport();
  }
});

test('backing out of the wizard leaves nothing behind', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'New Experiment');
  await tap(page, /^Type a table/);
  await expect(control(page, 'Display Setup', 'heading')).toBeVisible();
  await page.goBack();
  await tap(page, 'Go back');
  await page.reload();
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('an experiment is renamed, duplicated and deleted from Home', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'New Experiment');
  await tap(page, /^Type a table/);
  await expect(control(page, 'Display Setup', 'heading')).toBeVisible();
  await tap(page, 'Next');
  await expect(control(page, /^Experiment, /, 'heading')).toBeVisible();
  await expect(page).toHaveURL(/live$/);
  await page.goBack();

  await choose(page, /^Options for Experiment/, 'Rename');
  await control(page, 'Name', 'textbox').fill('<b>Springs</b>');
  await page.keyboard.press('Enter');
  await choose(page, 'Options for <b>Springs</b>', 'Duplicate');
  await choose(page, 'Options for <b>Springs</b>', 'Delete');
  await tap(page, 'Delete');
  await expect(control(page, 'Options for <b>Springs</b>')).toHaveCount(0);

  await page.reload();
  await expect(control(page, /^Options for/)).toHaveAccessibleName('Options for <b>Springs</b> (copy)');
});
