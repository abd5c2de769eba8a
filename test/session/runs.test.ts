import { newExperiment } from '../../App/Models/Experiment';
import { recordingActions } from '../../App/Stores/Recording/Slice';
import { sessionActions } from '../../App/Stores/Session/Slice';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { fakeStorage } from '../fakes/storage';
import { runOf, storeRamps } from '../storage/contents';
import { eventually } from '../support/server';
import { forceFrame, hostSession, layoutMessage, sharedRun } from '../support/sessionPeer';
import {
  attachDynamometer,
  beginRun,
  expectSameValues,
  school,
  startDevice,
  startGuest,
  startHost,
  storeLab,
} from './classroom';

test("a run arrives live and bit for bit, with its gaps and overloads, also in another tab of the host's browser", async () => {
  const host = await startHost();
  const guests = [
    await startGuest(host.session().code),
    await startGuest(host.session().code, { storage: host.ports.storage }),
  ];
  const run = await beginRun(host);
  run.force.append([-0, NaN, 1e-40, 950]);
  run.force.flagOverload(3);
  for (const guest of guests) await eventually(() => guest.shown()?.length === 4);
  run.record(400);
  await run.stop();
  for (const guest of guests) {
    await expectSameValues(guest, host);
    expect(guest.shown()!.overloadedIndices(0, 404)).toEqual([3]);
    expect(await guest.stored()).toMatchObject({
      experiment: { title: 'Impulse' },
      runs: [{ number: 1, state: 'imported' }],
    });
    expect(guest.session().incompleteRunIds).toEqual([]);
  }
  expect((await host.stored()).runs).toMatchObject([{ state: 'stopped' }]);
});

test('a late joiner sees the live run before the earlier ones arrive, and fetches its start after Stop', async () => {
  const host = await startHost(
    async ({ services }) => (await storeRamps(services.vault, [70_000, 0, 1, 10])).experiment,
  );
  await host.services.vault.removeRun((await host.stored()).runs[2].id);
  const guest = await startDevice();
  const { api } = guest.services;
  const download = api.downloadRunPart;
  let release = () => {};
  const slowNetwork = new Promise<void>(resolve => (release = resolve));
  api.downloadRunPart = (...args) => slowNetwork.then(() => download(...args));

  const run = await beginRun(host);
  run.record(2000);
  await guest.open(await guest.services.session.join({ code: host.session().code, name: 'Late', title: '' }));
  await eventually(() => guest.shown()?.length === 2000);
  expect(guest.shown()!.gapCount(0, 2000)).toBe(1500);
  release();
  await run.stop();
  await eventually(() => guest.session().incompleteRunIds.length === 1);
  guest.dispatch(sessionActions.repairRequested());
  await expectSameValues(guest, host);
  expect((await guest.stored()).runs.map(({ number }) => number)).toEqual([1, 2, 4, 5]);
  await eventually(() => guest.session().incompleteRunIds.length === 0);
});

test('the host records on through a server restart, and nothing is lost', async () => {
  const host = await startHost();
  const guest = await startGuest(host.session().code);
  const first = await beginRun(host);
  first.record(100);
  await eventually(() => guest.shown()?.length === 100);
  await school.server.stop();
  await eventually(() => !host.session().connected && !guest.session().connected);
  first.record(300);
  await school.server.restart();
  await eventually(() => guest.shown()?.length === 400);
  await first.stop();
  await expectSameValues(guest, host);

  await school.server.stop();
  const unseen = await beginRun(host);
  unseen.record(900);
  await unseen.stop();
  await school.server.restart();
  await expectSameValues(guest, host);
  expect(host.session().participants).toHaveLength(1);
});

test('after a reload, host and guest return to the same session, seat and copy', async () => {
  const host = await startHost(async ({ services }) => (await storeRamps(services.vault, [50])).experiment);
  const guest = await startGuest(host.session().code);
  await expectSameValues(guest, host);
  const again = [];
  for (const { ports, session } of [host, guest]) {
    const { code, experimentId } = session();
    const device = await startDevice({ storage: ports.storage, keychain: ports.keychain });
    await eventually(() => device.session()?.connected);
    expect(device.session()).toMatchObject({ code, experimentId });
    await device.open(experimentId);
    again.push(device);
  }
  const run = await beginRun(again[0]);
  run.record(20);
  await run.stop();
  await expectSameValues(again[1], again[0]);
  expect(again[0].session().participants).toHaveLength(1);
});

