import type { Experiment } from './Experiment';
import type { FitResult } from './FitResult';
import { newId } from './Id';
import { copyPages } from './Page';
import type { Run } from './Run';

interface Contents<Entry> {
  experiment: Experiment;
  runs: Run[];
  fits: FitResult[];
  journal: Entry[];
}

/** The same experiment under new ids, so that storing it replaces nothing. Its runs keep their order. */
export function underNewIds<Entry extends { id: string }>({
  experiment,
  runs,
  fits,
  journal,
}: Contents<Entry>): Contents<Entry> {
  const experimentId = newId();
  const copies = runs.map(run => ({ ...run, id: newId(), experimentId }));
  const runIds = new Map(runs.map((run, index) => [run.id, copies[index].id]));
  return {
    experiment: {
      ...experiment,
      id: experimentId,
      pages: copyPages(experiment.pages, experimentId),
      hiddenRunIds: experiment.hiddenRunIds.flatMap(id => runIds.get(id) ?? []),
    },
    runs: copies,
    fits: fits.flatMap(fit => {
      const runId = runIds.get(fit.runId);
      return runId ? { ...fit, id: newId(), experimentId, runId } : [];
    }),
    journal: journal.map(entry => ({ ...entry, id: newId(), experimentId })),
  };
}
