import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { GraphScene } from '../../App/Components/Displays/Graph/GraphScene';
import { LONGEST_TRACK } from '../../App/Components/Displays/Table/LongScroll';
import { newExperiment, type Experiment } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import { singleDisplayPage } from '../../App/Models/Page';
import type { Run } from '../../App/Models/Run';
import { seriesOf } from '../../App/Signal/Views';
import { settingsActions } from '../../App/Stores/Settings/Slice';
import { uiActions } from '../../App/Stores/Ui/Slice';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { choose, layOut, startApp, tap, typeInto } from '../support/app';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const spoken = (start: RegExp) => screen.getByLabelText(start).props['aria-label'];

async function withAccelerometer(kind: string) {
  const app = await startApp();
  app.ports.motion.accelerationAt = () => [0, 0, 9.81];
  for (const [name, role] of [['New Experiment'], ['Accelerometer'], ['Next'], [kind, 'radio'], ['Next']])
    await tap(name, role);
  await screen.findByRole('button', { name: 'Start' });
  return app;
}

/** Opens an experiment whose one run is filled from outside, as a session's participant has. */
async function withFedRun(values: ArrayLike<number>, more: Partial<Experiment> = {}) {
  const app = await startApp();
  const experiment = { ...newExperiment(newId(), 'Cooling', new Date()), sourceSessionCode: 'ABCDEF', ...more };
  const series = seriesOf(values, 'float32');
  const columns: Run['columns'] = [
    { id: 'probe', name: 'Temperature', unit: '°C', quantity: 'temperature', origin: 'sensor' },
  ];
  const run = {
    id: newId(),
    experimentId: experiment.id,
    name: '',
    startedAt: experiment.createdAt,
    rateHz: 10,
    columns,
    markers: [],
  };
  await act(async () => {
    await app.services.vault.create(experiment);
    await app.services.bank.begin(
      { ...run, state: 'imported', mode: 'continuous' },
      new Map([['probe', series]]),
      () => undefined,
    );
    app.store.dispatch(
      uiActions.moved({ how: 'open', to: { name: 'LiveCollection', params: { experimentId: experiment.id } } }),
    );
  });
  await screen.findByRole('button', { name: 'Runs: Run 1' });
  return { ...app, series };
}

test('digits show the live reading before the first run, and the last of the run after it', async () => {
  const { ports } = await withAccelerometer('Digits');
  await pass(600);
  expect(spoken(/^Digits\./)).toContain('; Acceleration z: 9.810 m/s²');

  await tap('Start');
  await pass(500);
  await tap('Stop');
  ports.motion.accelerationAt = () => [0, 0, 2];
  await pass(600);
  expect(spoken(/^Digits\./)).toContain('Run 1 · Acceleration z: 9.810 m/s²');
  expect(within(screen.getByLabelText('Live readings')).getAllByText('2.000 m/s²')).toHaveLength(2);
});

test("the banner for the accelerometer's missing samples waits for Stop, so that the graph keeps its size", async () => {
  const banner = /^Run 1 is missing \d+ samples/;
  const { ports } = await withAccelerometer('Graph');
  await tap('Start');
  for (const suspended of [false, true, false, false]) {
    ports.motion.suspended = suspended;
    await pass(600);
  }
  expect(screen.queryByText(banner)).toBeNull();
  await tap('Stop');
  expect(await screen.findByText(banner)).toBeOnTheScreen();
});

test('a run is marked, renamed, hidden and deleted', async () => {
  await withAccelerometer('Graph');
  await tap('Start');
  await pass(1000);
  await tap('Marker');
  await tap('Stop');
  await tap('Runs: Run 1');
  expect(screen.getByText('Marker 1')).toBeOnTheScreen();

  await choose('Options for Run 1', 'Rename');
  await typeInto('Name', 'At rest');
  await tap('Save');
  expect(await screen.findByRole('checkbox', { name: /At rest/ })).toBeChecked();
  await tap(/At rest/, 'checkbox');
  await tap('Done');
  expect(spoken(/^Graph of/)).toBe(
    'Graph of Acceleration (m/s²) against Time (s). Runs are hidden. Choose one under Runs.',
  );

  await tap('Runs');
  await choose('Options for At rest', 'Delete');
  await tap('Delete');
  expect(await screen.findByText('No runs yet. Each recording is listed here.')).toBeOnTheScreen();
});

test('an armed start says what it waits for, and Cancel leaves no run', async () => {
  const { store } = await withAccelerometer('Graph');
  const { setup, inputs } = store.getState().workspace.experiment!;
  const start = {
    kind: 'threshold',
    measurementId: inputs[0].id,
    level: 2.5,
    direction: 'rising',
    preTriggerSeconds: 0,
  } as const;
  act(() => void store.dispatch(workspaceActions.edited({ setup: { ...setup, start } })));
  await tap('Start');
  expect(await screen.findByText('Recording starts when Acceleration x rises above 2.5 m/s².')).toBeOnTheScreen();
  await tap('Cancel');
  expect(await screen.findByRole('button', { name: 'Start' })).toBeEnabled();
  expect(store.getState().workspace.runs).toEqual([]);
});

