import { END } from 'redux-saga';

import { phraseOf } from '../../App/Models/Fault';
import { newId } from '../../App/Models/Id';
import { cloudActions } from '../../App/Stores/Cloud/Slice';
import { experimentsActions } from '../../App/Stores/Experiments/Slice';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { fakeStorage } from '../fakes/storage';
import { fitOf, openVault, ramp, storedColumns, storeRamps } from '../storage/contents';
import { newBrowser } from '../storage/stores';
import { newRig, recordingRig } from '../support/rig';
import { pass } from '../support/time';
import { scriptedSensor } from './scriptedSensor';

const { edited, draftKept, openRequested, runToggled } = workspaceActions;

test('a draft is stored only once it is kept, and every edit after that', async () => {
  const rig = newRig();
  const experimentId = newId();
  await rig.open(experimentId);
  expect(rig.state().workspace.failure).toEqual({ key: 'storage.experimentGone' });
  await rig.act(openRequested({ experimentId, draftTitle: 'Draft' }));
  await rig.act(edited({ title: 'Pendulum' }));
  expect(rig.state().experiments.recent).toEqual([]);

  const tile = { ...rig.state().workspace.experiment!.pages[0].tiles[0], w: 6 };
  await rig.act(draftKept(), draftKept(), edited({ studentNames: 'Group 2' }), workspaceActions.tileEdited(tile));
  const expected = { title: 'Pendulum', studentNames: 'Group 2', pages: [{ tiles: [tile] }] };
  expect((await rig.vault.open(experimentId))?.experiment).toMatchObject(expected);
  expect(rig.state().workspace.experiment?.pages[0].tiles[0]).toBe(tile);
  expect([rig.state().experiments.recent?.[0].title, rig.toast()]).toEqual(['Pendulum', undefined]);
});

test('an edit that could not be saved is shown as failed, kept, and saved with the next', async () => {
  const storage = fakeStorage();
  const rig = newRig({ storage });
  const experimentId = await rig.prepare([]);
  const studentNames = 'x'.repeat(20_000);
  storage.fillDisk();
  await rig.act(edited({ studentNames }));
  expect(rig.toast()).toBe('storage.full');
  storage.freeDisk();
  await rig.act(experimentsActions.renameRequested({ experimentId, title: 'Renamed' }));
  await rig.act(edited({ pageIndex: 0 }));
  expect((await rig.vault.open(experimentId))?.experiment).toMatchObject({ studentNames, title: 'Renamed' });
});

test('hidden runs are not loaded, and closed experiments leave the memory', async () => {
  const rig = newRig();
  const { experiment, runs } = await storeRamps(rig.vault, [10, 20, 30]);
  const lengths = () => runs.map(run => rig.bank.peek(run.id)?.get('force')?.length);
  await rig.open(experiment.id);
  await rig.act(runToggled(runs[1].id));
  expect(lengths()).toEqual([10, undefined, 30]);
  await rig.prepare([]);
  expect(lengths()).toEqual([undefined, undefined, undefined]);
  await rig.open(experiment.id);
  expect(lengths()).toEqual([10, undefined, 30]);
  await rig.act(runToggled(runs[1].id), runToggled(runs[1].id), runToggled(runs[1].id));
  expect(lengths()).toEqual([10, 20, 30]);
});

test('runs are renamed and deleted, and fits saved and removed', async () => {
  const rig = newRig();
  const { experiment, runs } = await storeRamps(rig.vault, [10, 20]);
  await rig.open(experiment.id);
  const oldFit = rig.state().workspace.fits.find(fit => fit.runId === runs[1].id)!;
  const fit = fitOf(runs[1]);
  await rig.act(
    workspaceActions.runRenameRequested({ runId: runs[1].id, name: 'Heavy bob' }),
    workspaceActions.runDeleteRequested(runs[0].id),
    workspaceActions.fitSaved(fit),
    workspaceActions.fitRemoved(oldFit.id),
  );
  const expected = { runs: [{ number: 2, name: 'Heavy bob' }], fits: [fit] };
  expect(await rig.vault.open(experiment.id)).toMatchObject(expected);
  expect(rig.state().workspace).toMatchObject({ ...expected, loadedRunIds: [runs[1].id] });
});

