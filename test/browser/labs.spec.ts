import { expect, test } from '@playwright/test';

import { titrationPh } from '../../dev/demo/apparatus/Physics';
import { deviceOf } from '../support/sizes';
import { storedRows } from './recordingSteps';
import { choose, control, tap } from './steps';

test.use(deviceOf('tablet'));

const field = (page, name) => control(page, name, 'textbox');

async function connect(page, model) {
  await page.goto('/');
  await tap(page, 'New Experiment');
  await page
    .getByText(new RegExp(`^${model}\\b`))
    .first()
    .click();
  await expect(control(page, /^Zero or calibrate/)).toBeVisible();
  await tap(page, 'Apparatus');
}

async function setUpKeep(page) {
  await tap(page, 'Next');
  await tap(page, 'Keep points', 'radio');
  await field(page, 'Name of column 1').fill('Volume');
  await field(page, 'Unit of column 1').fill('mL');
  await tap(page, 'Next');
}

/** Waits, as in a lab, for the reading to settle. */
async function keep(page, volume, name, truth, tolerance) {
  await expect
    .poll(async () => Math.abs((await figure(page, name)) - truth), { intervals: [100] })
    .toBeLessThan(tolerance);
  await tap(page, 'Keep');
  await field(page, 'Volume (mL)').fill(String(volume));
  await page.keyboard.press('Enter');
}

async function plotFormula(page, axis, expression) {
  await choose(page, axis, 'Calculated column');
  await field(page, 'Formula').fill(expression);
  await tap(page, 'Save');
  await expect(control(page, axis)).toContainText(expression);
}

/** Waits for a panel's line to have this unit, and gives its number. */
async function figure(page, name, unit = '') {
  const label = await control(page, new RegExp(`^${name}\\b.*: .*${unit}(,|$)`), 'group').getAttribute('aria-label');
  return parseFloat(label.split(': ')[1].replaceAll('−', '-'));
}

test('Boyle’s law: pressure against 1/V is a line whose slope is P·V', async ({ page }) => {
  await connect(page, 'Gas pressure');
  await setUpKeep(page);
  for (const volume of [20, 16, 12, 10]) {
    await tap(page, `${volume} mL`, 'radio');
    await keep(page, volume, 'Absolute pressure', 2026 / volume, 0.3);
  }
  await tap(page, 'Keep');
  await tap(page, 'Discard');
  await expect(control(page, /^Remove row/)).toHaveCount(4);
  await tap(page, 'Stop');
  await tap(page, 'Analyse');
  await plotFormula(page, /^Horizontal axis/, '1/V');
  await choose(page, 'Fit', /^Linear/);
  expect((await figure(page, 'Slope', 'kPa·mL')) / 2026).toBeCloseTo(1, 2);
});

test('titration: dpH/dV peaks at the equivalence point', async ({ page }) => {
  await connect(page, 'pH');
  await tap(page, /^Zero or calibrate/);
  await tap(page, 'Two points');

  await tap(page, 'Next');
  await tap(page, 'pH 4', 'radio');
  await expect(page.getByText('4.70 pH').filter({ visible: true })).toBeVisible();
  await tap(page, 'Save');
  await tap(page, 'Done');
  await setUpKeep(page);
  let volume = 0;
  for (const pours of [[5], [5, 5], [1, 1, 1, 1], [0.5], [0.5], [0.5], [5]]) {
    for (const pour of pours) await tap(page, `+${pour} mL`);
    volume += pours.reduce((sum, pour) => sum + pour);
    await keep(page, volume, 'pH', titrationPh(volume), 0.05);
  }
  await tap(page, 'Stop');
  await tap(page, 'Analyse');

  await plotFormula(page, /^Vertical axis/, 'derivative(pH, V)');
  await expect(control(page, /^Maximum: .*, at 20 mL$/, 'group')).toBeVisible();
});

test('cooling: an exponential fit gives the time constant', async ({ page }) => {
  await connect(page, 'Temperature');
  await tap(page, 'Next');
  await tap(page, 'Next');
  await tap(page, 'Air', 'radio');
  await tap(page, 'Start');
  await page.waitForTimeout(3500);
  await tap(page, 'Stop');
  await tap(page, 'Analyse');
  await choose(page, 'Fit', /^Exponential/);
  const timeConstant = await figure(page, 'Time constant', 's');
  expect(timeConstant).toBeCloseTo(2, 1);

  await expect.poll(async () => (await storedRows(page, 'records')).map(({ kind }) => kind)).toContain('fits');
  await page.reload();
  expect(await figure(page, 'Time constant', 's')).toBe(timeConstant);
});

test('impulse: the area under a zeroed, triggered force is the change of momentum', async ({ page }) => {
  await connect(page, 'Force');
  await tap(page, /^Zero or calibrate/);
  await tap(page, 'Zero now');
  await expect(control(page, 'Clear zero')).toBeVisible();
  await tap(page, 'Done');
  await tap(page, 'Next');
  await tap(page, 'Threshold', 'radio');
  await field(page, /^Level/).fill('0,5');
  await field(page, /^Keep before the start/).fill('0.1');
  await tap(page, 'Timed', 'radio');
  await field(page, /^Duration/).fill('0.5');
  await tap(page, 'Next');
  await tap(page, 'Start');
  await expect(page.getByText(/^Recording starts when/)).toBeVisible();
  await tap(page, 'Push the cart');
  await expect(control(page, 'Start')).toBeVisible();
  await tap(page, 'Analyse');
  expect(await figure(page, 'Area', 'N·s')).toBeCloseTo(1, 1);

  // Up to the peak lies half of it, whether the handle gets there by mouse or by keys.
  const [start, end] = await Promise.all(
    ['Start', 'End'].map(name => control(page, `${name} of range`, 'slider').boundingBox()),
  );
  const seconds = Number(await field(page, 'To (s)').inputValue());
  await control(page, 'End of range', 'slider').hover();
  await page.mouse.down();
  await page.mouse.move(start.x + start.width / 2 + ((end.x - start.x) * 0.195) / seconds, end.y, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => Math.abs((await figure(page, 'Area', 'N·s')) - 0.5)).toBeLessThan(0.1);
  await control(page, 'End of range', 'slider').press('End');
  await expect.poll(() => figure(page, 'Area', 'N·s')).toBeCloseTo(1, 1);
});
