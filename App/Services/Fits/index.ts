import type { Formula } from '../../Models/Experiment';
import type { FitRequest, FitResult } from '../../Models/FitResult';
import type { Run } from '../../Models/Run';
import { type ColumnData, inUnit } from '../../Signal/ColumnData';
import type { UnitChoices } from '../../Signal/Units';
import { finishInSlices, type WorkControl } from '../../Signal/Work';
import type { Bank } from '../Bank/Bank';
import type { Calculated } from '../Calculated';
import type { Columns } from '../Columns';

/** The choices in Settings, or a unit for each axis. */
export type FitUnits = UnitChoices | Pick<FitResult, 'xUnit' | 'yUnit'>;

interface FitJob {
  request: FitRequest;
  run: Run;
  formulas: readonly Formula[];
  units: FitUnits;
}

export interface Fits {
  /** Rejects with a Fault that says why when there is no such fit. */
  make(job: FitJob, control?: WorkControl): Promise<Omit<FitResult, 'id'>>;
}

interface Needs {
  bank: Pick<Bank, 'using'>;
  columns: Pick<Columns, 'of'>;
  calculated: Pick<Calculated, 'complete'>;
}

export function createFits({ bank, columns, calculated }: Needs): Fits {
  async function columnsFor({ request, run, formulas, units }: FitJob): Promise<ColumnData[]> {
    if (!('xUnit' in units)) return columns.of(run, formulas, units);
    const stored = await columns.of(run, formulas, {});
    return stored.map(column => inUnit(column, column.id === request.xId ? units.xUnit : units.yUnit));
  }

  return {
    make: (job, control) =>
      bank.using(job.run, async () => {
        const { fitRun } = await import('../../Signal/Fits/RunFit');
        const plotted = await columnsFor(job);
        await calculated.complete(job.run.id, control);
        return finishInSlices(fitRun(job.request, job.run, plotted), control);
      }),
  };
}