test('the recent list follows duplicates and deletions, which also release media', async () => {
  const rig = newRig();
  const sweep = jest.spyOn(rig.services.media, 'sweep');
  const experimentId = await rig.prepare([]);
  await pass(1000);
  await rig.act(
    experimentsActions.duplicateRequested({ experimentId, title: 'Copy' }),
    experimentsActions.usageRequested(),
  );
  expect(rig.state().experiments.recent).toMatchObject([{ title: 'Copy' }, { title: 'Lab' }]);
  expect(rig.state().experiments.usedBytes).toBeGreaterThan(0);
  await rig.act(experimentsActions.deleteRequested({ experimentId }));
  expect(rig.state()).toMatchObject({ experiments: { recent: [{ title: 'Copy' }] }, workspace: { experiment: null } });
  expect(sweep).toHaveBeenCalledTimes(1);
});

test('an experiment remembers its cloud copy until it is really deleted', async () => {
  const { experimentId, ...rig } = await recordingRig([scriptedSensor('force')]);
  const copy = { id: newId(), version: 3 };
  await rig.act(cloudActions.matched({ experimentId, copy }), experimentsActions.deleteRequested({ experimentId }));
  expect([rig.toast(), rig.state().cloud.copies[experimentId]]).toEqual(['storage.stillRecording', copy]);
  await rig.stop();
  await rig.act(experimentsActions.deleteRequested({ experimentId }));
  expect(rig.state().cloud.copies[experimentId]).toBeUndefined();
});

test('deleting an experiment straight after duplicating it leaves a whole copy', async () => {
  const rig = newRig();
  const { experiment, runs } = await storeRamps(rig.vault, [3000, 3000, 3000]);
  const original = await storedColumns(rig.vault, runs[2]);
  const experimentId = experiment.id;
  await rig.act(
    experimentsActions.duplicateRequested({ experimentId, title: 'Copy' }),
    experimentsActions.deleteRequested({ experimentId }),
  );
  expect(rig.state().experiments.recent).toMatchObject([{ title: 'Copy' }]);
  const copy = await rig.vault.open(rig.state().experiments.recent![0].id);
  expect(await storedColumns(rig.vault, copy!.runs[2])).toEqual(original);
});

test('a run that another tab deletes while it is being read is never taken for a shorter one', async () => {
  const { vault, ports } = newRig();
  const other = openVault(ports.storage).vault;
  await other.summaries();
  const { experiment } = await storeRamps(vault, [3000, 3000, 3000]);
  const copying = vault.duplicate(experiment.id, 'Copy').catch(phraseOf);
  await other.remove(experiment.id);
  expect([await copying, await vault.summaries()]).toEqual([{ key: 'storage.runGone' }, []]);
});

test('the sagas read nothing more once the store has ended', async () => {
  const rig = newRig();
  await rig.prepare([]);
  const open = jest.spyOn(rig.vault, 'open').mockReturnValue(new Promise(() => undefined));
  await rig.act({ ...END });
  expect(open).not.toHaveBeenCalled();
});

test("two tabs record in one experiment at once, and each shows the other's run and edits", async () => {
  const openTab = newBrowser();
  const sensors = [scriptedSensor('force'), scriptedSensor('force')];
  const one = await recordingRig([sensors[0]], {}, openTab());
  const two = newRig({ storage: openTab() });
  two.hub.attach(sensors[1]);
  await two.open(one.experimentId);
  await two.start();
  for (let second = 0; second < 5; second++) {
    sensors.forEach((sensor, tab) => sensor.send(ramp(700, tab + second * 700)));
    await pass(1000);
    await two.act(edited({ title: `Edit ${second}` }));
  }
  expect(two.state().workspace.runs).toMatchObject([{ state: 'recording' }, { state: 'recording' }]);
  await one.stop();
  await two.stop();

  for (const tab of [one, two]) {
    const { runs, experiment } = tab.state().workspace;
    expect(runs).toMatchObject([1, 2].map(number => ({ number, state: 'stopped' })));
    expect(runs.map(run => [...tab.bank.peek(run.id)!.get('force')!.read(0, 3501)])).toEqual(
      [0, 1].map(first => [...ramp(3500, first), NaN]),
    );
    expect([experiment?.title, tab.toast()]).toEqual(['Edit 4', 'recording.saved']);
  }
});
