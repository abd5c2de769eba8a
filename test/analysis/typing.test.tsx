import { act, screen } from '@testing-library/react-native';

import { Graph } from '../../App/Components/Displays/Graph/Graph';
import type { GraphProps } from '../../App/Components/Displays/Graph/GraphModel';
import { titleOf } from '../../App/Components/Displays/Axes';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { fakeDevice } from '../fakes/device';
import { choose, startApp, tap, typeInto } from '../support/app';
import { expectLines, typeCell, typeTable } from './steps';
import { formula, valuesOf } from './support';

const WITH_COMMA = { device: fakeDevice(undefined, { tags: ['en-ZA'], decimalMark: ',' }) };

async function keyIn(label: string, text: string) {
  for (let length = 0; length <= text.length; length++) await typeInto(label, text.slice(0, length));
}

async function retypeUnit(column: number, unit: string) {
  await choose('Menu', 'Display Setup');
  await keyIn(`Unit of column ${column}`, unit);
  await tap('Done');
}

async function plotFormula(expression: string) {
  await tap('Analyse');
  await choose(/^Vertical axis/, 'Calculated column');
  await typeInto('Formula', expression);
  await tap('Save');
}

function graph() {
  const { model, markup } = screen.UNSAFE_getByType(Graph).props as GraphProps;
  return {
    axes: [model.xAxis, ...model.yAxes].map(titleOf),
    traces: model.traces.map(({ label, x }) => `${label}: ${valuesOf(x).join(' ')}`),
    curves: markup?.curves?.map(({ from, to, yAt }) => [from, to, Math.round(yAt(to))]),
  };
}

test('a cell takes a grouped number, and holds back one that has two readings', async () => {
  await typeTable({ P: ['1,500.5', '2 000', '1,000', '4,000', '100 200'] });
  expect(screen.getByRole('alert')).toHaveTextContent('P, row 5: Type one number, with no spaces.');
  await typeCell('P, row 3', '1000');
  expect(screen.getByLabelText('P, row 5')).toHaveDisplayValue('100 200');
  await typeCell('P, row 5', '');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'P, row 4: “4,000” can be read in two ways. Type 4000, or 4.000 for a decimal.',
  );
  await tap('Analyse');
  await expectLines('Count: 3', 'Minimum: 1000, at 3', 'Maximum: 2000, at 2');
});

test('refused and unfinished text stays in its cell, and moves up with its row', async () => {
  await typeTable({ P: [5, '1,800', 7, '2e'] });
  await tap('Remove row 1');
  await tap('Remove');
  expect(screen.getAllByLabelText(/^P, row/).map(cell => cell.props.value)).toEqual(['1,800', '7', '2e', '']);
  expect(screen.getByRole('alert')).toHaveTextContent('P, row 3: Type a number.');
});

test('with a decimal comma, a point before three digits is questioned in cells and in new formulas', async () => {
  await typeTable({ m: ['1,125', '1.000'] }, WITH_COMMA);
  const advice = '“1.000” can be read in two ways. Type 1000, or 1.0000 for a decimal.';
  expect(screen.getByRole('alert')).toHaveTextContent(`m, row 2: ${advice}`);
  expect(screen.getByLabelText('m, row 1')).toHaveDisplayValue('1,125');
  await plotFormula('m*1.000');
  expect(await screen.findByRole('alert')).toHaveTextContent(advice);
  await typeInto('Formula', 'm*9,807');
  expect(screen.getByRole('alert')).toHaveTextContent(
    '“9,807” can be read in two ways. Type 9807, or 9.8070 for a decimal.',
  );
  await typeInto('Formula', 'm*1000');
  await tap('Save');
  await expectLines('Mean: 1125');
});

test('a count of samples takes either mark for thousands, and a refused duration leaves no part of itself', async () => {
  const { store } = await startApp();
  const stop = () => store.getState().workspace.experiment!.setup.stop;
  for (const step of ['New Experiment', 'Accelerometer', 'Next']) await tap(step);
  await tap('Sample count', 'radio');
  for (const text of ['1,000', '1.000']) {
    await keyIn('Number of samples', text);
    expect(stop()).toEqual({ kind: 'count', samples: 1000 });
  }
  await tap('Timed', 'radio');
  await keyIn('Duration (s)', '1,800');
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  expect(stop()).toEqual({ kind: 'timed', seconds: 10 });
  await tap('Go back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Duration (s)')).toHaveDisplayValue('1,800');
});

