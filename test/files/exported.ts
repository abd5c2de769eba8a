import { translator } from '../../App/Localization';
import { namesIn } from '../../App/Localization/Names';
import { newExperiment, type Formula } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import type { DecimalMark } from '../../App/Models/Language';
import { storedSeriesOf, type Run, type RunColumn } from '../../App/Models/Run';
import type { UnitChoices } from '../../App/Signal/Units';
import type { FakeDocument } from '../fakes/documents';
import { runOf } from '../storage/contents';
import { newDevice } from './device';

export type Recorded = [Partial<Run>, Record<string, number[]>];

export const device = newDevice();
export const typed = (id: string, unit = '', timeId?: string): RunColumn => ({
  id,
  name: id,
  unit,
  quantity: 'other',
  origin: 'typed',
  timeId,
});

export async function exported(
  recorded: Recorded[],
  { decimalMark = '.' as DecimalMark, units = {} as UnitChoices, formulas = [] as Formula[] } = {},
) {
  const experiment = { ...newExperiment(newId(), 'Springs: a/b?', new Date()), formulas };
  const runs = recorded.map(([changes], index) => runOf(experiment.id, { number: index + 1, ...changes }));
  await device.vault.stage(async stage => {
    for (const [index, run] of runs.entries()) {
      for (const series of storedSeriesOf(run)) await stage.append(run.id, series, recorded[index][1][series.id]);
    }
    return { experiment, runs };
  });
  const locale = { ...namesIn(translator.t), time: translator.t('common.time'), decimalMark };
  const file = (await device.files.writeCsv({ experiment, runs, units, locale })) as FakeDocument;
  expect(file.name).toBe('Springs a b.csv');
  expect(runs.map(run => device.bank.peek(run.id))).toEqual(runs.map(() => undefined));
  return Buffer.from(file.bytes).toString();
}
