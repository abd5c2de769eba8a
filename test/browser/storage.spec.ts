import { expect, test } from '@playwright/test';

import { DEMO_URL } from '../support/addresses';
import { deviceOf } from '../support/sizes';
import { elapsedSeconds, recordUntil, setUpWith, storedColumn } from './recordingSteps';
import { choose, control, tap } from './steps';

test.use(deviceOf('phone'));

test('a second tab leaves a recording alone, and keeps all but its last second when its tab is killed', async ({
  page,
  context,
}) => {
  await setUpWith(page, 'Accelerometer');
  await recordUntil(page, 1);
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(control(second, 'Runs: Run 1')).toBeVisible();
  await expect(control(page, 'Stop')).toBeVisible();
  const seconds = await elapsedSeconds(page);
  await page.close();

  expect((await storedColumn(second, 'ACCELR:z')).length).toBeGreaterThan((seconds - 1) * 100);
  await recordUntil(second, 0.5);
  await tap(second, 'Stop');
  await tap(second, /^Runs/);
  await expect(second.getByRole('checkbox', { name: /^Run [12] \d+ samples/ })).toHaveCount(2);
});

test('a full quota stops the run and keeps it, and the run can still be deleted', async ({
  browser,
  page,
  context,
}) => {
  // Chromium notes the room left when the database opens, so the quota must be set before that.
  const scout = await browser.newPage();
  await scout.goto(DEMO_URL);
  await expect(scout.getByText('No experiments yet')).toBeVisible();
  const emptyBytes = await scout.evaluate(async () => (await navigator.storage.estimate()).usage ?? 0);
  await scout.close();
  const session = await context.newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(DEMO_URL).origin,
    quotaSize: emptyBytes + 30_000,
  });

  await setUpWith(page, 'Accelerometer');
  await tap(page, 'Start');
  await expect(page.getByText("This device's storage is full, so the run stopped.")).toBeVisible({ timeout: 60_000 });
  await page.reload();
  await tap(page, 'Runs: Run 1');
  expect((await storedColumn(page, 'ACCELR:z')).length).toBeGreaterThan(0);
  await expect(page.getByRole('checkbox', { name: /^Run 1 \d+ samples/ })).toBeVisible();
  await choose(page, 'Options for Run 1', 'Delete');
  await tap(page, 'Delete');
  await expect.poll(() => storedColumn(page, 'ACCELR:z')).toEqual([]);
});
