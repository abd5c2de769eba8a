import { Fault, isFault } from '../../Models/Fault';
import type { FitResult } from '../../Models/FitResult';
import { checkRunLimit, type Run } from '../../Models/Run';
import type { StorageChange, StorageReader } from '../../Platform/Storage/StoragePort';
import { putBlock } from './Blocks';
import { storedExperiment, storedRun, type Ledger } from './Ledger';
import { listRecords, putRecord, removeRecord } from './Records';
import type { NewRun, Vault } from './Vault';

export function putRun(run: Run): StorageChange {
  return putRecord('runs', { ...run, state: run.state === 'imported' ? 'imported' : 'stopped' });
}

/** Numbers new runs within a transaction, so that two tabs can never take the same number. */
export async function enrolRuns(
  ledger: Ledger,
  [reader, changes]: [StorageReader, StorageChange[]],
  experimentId: string,
  newRuns: readonly NewRun[],
): Promise<Run[]> {
  const { experiment, runCount } = await storedExperiment(reader, experimentId);
  checkRunLimit(runCount + newRuns.length);
  let { nextRunNumber } = experiment;
  const runs = newRuns.map(run => {
    const number = Math.max(nextRunNumber, run.number ?? 1);
    nextRunNumber = number + 1;
    return { ...run, experimentId, number };
  });
  changes.push(...runs.map(putRun), ...ledger.putExperiment({ ...experiment, nextRunNumber }, runCount + runs.length));
  return runs;
}

export function refuseIfRecording(runs: readonly Run[]): void {
  if (runs.some(run => run.state === 'recording')) throw new Fault('storage.stillRecording');
}

export function runKeeping(
  ledger: Ledger,
): Pick<Vault, 'addRun' | 'editRun' | 'removeRun' | 'saveSamples' | 'isUnfinished'> {
  const { leases } = ledger;

  async function currentRun(reader: StorageReader, runId: string): Promise<Run> {
    const run = await storedRun(reader, runId);
    return (await leases.withStates(reader, run.experimentId, [run]))[0];
  }

  async function redate(reader: StorageReader, experimentId: string): Promise<StorageChange[]> {
    const { experiment, runCount } = await storedExperiment(reader, experimentId);
    return ledger.putExperiment(experiment, runCount);
  }

  async function unlist(reader: StorageReader, run: Run, fewer: number): Promise<StorageChange[]> {
    const { experiment, runCount } = await storedExperiment(reader, run.experimentId);
    const hiddenRunIds = experiment.hiddenRunIds.filter(id => id !== run.id);
    return ledger.putExperiment({ ...experiment, hiddenRunIds }, runCount - fewer);
  }

  function erase(runId: string, unlisting: boolean): Promise<Run> {
    return ledger.write(async (reader, changes) => {
      const run = await currentRun(reader, runId);
      refuseIfRecording([run]);
      const fits = await listRecords<FitResult>(reader, 'fits', run.experimentId);
      changes.push(
        { type: 'removeBlocks', runId },
        removeRecord('runs', runId),
        removeRecord('leases', runId),
        ...fits.filter(fit => fit.runId === runId).map(fit => removeRecord('fits', fit.id)),
        ...(unlisting ? await unlist(reader, run, 1) : []),
      );
      return run;
    });
  }

  return {
    addRun: async newRun => {
      const run = await ledger.write(async (reader, changes) => {
        const [added] = await enrolRuns(ledger, [reader, changes], newRun.experimentId, [newRun]);
        if (added.state === 'recording') {
          leases.own.add(added.id);
          changes.push(...leases.renewRecording(added));
        }
        return added;
      });
      ledger.askToPersist();
      ledger.announce(run.experimentId);
      return run;
    },

    editRun: async (runId, change) => {
      const run = await ledger.write(async (reader, changes) => {
        const old = await currentRun(reader, runId);
        const edited = { ...old, ...change(old) };
        changes.push(putRun(edited), ...(await redate(reader, old.experimentId)));
        return edited;
      });
      ledger.announce(run.experimentId);
      return run;
    },

    removeRun: async runId => {
      const run = await erase(runId, true).catch(async (error: unknown) => {
        if (!isFault(error, 'storage.full')) throw error;
        // A browser that is out of room refuses any transaction that writes, however much it deletes.
        const erased = await erase(runId, false);
        // If there is still no room, the experiment's next save corrects its count of runs.
        await ledger
          .write(async (reader, changes) => changes.push(...(await unlist(reader, erased, 0))))
          .catch(() => undefined);
        return erased;
      });
      ledger.announce(run.experimentId);
    },

    saveSamples: async (runId, { replacedIds, blocks }, last) => {
      if (last) leases.own.delete(runId);
      const recording = leases.own.has(runId);
      const noteworthy = last || replacedIds.length > 0;
      if (!recording && !noteworthy && blocks.length === 0) return;
      const { experimentId } = await ledger.write(async (reader, changes) => {
        const run = await storedRun(reader, runId);
        for (const seriesId of replacedIds) changes.push({ type: 'removeSeries', runId, seriesId });
        for (const block of blocks) changes.push(putBlock(block));
        if (recording) changes.push(...leases.renewRecording(run));
        if (last) changes.push(removeRecord('leases', runId));
        if (noteworthy) changes.push(...(await redate(reader, run.experimentId)));
        return run;
      });
      if (noteworthy) ledger.announce(experimentId);
    },

    isUnfinished: async runId => !!(await ledger.read(reader => reader.record('leases', runId))),
  };
}
