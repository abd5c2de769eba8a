import { setTimeout as sleep } from 'node:timers/promises';

import { MAX_TYPED_ROWS } from '../../App/Models/Run';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { TICK_MS } from '../../contracts/sessionLimits';
import { eventually } from '../support/server';
import { beginRun, type Device, expectSameValues, rowCounts, startGuest, startHost, storeTable } from './classroom';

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
