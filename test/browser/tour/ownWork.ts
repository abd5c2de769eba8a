import { expect } from '@playwright/test';

import { samplePath } from '../../journal/samples';
import type { Guide } from './guide';

export type Stop = (name: string) => Promise<void>;

export async function recording({ page, tap, see, type, choose }: Guide, stop: Stop) {
  await see('home.newExperiment');
  await stop('Home');
  await tap('home.newExperiment');
  await tap('measurementNames.hand-dynamometer…');
  await tap('calibration.open');
  await tap('calibration.reverse', 'switch');
  await stop('Calibration');
  await tap('calibration.twoPoints');
  await stop('Calibration step');
  await tap('common.goBack');
  await tap('measurementNames.accelerometer…');
  await stop('SensorConnect');
  await tap('common.next');
  await tap('setup.conditions.threshold', 'radio');
  await stop('DisplaySetup');
  await page.getByRole('radio', { checked: true }).nth(-2).locator('xpath=preceding-sibling::*').click();
  await tap('common.next');

  await tap('live.start');
  await tap('live.mark');
  await tap(/^Apparatus$/);
  await tap(/^Change apparatus$/);
  await tap(/^Grip$/, 'menuitem');
  await tap(/^950 N$/, 'radio');
  await expect(page.getByRole('alert').filter({ hasText: '900' })).toBeVisible();
  await stop('LiveCollection overload');
  await tap(/^400 N$/, 'radio');
  await tap(/^Apparatus$/);
  await expect(page.getByRole('timer')).not.toContainText(/0:0[01]/);
  await tap('live.stop');
  await see('live.start');
  await stop('LiveCollection');
  await tap('live.runs…');
  await stop('LiveCollection runs');
  await tap('common.done');
  await tap('displays.settings');
  await stop('LiveCollection settings');
  await tap('common.done');
  for (const kind of ['bar', 'meter', 'digits', 'table', 'graph']) {
    await page.getByRole('main').getByRole('button', { expanded: false }).first().click();
    await tap(`tileKinds.${kind}`, 'menuitem');
    if (kind !== 'graph') await stop(`LiveCollection ${kind}`);
  }
  await tap('common.menu');
  await stop('LiveCollection menu');
  await tap('home.renameTitle', 'menuitem');
  await type('common.name', '7B');
  await stop('LiveCollection rename');
  await tap('common.save');
  await choose('common.menu', 'prediction.open');
  await stop('LiveCollection sketch');
  await tap('common.done');
  await choose('common.menu', 'live.present');
  await see('common.close');
  await stop('Presentation');
  await tap('common.close');
}

export async function analysing({ tap, see, type, choose }: Guide, stop: Stop) {
  await choose('common.menu', 'formula.add');
  await type('formula.expression', '-0,5·t');
  await stop('Formula');
  await tap('common.save');
  await tap('live.analyse');
  await see('statistics.mean…', 'group');
  await tap('fit.tool');
  await stop('Analysis fits');
  await tap('fit.type.linear…', 'menuitem');
  await tap('cursor.title', 'switch');
  await tap('cursor.second', 'switch');
  await tap('spectrum.title', 'switch');
  await see('spectrum.peak…', 'group');
  await stop('Analysis');
  await tap('analysis.snapshot');
}

export async function journal({ page, text, find, tap, see, type, choose }: Guide, stop: Stop) {
  await choose('common.menu', 'journal.title');
  await tap('journal.addNote');
  await type('journal.note', text('home.welcome'));
  await stop('Journal note');
  await tap('common.save');
  await tap('journal.addImage');
  await stop('Annotate picker');
  const chooser = page.waitForEvent('filechooser');
  await tap('media.gallery');
  await (await chooser).setFiles(samplePath('located.jpg'));
  await tap('annotate.tool.scale', 'radio');
  for (const key of ['Enter', ...Array(8).fill('ArrowRight'), 'Enter'])
    await find('annotate.canvas', 'application').press(key);
  await type('annotate.length', '2.5');
  await stop('Annotate scale');
  await page.keyboard.press('Enter');
  await tap('annotate.tool.text', 'radio');
  for (const key of [...Array(12).fill('ArrowDown'), 'Enter']) await find('annotate.canvas', 'application').press(key);
  await type('annotate.tool.text', text('quantities.temperature'));
  await tap('common.done');
  await stop('Annotate');
  await tap('annotate.save');
  await see('journal.entry.photo', 'heading');
  await stop('Journal');
  await tap('journal.export');
  await see('journalExport.download');
  await stop('JournalExport');
}
