import { openDB } from 'idb';

import { indexedDbStorage } from '../../App/Platform/Storage/IndexedDb';
import type { StorageChange, StoragePort } from '../../App/Platform/Storage/StoragePort';
import { fakeStorage } from '../fakes/storage';
import { DEVICES } from './stores';

const record = (kind: string, id: string, owner = '', json = '{}'): StorageChange => ({
  type: 'putRecord',
  record: { kind, id, owner, json },
});

function block(runId: string, seriesId: string, startIndex: number, flags: ArrayBuffer | null = null): StorageChange {
  const bytes = new Float32Array(1024).fill(startIndex).buffer;
  return { type: 'putBlock', block: { runId, seriesId, startIndex, count: 1024, bytes, flags } };
}

const apply = (storage: StoragePort, ...listed: StorageChange[]) =>
  storage.write((_, changes) => changes.push(...listed));

describe.each(DEVICES)('the storage port on %s', (_name, newDevice) => {
  let storage: StoragePort;
  let openAgain: () => StoragePort;
  const ids = async (kind: string, owner?: string) =>
    (await storage.read(reader => reader.records(kind, owner))).map(({ id }) => id).sort();
  const starts = async (runId: string, seriesId: string, from = 0, limit = 100) =>
    (await storage.read(reader => reader.blocks(runId, seriesId, from, limit))).map(({ startIndex }) => startIndex);

  beforeEach(() => {
    openAgain = newDevice();
    storage = openAgain();
  });

  test('keeps any text exactly, across launches', async () => {
    const id = `'; DROP TABLE records; --`;
    const json = JSON.stringify({ title: 'Δt ≈ 5 µs 🧪 שלום \0 \ud800' });
    await apply(storage, record('notes', id, 'a', '1'), record('notes', id, 'a', json));
    expect(await openAgain().read(reader => reader.record('notes', id))).toEqual({
      kind: 'notes',
      id,
      owner: 'a',
      json,
    });
    expect(await storage.read(reader => reader.record('runs', id))).toBeUndefined();
  });

  test('lists and removes records by kind and by owner', async () => {
    await apply(
      storage,
      record('run', '1', 'a'),
      record('run', '2', 'a'),
      record('run', '3', 'ab'),
      record('runs', '4', 'a'),
      record('runs', '5'),
    );
    expect([await ids('run'), await ids('run', 'a'), await ids('runs', '')]).toEqual([
      ['1', '2', '3'],
      ['1', '2'],
      ['5'],
    ]);
    await apply(storage, { type: 'removeOwned', owner: 'a' }, { type: 'removeRecord', kind: 'runs', id: '5' });
    expect([await ids('run'), await ids('runs')]).toEqual([['3'], []]);
  });

  test('gives blocks in order, bit for bit', async () => {
    await apply(
      storage,
      block('r', 'x', 10240, Uint8Array.of(5, 0, 255).buffer),
      block('r', 'x', 0),
      block('r', 'x', 2048),
      block('r', 'xy', 99328),
    );
    expect([await starts('r', 'x'), await starts('r', 'x', 1, 1)]).toEqual([[0, 2048, 10240], [2048]]);
    const last = (await storage.read(reader => reader.lastBlock('r', 'x')))!;
    expect([...new Float32Array(last.bytes)]).toEqual(new Array(1024).fill(10240));
    expect([...new Uint8Array(last.flags!)]).toEqual([5, 0, 255]);
    expect((await storage.read(reader => reader.lastBlock('r', 'xy')))?.flags).toBeNull();
    expect(await storage.read(reader => reader.lastBlock('r', 'z'))).toBeUndefined();
  });

  test("removes one series, or one run's blocks, in the order listed", async () => {
    await apply(storage, block('r', 'x', 0), block('r', 'x', 1024), block('r', 'xy', 0), block('rr', 'x', 0));
    await apply(storage, { type: 'removeSeries', runId: 'r', seriesId: 'x' }, block('r', 'x', 0));
    expect([await starts('r', 'x'), await starts('r', 'xy')]).toEqual([[0], [0]]);
    await apply(storage, { type: 'removeBlocks', runId: 'r' });
    expect([await starts('r', 'x'), await starts('r', 'xy'), await starts('rr', 'x')]).toEqual([[], [], [0]]);
  });

  test('changes nothing when the plan throws or one change is refused', async () => {
    const failing = storage.write((_, changes) => {
      changes.push(record('notes', '1'));
      throw new Error('No');
    });
    await expect(failing).rejects.toThrow('No');
    await expect(apply(storage, record('notes', '2'), record('notes', null as never))).rejects.toBeDefined();
    expect(await ids('notes')).toEqual([]);
  });

  test('loses no update when writes overlap', async () => {
    const increment = () =>
      storage.write(async (reader, changes) => {
        const count = Number((await reader.record('counts', 'n'))?.json ?? 0) + 1;
        changes.push(record('counts', 'n', '', String(count)));
        return count;
      });
    expect(await Promise.all([increment(), increment(), increment(), increment()])).toEqual([1, 2, 3, 4]);
  });

  test('counts the bytes used, and gives them back', async () => {
    const empty = await storage.usedBytes();
    await apply(
      storage,
      ...Array.from({ length: 200 }, (_, index) => block('r', 'xy'[index % 2], (index >> 1) * 1024)),
    );
    const perSample = ((await storage.usedBytes()) - empty) / (200 * 1024);
    expect(perSample).toBeGreaterThanOrEqual(4);
    expect(perSample).toBeLessThanOrEqual(5);
    await apply(storage, { type: 'removeBlocks', runId: 'r' });
    expect(await storage.usedBytes()).toBe(empty);
  });
});

test('a full disk is named, and SQLite works again once there is room', async () => {
  const storage = fakeStorage();
  await apply(storage, block('r', 'x', 0));
  storage.fillDisk();
  await expect(apply(storage, record('notes', '1'), block('r', 'x', 1024))).rejects.toThrow('storage.full');
  expect(await storage.read(reader => reader.records('notes'))).toEqual([]);
  storage.freeDisk();
  await apply(storage, block('r', 'x', 1024));
  expect(await storage.read(reader => reader.blocks('r', 'x', 0, 9))).toHaveLength(2);
});

test('tables from a newer version are refused', async () => {
  const sqlite = fakeStorage();
  sqlite.database.pragma('user_version = 99');
  (await openDB('newer', 99)).close();
  for (const storage of [sqlite, indexedDbStorage('newer')]) {
    await expect(storage.read(reader => reader.records('runs'))).rejects.toThrow('storage.newer');
  }
});
