import { clockText, missingIn, secondsOf } from '../../App/Containers/Shared/Record/RunFacts';
import { chosenColumns, knownColumns, xColumnIdOf } from '../../App/Models/Display';
import { newExperiment, type Formula } from '../../App/Models/Experiment';
import type { Run } from '../../App/Models/Run';
import { createCalculated } from '../../App/Services/Calculated';
import { createColumns } from '../../App/Services/Columns';
import { numberText } from '../../App/Signal/NumberText';
import { seriesOf } from '../../App/Signal/Views';

const TEMPERATURE = { id: 'temperature', name: 'Temperature', unit: '°C', quantity: 'temperature' } as const;
const VOLUME = { id: 'volume', name: 'Volume', unit: 'mL', quantity: 'volume' } as const;
const RUN = { id: 'run', rateHz: 4, mode: 'continuous', columns: [{ ...TEMPERATURE, origin: 'sensor' }] } as Run;
const DOUBLED: Formula = {
  id: 'doubled',
  name: 'Doubled',
  unit: '',
  quantity: 'other',
  expression: '2 * T',
  inputs: [{ symbol: 'T', columnId: 'temperature', unit: '°C' }],
};

function serviceHolding(values: number[]) {
  const temperature = seriesOf(values);
  const series = new Map([['temperature', temperature]]);
  const bank = { peek: (runId: string) => (runId === RUN.id ? series : undefined) };
  return { temperature, columns: createColumns({ bank, calculated: createCalculated({ bank }) }) };
}

test('columns come in the shown unit and grow with their series, while a formula keeps its own units', async () => {
  const { columns, temperature } = serviceHolding([0, 100]);
  const units = { temperature: '°F' };
  const [shown, doubled] = await columns.of(RUN, [DOUBLED], units);
  temperature.push(50);

  expect(shown.unit).toBe('°F');
  expect([...shown.values.read(0, 3)].map(Math.round)).toEqual([32, 212, 122]);
  expect([...shown.time.read(0, 3)]).toEqual([0, 0.25, 0.5]);
  expect([...doubled.values.read(0, doubled.values.length)]).toEqual([0, 200, 100]);
  expect(columns.peek(RUN, units)).toBe(columns.peek(RUN, units));
});

test('listeners hear of a removed formula, and a run that is not loaded has no columns', async () => {
  const { columns } = serviceHolding([1]);
  await columns.of(RUN, [DOUBLED], {});
  const listener = jest.fn();
  columns.listen(listener);

  expect((await columns.of(RUN, [], {})).map(column => column.id)).toEqual(['temperature']);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(await columns.of({ ...RUN, id: 'hidden' }, [DOUBLED], {})).toEqual([]);
});

test("a run's length and missing samples", () => {
  const columns = serviceHolding([1, NaN, NaN, 4, 5, 6]).columns.peek(RUN, {});
  expect(secondsOf({ run: RUN, columns })).toBe(1.5);
  expect(missingIn(columns)).toBe(2);
  expect([0, 2.3, 65.29, 3725].map(seconds => clockText(seconds, numberText(',')))).toEqual([
    '0:00,0',
    '0:02,3',
    '1:05,2',
    '1:02:05',
  ]);
});

test('a display offers the columns of earlier runs, and shows all once its own are gone', () => {
  const blank = newExperiment('experiment', '', new Date());
  const experiment = {
    ...blank,
    formulas: [DOUBLED],
    setup: { ...blank.setup, mode: 'keep' as const, typedColumns: [VOLUME] },
  };
  const known = knownColumns(experiment, [RUN]);

  expect(known.map(column => column.id)).toEqual(['volume', 'temperature', 'doubled']);
  expect(chosenColumns({ measurementIds: ['temperature'] }, known)).toEqual([TEMPERATURE]);
  expect(chosenColumns({ measurementIds: ['unplugged'] }, known, 'volume')).toHaveLength(2);
  expect(xColumnIdOf({ measurementIds: [] }, experiment.setup)).toBe('volume');
  expect(xColumnIdOf({ measurementIds: [], axes: {} }, experiment.setup)).toBeUndefined();
});
