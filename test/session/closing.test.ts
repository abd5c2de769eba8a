import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { eventually } from '../support/server';
import { joinSession } from '../support/sessionPeer';
import { beginRun, type Device, fallBehind, school, startGuest, startHost, storeTable } from './classroom';

async function startLesson() {
  const host = await startHost();
  const guest = await startGuest(host.session().code);
  const run = await beginRun(host, { rateHz: 1000 });
  run.record(10);
  await eventually(() => guest.shown()?.length === 10);
  return { host, guest, run };
}

async function untilClosed(guest: Device) {
  expect(await eventually(() => guest.session().ending)).toBe('closed');
}

test('a participant who is behind at the close gets the rest of the run, the tables and the pages', async () => {
  const { host, guest, run } = await startLesson();
  await fallBehind(guest, host);
  const witness = await joinSession(school.server, host.session().code);
  run.record(300);
  await run.stop();
  await storeTable(host, 'table', 1, 3);
  host.dispatch(workspaceActions.edited({ title: 'Last' }));
  await witness.next('layout', ({ layout }) => layout.title === 'Last');
  await witness.next('cells');
  await host.services.session.end();
  await witness.ended;

  guest.ports.socket.latest.resume();
  await untilClosed(guest);
  expect(await guest.values()).toEqual(await host.values());
  expect(await guest.stored()).toMatchObject({ experiment: { title: 'Last' }, runs: [{ markers: [] }, {}] });
  expect(guest.session().incompleteRunIds).toEqual([]);
});

test('a participant who is too far behind at the close gets the end of the run after a marked gap', async () => {
  const { host, guest, run } = await startLesson();
  await fallBehind(guest, host);
  const witness = await startGuest(host.session().code);
  while (run.force.length < 20_000) {
    run.record(4000);
    await eventually(() => witness.shown()?.length === run.force.length);
  }
  await host.services.session.end();
  await untilClosed(witness);

  guest.ports.socket.latest.resume();
  await untilClosed(guest);
  const [{ force }] = await guest.values();
  expect([force.length, force[10], force.at(-1)]).toEqual([20_010, NaN, run.force.at(20_009)]);
});

test.each(['uploaded', 'still uploading'])(
  'the end of a run that is %s, which a participant skipped and has not fetched, is a marked gap after the close',
  async state => {
    const { host, guest, run } = await startLesson();
    if (state !== 'uploaded') jest.spyOn(host.services.api, 'uploadRunPart').mockReturnValue(new Promise(() => {}));
    await fallBehind(guest, host);
    const witness = await joinSession(school.server, host.session().code);
    run.record(300);
    await run.stop();
    await witness.next('run-stopped', ({ stored }) => stored === (state === 'uploaded'));
    guest.ports.socket.latest.resume();
    await eventually(() => guest.state().ui.toast?.phrase.key === 'session.skipped');
    await host.services.session.end();

    await untilClosed(guest);
    expect((await guest.values())[0].force.slice(9)).toEqual([run.force.at(9), ...Array(300).fill(NaN)]);
    expect(guest.session().incompleteRunIds).toHaveLength(1);
  },
);

test('a run breaks off at a marker for a participant who is cut off at the close, and not for the others', async () => {
  const { host, guest, run } = await startLesson();
  const witness = await startGuest(host.session().code);
  const { latest } = guest.ports.socket;
  latest.removeAllListeners('message');
  run.record(300);
  await host.services.session.end();
  latest.terminate();

  for (const device of [guest, witness]) await untilClosed(device);
  expect([guest, witness].map(({ session }) => session().incompleteRunIds.length)).toEqual([1, 0]);
  expect(await eventually(async () => (await guest.stored()).runs[0].markers[0])).toMatchObject({
    seconds: 0.009,
    label: 'You missed part of Run 1.',
  });
  expect((await witness.stored()).runs[0].markers).toEqual([]);
});
