import { expect, test } from '@playwright/test';

import { PATHS } from '../../App/Containers/Root/Links';
import { deviceOf } from '../support/sizes';
import { tour } from './tour';
import { accessFaults, layoutFaults } from './tour/faults';

// TOUR=de checks that a translation fits a small phone.
const { TOUR } = process.env;

test.use(TOUR ? { ...deviceOf('phone'), locale: TOUR } : deviceOf('tablet'));

test('no screen, menu or dialog has a serious axe fault, a small target or clipped text', async ({ page }) => {
  test.slow();
  const faults: string[] = [];
  const visited = new Set<string>();
  await tour(page, TOUR ?? 'en', async stop => {
    visited.add(stop.split(' ')[0]);
    const found = [...(await accessFaults(page)), ...(await page.evaluate(layoutFaults))];
    faults.push(...found.map(fault => `${stop}: ${fault}`));
    if (TOUR) await page.screenshot({ path: test.info().outputPath(`${stop}.png`) });
  });
  expect(faults).toEqual([]);
  expect(Object.keys(PATHS).filter(route => !visited.has(route))).toEqual(
    TOUR ? ['PageBuilder', 'ActivityEditor'] : [],
  );
});
