import Database from 'better-sqlite3';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { StoragePort, StoredBlock, StoredRecord } from '../../App/Platform/Storage/StoragePort';
import { experimentSchema } from '../../contracts/experiment';
import { fitSchema } from '../../contracts/fit';
import { journalEntrySchema } from '../../contracts/journal';
import { runSchema } from '../../contracts/run';
import { fakeStorage } from '../fakes/storage';
import { nitroConnection } from '../support/sqlite';
import { openVault, ramp, runOf, storedColumns } from './contents';
import { newBrowser } from './stores';

// A release's fixture is never rewritten. If this test fails, the change needs a migration.
const fixture = () => new Database(readFileSync(join(__dirname, 'fixtures/1.0.0.sqlite')));

async function copiedIntoBrowser(): Promise<StoragePort> {
  const rows = async (table: string): Promise<unknown> =>
    (await nitroConnection(fixture()).executeAsync(`SELECT * FROM ${table}`)).rows._array;
  const [records, blocks] = [(await rows('records')) as StoredRecord[], (await rows('blocks')) as StoredBlock[]];
  const storage = newBrowser()();
  await storage.write((_, changes) => {
    for (const record of records) changes.push({ type: 'putRecord', record });
    for (const block of blocks) changes.push({ type: 'putBlock', block });
  });
  return storage;
}

test.each([
  ['on a phone', async () => fakeStorage(fixture())],
  ['in a browser', copiedIntoBrowser],
])('what release 1.0.0 stored opens %s', async (_where, open) => {
  const { vault, bank } = openVault(await open());
  const [summary] = await vault.summaries();
  const { experiment, runs, fits } = (await vault.open(summary.id))!;
  expect(summary).toMatchObject({ title: 'Spring', runCount: 3 });
  expect(experimentSchema.parse(experiment).hiddenRunIds).toEqual([runs[2].id]);
  expect(runSchema.array().parse(runs)).toMatchObject([
    { name: 'Pull', markers: [{ label: 'Let go' }] },
    { mode: 'keep' },
    { state: 'imported' },
  ]);
  expect(fitSchema.array().parse(fits)).toMatchObject([{ runId: runs[0].id, params: [100, 0] }]);
  expect(journalEntrySchema.array().parse(await vault.collection('journal').list(summary.id))).toMatchObject([
    { text: 'F ∝ x' },
  ]);
  expect(await Promise.all(runs.map(run => storedColumns(vault, run)))).toEqual([
    { force: [NaN, ...ramp(1499, 1)] },
    { 'kept-time': [0, 4.2], length: [0.1, NaN], force: [1.5, 3] },
    { length: [1e-300, 0.3] },
  ]);
  expect((await bank.load(runs[0])).get('force')?.overloadedIndices(0, 1500)).toEqual([1499]);
  expect((await vault.addRun(runOf(summary.id))).number).toBe(5);
});
