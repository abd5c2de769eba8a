import fc from 'fast-check';

import { newExperiment } from '../../App/Models/Experiment';
import { newId } from '../../App/Models/Id';
import { FORCE, openVault, ramp, runOf, storedValues, storeRamps } from './contents';
import { DEVICES, newBrowser, newPhone } from './stores';

const later = (ms: number) => ({ now: () => Date.now() + ms, date: () => new Date(Date.now() + ms) });

describe.each(DEVICES)('the vault on %s', (_name, newDevice) => {
  test('holds 100 runs, refuses the next, and never reuses a number', async () => {
    const { vault } = openVault(newDevice()());
    const { experiment, runs } = await storeRamps(vault, new Array(99).fill(1));
    const last = await vault.addRun(runOf(experiment.id));
    await expect(vault.addRun(runOf(experiment.id))).rejects.toThrow('storage.runLimit');
    await vault.removeRun(last.id);
    await vault.edit(experiment.id, experiment);
    expect([last.number, (await vault.addRun(runOf(experiment.id))).number]).toEqual([100, 101]);
    expect((await vault.open(experiment.id))?.runs.slice(0, 99)).toEqual(runs);
    expect(await vault.summaries()).toMatchObject([{ runCount: 100 }]);
  });

  test('deleting a run or an experiment takes all that belongs to it, and nothing else', async () => {
    const { vault } = openVault(newDevice()());
    const { experiment, runs } = await storeRamps(vault, [3000, 10]);
    const other = await storeRamps(vault, [5]);
    await vault.collection('media').put({ id: 'photo' });
    await vault.edit(experiment.id, { hiddenRunIds: [runs[0].id] });

    await vault.removeRun(runs[0].id);
    expect(await vault.open(experiment.id)).toMatchObject({ experiment: { hiddenRunIds: [] }, runs: [runs[1]] });
    expect(await vault.collection('fits').list(experiment.id)).toMatchObject([{ runId: runs[1].id }]);
    expect(await vault.seriesLength(runs[0].id, 'force')).toBe(0);

    await vault.remove(experiment.id);
    expect(await vault.open(experiment.id)).toBeUndefined();
    expect(await vault.seriesLength(runs[1].id, 'force')).toBe(0);
    expect(await vault.summaries()).toMatchObject([{ id: other.experiment.id }]);
    for (const name of ['fits', 'journal', 'media'] as const)
      expect(await vault.collection(name).list()).toHaveLength(1);
    expect(await storedValues(vault, other.runs[0].id)).toEqual(ramp(5));
    await expect(vault.collection('journal').put({ id: 'late', experimentId: experiment.id })).rejects.toThrow(
      'storage.experimentGone',
    );
  });

  test('a duplicate outlives its original', async () => {
    const { vault, bank } = openVault(newDevice()());
    const { experiment, runs } = await storeRamps(vault, [2500]);
    const writer = await bank.write(runs[0], jest.fn());
    writer.series.get('force')!.append([2500], Uint8Array.of(1));
    await writer.close();
    const copyId = await vault.duplicate(experiment.id, 'Copy');
    await vault.remove(experiment.id);

    const copy = (await vault.open(copyId))!;
    expect(copy).toMatchObject({ experiment: { title: 'Copy', nextRunNumber: 2 }, fits: [{ runId: copy.runs[0].id }] });
    expect(await vault.collection('journal').list(copyId)).toHaveLength(1);
    const force = (await bank.load(copy.runs[0])).get('force')!;
    expect([...force.read(0, force.length)]).toEqual(ramp(2501));
    expect(force.overloadedIndices(0, force.length)).toEqual([2500]);
  });

  test('a stage that fails leaves no block behind', async () => {
    const { vault } = openVault(newDevice()());
    const runId = newId();
    const failing = vault.stage(async stage => {
      await stage.append(runId, FORCE, new Float32Array(300_000));
      expect(await vault.seriesLength(runId, 'force')).toBeGreaterThan(0);
      throw new Error('Damaged file');
    });
    await expect(failing).rejects.toThrow('Damaged file');
    expect([await vault.seriesLength(runId, 'force'), await vault.summaries()]).toEqual([0, []]);
  });

  test.each([9, 300_000])('a stage drops the %i values of a run that it leaves out', async length => {
    const { vault } = openVault(newDevice()());
    const runId = newId();
    await vault.stage(async stage => {
      await stage.append(runId, FORCE, new Float32Array(length));
      return { experiment: newExperiment(newId(), 'Import', new Date()), runs: [] };
    });
    expect(await vault.seriesLength(runId, 'force')).toBe(0);
  });

  test('a stage cannot write over stored work', async () => {
    const { vault } = openVault(newDevice()());
    const { experiment, runs } = await storeRamps(vault, [9]);
    const overwriting = vault.stage(async stage => {
      await stage.append(runs[0].id, FORCE, [7]);
      return { experimentId: experiment.id, runs };
    });
    await expect(overwriting).rejects.toThrow('already stored');
    await expect(storeRamps(vault, [], experiment)).rejects.toThrow('already stored');
    expect(await storedValues(vault, runs[0].id)).toEqual(ramp(9));
  });

  test('a received run can be appended to, skipped ahead and later replaced', async () => {
    const { vault, bank } = openVault(newDevice()());
    const { experiment } = await storeRamps(vault, []);
    const run = await vault.addRun(runOf(experiment.id, { state: 'imported', number: 4 }));
    const writer = await bank.write(run, jest.fn());
    const force = writer.series.get('force')!;
    force.append([0, 1]);
    force.skipTo(3000);
    force.append([3000]);
    await writer.flush();
    expect(await storedValues(vault, run.id)).toEqual([0, 1, ...new Array(2998).fill(NaN), 3000]);
    force.truncate(0);
    force.append(ramp(1500));
    await writer.close();
    expect(await storedValues(vault, run.id)).toEqual(ramp(1500));
    expect((await vault.open(experiment.id))?.runs).toMatchObject([{ state: 'imported', number: 4 }]);
    expect(bank.peek(run.id)).toBeUndefined();
  });
});

