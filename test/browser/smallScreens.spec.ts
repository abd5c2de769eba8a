import { expect, test } from '@playwright/test';

import { deviceOf, SIZES } from '../support/sizes';
import { setUpWith } from './recordingSteps';
import { control, tap } from './steps';
import { layoutFaults } from './tour/faults';

const ON_ITS_SIDE = { width: SIZES.phone.height, height: SIZES.phone.width };
const WHOLE = { ratio: 0.99 };

test.use(deviceOf('phone'));

test('a phone shows all four readings of its accelerometer, upright and on its side', async ({ page }) => {
  await setUpWith(page, 'Accelerometer');
  const fourth = control(page, 'Live readings', 'group').getByText('m/s²').nth(3);
  await expect(fourth).toBeInViewport(WHOLE);
  await page.setViewportSize(ON_ITS_SIDE);
  await expect(control(page, 'Live readings', 'group')).toContainText('Total acceleration');
  await expect(fourth).toBeInViewport(WHOLE);
});

test('a lab on a phone on its side has its whole graph in view, beside Back and Next', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Open Lab Activity');
  await tap(page, /^Riding the lift.*accelerometer/);
  await page.setViewportSize(ON_ITS_SIDE);
  for (const step of ['Next', 'Next', 'Choose sensors', 'Accelerometer', 'Done', 'Start']) await tap(page, step);

  const graph = page.getByLabel(/^Graph of Acceleration/);
  await expect(graph).toBeInViewport(WHOLE);
  expect((await graph.boundingBox())!.height).toBeGreaterThan(170);
  for (const name of ['Back', 'Next', 'Stop']) await expect(control(page, name)).toBeInViewport(WHOLE);
  expect(await page.evaluate(layoutFaults)).toEqual([]);
});