test("a run that a reload of the host's tab cuts short is stopped for guests, who can then fetch it whole", async () => {
  const storage = { ...fakeStorage(), tabs: { tell: () => undefined, listen: () => () => undefined } };
  const first = await startHost(storeLab, { storage });
  const { code, experimentId } = first.session();
  const guest = await startGuest(code);
  (await beginRun(first)).record(2000);
  await eventually(async () => (await first.values())[0].force.length === 2000);
  jest.spyOn(first.services.vault, 'saveSamples').mockResolvedValue();

  const host = await startDevice({ storage, keychain: first.ports.keychain });
  await host.open(experimentId);
  await eventually(() => guest.session().incompleteRunIds.length === 1);
  guest.dispatch(sessionActions.repairRequested());
  await expectSameValues(guest, host);
});

test('a guest who joins again from a new tab, or after leaving, has the same copy, and the seat even when locked', async () => {
  const host = await startHost(async ({ services }) => (await storeRamps(services.vault, [50])).experiment);
  const { code } = host.session();
  const first = await startGuest(code);
  const { storage, keychain } = first.ports;
  await expectSameValues(first, host);
  host.services.session.command({ type: 'lock', locked: true });
  await eventually(() => host.session().locked);

  await keychain.clear('session');
  const second = await startGuest(code, { storage, keychain });
  await eventually(() => first.session().ending === 'replaced');
  expect(host.session().participants).toHaveLength(1);

  host.services.session.command({ type: 'lock', locked: false });
  await second.services.session.end();
  await eventually(() => !host.session().locked);
  const third = await startGuest(code, { storage, keychain });
  await expectSameValues(third, host);
  expect(await third.services.vault.summaries()).toHaveLength(1);
});

test('live readings, overloads, kept points, typed cells and their corrections are mirrored', async () => {
  let dynamometer!: ReturnType<typeof attachDynamometer>;
  const host = await startHost(device => {
    dynamometer = attachDynamometer(device);
    const typedColumns = [{ id: 'length', name: 'Length', unit: 'm', quantity: 'length' as const }];
    return storeLab(device, {
      inputs: [dynamometer.input],
      setup: { ...newExperiment('', '', new Date()).setup, mode: 'keep', typedColumns },
    });
  });
  const guest = await startGuest(host.session().code);
  host.dispatch(recordingActions.viewerJoined());
  for (const [row, level] of [2.5, 4, 950].entries()) {
    dynamometer.level = level;
    await eventually(() => guest.services.session.reading(guest.session().experimentId, 'force') === level);
    host.dispatch(recordingActions.keepRequested());
    await eventually(() => guest.shown()?.length === row + 1);
  }
  await eventually(() => guest.session().overloadedIds.includes('force'));
  const runId = host.state().recording.runId!;
  for (const value of [7, 0.1 + 0.2])
    host.dispatch(workspaceActions.cellTyped({ runId, columnId: 'length', row: 1, value }));
  host.dispatch(workspaceActions.rowDeleteRequested({ runId, row: 0 }));
  host.dispatch(recordingActions.stopRequested());
  await eventually(async () => host.state().recording.phase === 'idle' && (await host.values())[0].force.length === 2);
  await expectSameValues(guest, host);
  expect((await guest.values())[0]).toMatchObject({ force: [4, 950], length: [0.1 + 0.2, NaN] });

  guest.dispatch(
    workspaceActions.cellTyped({ runId: (await guest.stored()).runs[0].id, columnId: 'length', row: 0, value: 1 }),
  );
  await eventually(() => guest.state().ui.toast?.phrase.key === 'recording.analysisOnly');
});