test('tables stay on the graph, each under its own unit, when the set-up turns to one that does not convert', async () => {
  await typeTable({ 'Wait (s)': [30, 60], 'Gas (drops)': [3, 6] });
  await retypeUnit(1, 'min');
  await retypeUnit(2, 'mL');
  expect(graph()).toMatchObject({ axes: ['Wait (s)', 'Gas (drops)'], traces: ['Run 1: 30 60'] });

  await tap('New table');
  await typeCell('Wait (min), row 1', 2);
  expect(graph()).toMatchObject({
    axes: ['Wait (s), Wait (min)', 'Gas (mL)', 'Gas (drops)'],
    traces: ['Run 2, Wait (min): 2', 'Run 1, Wait (s): 30 60'],
  });
});

test('tables are converted when the set-up turns to a unit of their quantity', async () => {
  await typeTable({ 'x (cm)': [50, 100], y: [3, 6] });
  await retypeUnit(1, 'm');
  expect(graph()).toMatchObject({ axes: ['x (m)', 'y'], traces: ['Run 1: 0.5 1'] });
});

test('a formula reads the only table there is after the set-up has turned to another unit', async () => {
  await typeTable({ 'w (s)': [30, 60], y: [3, 6] });
  await retypeUnit(1, 'min');
  await plotFormula('2w');
  await expectLines('Mean: 90 s');
});

test('a fit stays on the graph when its columns are given units', async () => {
  await typeTable({ x: [1, 2], y: [3, 6] });
  await tap('Analyse');
  await choose('Fit', /^Linear/);
  await expectLines('Slope: 3');
  await tap('Go back');
  await retypeUnit(1, 'mm');
  await retypeUnit(2, 'N');
  expect(graph()).toMatchObject({ axes: ['x (mm)', 'y (N)'], curves: [[1, 2, 6]] });
});

test.each([
  [{ 't (s)': [10, 20], 'd (m)': [30, 60] }, 'd/t', 'Mean: 3 m/s'],
  [{ 't (s)': [10, 20], 'd (m)': [30, 60] }, 'derivative(d)', 'Mean: 3 m/s'],
  [{ 'e (m)': [10, 20], 'F (N)': [30, 60] }, 'F/e', 'Mean: 3 N/m'],
  [{ 'Time (s)': [10, 20], 'T (K)': [300, 310] }, '2T', 'Mean: 610 K'],
])('a column that is named by a letter is that letter in a formula: %j, %s', async (columns, expression, mean) => {
  await typeTable(columns);
  await plotFormula(expression);
  await expectLines(mean);
});

test.each([
  ['derivative(d)', 'Mean: 30'],
  ['min(d,1,200.5)', 'Mean: 1'],
])('a stored %s means the same once it is saved again beside a column named t', async (expression, mean) => {
  const { store } = await typeTable({ t: [10, 20], d: [30, 60] });
  const experiment = () => store.getState().workspace.experiment!;
  const inputs = [{ symbol: 'd', columnId: experiment().setup.typedColumns[1].id, unit: '' }];
  const stored = { ...formula('Old', expression, []), inputs };
  await act(async () => store.dispatch(workspaceActions.edited({ formulas: [stored] })));
  await tap('Analyse');
  await choose(/^Vertical axis/, 'Old');
  await choose('Menu', /Old/);
  await typeInto('Name', 'Renamed');
  await tap('Save');
  await expectLines(mean);
  expect(experiment().formulas).toEqual([{ ...stored, name: 'Renamed' }]);
});

test('t stays the time for sensors that record over time, whatever a column is named', async () => {
  await startApp();
  for (const step of ['New Experiment', 'Accelerometer', 'Next', 'Next']) await tap(step);
  await choose('Menu', 'Calculated column');
  await typeInto('Formula', 't = 2ax');
  await tap('Save');
  await choose('Menu', 'Calculated column');
  expect(await screen.findByLabelText('Insert t Time (s)')).toBeOnTheScreen();
});
