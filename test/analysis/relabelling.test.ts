import type { Column } from '../../App/Models/Run';
import { isDisplayTile } from '../../App/Models/Tile';
import { analysisSaga } from '../../App/Sagas/AnalysisSaga';
import { analysisActions } from '../../App/Stores/Analysis/Slice';
import { settingsActions } from '../../App/Stores/Settings/Slice';
import { selectRuns } from '../../App/Stores/Workspace/Selectors';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { newRig, RECORDING_SAGAS } from '../support/rig';
import { formula, near, valuesOf } from './support';

const { cellTyped, edited, tableRequested } = workspaceActions;
const X: Column = { id: 'x', name: 'x', unit: '', quantity: 'other' };
const Y: Column = { id: 'y', name: 'Mas', unit: 'g', quantity: 'mass' };
const VOLUME: Column = { id: 'x', name: 'Volume', unit: 'mL', quantity: 'volume' };

async function typedTable() {
  const rig = newRig({ sagas: [...RECORDING_SAGAS, analysisSaga] });
  await rig.prepare([], { mode: 'table', typedColumns: [X, Y] });
  await rig.act(tableRequested(), edited({ formulas: [formula('twice', '2x', [X], 'cc')] }));
  const runId = rig.state().workspace.runs[0].id;
  for (const row of [0, 1, 2]) {
    await rig.act(
      cellTyped({ runId, columnId: 'x', row, value: row + 1 }),
      cellTyped({ runId, columnId: 'y', row, value: [10, 20, 90][row] }),
    );
  }
  const experiment = () => rig.state().workspace.experiment!;
  return {
    ...rig,
    setUp: (...typedColumns: Column[]) => rig.act(edited({ setup: { ...experiment().setup, typedColumns } })),
    type: (columnId: string, row: number, value: number) => rig.act(cellTyped({ runId, columnId, row, value })),
    fit: (xId: string, range: { from: number; to: number; unit: string }) =>
      rig.act(analysisActions.fitRequested({ runId, measurementId: 'y', xId, type: 'linear', range })),
    async shown(units = {}) {
      const columns = await rig.services.columns.of(selectRuns(rig.state())[0], experiment().formulas, units);
      return columns.map(({ name, unit, values }) => `${name} (${unit}): ${valuesOf(values).join(' ')}`);
    },
  };
}

test('a name and a unit that are given afterwards reach the values that were typed, and their formulas go on', async () => {
  const table = await typedTable();
  expect(await table.shown()).toEqual(['x (): 1 2 3', 'Mas (g): 10 20 90', 'twice (cc): 2 4 6']);
  await table.setUp({ ...VOLUME, unit: 'm', quantity: 'length' }, Y);
  await table.shown();
  await table.setUp(VOLUME, { ...Y, name: 'Mass' });
  expect(await table.shown()).toEqual(['Volume (mL): 1 2 3', 'Mass (g): 10 20 90', 'twice (cc): 2 4 6']);
  expect(await table.shown({ volume: 'L' })).toEqual([
    'Volume (L): 0.001 0.002 0.003',
    'Mass (g): 10 20 90',
    'twice (cc): 2 4 6',
  ]);
});

test('values that were typed in a unit keep it, and their name, when the set-up turns to another', async () => {
  const table = await typedTable();
  await table.setUp(X, { id: 'y', name: 'Load', unit: 'kg', quantity: 'mass' });
  expect((await table.shown())[1]).toBe('Mas (g): 10 20 90');
  expect(selectRuns(table.state())).toBe(table.state().workspace.runs);
});

test('a unit that was given afterwards stays once a value has been typed in it', async () => {
  const table = await typedTable();
  await table.setUp(VOLUME, Y);
  await table.type('x', 3, 4);
  for (const later of [[{ ...VOLUME, unit: 'L' }, Y], [Y]]) {
    await table.setUp(...later);
    expect(await table.shown()).toEqual(['Volume (mL): 1 2 3 4', 'Mas (g): 10 20 90 NaN', 'twice (cc): 2 4 6 8']);
  }
});

test('a fit keeps its range when the unit of its x-axis is retyped', async () => {
  const table = await typedTable();
  await table.fit('x', { from: 1, to: 2, unit: '' });
  await table.fit('twice', { from: 2, to: 4, unit: 'cc' });
  await table.setUp(VOLUME, Y);
  await table.act(
    analysisActions.renewalRequested({ fitId: table.state().workspace.fits[0].id }),
    edited({ formulas: [formula('twice', '2x', [X], 'cm³')] }),
  );
  expect(table.state().workspace.fits).toMatchObject([
    { xUnit: 'mL', count: 2, params: near([10, 0]) },
    { xUnit: 'cm³', count: 2, params: near([5, 0]) },
  ]);
});

const lengthIn = (unit: string): Column => ({ ...X, unit, quantity: 'length' });

