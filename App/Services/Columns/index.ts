import { Emitter } from '../../Models/Emitter';
import type { Formula } from '../../Models/Experiment';
import type { Run } from '../../Models/Run';
import { same } from '../../Models/Same';
import { type ColumnData, inUnit } from '../../Signal/ColumnData';
import { shownUnit, type UnitChoices } from '../../Signal/Units';
import { evenTime } from '../../Signal/Views';
import type { Bank, RunSeries } from '../Bank/Bank';
import type { Calculated } from '../Calculated/Calculated';

/** The columns of the runs that are in the bank, in the units shown. A run that is not there has none. */
export interface Columns {
  /** The stored columns and the calculated ones. Those may still be filling: see `Calculated.complete`. */
  of(run: Run, formulas: readonly Formula[], units: UnitChoices): Promise<ColumnData[]>;
  /** The stored columns, and the calculated ones, as of the last call of `of`. The same array until they change. */
  peek(run: Run, units: UnitChoices): ColumnData[];
  /** Changes when a run's labels or calculated columns do. */
  version(): number;
  listen(listener: () => void): () => void;
}

interface Entry {
  /** What `stored` was made from. */
  source: Run['columns'];
  stored: ColumnData[];
  derived: ColumnData[];
  asked?: { formulas: readonly Formula[]; done: Promise<void> };
  shown?: { units: UnitChoices; columns: ColumnData[] };
}

const EVEN_CLOCK = '';
const NONE: ColumnData[] = [];

function storedColumns(run: Run, series: RunSeries): ColumnData[] {
  return run.columns.flatMap(({ id, name, unit, quantity, origin, timeId }) => {
    const values = series.get(id);
    if (!values) return [];
    const ownTime = timeId === undefined ? undefined : series.get(timeId);
    const time = ownTime ?? (run.mode === 'table' ? evenTime(values, 1, 1) : evenTime(values, run.rateHz));
    return { id, name, unit, quantity, origin, runId: run.id, values, time, clock: timeId ?? EVEN_CLOCK };
  });
}

/** Its formulas have to be asked for again, since they depend on the units. */
function relabelled({ stored }: Entry, { columns }: Run): Partial<Entry> {
  function label(column: ColumnData): ColumnData {
    const { name, unit, quantity } = columns.find(({ id }) => id === column.id) ?? column;
    return { ...column, name, unit, quantity };
  }
  return { source: columns, stored: stored.map(label), asked: undefined };
}

export function createColumns(needs: { bank: Pick<Bank, 'peek'>; calculated: Pick<Calculated, 'columnsOf'> }): Columns {
  const entries = new WeakMap<RunSeries, Entry>();
  const changes = new Emitter<void>();
  let version = 0;

  function entryOf(run: Run): Entry | undefined {
    const series = needs.bank.peek(run.id);
    if (series && !entries.has(series))
      entries.set(series, { source: run.columns, stored: storedColumns(run, series), derived: [] });
    return series && entries.get(series);
  }

  function peek(run: Run, units: UnitChoices): ColumnData[] {
    const entry = entryOf(run);
    if (!entry) return NONE;
    if (entry.shown?.units !== units) {
      const columns = [...entry.stored, ...entry.derived].map(column => inUnit(column, shownUnit(column, units)));
      entry.shown = { units, columns };
    }
    return entry.shown.columns;
  }

  function update(entry: Entry, change: Partial<Entry>): void {
    Object.assign(entry, change, { shown: undefined });
    version++;
    changes.emit();
  }

  async function derive(runId: string, entry: Entry, formulas: readonly Formula[]): Promise<void> {
    const derived = await needs.calculated.columnsOf(runId, formulas, entry.stored).catch((error: unknown) => {
      entry.asked = undefined;
      throw error;
    });
    if (entry.asked?.formulas !== formulas || derived.length + entry.derived.length === 0) return;
    update(entry, { derived });
  }

  return {
    peek,
    version: () => version,
    listen: changes.listen,
    async of(run, formulas, units) {
      const entry = entryOf(run);
      if (entry && !same(entry.source, run.columns)) update(entry, relabelled(entry, run));
      if (entry && entry.asked?.formulas !== formulas)
        entry.asked = { formulas, done: derive(run.id, entry, formulas) };
      await entry?.asked?.done;
      return peek(run, units);
    },
  };
}
