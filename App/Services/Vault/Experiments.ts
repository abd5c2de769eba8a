import { type Experiment, type ExperimentSummary, latestFirst } from '../../Models/Experiment';
import type { FitResult } from '../../Models/FitResult';
import type { Run } from '../../Models/Run';
import type { StorageReader } from '../../Platform/Storage/StoragePort';
import { type Ledger, storedExperiment } from './Ledger';
import { getRecord, listRecords } from './Records';
import { refuseIfRecording } from './Runs';
import type { Vault } from './Vault';

export function experimentKeeping(
  ledger: Ledger,
): Pick<Vault, 'summaries' | 'summary' | 'experiments' | 'open' | 'create' | 'edit' | 'remove'> {
  async function runsOf(reader: StorageReader, experimentId: string): Promise<Run[]> {
    const runs = await listRecords<Run>(reader, 'runs', experimentId);
    runs.sort((a, b) => a.number - b.number);
    return ledger.leases.withStates(reader, experimentId, runs);
  }

  return {
    summaries: async () =>
      (await ledger.read(reader => listRecords<ExperimentSummary>(reader, 'summaries'))).sort(latestFirst),

    summary: experimentId => ledger.read(reader => getRecord<ExperimentSummary>(reader, 'summaries', experimentId)),

    experiments: () => ledger.read(reader => listRecords<Experiment>(reader, 'experiments')),

    open: experimentId =>
      ledger.read(async reader => {
        const experiment = await getRecord<Experiment>(reader, 'experiments', experimentId);
        if (!experiment) return undefined;
        const runs = await runsOf(reader, experimentId);
        const fits = await listRecords<FitResult>(reader, 'fits', experimentId);
        // A fit can be saved just after another tab has deleted its run.
        return { experiment, runs, fits: fits.filter(fit => runs.some(run => run.id === fit.runId)) };
      }),

    create: async experiment => {
      await ledger.write(async (reader, changes) => {
        changes.push(...(await ledger.addExperiment(reader, experiment, 0)));
      });
      ledger.announce(experiment.id);
    },

    edit: async (experimentId, edit) => {
      await ledger.write(async (reader, changes) => {
        const { experiment, runCount } = await storedExperiment(reader, experimentId);
        const { id, createdAt, nextRunNumber } = experiment;
        const fields = typeof edit === 'function' ? edit(experiment) : edit;
        changes.push(...ledger.putExperiment({ ...experiment, ...fields, id, createdAt, nextRunNumber }, runCount));
      });
      ledger.announce(experimentId);
    },

    remove: async experimentId => {
      await ledger.write(async (reader, changes) => {
        const runs = await runsOf(reader, experimentId);
        refuseIfRecording(runs);
        for (const run of runs) changes.push({ type: 'removeBlocks', runId: run.id });
        changes.push({ type: 'removeOwned', owner: experimentId });
      });
      ledger.announce(experimentId);
    },
  };
}