test('a guest keeps a run that the host deletes, and may delete its own copy of one in progress', async () => {
  const host = await startHost(async ({ services }) => (await storeRamps(services.vault, [5])).experiment);
  const guest = await startGuest(host.session().code);
  await expectSameValues(guest, host);
  const [{ id: runId }] = (await host.stored()).runs;
  const run = await beginRun(host);
  run.record(10);
  await eventually(() => guest.shown()?.length === 10);
  await guest.services.vault.removeRun((await guest.stored()).runs[1].id);
  run.record(10);
  await run.stop();
  host.dispatch(workspaceActions.runRenameRequested({ runId, name: 'Soft' }));
  await eventually(() => guest.state().workspace.runs[0].name === 'Soft' && !host.session().transferring);
  host.dispatch(workspaceActions.runDeleteRequested(runId));
  await eventually(() => guest.state().workspace.experiment!.hiddenRunIds.length === 1);
  expect(await guest.values()).toEqual([{ force: [0, 1, 2, 3, 4] }]);
  expect(guest.session()).toMatchObject({ problem: null, incompleteRunIds: [] });
});

test("a run that the host deletes while a guest's tab is closed is switched off, and the guest's own is not", async () => {
  const host = await startHost(async ({ services }) => (await storeRamps(services.vault, [5, 5])).experiment);
  const [guest, witness] = [await startGuest(host.session().code), await startGuest(host.session().code)];
  await expectSameValues(guest, host);
  await guest.services.vault.addRun(runOf(guest.session().experimentId, { state: 'imported' }));
  const { storage, keychain, socket } = guest.ports;
  jest.spyOn(socket, 'open').mockReturnValue({ send: jest.fn(), close: jest.fn(), unsentBytes: () => 0 });
  socket.latest.terminate();
  await host.services.vault.removeRun((await host.stored()).runs[0].id);
  await eventually(() => witness.state().workspace.experiment!.hiddenRunIds.length === 1);

  const again = await startGuest(host.session().code, { storage, keychain });
  const switchedOffAfter = async (title: string) => {
    host.dispatch(workspaceActions.edited({ title }));
    await eventually(() => again.state().workspace.experiment!.title === title);
    const { experiment, runs } = await again.stored();
    return runs.map(({ id }) => experiment.hiddenRunIds.includes(id));
  };
  expect(await switchedOffAfter('Reopened')).toEqual([true, false, false]);

  await again.services.vault.edit(again.session().experimentId, { hiddenRunIds: [] });
  const dropped = again.ports.socket.latest;
  dropped.terminate();
  await eventually(() => again.ports.socket.latest !== dropped && again.session().connected);
  expect(await switchedOffAfter('Reconnected')).toEqual([false, false, false]);
});

test('a hidden run that the host deletes stays off when the layout follows the deletion', async () => {
  const { code, host } = await hostSession(school.server);
  const guest = await startGuest(code);
  const run = sharedRun();
  const { layout } = layoutMessage('Before');
  host.send({ type: 'run-started', run });
  host.send({ type: 'layout', layout: { ...layout, hiddenRunIds: [run.id] } });
  host.send({ type: 'run-deleted', runId: run.id });
  host.send({ type: 'layout', layout: { ...layout, title: 'After' } });
  await eventually(() => guest.state().workspace.experiment!.title === 'After');
  const { experiment, runs } = await guest.stored();
  expect(experiment.hiddenRunIds).toEqual([runs[0].id]);
});

test("a misbehaving host cannot put infinities or a run of the wrong size into a guest's copy", async () => {
  const { code, host } = await hostSession(school.server);
  const guest = await startGuest(code);
  const run = sharedRun();
  host.send(forceFrame(run, 0, [9]));
  host.send({ type: 'run-started', run });
  host.send(forceFrame(run, 0, [1, Infinity]));
  await school.server.call(`PUT /sessions/${code}/runs/${run.id}/parts/0`, host.token, Uint8Array.of(1, 2, 3));
  host.send({ type: 'run-stopped', run, series: [{ measurementId: 'force', length: 3, gaps: 0 }], stored: true });
  await eventually(() => guest.session().incompleteRunIds.length === 1);
  guest.dispatch(sessionActions.repairRequested());
  expect(await eventually(() => guest.session().problem)).toEqual({ key: 'session.damaged' });
  expect(await guest.values()).toEqual([{ force: [1, NaN] }]);
});
