import { newPage } from '../../App/Models/Page';
import { MAX_TYPED_ROWS, type Run, typedColumn } from '../../App/Models/Run';
import { newTile, type Tile } from '../../App/Models/Tile';
import { sessionActions } from '../../App/Stores/Session/Slice';
import { workspaceActions } from '../../App/Stores/Workspace/Slice';
import { MAX_TEXT_LENGTH } from '../../contracts/limits';
import { MAX_BATCH_VALUES } from '../../contracts/sessionLimits';
import { runOf } from '../storage/contents';
import { eventually } from '../support/server';
import { beginRun, type Device, expectSameValues, startGuest, startHost, storeLab } from './classroom';

/** Three bytes to a character, so that 33 pages fit a frame and 34 do not. */
function fullPages(count: number) {
  const config = { markdown: '力'.repeat(MAX_TEXT_LENGTH) };
  return Array.from({ length: count }, () =>
    newPage([{ ...newTile('text', { x: 0, y: 0, w: 6, h: 4 }), config } as Tile]),
  );
}

async function storeTable(host: Device, mode: Run['mode'], columnCount: number, rowCount: number) {
  const { experimentId } = host.session();
  const columns = Array.from({ length: columnCount }, (_, n) =>
    typedColumn({ id: `c${n}`, name: 'Length', unit: 'm', quantity: 'length' }),
  );
  const run = runOf(experimentId, { mode, columns });
  await host.services.vault.stage(async stage => {
    for (const { id } of columns)
      await stage.append(run.id, { id, precision: 'float64' }, new Float64Array(rowCount).fill(Math.PI));
    return { experimentId, runs: [run] };
  });
  return run.id;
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
