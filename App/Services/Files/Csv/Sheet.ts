import { MAX_COLUMNS, MAX_RUNS } from '../../../../contracts/limits';
import { Fault } from '../../../Models/Fault';
import type { ByteStream } from '../ByteStream';
import { groupBy } from './GroupBy';
import { findHeader, type Header } from './Header';
import { readRows, type RowSink } from './Rows';
import { tablesApart } from './RunLabels';
import { SheetBuilder, type Allowance, type SheetColumn } from './SheetBuilder';
import { skippedTableIn } from './SkippedTable';
import type { MarkedRow } from './SummaryRows';
import { timeClaimOf } from './TimeWords';

/** One table, read but not yet understood. Rows are counted from 0 at the first one under the header. */
export interface Sheet {
  path: string;
  /** The number that a spreadsheet gives to row 0. */
  firstRow: number;
  /** Likewise, the first row of what may be another table above the header, or else 0. */
  upperTableRow: number;
  columns: SheetColumn[];
  /** Whether commas separate the cells, which leaves the point as the usual decimal mark. */
  commaSeparated: boolean;
  /** Whether each run is a table of its own, whose time is no other run's. */
  runsApart: boolean;
  /** The rows at which the header comes again. */
  repeats: number[];
  /** The rows whose label suggests a total or an average. */
  marked: MarkedRow[];
}

export interface TableSource {
  path: string;
  size: number;
  stream: ByteStream;
}

/** Refuses at once what no choice of time columns could bring within the limits. */
function refuseSprawl(columns: readonly SheetColumn[]): void {
  const runs = [
    ...groupBy(
      columns.filter(({ cells }) => cells.valueCount > 0),
      ({ run }) => run,
    ).values(),
  ];
  if (runs.filter(run => run.some(column => timeClaimOf(column) !== 'plain')).length > MAX_RUNS) {
    throw new Fault('fileFaults.tooManyRuns', { limit: MAX_RUNS });
  }
  if (runs.some(run => run.length > 3 * MAX_COLUMNS)) throw new Fault('fileFaults.tooWide', { limit: MAX_COLUMNS });
}

/** Reads one table. Null if it holds no values. `pause` hears how many of its bytes have been read. */
export async function readSheet(
  { path, size, stream }: TableSource,
  allowance: Allowance,
  pause: (bytesRead: number) => Promise<void>,
): Promise<Sheet | null> {
  let header: Header | null | undefined;
  let builder: SheetBuilder | undefined;
  let head: string[][] = [];
  let upperTableRow = 0;
  function takeHead(rows: string[][], whole: boolean): void {
    head = head.concat(rows);
    header = findHeader(head, whole);
    if (!header) return;
    const above = head.splice(0, header.bodyStart);
    upperTableRow = skippedTableIn(above) + 1;
    builder = new SheetBuilder(header, above, allowance);
    builder.addRows(head.splice(0));
  }
  const sink: RowSink = {
    takeLines: (lines, delimiter) => builder?.addLines(lines, delimiter),
    takeRows: rows => (header === undefined ? takeHead(rows, false) : builder?.addRows(rows)),
  };
  let parsedBytes = 0;
  const delimiter = await readRows(stream, sink, bytesRead => {
    if (builder) builder.shareRead = parsedBytes / size;
    parsedBytes = bytesRead;
    return pause(bytesRead);
  });
  if (header === undefined) takeHead([], true);
  if (!header || !builder) return null;
  const columns = builder.columns();
  refuseSprawl(columns);
  const { repeats, marked } = builder;
  const runsApart = tablesApart(header.names) !== undefined;
  return {
    path,
    firstRow: header.bodyStart + 1,
    upperTableRow,
    columns,
    commaSeparated: delimiter === ',',
    runsApart,
    repeats,
    marked,
  };
}
