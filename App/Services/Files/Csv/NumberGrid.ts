import type { DecimalMark } from './NumberCell';

/** A column's cells up to its last value, with NaN for an empty one. */
export interface GridColumn {
  values: Float64Array;
  count: number;
}

// The two infinities mark a row's end and an empty cell. As numbers, they let the engine keep the list unboxed.
const ROW_END = ',1e999,';
const EMPTY_CELL = ',-1e999';

function parseList(list: string): number[] | null {
  try {
    return JSON.parse(`[${list}]`) as number[];
  } catch {
    return null;
  }
}

/** Null if a row of another width has left its end among the cells. */
function columnAt(numbers: readonly number[], first: number, stride: number, rows: number): GridColumn | null {
  const values = new Float64Array(rows);
  let count = 0;
  let length = 0;
  for (let row = 0, at = first; row < rows; row++, at += stride) {
    const value = numbers[at];
    if (value === Infinity) return null;
    if (value === -Infinity) values[row] = NaN;
    else {
      values[row] = value;
      count++;
      length = row + 1;
    }
  }
  return { values: values.subarray(0, length), count };
}

/** Takes one column's cells out of whole lines that have no quotes. It is not the first. Null if a line lacks it. */
export function cutColumn(lines: string, delimiter: string, column: number): { rest: string; cells: string[] } | null {
  const cells: string[] = [];
  let rest = '';
  let keptFrom = 0;
  for (let start = 0, end = lines.indexOf('\n'); end >= 0; start = end + 1, end = lines.indexOf('\n', start)) {
    let before = start - 1;
    for (let passed = 0; passed < column; passed++) {
      before = lines.indexOf(delimiter, before + 1);
      if (before < 0 || before > end) return null;
    }
    const next = lines.indexOf(delimiter, before + 1);
    rest += lines.slice(keptFrom, before);
    keptFrom = next < 0 || next > end ? end : next;
    cells.push(lines.slice(before + 1, keptFrom));
  }
  return { rest: rest + lines.slice(keptFrom), cells };
}

/**
 * Reads whole lines of `width` cells, each a plain number or empty, as most of a long log is. Null for any other text.
 * JSON's parser does it natively and makes no string for a cell, which is most of the cost of parsing CSV.
 */
export function readNumberGrid(
  lines: string,
  delimiter: string,
  mark: DecimalMark,
  width: number,
): { rows: number; columns: GridColumn[] } | null {
  const decimal = mark === 'point' ? '.' : ',';
  const foreign = new RegExp(`[^\\d\\neE+${decimal}${delimiter}-]`);
  if (decimal === delimiter || !lines.endsWith('\n') || foreign.test(lines)) return null;
  const pointed = mark === 'point' ? lines : lines.replaceAll(',', '.');
  const listed = delimiter === ',' ? pointed : pointed.replaceAll(delimiter, ',');
  const flat = listed.replaceAll('\n', ROW_END);
  const rows = (flat.length - listed.length) / (ROW_END.length - 1);
  // The zeros give the first and the last comma a neighbour.
  const list = `0,${flat}0`;
  const numbers = parseList(list) ?? parseList(list.replace(/,(?=,)/g, EMPTY_CELL));
  if (numbers?.length !== rows * (width + 1) + 2) return null;
  const columns = Array.from({ length: width }, (_unused, index) => columnAt(numbers, index + 1, width + 1, rows));
  return columns.every(column => column !== null) ? { rows, columns } : null;
}
