import { Fault } from '../../Models/Fault';
import { fileNameFor } from '../../Models/FileName';
import type { Ports } from '../../Platform/Ports';
import { pacer, type WorkControl } from '../../Signal/Work';
import type { Bank } from '../Bank/Bank';
import type { Calculated } from '../Calculated/Calculated';
import type { Columns } from '../Columns';
import type { CsvRequest, Files, RunColumns, Stores } from './Files';

interface Needs extends Stores {
  ports: Pick<Ports, 'documents' | 'clock'>;
  bank: Pick<Bank, 'load' | 'release'>;
  columns: Pick<Columns, 'of'>;
  calculated: Pick<Calculated, 'complete'>;
}

/** Not application/zip, which makes Safari and some Android apps add ".zip" to the name. */
const KYMO_TYPE = 'application/octet-stream';

/** Holds the runs in memory, with their calculated columns worked out, for as long as `task` takes. */
async function withColumns<Result>(
  { bank, columns, calculated }: Needs,
  { experiment, runs, units }: CsvRequest,
  control: WorkControl | undefined,
  task: (runs: RunColumns[]) => Promise<Result>,
): Promise<Result> {
  const held: RunColumns[] = [];
  const pause = pacer(control);
  try {
    for (const run of runs) {
      // Many short runs add up to a long wait.
      await pause(0);
      await bank.load(run, control);
      const loaded: RunColumns = { run, columns: [] };
      held.push(loaded);
      loaded.columns = await columns.of(run, experiment.formulas, units);
      await calculated.complete(run.id, control);
    }
    return await task(held);
  } finally {
    for (const { run } of held) bank.release(run.id);
  }
}

export function createFiles(needs: Needs): Files {
  const { documents, clock } = needs.ports;
  return {
    async open(file, control) {
      const { openFile } = await import('./Open');
      return openFile(needs, file, clock.date(), control);
    },

    async writeExperiment(experimentId, control) {
      const { writeExperiment } = await import('./Kymo/WriteKymo');
      const contents = await needs.vault.open(experimentId);
      if (!contents) throw new Fault('storage.experimentGone');
      const name = fileNameFor(contents.experiment.title, 'kymo');
      return documents.write(name, KYMO_TYPE, append => writeExperiment(needs, contents, append, control));
    },

    async writeActivity(activity, control) {
      const { writeActivity } = await import('./Kymo/WriteKymo');
      const name = fileNameFor(activity.title, 'kymo');
      return documents.write(name, KYMO_TYPE, append => writeActivity(needs, activity, append, control));
    },

    async writeCsv(request, control) {
      const { writeCsv } = await import('./Csv/WriteCsv');
      const name = fileNameFor(request.experiment.title, 'csv');
      return withColumns(needs, request, control, runs =>
        documents.write(name, 'text/csv', append => writeCsv(runs, request.locale, append, control)),
      );
    },
  };
}
