import { chosenColumns } from '../../../Models/Display';
import type { Run } from '../../../Models/Run';
import type { DisplayConfig } from '../../../Models/Tile';
import type { ColumnData } from '../../../Signal/ColumnData';
import type { NumberStyle } from '../../../Signal/NumberText';
import { reachOf, steadyStyle, unionOf } from '../../../Signal/Ticks';
import { seriesOf } from '../../../Signal/Views';
import { columnColour, columnsIn, seriesColour, type DisplayData } from './DisplayData';

import type { TableColumn } from '../../../Components/Displays/Table/TableModel';

/** Typed and imported values are shown as they were given. */
const AS_GIVEN = { digits: 9 };
const READING_DIGITS = 5;

function timeStyle(run: Run, { id }: ColumnData): NumberStyle {
  if (run.mode === 'table') return { decimals: 0 };
  if (run.mode === 'keep') return { decimals: 1 };
  if (run.columns.find(column => column.id === id)?.timeId) return AS_GIVEN;
  const fewest = Math.max(0, Math.ceil(Math.log10(run.rateHz)));
  return { decimals: [fewest, fewest + 1].find(places => Number.isInteger(10 ** places / run.rateHz)) ?? fewest + 2 };
}

/** A run's readings in one unit share their decimal places. */
function valueStyle(data: DisplayData, { id, origin, unit }: ColumnData, others: readonly ColumnData[]): NumberStyle {
  if (origin !== 'sensor') return origin === 'calculated' ? { digits: READING_DIGITS } : AS_GIVEN;
  const reaches = others
    .filter(other => other.origin === 'sensor' && other.unit === unit)
    .map(other => reachOf(other.values));
  return steadyStyle(unionOf([data.leastReachOf(id), ...reaches]), READING_DIGITS);
}

/** Runs stand side by side, and each clock of a run has a time column of its own. */
export function tableOf(data: DisplayData, config: DisplayConfig): TableColumn[] {
  const { names, runs } = data;
  const chosen = chosenColumns(config, data.known);
  if (runs.length === 0) {
    const values = seriesOf([]);
    const headings = chosen.map(column => ({ title: names.column(column), color: columnColour(data, column.id) }));
    return [{ title: names.column(data.clockOf(data.setup.mode)) }, ...headings].map(heading => ({
      ...heading,
      source: '',
      values,
      style: () => AS_GIVEN,
    }));
  }

  return runs.flatMap((shown, runIndex) => {
    const { run, growing } = shown;
    const shared = { growing, source: runs.length > 1 ? names.run(run) : '' };
    const columns = columnsIn(shown, chosen);
    return [...new Set(columns.map(column => column.clock))].flatMap(clock => {
      const timed = columns.filter(column => column.clock === clock);
      const longest = timed.reduce((best, column) => (column.time.length > best.time.length ? column : best));
      return [
        {
          ...shared,
          title: names.column(data.clockOf(run.mode)),
          values: longest.time,
          style: () => timeStyle(run, longest),
        },
        ...timed.map(column => ({
          ...shared,
          title: names.column(column),
          values: column.values,
          color: seriesColour(data, chosen, runIndex, column.id),
          style: () => valueStyle(data, column, columns),
        })),
      ];
    });
  });
}