test('staged chunks of any size come back as the series that they made up', async () => {
  const { vault, bank } = openVault(newPhone()());
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(fc.integer({ min: 1, max: 2500 }), fc.constant(1024)), { maxLength: 5 }),
      async sizes => {
        const experiment = newExperiment(newId(), 'Import', new Date());
        const run = runOf(experiment.id);
        run.columns[0].timeId = 'time';
        const starts = sizes.map((_, index) => sizes.slice(0, index).reduce((sum, size) => sum + size, 0));
        await vault.stage(async stage => {
          for (const [index, size] of sizes.entries()) {
            await stage.append(run.id, { id: 'time', precision: 'float64' }, ramp(size, starts[index] + 2 ** 40));
            await stage.append(run.id, FORCE, ramp(size, starts[index]), Uint8Array.of(1));
          }
          return { experiment, runs: [run] };
        });
        const total = sizes.reduce((sum, size) => sum + size, 0);
        const [time, force] = (await bank.load(run)).values();
        expect([time.length, force.length]).toEqual([total, total]);
        expect(ramp(total).every(index => time.at(index) === index + 2 ** 40 && force.at(index) === index)).toBe(true);
        expect(force.overloadedIndices(0, total)).toEqual(starts);
      },
    ),
    { numRuns: 40 },
  );
});

test('the bank keeps one copy of a run until its last holder lets go', async () => {
  const { vault, bank } = openVault(newPhone()());
  const [run] = (await storeRamps(vault, [256 * 1024])).runs;
  const [first, second] = await Promise.all([bank.load(run), bank.load(run)]);
  expect(second).toBe(first);
  expect(first.get('force')?.length).toBe(256 * 1024);
  bank.release(run.id);
  expect(bank.peek(run.id)).toBe(first);
  bank.release(run.id);
  expect(bank.peek(run.id)).toBeUndefined();
});

test('persistent storage is asked for once, at the first run', async () => {
  const persist = jest.fn(async () => undefined);
  const { vault } = openVault({ ...newBrowser()(), persist });
  const { experiment } = await storeRamps(vault, []);
  expect(persist).not.toHaveBeenCalled();
  await vault.addRun(runOf(experiment.id));
  await vault.addRun(runOf(experiment.id));
  expect(persist).toHaveBeenCalledTimes(1);
});

describe('two tabs', () => {
  test("never share a run number, nor undo each other's edits", async () => {
    const openTab = newBrowser();
    const [one, two] = [openVault(openTab()).vault, openVault(openTab()).vault];
    const { id } = (await storeRamps(one, [])).experiment;
    await Promise.all([
      ...ramp(20).map(index => (index % 2 ? one : two).addRun(runOf(id))),
      one.edit(id, { title: 'Springs' }),
      two.edit(id, { studentNames: 'Group 4' }),
    ]);
    const { experiment, runs } = (await two.open(id))!;
    expect(runs.map(run => run.number)).toEqual(ramp(20, 1));
    expect(experiment).toMatchObject({ title: 'Springs', studentNames: 'Group 4', nextRunNumber: 21 });
  });

  test("leave each other's recording alone, until its tab has died", async () => {
    const openTab = newBrowser();
    const at = (ms: number) => openVault(openTab(), { now: () => ms, date: () => new Date(ms) }).vault;
    const recording = at(0);
    const { id } = (await storeRamps(recording, [])).experiment;
    const run = await recording.addRun(runOf(id, { state: 'recording' }));
    expect((await at(1000).open(id))?.runs).toMatchObject([{ state: 'recording' }]);
    await expect(at(1000).removeRun(run.id)).rejects.toThrow('storage.stillRecording');
    await expect(at(1000).remove(id)).rejects.toThrow('storage.stillRecording');
    expect((await at(4000).open(id))?.runs).toMatchObject([{ state: 'stopped' }]);
    expect((await recording.open(id))?.runs).toMatchObject([{ state: 'recording' }]);
  });

  test.each([
    ['finishes while another tab launches', 0, 1],
    ['is refused whole if it was frozen for so long that another tab cleared it away', 3_600_000, 0],
  ])('an import %s', async (_case, delayMs, stored) => {
    const openTab = newBrowser();
    const { vault } = openVault(openTab());
    const experiment = newExperiment(newId(), 'Import', new Date());
    const run = runOf(experiment.id);
    const outcome = await vault
      .stage(async stage => {
        await stage.append(run.id, FORCE, new Float32Array(300_000));
        await openVault(openTab(), later(delayMs)).vault.summaries();
        return { experiment, runs: [run] };
      })
      .catch((error: Error) => error.message);
    expect(outcome).toBe(stored ? undefined : 'storage.interrupted');
    expect(await vault.summaries()).toHaveLength(stored);
    expect(await vault.seriesLength(run.id, 'force')).toBe(stored * 300_000);
  });
});
