import { act, screen, waitFor, waitForElementToBeRemoved } from '@testing-library/react-native';

import { settingsActions } from '../../App/Stores/Settings/Slice';
import { expectLines, typeCell, typeTable } from '../analysis/steps';
import { choose, startApp, tap, typeInto } from '../support/app';

afterEach(() => void jest.useRealTimers());

test('check 3: statistics of 2, 4, 4, 4, 5, 5, 7, 9', async () => {
  await typeTable({ Score: [2, 4, 4, 4, 5, 5, 7, 9] });
  await tap('Analyse');
  await typeCell('From', 8);
  await expectLines('Count: 1', 'Standard deviation: —');

  await tap('Select all');
  await expectLines('Minimum: 2, at 1', 'Maximum: 9, at 8', 'Mean: 5', 'Count: 8', 'Standard deviation: 2.138');
});

test('check 4: linear fit of (0, 1), (1, 3), (2, 5)', async () => {
  await typeTable({ x: [0, 1, 2], y: [1, 3, 5] });
  await tap('Analyse');
  await choose('Fit', /^Exponential/);
  expect(await screen.findByText('Fit did not converge.')).toBeOnTheScreen();

  await choose('Fit', /^Linear/);
  await expectLines('Slope: 2', 'Intercept: 1', 'R²: 1, from 3 points');
  expect(screen.getByText('y = 2·x + 1')).toBeOnTheScreen();

  await tap('Fit');
  expect(await screen.findByRole('menuitem', { name: 'Logarithmic fit, Needs positive x values.' })).toBeDisabled();
});

test('a saved fit follows the shown unit, a corrected cell and a changed formula', async () => {
  const { store } = await typeTable({ 'T (°C)': [0, 50, 100], 'P (kPa)': [100, 150, 700] });
  await tap('Analyse');
  await choose(/^Vertical axis/, 'Calculated column');
  await typeInto('Formula', '2P +');
  await tap('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent('A value is missing next to “+”.');
  await typeInto('Formula', '2P');
  await tap('Save');
  await screen.findByRole('button', { name: 'Vertical axis: 2P' });
  await choose('Fit', /^Linear/);
  await expectLines('Slope: 12.0 ± 5.8 kPa/°C');

  await tap('Go back');
  await typeCell('P (kPa), row 3', 200);
  await tap('Analyse');
  await expectLines('Slope: 2 kPa/°C', 'Intercept: 200 kPa');

  await choose('Menu', 'Edit the formula of 2P');
  await typeInto('Formula', '0,5 × P');
  await tap('Save');
  await expectLines('Slope: 0.5 kPa/°C', 'Intercept: 50 kPa');

  act(() => void store.dispatch(settingsActions.unitChosen({ quantity: 'temperature', unit: 'K' })));
  await expectLines('Slope: 0.5 kPa/K', /^Intercept: [-−]86.575 kPa$/);
});

test('a fit keeps its units where new ones do not allow it, and goes when its rows do', async () => {
  const { store } = await typeTable({ 'T (K)': [100, 200], 'P (kPa)': [30, 60] });
  await tap('Analyse');
  await choose('Fit', /^Power/);
  await expectLines('A: 0.3 kPa/K^B');
  act(() => void store.dispatch(settingsActions.unitChosen({ quantity: 'temperature', unit: '°C' })));
  await expectLines('From (°C)', 'Area: 4500 kPa·°C', 'A: 0.3 kPa/K^B');

  await tap('Go back');
  await typeCell('P (kPa), row 1', 15);
  await waitFor(() => expect(store.getState().workspace.fits[0].params[1]).toBeCloseTo(2, 6));
  expect(store.getState().workspace.fits[0].xUnit).toBe('K');

  await tap('Remove row 1');
  await tap('Remove');
  await screen.findByText(/^A fit no longer suited/);
  await waitForElementToBeRemoved(() => screen.getByText(/^A fit no longer suited/), { interval: 500 });
  expect(store.getState().workspace.fits).toEqual([]);
  expect(screen.getByLabelText('P (kPa), row 1')).toHaveDisplayValue('60');
});

test('a fit of one quantity against itself keeps the unit of each axis', async () => {
  const { store } = await typeTable({ 'Bath (K)': [100, 200], 'Rod (°C)': [30, 60] });
  await tap('Analyse');
  await choose('Fit', /^Power/);
  await expectLines('A: 0.3 °C/K^B');
  act(() => void store.dispatch(settingsActions.unitChosen({ quantity: 'temperature', unit: '°C' })));

  await tap('Go back');
  const before = store.getState().workspace.fits;
  await typeCell('Rod (°C), row 1', 15);
  await waitFor(() => expect(store.getState().workspace.fits).not.toBe(before));
  expect(store.getState().workspace.fits).toMatchObject([
    { xUnit: 'K', yUnit: '°C', params: [expect.closeTo(0.0015, 8), expect.closeTo(2, 6)] },
  ]);
});

test('columns that are named after their values were typed show so in the table and the fit', async () => {
  await typeTable({ x: [1, 2], y: [3, 6] });
  await tap('Analyse');
  await choose('Fit', /^Linear/);
  await expectLines('Slope: 3');
  await tap('Go back');

  await choose('Menu', 'Display Setup');
  await typeInto('Name of column 1', 'Length');
  await typeInto('Unit of column 1', 'cm');
  await tap('Go back');
  expect(await screen.findByLabelText('Length (cm), row 2')).toHaveDisplayValue('2');
  await tap('Analyse');
  await expectLines('Slope: 3 1/cm');
});

test('a fit that is made during a run takes in the samples that follow', async () => {
  jest.useFakeTimers();
  const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
  const { services } = await startApp();
  for (const step of ['New Experiment', 'Accelerometer', 'Next', 'Next', 'Start', 'Analyse']) await tap(step);
  await pass(300);
  await choose('Fit', /^Linear/);
  await pass(300);
  await act(async () => void services.recorder.stop());
  for (let seconds = 0; seconds < 3; seconds++) await pass(1000);
  const [count] = /\d+/.exec(screen.getByLabelText(/^Count/).props['aria-label']);
  await expectLines(`R²: —, from ${count} points`);
});
