import { MAX_COLUMNS } from '../../contracts/limits';
import { KEPT_TIME_ID } from '../../App/Models/Run';
import { recordingActions } from '../../App/Stores/Recording/Slice';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { fakeStorage } from '../fakes/storage';
import { runOf } from '../storage/contents';
import { newRig } from '../support/rig';
import { pass } from '../support/time';
import { scriptedSensor } from './scriptedSensor';

const volume = { id: 'volume', name: 'Volume', unit: 'mL', quantity: 'volume' } as const;
const mass = { id: 'mass', name: 'Mass', unit: 'g', quantity: 'mass' } as const;
const { cellTyped, rowDeleteRequested, tableRequested } = workspaceActions;

test('kept rows take the live reading; typed cells can be corrected and rows removed, but no reading changed', async () => {
  const sensor = scriptedSensor('force');
  const rig = newRig();
  await rig.prepare([sensor], { mode: 'keep', typedColumns: [volume] });
  await rig.act(recordingActions.viewerJoined());
  for (const reading of [10, 20, 30]) {
    sensor.send([0, reading]);
    await rig.act(recordingActions.keepRequested());
    await pass(2000);
  }
  const runId = rig.state().recording.runId!;
  await rig.act(...[0.1, 0.2, 0.3, 0.4].map((value, row) => cellTyped({ runId, columnId: 'volume', row, value })));
  expect(rig.state().workspace.runs).toMatchObject([{ state: 'recording' }]);
  sensor.emit({ type: 'dropped' });
  await rig.act(recordingActions.keepRequested());
  expect(rig.toast()).toBe('recording.noReading');
  await rig.stop();

  await rig.act(rowDeleteRequested({ runId, row: 1 }), cellTyped({ runId, columnId: 'volume', row: 1, value: 0.35 }));
  for (const columnId of ['force', KEPT_TIME_ID]) await rig.act(cellTyped({ runId, columnId, row: 0, value: 99 }));
  expect(rig.toast()).toBe('recording.readingsFixed');
  expect((await rig.saved()).values).toEqual({ [KEPT_TIME_ID]: [0, 4], volume: [0.1, 0.35], force: [10, 30] });
});

test.each([
  [MAX_COLUMNS - 1, 1, undefined],
  [MAX_COLUMNS, 0, 'recording.tooWide'],
])('a sensor beside %i typed columns makes %i run', async (length, runs, notice) => {
  const sensor = scriptedSensor('force');
  const rig = newRig();
  const typedColumns = Array.from({ length }, (_, index) => ({ ...mass, id: `mass${index}` }));
  await rig.prepare([sensor], { mode: 'keep', typedColumns });
  await rig.act(recordingActions.viewerJoined());
  sensor.send([1]);
  await rig.act(recordingActions.keepRequested());
  const { workspace, recording } = rig.state();
  expect([workspace.runs.length, recording.notice?.key]).toEqual([runs, notice]);
  await rig.stop();
});

test('a table is typed with no sensor, and its columns stay in step through a failed save', async () => {
  const storage = fakeStorage();
  const rig = newRig({ storage });
  await rig.prepare([], { mode: 'table', typedColumns: [volume, mass] });
  await rig.act(tableRequested());
  const runId = rig.state().workspace.runs[0].id;
  const type = (columnId: string, row: number, value: number) => cellTyped({ runId, columnId, row, value });
  await rig.act(
    type('volume', 0, 1),
    type('mass', 0, 10),
    type('volume', 2, 3),
    type('mass', 1, 20),
    type('mass', 10_000, 1),
  );
  expect(rig.toast()).toBe('recording.rowLimit');
  expect((await rig.saved()).values).toEqual({ volume: [1, NaN, 3], mass: [10, 20, NaN] });

  storage.database.pragma('query_only = true');
  await rig.act(rowDeleteRequested({ runId, row: 0 }));
  expect(rig.toast()).toBe('common.unexpected');
  storage.database.pragma('query_only = false');
  await rig.act(type('mass', 1, 30));
  expect((await rig.saved()).values).toEqual({ volume: [NaN, 3], mass: [20, 30] });
});

test.each([
  [{ state: 'imported', mode: 'table' }, 'recording.analysisOnly'],
  [{ state: 'stopped', mode: 'continuous' }, 'recording.readingsFixed'],
] as const)('a run that is %j refuses row edits', async (kind, refusal) => {
  const rig = newRig();
  const run = await rig.vault.addRun(
    runOf(await rig.prepare([]), { ...kind, columns: [{ ...volume, origin: 'typed' }] }),
  );
  const writer = await rig.bank.write(run, jest.fn());
  writer.series.get('volume')!.append([1, 2]);
  await writer.close();
  await rig.act();
  await rig.act(
    rowDeleteRequested({ runId: run.id, row: 0 }),
    cellTyped({ runId: run.id, columnId: 'volume', row: 0, value: 9 }),
  );
  expect([rig.toast(), (await rig.saved()).values]).toEqual([refusal, { volume: [1, 2] }]);
});