test.each([
  [undefined, { xUnit: 'mm', rangeEnd: 2, params: near([10, 0]) }],
  ['cm', { xUnit: 'cm', rangeEnd: expect.closeTo(0.2, 9), params: near([100, 0]) }],
])('a fit holds its rows while a first unit is typed letter by letter, with lengths shown in %s', async (unit, fit) => {
  const table = await typedTable();
  if (unit) await table.act(settingsActions.unitChosen({ quantity: 'length', unit }));
  await table.fit('x', { from: 1, to: 2, unit: '' });
  for (const typed of ['m', 'mm']) await table.setUp(lengthIn(typed), Y);
  expect(table.state().workspace.fits).toMatchObject([{ ...fit, count: 2 }]);
});

test("a fit holds its rows when a formula's unit is retyped as another of the same quantity", async () => {
  const table = await typedTable();
  await table.act(edited({ formulas: [formula('twice', '2x', [X], 'cm')] }));
  await table.fit('twice', { from: 2, to: 4, unit: 'cm' });
  await table.act(edited({ formulas: [formula('twice', '2x', [X], 'm')] }));
  expect(table.state().workspace.fits).toMatchObject([{ xUnit: 'm', count: 2, params: near([5, 0]) }]);
});

test('a fit that was stored without the unit of its column takes it as the experiment opens', async () => {
  const table = await typedTable();
  await table.fit('x', { from: 1, to: 2, unit: '' });
  const [bare] = table.state().workspace.fits;
  await table.setUp(VOLUME, Y);
  await table.prepare([]);
  await table.vault.collection('fits').put(bare);
  await table.open(bare.experimentId);
  expect(table.state().workspace.fits).toMatchObject([{ xUnit: 'mL', count: 2, params: near([10, 0]) }]);
});

const drawnIn = (unit: string) => ({
  measurementIds: [],
  prediction: { xUnit: unit, yUnit: 'g', strokes: [[[1, 10] as [number, number]]] },
  ranges: { x: { min: 0, max: 5, unit }, y: { min: 0, max: 99, unit: 'g' } },
});

test('a prediction and a fixed range take a first unit with their column, and stay in one that was typed in', async () => {
  const table = await typedTable();
  const tile = () => table.state().workspace.experiment!.pages[0].tiles.find(isDisplayTile)!;
  await table.act(workspaceActions.tileEdited({ ...tile(), config: drawnIn('') }));
  for (const typed of ['m', 'mm']) await table.setUp(lengthIn(typed), { ...Y, unit: 'kg' });
  expect(tile().config).toEqual(drawnIn('mm'));
});

test("a fixed range stays with its column while another column's unit is typed through the same letters", async () => {
  const table = await typedTable();
  const tile = () => table.state().workspace.experiment!.pages[0].tiles.find(isDisplayTile)!;
  const config = { measurementIds: [], axes: {}, ranges: { y: { min: 0, max: 99, unit: 'g' } } };
  await table.act(workspaceActions.tileEdited({ ...tile(), config }));
  for (const unit of ['g', 'g/', 'g/L']) await table.setUp({ ...X, unit }, Y);
  expect(tile().config).toEqual(config);
});

async function sketchedBeforeAnyRun(x: Column) {
  const rig = newRig({ sagas: [...RECORDING_SAGAS, analysisSaga] });
  await rig.prepare([], { mode: 'keep', typedColumns: [X, Y] });
  const experiment = () => rig.state().workspace.experiment!;
  const tile = () => experiment().pages[0].tiles.find(isDisplayTile)!;
  const setUp = (column: Column) => rig.act(edited({ setup: { ...experiment().setup, typedColumns: [column, Y] } }));
  await setUp(x);
  await rig.act(workspaceActions.tileEdited({ ...tile(), config: drawnIn(x.unit) }));
  return { ...rig, experiment, setUp, tile };
}

test('a prediction that was sketched before any run takes the first unit of its column', async () => {
  const { setUp, tile } = await sketchedBeforeAnyRun(X);
  for (const typed of ['m', 'mn', 'm', 'mm']) await setUp(lengthIn(typed));
  expect(tile().config).toEqual(drawnIn('mm'));
});

test("a participant's prediction takes the first unit that the session's host gives", async () => {
  const { act, experiment, tile, vault } = await sketchedBeforeAnyRun(X);
  await act(edited({ sourceSessionCode: 'ABC234' }));
  await vault.edit(experiment().id, { setup: { ...experiment().setup, typedColumns: [VOLUME, Y] } });
  await act();
  expect(tile().config).toEqual(drawnIn('mL'));
});

test('a prediction that was sketched in a unit before any run stays in it, to be converted', async () => {
  const { setUp, tile } = await sketchedBeforeAnyRun(lengthIn('cm'));
  for (const typed of ['c', '', 'm']) await setUp(lengthIn(typed));
  expect(tile().config).toEqual(drawnIn('cm'));
});

test('a prediction takes the first unit of a column that was added after the last run', async () => {
  const table = await typedTable();
  const tile = () => table.state().workspace.experiment!.pages[0].tiles.find(isDisplayTile)!;
  await table.setUp({ ...X, id: 'added' }, Y);
  await table.act(workspaceActions.tileEdited({ ...tile(), config: drawnIn('') }));
  for (const typed of ['m', 'mm']) await table.setUp({ ...lengthIn(typed), id: 'added' }, Y);
  expect(tile().config).toEqual(drawnIn('mm'));
});
