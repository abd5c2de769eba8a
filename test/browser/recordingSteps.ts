import { expect, type Page } from '@playwright/test';

import { tap } from './steps';

/** From Home to Live Collection with one built-in sensor and the defaults. */
export async function setUpWith(page: Page, sensor: string) {
  await page.goto('/');
  await tap(page, 'New Experiment');
  await tap(page, sensor);
  await tap(page, 'Next');
  await tap(page, 'Graph', 'radio');
  await tap(page, 'Next');
}

export async function elapsedSeconds(page: Page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  return minutes * 60 + seconds;
}

export async function recordUntil(page: Page, seconds: number) {
  await tap(page, 'Start');
  await expect.poll(() => elapsedSeconds(page), { intervals: [100] }).toBeGreaterThanOrEqual(seconds);
}

/** One column of the only run, read straight from the browser's database. */
export function storedColumn(page: Page, columnId: string) {
  return page.evaluate(async id => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('kymo'));
    const blocks = await resultOf(database.transaction('blocks').objectStore('blocks').getAll());
    return blocks.filter(block => block.seriesId === id).flatMap(block => [...new Float32Array(block.bytes)]);
  }, columnId);
}
