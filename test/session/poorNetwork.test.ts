import { serverFault } from '../../App/Models/Account';
import { newPage } from '../../App/Models/Page';
import { newTile, type Tile } from '../../App/Models/Tile';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { PULSE_MS, TICK_MS } from '../../contracts/sessionLimits';
import { sample } from '../journal/samples';
import { storeRamps } from '../storage/contents';
import { eventually } from '../support/server';
import { beginRun, type Device, fallBehind, school, startGuest, startHost } from './classroom';

test('a participant more than 5 s behind skips to live with a marked gap', async () => {
  const host = await startHost();
  const guest = await startGuest(host.session().code);
  const run = await beginRun(host);
  run.record(10);
  await eventually(() => guest.shown()?.length === 10);
  await fallBehind(guest, host);
  const witness = await startGuest(host.session().code);
  run.record(300);
  await eventually(() => witness.shown()?.length === 310);
  guest.ports.socket.latest.resume();
  await eventually(() => guest.state().ui.toast?.phrase.key === 'session.skipped');
  run.record(10);
  await eventually(() => guest.shown()?.length === 320);
  expect([guest.shown()!.gapCount(0, 320), guest.shown()!.at(319)]).toEqual([300, run.force.at(319)]);
});

test.each([
  ['behind', 'resume'],
  ['cut off', 'terminate'],
] as const)('runs that the host deletes while a participant is %s are switched off', async (_state, comeBack) => {
  const host = await startHost(async ({ services }) => (await storeRamps(services.vault, [5, 5, 5])).experiment);
  const [guest, witness] = [await startGuest(host.session().code), await startGuest(host.session().code)];
  const switchedOff = ({ state }: Device) =>
    state().workspace.runs.map(({ id }) => state().workspace.experiment!.hiddenRunIds.includes(id));
  const [hidden, shown] = (await host.stored()).runs;
  host.dispatch(workspaceActions.edited({ hiddenRunIds: [hidden.id] }));
  await eventually(() => switchedOff(guest)[0] && !host.session().transferring);

  await fallBehind(guest, host);
  for (const { id } of [hidden, shown]) await host.services.vault.removeRun(id);
  await eventually(() => switchedOff(witness)[1]);
  guest.ports.socket.latest[comeBack]();
  await eventually(() => switchedOff(guest)[1]);
  host.dispatch(workspaceActions.edited({ title: 'Tidied' }));
  for (const device of [guest, witness]) {
    await eventually(() => device.state().workspace.experiment!.title === 'Tidied');
    expect(switchedOff(device)).toEqual([true, true, false]);
  }
});

test('a host whose hidden tab runs its timers once a minute still sends its samples', async () => {
  const every = setInterval;
  const timers = jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((task, ms) => every(task, ms === TICK_MS ? 60_000 : ms));
  const host = await startHost().finally(() => timers.mockRestore());
  const guest = await startGuest(host.session().code);
  const run = await beginRun(host);
  await eventually(guest.shown);
  for (const length of [300, 600]) {
    run.record(300);
    school.server.skip(PULSE_MS);
    await eventually(() => guest.shown()!.length === length);
  }
  expect(guest.shown()!.gapCount(0, 600)).toBe(0);
});

test('an upload that is tried again leaves no further copy of its video on the host', async () => {
  const host = await startHost();
  const write = jest.spyOn(host.ports.documents, 'write');
  const upload = jest.spyOn(host.services.api, 'uploadMedia').mockRejectedValueOnce(serverFault('unreachable'));
  const { id: mediaId } = await host.services.media.addBytes(sample('located.mp4'));
  const tile = { ...newTile('video', { x: 0, y: 0, w: 6, h: 4 }), config: { mediaId, caption: '' } } as Tile;
  host.dispatch(workspaceActions.edited({ pages: [newPage([tile])] }));
  const guest = await startGuest(host.session().code);
  await eventually(() => guest.services.media.get(mediaId));
  expect([upload.mock.calls.length, write.mock.calls.length]).toEqual([2, 1]);
});
