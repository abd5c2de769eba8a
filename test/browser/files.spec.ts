import { expect, test, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { APP_URL } from '../support/addresses';
import { deviceOf } from '../support/sizes';
import { choose, control, tap } from './steps';

test.use(deviceOf('tablet'));

async function exported(page: Page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export')]);
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
    mimeType: 'application/octet-stream',
  };
}

test('a dropped table is imported, exported as a Kymo file, opened again and exported as CSV', async ({ page }) => {
  await page.goto(APP_URL);
  await expect(control(page, 'New Experiment')).toBeVisible();
  const dataTransfer = await page.evaluateHandle(text => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'Tea.csv'));
    return transfer;
  }, 'Zeit (min);Temperatur (°C)\n0;80,5\n0,5;71\n2;60,25\n');
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(page.getByText('3 values over 120 s')).toBeVisible();
  await tap(page, 'Import');
  await page.waitForURL(/experiment/);

  await page.goto(APP_URL);
  await choose(page, 'Options for Tea', 'Export data');
  await tap(page, 'Kymo file', 'radio');
  const file = await exported(page);
  expect(file.name).toBe('Tea.kymo');

  await page.goto(APP_URL);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), choose(page, 'Menu', 'Open a file')]);
  await chooser.setFiles(file);
  await page.waitForURL(/experiment/);

  await page.goto(APP_URL);
  await expect(control(page, 'Options for Tea')).toHaveCount(2);
  await control(page, 'Options for Tea').first().click();
  await tap(page, 'Export data', 'menuitem');
  expect((await exported(page)).buffer.toString()).toBe(
    '\ufeff"Time (s)","Temperatur (°C)"\r\n0,80.5\r\n30,71\r\n120,60.25\r\n',
  );
});
