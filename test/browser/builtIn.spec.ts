import { expect, type Page, test } from '@playwright/test';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { APP_URL } from '../support/addresses';
import { chromiumOptions } from '../support/chromium';
import { deviceOf } from '../support/sizes';
import { elapsedSeconds, recordUntil, setUpWith, storedColumn } from './recordingSteps';
import { control, tap } from './steps';

const TONE_PATH = join(tmpdir(), `kymo-tone-${process.pid}.wav`);

/** Ten seconds of 1 kHz at half of full scale. */
function halfScaleTone() {
  const rate = 48_000;
  const samples = Int16Array.from({ length: 10 * rate }, (_, index) =>
    Math.round(16_384 * Math.sin((index * Math.PI) / 24)),
  );
  const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
  const [pcmMono, twoBytesOf16Bits] = [0x1_0001, 0x10_0002];
  const format = words(16, pcmMono, rate, 2 * rate, twoBytesOf16Bits);
  const parts = ['RIFF', words(36 + samples.byteLength), 'WAVEfmt ', format, 'data', words(samples.byteLength)];
  return Buffer.concat([...parts.map(part => Buffer.from(part)), Buffer.from(samples.buffer)]);
}

const median = (values: number[]) =>
  values.filter(Number.isFinite).sort((a, b) => a - b)[values.filter(Number.isFinite).length >> 1];

test.use({
  ...deviceOf('phone'),
  launchOptions: chromiumOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${TONE_PATH}`,
  ]),
});
test.beforeAll(() => writeFileSync(TONE_PATH, halfScaleTone()));
test.afterAll(() => rmSync(TONE_PATH));

/** Records for three seconds, reloads, finds Run 1 and gives one of its columns. */
async function recordAndReload(page: Page, rateHz: number, columnId: string) {
  await recordUntil(page, 3);
  await tap(page, 'Stop');
  await expect(control(page, 'Start')).toBeVisible();
  const seconds = await elapsedSeconds(page);
  await page.reload();
  await tap(page, 'Runs: Run 1');
  const values = await storedColumn(page, columnId);
  await expect(page.getByRole('checkbox', { name: `Run 1 ${values.length} samples · ${rateHz} Hz` })).toBeVisible();
  expect(Math.abs(values.length / rateHz - seconds)).toBeLessThan(0.5);
  return values;
}

test('check 2: the demo records the accelerometer at 100 Hz', async ({ page }) => {
  await setUpWith(page, 'Accelerometer');
  expect((await recordAndReload(page, 100, 'ACCELR:z')).filter(Number.isFinite).length).toBeGreaterThan(280);
});

test.describe('the shipped build', () => {
  test.use({ baseURL: APP_URL });

  test("check 2: records the browser's accelerometer at 60 Hz", async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    for (const type of ['accelerometer', 'linear-acceleration', 'gyroscope'] as const) {
      const xyz = { x: 0, y: 0, z: type === 'accelerometer' ? 9.8 : 0 };
      await session.send('Emulation.setSensorOverrideEnabled', { type, enabled: true });
      await session.send('Emulation.setSensorOverrideReadings', { type, reading: { xyz } });
    }
    await setUpWith(page, 'Accelerometer');
    const values = await recordAndReload(page, 60, 'ACCELR:z');
    expect(median(values)).toBeCloseTo(9.8);
  });

  test('reads a half-scale tone as −9.0 dB of full scale', async ({ page, context }) => {
    await context.grantPermissions(['microphone']);
    await setUpWith(page, 'Sound level');
    const values = await recordAndReload(page, 20, 'SOUNDL:level');
    expect(median(values).toFixed(1)).toBe('-9.0');
  });

  test('explains a missing accelerometer and a denied microphone', async ({ page, context }) => {
    await context.grantPermissions([]);
    await page.goto('/');
    await tap(page, 'New Experiment');
    await tap(page, 'Accelerometer');
    await expect(page.getByText(/No accelerometer is available|needs the motion sensors/)).toBeVisible();
    await tap(page, 'Sound level');
    await expect(page.getByText('Kymo needs the microphone to measure sound level.')).toBeVisible();
  });
});
