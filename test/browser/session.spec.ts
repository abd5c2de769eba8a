import { expect, type Page, test } from '@playwright/test';

import { TEST_LOGIN } from '../../dev/server/testLogin';
import { DEMO_URL } from '../support/addresses';
import { chromiumOptions } from '../support/chromium';
import { deviceOf } from '../support/sizes';
import { elapsedSeconds, setUpWith } from './recordingSteps';
import { choose, control, tap } from './steps';

// To the browser this is an insecure classroom address, though it leads to loopback.
const CLASSROOM_URL = DEMO_URL.replace('127.0.0.1', 'classroom.test');
test.use({
  launchOptions: chromiumOptions(['--host-resolver-rules=MAP classroom.test 127.0.0.1', '--no-proxy-server']),
});

async function join(page: Page, address: string, code: string, name: string) {
  await page.goto(`${address}/join/${code.toLowerCase()}`);
  await control(page, 'Your name', 'textbox').fill(name);
  await tap(page, 'Join');
  await expect(control(page, 'Leave')).toBeVisible();
}

/** The bytes of each run in the browser's database. */
function storedRuns(page: Page) {
  return page.evaluate(async () => {
    const resultOf = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>(resolve => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('kymo'));
    const runs: Record<string, string> = {};
    for (const block of await resultOf(database.transaction('blocks').objectStore('blocks').getAll())) {
      runs[block.runId] = `${runs[block.runId] ?? ''} ${block.seriesId}:${new Uint32Array(block.bytes)}`;
    }
    return Object.values(runs);
  });
}

test('check 8: a phone on plain HTTP follows the host live, keeps the same bits, and analyses them offline', async ({
  page: host,
  browser,
  context,
}) => {
  await setUpWith(host, 'Accelerometer');
  await expect(control(host, 'Start')).toBeVisible();
  await choose(host, 'Menu', 'Share Session');
  await tap(host, 'Sign in');
  await control(host, 'Email', 'textbox').fill(TEST_LOGIN.email);
  await control(host, 'Password', 'textbox').fill(TEST_LOGIN.password);
  await tap(host, 'Sign in');
  await tap(host, 'Start sharing');
  const code = await control(host, /^Join code/, 'group').innerText();

  const phone = await (await browser.newContext(deviceOf('phone'))).newPage();
  await join(phone, CLASSROOM_URL, code, 'Table 1');
  expect(await phone.evaluate(() => isSecureContext)).toBe(false);
  await expect(host.getByText('Table 1')).toBeVisible();
  await tap(host, 'Go to the experiment');
  await phone.reload();
  await expect(phone.getByText(`Session ${code}`)).toBeVisible();

  await tap(host, 'Start');
  await expect.poll(() => elapsedSeconds(phone)).toBeGreaterThanOrEqual(2);
  await tap(host, 'Stop');
  await expect(control(host, 'Start')).toBeVisible();
  const [recorded] = await storedRuns(host);
  expect(recorded.length).toBeGreaterThan(5000);
  await expect.poll(() => storedRuns(phone)).toEqual([recorded]);

  const secondTab = await context.newPage();
  await join(secondTab, DEMO_URL, code, 'Table 2');
  await expect.poll(() => storedRuns(secondTab)).toEqual([recorded, recorded]);
  await secondTab.close();

  for (const step of ['Open', 'Close session', 'Close']) await tap(host, step);
  await expect(phone.getByText('The session is closed.')).toBeVisible();
  await phone.context().setOffline(true);
  const download = phone.waitForEvent('download');
  await tap(phone, 'Save as a file');
  expect((await download).suggestedFilename()).toMatch(/\.kymo$/);
  await tap(phone, 'Analyse');
  await expect(control(phone, /^Count: \d{3}/, 'group')).toBeVisible();
});
