import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { newPage } from '../../App/Models/Page';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { choose, startApp, tap, typeInto } from '../support/app';
import { typeCell, typeTable } from './steps';

test('Back and a reload ask before they drop refused text, until it is corrected', async () => {
  const { ports } = await typeTable({ P: [5, '1,000'] });
  expect(ports.leaving.holds).toBe(1);
  await tap('Go back');
  await tap('Keep editing');
  expect(screen.getByLabelText('P, row 2')).toHaveDisplayValue('1,000');

  await typeCell('P, row 2', 1000);
  expect(ports.leaving.holds).toBe(0);
});

test('refused text stays in its own table through New table, and is named above the new one', async () => {
  await typeTable({ P: [5, 'six'] });
  await tap('New table');
  await typeCell('P, row 1', 7);
  expect(screen.getByLabelText('P, row 2')).toHaveDisplayValue('');
  await tap('Remove row 1');
  await tap('Remove');
  expect(screen.getByRole('alert')).toHaveTextContent('Run 1, P, row 2: Type a number.');

  await choose(/^Run\b.*Run 2/, 'Run 1');
  expect(await screen.findByLabelText('P, row 2')).toHaveDisplayValue('six');
});

test('refused text outlasts a sketch, a page without the table, and its run being hidden', async () => {
  const { store } = await typeTable({ P: ['six'] });
  const { experiment, runs } = store.getState().workspace;
  const { edited, runToggled } = workspaceActions;
  await choose('Menu', 'Sketch a prediction');
  await tap('Done');
  for (const [away, back] of [
    [edited({ pages: [...experiment!.pages, newPage([])], pageIndex: 1 }), edited({ pageIndex: 0 })],
    [runToggled(runs[0].id), runToggled(runs[0].id)],
  ]) {
    await act(async () => store.dispatch(away));
    await waitFor(() => expect(screen.queryByLabelText('P, row 1')).toBeNull());
    await act(async () => store.dispatch(back));
    expect(await screen.findByLabelText('P, row 1')).toHaveDisplayValue('six');
  }
});

test('nothing is asked about the refused text of a run that was deleted', async () => {
  const { ports, store } = await typeTable({ P: ['six'] });
  const [{ id }] = store.getState().workspace.runs;
  await tap('New table');
  await act(async () => store.dispatch(workspaceActions.runDeleteRequested(id)));
  await waitFor(() => expect(ports.leaving.holds).toBe(0));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a reload asks while a cell holds a number that is not saved yet, or the beginning of one', async () => {
  const { ports, store } = await typeTable({ P: [5] });
  await act(async () => fireEvent(screen.getByLabelText('P, row 1'), 'focus'));
  for (const [text, holds] of [
    ['2e', 1],
    ['2', 0],
    ['', 0],
  ] as const) {
    const { seriesEdits } = store.getState().workspace;
    await typeInto('P, row 1', text);
    expect(ports.leaving.holds).toBe(1);
    await waitFor(() => expect(store.getState().workspace.seriesEdits).toBeGreaterThan(seriesEdits));
    await waitFor(() => expect(ports.leaving.holds).toBe(holds));
  }
});

test("a browser's Back asks before it drops what was typed for a kept point", async () => {
  const { router } = await startApp();
  for (const step of ['New Experiment', 'Accelerometer', 'Next']) await tap(step);
  await tap('Keep points', 'radio');
  for (const step of ['Next', 'Keep']) await tap(step);
  await screen.findByText('Point 1');
  await typeInto('x', '1,000');
  await act(async () => router.goBack());
  await tap('Keep editing');
  expect(screen.getByLabelText('x')).toHaveDisplayValue('1,000');
  for (const step of ['Discard', 'Stop']) await tap(step);
});
