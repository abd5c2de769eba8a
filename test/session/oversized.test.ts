import { newPage } from '../../App/Models/Page';
import { MAX_TYPED_ROWS } from '../../App/Models/Run';
import { newTile, type Tile } from '../../App/Models/Tile';
import { sessionActions } from '../../App/Stores/Session/Slice';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { MAX_COLUMNS, MAX_TEXT_LENGTH } from '../../contracts/limits';
import { MAX_BATCH_VALUES } from '../../contracts/sessionLimits';
import { eventually } from '../support/server';
import {
  beginRun,
  expectSameValues,
  rowCounts,
  startDevice,
  startGuest,
  startHost,
  storeLab,
  storeTable,
} from './classroom';

/** Three bytes to a character, so that 33 pages fit a frame and 34 do not. */
function fullPages(count: number) {
  const config = { markdown: '力'.repeat(MAX_TEXT_LENGTH) };
  return Array.from({ length: count }, () =>
    newPage([{ ...newTile('text', { x: 0, y: 0, w: 6, h: 4 }), config } as Tile]),
  );
}

test('pages too large for a frame are named to the host and wait, while runs go on', async () => {
  const pages = fullPages(34);
  const host = await startHost(device => storeLab(device, { pages }));
  expect(await eventually(() => host.session().problem)).toEqual({ key: 'session.pagesTooLarge' });
  const socket = host.ports.socket.latest;
  const guest = await startGuest(host.session().code);
  (await beginRun(host)).record(10);
  await eventually(() => guest.shown()?.length === 10);

  host.dispatch(workspaceActions.edited({ pages: pages.slice(0, 33) }));
  await eventually(() => guest.state().workspace.experiment!.pages.length === 33);
  expect(host.session().problem).toBeNull();
  expect(host.ports.socket.latest).toBe(socket);
});

test('a table too large for a frame is named to the host until it is deleted, while other tables go on', async () => {
  const host = await startHost();
  const guest = await startGuest(host.session().code);
  const runId = await storeTable(host, 'table', 12, MAX_TYPED_ROWS);
  await storeTable(host, 'table', 1, 2);
  await eventually(async () => (await guest.values())[1]?.c0.length === 2);
  expect(host.session().problem).toEqual({ key: 'session.tableTooLarge' });

  host.dispatch(sessionActions.repairRequested());
  expect(host.session().problem).toBeNull();
  expect(await eventually(() => host.session().problem)).toEqual({ key: 'session.tableTooLarge' });

  host.dispatch(workspaceActions.runDeleteRequested(runId));
  await eventually(() => host.session().problem === null);
});

test('more kept rows than a batch holds wait until one is removed', async () => {
  const host = await startHost();
  const guest = await startGuest(host.session().code);
  const runId = await storeTable(host, 'keep', 1, MAX_BATCH_VALUES + 1);
  expect(await eventually(() => host.session()?.problem)).toEqual({ key: 'session.tableTooLarge' });

  host.dispatch(workspaceActions.rowDeleteRequested({ runId, row: 0 }));
  await eventually(async () => (await host.values())[0].c0.length === MAX_BATCH_VALUES);
  await expectSameValues(guest, host);
});

test('a table that the session has no room for waits, also after a reload, until another is deleted', async () => {
  const first = await startHost();
  const guest = await startGuest(first.session().code);
  const runIds = [];
  for (const rows of [1, ...Array(4).fill(MAX_TYPED_ROWS)])
    runIds.push(await storeTable(first, 'table', rows > 1 ? 10 : 20, rows));
  await eventually(async () => (await rowCounts(guest))[4] === MAX_TYPED_ROWS, 30_000);
  first.dispatch(workspaceActions.cellTyped({ runId: runIds[0], columnId: 'c0', row: MAX_TYPED_ROWS - 1, value: 1 }));
  await eventually(() => first.session()?.problem || first.session()?.ending !== null);
  expect(first.session()).toMatchObject({ ending: null, problem: { key: 'session.tableTooLarge' } });

  const host = await startDevice({ storage: first.ports.storage, keychain: first.ports.keychain });
  expect(await eventually(() => host.session()?.problem)).toEqual({ key: 'session.tableTooLarge' });
  (await beginRun(host)).record(10);
  await eventually(() => guest.shown()?.length === 10);

  await host.services.vault.removeRun(runIds[1]);
  await eventually(async () => (await rowCounts(guest))[0] === MAX_TYPED_ROWS);
  expect(host.session()).toMatchObject({ ending: null, problem: null });
});

test('a run of more columns than the server takes is named to the host until it is deleted, while others go on', async () => {
  const host = await startHost();
  const guest = await startGuest(host.session().code);
  const runId = await storeTable(host, 'keep', MAX_COLUMNS + 1, 1);
  await eventually(() => host.session()?.problem || host.session()?.ending !== null);
  expect(host.session()).toMatchObject({ ending: null, problem: { key: 'session.ended.tooLarge' } });
  await storeTable(host, 'keep', MAX_COLUMNS, 2);
  await eventually(async () => (await rowCounts(guest))[0] === 2);

  await host.services.vault.removeRun(runId);
  await eventually(() => host.session().problem === null);
});
