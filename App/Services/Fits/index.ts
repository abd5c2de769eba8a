import type { Formula } from '../../Models/Experiment';
import type { FitRequest, FitResult } from '../../Models/FitResult';
import type { Run } from '../../Models/Run';
import type { UnitChoices } from '../../Signal/Units';
import { finishInSlices, type WorkControl } from '../../Signal/Work';
import type { Bank } from '../Bank/Bank';
import type { Calculated } from '../Calculated';
import type { Columns } from '../Columns';

interface FitJob {
  request: FitRequest;
  run: Run;
  formulas: readonly Formula[];
  units: UnitChoices;
}

export interface Fits {
  /** Fits in the units shown. It rejects with a Fault that says why when there is no such fit. */
  make(job: FitJob, control?: WorkControl): Promise<Omit<FitResult, 'id'>>;
}

interface Needs {
  bank: Pick<Bank, 'using'>;
  columns: Pick<Columns, 'of'>;
  calculated: Pick<Calculated, 'complete'>;
}

export function createFits({ bank, columns, calculated }: Needs): Fits {
  return {
    make: ({ request, run, formulas, units }, control) =>
      bank.using(run, async () => {
        const { fitRun } = await import('../../Signal/Fits/RunFit');
        const shown = await columns.of(run, formulas, units);
        await calculated.complete(run.id, control);
        return finishInSlices(fitRun(request, run, shown), control);
      }),
  };
}
