import { expect, type Page } from '@playwright/test';

import { tap } from './steps';

/** From Home to Display Setup with one built-in sensor. */
export async function openSetupWith(page: Page, sensor: string) {
  await page.goto('/');
  await tap(page, 'New Experiment');
  await tap(page, sensor);
  await tap(page, 'Next');
}

/** From Home to Live Collection with one built-in sensor and the defaults. */
export async function setUpWith(page: Page, sensor: string) {
  await openSetupWith(page, sensor);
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

/** Read straight from the browser's database. */
export function storedRows(page: Page, store: 'blocks' | 'records') {
  return page.evaluate(async name => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('kymo'));
    const rows = await resultOf(database.transaction(name).objectStore(name).getAll());
    return rows.map(({ bytes, ...row }) => ({ ...row, values: [...new Float32Array(bytes)] }));
  }, store);
}

/** One column of the only run. */
export async function storedColumn(page: Page, columnId: string): Promise<number[]> {
  return (await storedRows(page, 'blocks')).filter(block => block.seriesId === columnId).flatMap(block => block.values);
}
