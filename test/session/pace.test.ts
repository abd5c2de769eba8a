import { setTimeout as sleep } from 'node:timers/promises';

import { newId } from '../../App/Models/Id';
import { MAX_TYPED_ROWS } from '../../App/Models/Run';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { MAX_COLUMNS, MAX_RATE_HZ, MAX_RUNS } from '../../contracts/limits';
import { MAX_FRAME_BYTES, PULSE_MS, TICK_MS } from '../../contracts/sessionLimits';
import { runOf, storeRamps } from '../storage/contents';
import { eventually } from '../support/server';
import { joinSession } from '../support/sessionPeer';
import {
  beginRun,
  type Device,
  expectSameValues,
  rowCounts,
  school,
  startGuest,
  startHost,
  storeLab,
  storeTable,
} from './classroom';

async function shareLargeTable(host: Device) {
  const guest = await startGuest(host.session().code);
  const runId = await storeTable(host, 'table', 11, MAX_TYPED_ROWS);
  await eventually(async () => (await rowCounts(guest))[0] === MAX_TYPED_ROWS);
  async function type(row: number) {
    host.dispatch(workspaceActions.cellTyped({ runId, columnId: 'c0', row, value: row }));
    await eventually(() => host.services.bank.peek(runId)!.get('c0')!.at(row) === row);
    await sleep(2 * TICK_MS);
  }
  return { guest, type };
}

/** Holds what a device sends, and like a phone does not tell it how much is waiting. Gives the stall's end. */
function stallUplink({ ports }: Device) {
  const socket = ports.socket.latest;
  const send = jest.spyOn(socket, 'send').mockImplementation(() => undefined);
  return () => {
    const waiting = send.mock.calls.map(([text]) => text);
    send.mockRestore();
    for (const text of waiting) socket.send(text);
  };
}

test('quick edits to a table near the size of a frame go together, and the last one arrives', async () => {
  const host = await startHost();
  const { guest, type } = await shareLargeTable(host);
  const socket = host.ports.socket.latest;
  for (let row = 0; row < 25; row++) await type(row);
  await expectSameValues(guest, host);
  expect(host.session()).toMatchObject({ ending: null });
  expect(host.ports.socket.latest).toBe(socket);
});

test('a run and the pages pass a table that is waiting, and closing the session sends the table first', async () => {
  const host = await startHost();
  const stillClock = jest.spyOn(host.ports.clock, 'now').mockReturnValue(Date.now());
  const { guest, type } = await shareLargeTable(host);
  stillClock.mockReturnValue(host.ports.clock.now() + TICK_MS);
  await type(0);
  (await beginRun(host)).record(10);
  host.dispatch(workspaceActions.edited({ title: 'Passing' }));
  await eventually(() => guest.shown()?.length === 10 && guest.state().workspace.experiment!.title === 'Passing');
  expect((await guest.values())[0].c0[0]).toBe(Math.PI);

  await host.services.session.end();
  expect(await eventually(() => guest.session().ending)).toBe('closed');
  expect((await guest.values())[0].c0[0]).toBe(0);
});

test('closing the session waits for a table that takes seconds to send', async () => {
  const host = await startHost();
  const { guest, type } = await shareLargeTable(host);
  const resume = stallUplink(host);
  await type(0);
  await Promise.all([host.services.session.end(), sleep(4000).then(resume)]);
  expect(await eventually(() => guest.session().ending)).toBe('closed');
  expect((await guest.values())[0].c0[0]).toBe(0);
});

test('what piles up behind a stalled connection does not end the session when it arrives at once', async () => {
  const every = setInterval;
  const timers = jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((task, ms) => every(task, ms === TICK_MS ? 1 : ms));
  const host = await startHost().finally(() => timers.mockRestore());
  const guest = await startGuest(host.session().code);
  const run = await beginRun(host);
  await eventually(guest.shown);
  const resume = stallUplink(host);
  // As many frames as 30 s of samples, readings and dragged tiles and markers, in less time.
  for (let frame = 0; frame < 2200; frame++) {
    run.record(1);
    await sleep(2);
  }
  await run.stop();
  host.dispatch(workspaceActions.edited({ title: 'Last' }));
  resume();
  await eventually(() => guest.session().incompleteRunIds.length === 1 || host.session()?.ending !== null);
  expect(host.session()).toMatchObject({ ending: null });
  await eventually(() => guest.state().workspace.experiment!.title === 'Last');
  expect((await guest.values())[0].force[2199]).toBe(run.force.at(2199));
  guest.services.session.repair();
  await expectSameValues(guest, host);
});

test("a run's last samples wait for room on the connection, and still go before its stop", async () => {
  const host = await startHost();
  const guest = await startGuest(host.session().code);
  const run = await beginRun(host);
  run.record(10);
  await eventually(() => guest.shown()?.length === 10);
  const full = jest.spyOn(host.ports.socket.latest, 'bufferedAmount', 'get').mockReturnValue(MAX_FRAME_BYTES);
  run.record(10);
  await run.stop();
  await sleep(4 * TICK_MS);
  full.mockRestore();
  expect(guest.shown()!.length).toBe(10);
  await expectSameValues(guest, host);
});

test('the last samples of a run that stops while the host is reconnecting are sent too', async () => {
  const host = await startHost();
  const guest = await startGuest(host.session().code);
  const run = await beginRun(host);
  run.record(10);
  await eventually(() => guest.shown()?.length === 10);
  host.ports.socket.latest.terminate();
  await eventually(() => !host.session().connected);
  run.record(10);
  await run.stop();
  await expectSameValues(guest, host);
});

test("a run of the host's own tab that waits for values does not have the experiment read at every pulse", async () => {
  const host = await startHost();
  const guest = await startGuest(host.session().code);
  await beginRun(host);
  await eventually(guest.shown);
  await host.open((await storeLab(host)).id);
  const reading = jest.spyOn(host.services.vault, 'open');
  await sleep(1.5 * PULSE_MS);
  expect(reading).not.toHaveBeenCalledWith(host.session().experimentId);
});

test('the last run that an experiment can have arrives live and whole, with the most columns at the top rate', async () => {
  const host = await startHost(
    async ({ services }) => (await storeRamps(services.vault, Array(MAX_RUNS - 1).fill(1))).experiment,
  );
  const guest = await joinSession(school.server, host.session().code);
  const [force] = runOf('').columns;
  const columns = Array.from({ length: MAX_COLUMNS }, (_, n) => ({ ...force, id: n ? newId() : force.id }));
  const run = await beginRun(host, { columns, rateHz: MAX_RATE_HZ });
  for (const start = Date.now(); run.force.length < 7 * MAX_RATE_HZ; await sleep(TICK_MS)) {
    const due = new Float32Array(Date.now() - start - run.force.length).fill(-0.00123);
    run.series.forEach(series => series.append(due));
  }
  await run.stop();
  await guest.next('run-stopped', ({ run }) => run.number === MAX_RUNS);
  const batches = guest.all('samples').flatMap(({ batches }) => batches);
  expect(batches.reduce((sum, { values }) => sum + values.length, 0)).toBe(MAX_COLUMNS * run.force.length);
});
