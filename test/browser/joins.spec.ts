import { expect, test } from '@playwright/test';

import { deviceOf } from '../support/sizes';
import { setUpWith } from './recordingSteps';
import { choose, control, tap } from './steps';

test.use(deviceOf('phone'));

test('Back skips the finished wizard and, after a reload, returns to the experiment, whose menu outlasts a long title', async ({
  page,
}) => {
  await setUpWith(page, 'Accelerometer');
  await expect(control(page, 'Start')).toBeVisible();
  await expect(page).toHaveURL(/live$/);
  await page.goBack();
  await tap(page, /^Experiment, /);

  await choose(page, 'Menu', 'Rename experiment');
  await control(page, 'Name', 'textbox').fill('Accelerometer_2027-01-07_19-45-12_linear_without_g');
  await tap(page, 'Save');
  await tap(page, 'Journal');
  await expect(page).toHaveURL(/journal$/);
  await page.reload();
  await expect(control(page, 'Add note')).toBeVisible();
  await tap(page, 'Go back');
  await expect(control(page, 'Start')).toBeEnabled();
  await expect(control(page, 'Menu')).toBeInViewport({ ratio: 1 });
});

test("on a phone, an activity's first Keep brings the graph into view, and its table unfolds", async ({ page }) => {
  await page.goto('/library');
  await control(page, 'Search', 'searchbox').fill('Boyle');
  for (const name of [/^Squeezing air/, 'Next', 'Next', 'Choose sensors', /^Gas pressure/]) await tap(page, name);
  await expect(control(page, /^Absolute pressure/, 'checkbox')).toBeChecked();
  await tap(page, 'Done');
  const graph = control(page, /^Graph of/, 'img');
  await expect(control(page, /^Absolute pressure \(kPa\): \d/, 'group')).toBeVisible();
  await expect(graph).not.toBeInViewport();

  await tap(page, 'Keep');
  await page.getByRole('dialog').getByRole('textbox').fill('20');
  await tap(page, 'Save');
  await expect(graph).toBeInViewport({ ratio: 0.95 });
  await tap(page, 'Table');
  await expect(control(page, /^Volume/, 'textbox')).toHaveValue('20');
});
