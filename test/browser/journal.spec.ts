import { expect, test, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';

import { samplePath } from '../journal/samples';
import { chromiumOptions } from '../support/chromium';
import { deviceOf } from '../support/sizes';
import { download, openJournal, pickFromGallery, textOfPdf } from './journalSteps';
import { choose, control, tap } from './steps';

test.use({
  ...deviceOf('tablet'),
  launchOptions: chromiumOptions(['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream']),
});

const canvasOf = (page: Page) => control(page, 'Image to annotate', 'application');

/** Where a pixel of the upright 32 × 64 sample is on the page, when zoomed about the middle. */
async function placeOf(page: Page, x: number, y: number, zoom = 1) {
  const box = (await canvasOf(page).boundingBox()) ?? { x: 0, y: 0, width: 0, height: 0 };
  const scale = (box.height / 64) * zoom;
  return { x: box.x + box.width / 2 + (x - 16) * scale, y: box.y + box.height / 2 + (y - 32) * scale };
}

test('check 10: a PDF of two snapshots and a note holds three entries in order', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'New Experiment');
  await page.getByText('Accelerometer', { exact: true }).click();
  for (const step of ['Next', 'Next', 'Start']) await tap(page, step);
  await page.waitForTimeout(1500);
  await tap(page, 'Stop');
  await tap(page, 'Snapshot');
  await expect(page.getByText('Snapshot saved to the journal').first()).toBeAttached();
  await tap(page, 'Analyse');
  await choose(page, 'Fit', /^Linear/);
  await expect(control(page, /^Slope/, 'group')).toBeVisible();
  await tap(page, 'Snapshot');
  await choose(page, 'Menu', 'Journal');
  await expect(control(page, '2. Snapshot', 'heading')).toBeVisible();
  await tap(page, 'Add note');
  await control(page, 'Note', 'textbox').fill('We shook it.');
  await tap(page, 'Save');
  await tap(page, 'Move 3. Note up');
  await expect(control(page, '2. Note', 'heading')).toBeVisible();
  await page.reload();
  await tap(page, 'Export journal');
  const file = await download(page);

  const listed = textOfPdf(file).match(/\d\. \w+|We shook it\./g);
  expect(listed).toEqual(['1. Snapshot', '2. Note', 'We shook it.', '3. Snapshot']);
  const sizes = execFileSync('pdfimages', ['-list', file], { encoding: 'utf8' }).match(/image +\d+ +\d+/g);
  expect(new Set(sizes).size).toBe(2);
});

test('mouse, touch and keyboard measure the same length, zoomed or not', async ({ page, context }) => {
  await openJournal(page);
  await tap(page, 'Add image');
  await pickFromGallery(page, samplePath('located.jpg'));
  await tap(page, 'Scale bar', 'radio');
  for (const [x, press] of [
    [6, 'down'],
    [26, 'up'],
  ] as const) {
    const place = await placeOf(page, x, 8);
    await page.mouse.move(place.x, place.y, { steps: 3 });
    await page.mouse[press]();
  }
  await control(page, 'Real length', 'textbox').fill('10');
  await page.keyboard.press('Enter');
  await tap(page, 'Distance', 'radio');

  await canvasOf(page).focus();
  for (const key of ['Enter', ...Array(6).fill('ArrowRight'), ...Array(8).fill('Shift+ArrowDown'), 'Enter'])
    await page.keyboard.press(key);

  const screen = await context.newCDPSession(page);
  async function slide(from: { x: number; y: number }[], to: typeof from) {
    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: from });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: to });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  const fingers = (zoom: number) => Promise.all([10, 22].map(x => placeOf(page, x, 32, zoom)));
  await slide(await fingers(1), await fingers(3));
  await slide([await placeOf(page, 10, 24, 3)], [await placeOf(page, 16, 32, 3)]);

  // A pointer lands on whole pixels of the screen.
  const fiveCentimetres = page.getByText(/^(4\.9[89]\d?|5|5\.0[01]\d?) cm \(10 px\)$/);
  await expect(fiveCentimetres).toHaveCount(2);
  await tap(page, 'Save to journal');
  await expect(control(page, '1. Photo', 'heading')).toBeVisible();
  await page.reload();
  await choose(page, 'Options for 1. Photo', 'Annotate');
  await expect(fiveCentimetres).toHaveCount(2);
  await expect(control(page, /^Remove /)).toHaveCount(3);
});

test('the camera takes a photo and is then switched off', async ({ page }) => {
  await openJournal(page);
  await tap(page, 'Add image');
  await tap(page, 'Take photo');
  await expect(control(page, 'Capture')).toBeEnabled();
  const stream = await page
    .locator('video')
    .evaluateHandle((video: HTMLVideoElement) => video.srcObject as MediaStream);
  await tap(page, 'Capture');
  await tap(page, 'Save to journal');
  await expect(control(page, '1. Photo', 'heading')).toBeVisible();
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
});
