import fc from 'fast-check';

import type { Vault } from '../../App/Services/Vault';
import { migrate, type Migration, MIGRATIONS } from '../../App/Services/Vault/Migrations';
import { openVault, storeRamps } from './contents';
import { mortal } from './mortal';
import { DEVICES } from './stores';

const NEXT_DAY = { now: () => 0, date: () => new Date(Date.now() + 86_400_000) };

/** For each experiment: its runs' lengths, then how many fits and notes it has. It fails on any wrong value. */
async function inventory(vault: Vault) {
  const lines: string[] = [];
  const runIds = new Set<string>();
  for (const { id, runCount } of await vault.summaries()) {
    const { runs, fits } = (await vault.open(id))!;
    const lengths = runs.map(() => 0);
    for (const [position, run] of runs.entries()) {
      runIds.add(run.id);
      await vault.readBlocks(run.id, 'force', blocks => {
        for (const { values } of blocks) {
          if (!values.every(value => value === lengths[position]++)) throw new Error('A value has changed');
        }
      });
    }
    expect(runCount).toBe(runs.length);
    lines.push(`${lengths.join('+')} ${fits.length} ${(await vault.collection('journal').list(id)).length}`);
  }
  return { text: lines.sort().join(', '), runIds };
}

describe.each(DEVICES)('on %s, a kill at any of 100 moments', (_name, newDevice) => {
  test('while importing, copying and deleting leaves each whole or undone, and no stray block', async () => {
    const states = [
      '2000+10 2 1',
      '2000+10 2 1, 263000+5 2 1',
      '2000+10 2 1, 2000+10 2 1, 263000+5 2 1',
      '10 1 1, 2000+10 2 1, 263000+5 2 1',
      '2000+10 2 1, 263000+5 2 1',
    ];
    const seen = new Set<number>();
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(42)), async steps => {
        const launch = newDevice();
        const { experiment, runs } = await storeRamps(openVault(launch()).vault, [2000, 10]);
        const app = mortal(launch(), steps);
        const { vault } = openVault(app.port);
        const tasks = [
          () => storeRamps(vault, [263_000, 5]),
          () => vault.duplicate(experiment.id, 'Copy'),
          () => vault.removeRun(runs[0].id),
          () => vault.remove(experiment.id),
        ];
        let done = 0;
        const work = async () => {
          for (; done < tasks.length; done++) await tasks[done]();
        };
        await Promise.race([work(), app.died]);

        const relaunched = openVault(launch(), NEXT_DAY).vault;
        const { text, runIds } = await inventory(relaunched);
        expect(states.slice(done, done + 2)).toContain(text);
        seen.add(done);
        for (const runId of [...app.runIds, ...runs.map(run => run.id)]) {
          expect((await relaunched.seriesLength(runId, 'force')) > 0).toBe(runIds.has(runId));
        }
      }),
    );
    expect(seen.size).toBe(states.length);
  });

  test('while migrating has each step happen exactly once', async () => {
    const renaming =
      (suffix: string): Migration =>
      async (reader, changes) => {
        for (const record of await reader.records('runs')) {
          const run = JSON.parse(record.json);
          changes.push({
            type: 'putRecord',
            record: { ...record, json: JSON.stringify({ ...run, name: run.name + suffix }) },
          });
        }
      };
    const nextRelease = [...MIGRATIONS, ...['a', 'b', 'c'].map(renaming)];
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(12), { minLength: 1, maxLength: 3 }), async kills => {
        const launch = newDevice();
        await storeRamps(openVault(launch()).vault, [3, 4]);
        for (const steps of kills) {
          const app = mortal(launch(), steps);
          await Promise.race([migrate(app.port, nextRelease), app.died]);
        }
        await migrate(launch(), nextRelease);
        const records = await launch().read(reader => reader.records('runs'));
        expect(records.map(record => JSON.parse(record.json).name)).toEqual(['abc', 'abc']);
        await expect(openVault(launch()).vault.summaries()).rejects.toThrow('storage.newer');
      }),
    );
  });
});
