import { act, screen, waitFor } from '@testing-library/react-native';

import { exportActions } from '../../App/Stores/Export/Slice';
import { exampleActivity } from '../activities/examples';
import { fakeDocument } from '../fakes/documents';
import { storeRamps } from '../storage/contents';
import { choose, startApp, tap, typeInto } from '../support/app';

// On real timers, a toast would come and go while the next screen is being compiled.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('a table is previewed, questioned and corrected before anything is stored', async () => {
  const { ports, services } = await startApp();
  ports.documents.toPick.push(
    fakeDocument('empty.csv', ''),
    fakeDocument('drops.csv', 'time,Height\n0,2\n500,1\n0,4\n500,3\n'),
  );
  await choose('Menu', 'Open a file');
  await screen.findByText('This file is empty.');
  await tap('Choose a file');

  await screen.findByText(/runs backwards in row 4/);
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  await tap('Start a new run there', 'radio');
  await choose('Unit of time: s', 'ms');
  await tap('Show all runs (2)');
  expect(await screen.findAllByText('2 values over 0.5 s')).toHaveLength(2);
  await typeInto('Unit of Height', 'cm');
  expect(await services.vault.summaries()).toEqual([]);
  await tap('Import');

  await screen.findByText('“drops” is now among your experiments.');
  const [{ id }] = await services.vault.summaries();
  const run = { rateHz: 2, columns: [{ name: 'Height', unit: 'cm', quantity: 'length' }] };
  expect((await services.vault.open(id))!.runs).toMatchObject([run, run]);
});

test('the chosen runs are exported, and a failed share is retried with the same file', async () => {
  const { ports, services } = await startApp();
  await act(() => storeRamps(services.vault, [3, 2]));
  const write = jest.spyOn(ports.documents, 'write');
  ports.documents.shareFailure = new Error('No app can take it');
  await choose('Options for Ramps', 'Export data');
  await tap(/Run 1/, 'checkbox');
  await tap('Export');
  await screen.findByText(/No app can take it/);
  ports.documents.shareFailure = null;
  await tap('Retry');

  await screen.findByText('“Ramps.csv” was exported.');
  expect(write).toHaveBeenCalledTimes(1);
  expect(Buffer.from(ports.documents.shared[0].bytes).toString()).toBe(
    '\ufeff"Time (s)","Force (N)"\r\n0,0\r\n0.01,1\r\n',
  );
});

test('an activity that was handed out opens under Mine', async () => {
  const { ports, store, services } = await startApp();
  await act(async () => store.dispatch(exportActions.activityRequested(exampleActivity({ title: 'Our swing' }))));
  await waitFor(() => expect(ports.documents.shared).toMatchObject([{ name: 'Our swing.kymo' }]));
  await act(async () => ports.documents.drop(ports.documents.shared[0]));
  await screen.findByText('Our swing');
  expect(await services.vault.collection('activities').list()).toMatchObject([{ title: 'Our swing' }]);
});