test("a participant has no Start, and the graph follows the host's samples in the chosen unit", async () => {
  const { series, store } = await withFedRun([20, 30]);
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();

  series.append([NaN, NaN, 100]);
  await pass(1000);
  expect(spoken(/^Graph of/)).toContain('Run 1 starts at 20 and ends at 100');
  expect(screen.getByText('Run 1 is missing 2 samples.')).toBeOnTheScreen();

  act(() => void store.dispatch(settingsActions.unitChosen({ quantity: 'temperature', unit: '°F' })));
  await tap('Full screen');
  await screen.findByRole('button', { name: 'Close' });
  expect(spoken(/^Graph of/)).toContain('Temperature (°F) against Time (s). Run 1 starts at 68 and ends at 212');
});

test('a table holds only the rows in view, and reaches the last of 100,000', async () => {
  await withFedRun(
    Float32Array.from({ length: 1e5 }, (_, row) => row),
    { pages: [singleDisplayPage('table')] },
  );
  fireEvent.scroll(await screen.findByTestId('table-rows'), { nativeEvent: { contentOffset: { y: 1e9 } } });
  expect(screen.getAllByRole('row').length).toBeLessThan(20);
  expect(
    screen
      .getAllByRole('cell')
      .slice(-2)
      .map(cell => cell.props.children),
  ).toEqual(['9999.9', '99999']);
});

describe('a table that follows a run', () => {
  const lastCell = () => screen.getAllByRole('cell').at(-1)?.props.children;

  /** Each value is its row's index. */
  async function following() {
    const { series } = await withFedRun([0], { pages: [singleDisplayPage('table')] });
    const growTo = (rows: number) => series.append(Array.from({ length: rows }, (_, row) => row).slice(series.length));
    await screen.findByTestId('table-rows');
    growTo(100);
    await screen.findByTestId('canvas', { includeHiddenElements: true });
    return growTo;
  }

  test('gives a screen reader the newest rows, and ends on the last', async () => {
    const growTo = await following();
    growTo(200);
    await pass(1000);
    expect(lastCell()).toBe('199.00');

    growTo(300);
    await pass(3000);
    expect(screen.queryByTestId('canvas', { includeHiddenElements: true })).toBeNull();
    expect(lastCell()).toBe('299.00');
  });

  test('gives it the newest row alone only while a second brings more rows than are in view', async () => {
    const growTo = await following();
    const rowIndexes = () => screen.getAllByRole('row').map(row => row.props['aria-rowindex']);
    const inView = rowIndexes().length;
    expect(inView).toBeGreaterThan(3);

    growTo(200);
    await pass(1000);
    expect(rowIndexes()).toEqual([201]);

    growTo(202);
    await pass(1000);
    expect([rowIndexes().length, rowIndexes().at(-1)]).toEqual([inView, 203]);
  });

  test('scrolls back from the newest row, holds still there, and follows again at the end', async () => {
    const scrollTo = (y: number) =>
      fireEvent.scroll(screen.getByTestId('table-rows'), { nativeEvent: { contentOffset: { y } } });
    const growTo = await following();
    growTo(200);
    scrollTo(LONGEST_TRACK - 5);
    expect(lastCell()).toBe('199.00');

    growTo(300);
    await pass(1000);
    expect(lastCell()).toBe('199.00');
    scrollTo(LONGEST_TRACK);
    expect(lastCell()).toBe('299.00');
  });
});

test('a fault while drawing stays in its tile, and Retry brings the tile back', async () => {
  await withFedRun([1, 2]);
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(GraphScene.prototype, 'draw').mockImplementationOnce(() => {
    throw new Error('Out of memory');
  });
  layOut();
  await screen.findByText('This tile could not be shown. Your data is safe.');
  expect(screen.getByRole('button', { name: 'Runs: Run 1' })).toBeOnTheScreen();
  await tap('Retry');
  expect(spoken(/^Graph of/)).toContain('ends at 2');
});

test('a graph is not watched while the app is in the background, and is drawn again on its return', async () => {
  const { series } = await withFedRun([1, 2]);
  const [stamp, draw] = [jest.spyOn(GraphScene.prototype, 'stamp'), jest.spyOn(GraphScene.prototype, 'draw')];
  async function moveTo(state: AppStateStatus) {
    AppState.currentState = state;
    const listeners = jest.mocked(AppState.addEventListener).mock.calls;
    act(() => listeners.forEach(([, listener]) => listener(state)));
    [stamp, draw].forEach(spy => spy.mockClear());
    series.push(series.length + 1);
    await pass(1100);
  }
  layOut();
  await waitFor(() => expect(draw).toHaveBeenCalled());

  await moveTo('background');
  expect(stamp).not.toHaveBeenCalled();
  await moveTo('active');
  expect(draw).toHaveBeenCalled();
  expect(spoken(/^Graph of/)).toContain('ends at 4');
});
