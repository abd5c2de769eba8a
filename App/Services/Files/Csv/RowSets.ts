/** Some of a table's rows: an unbroken range, which needs no copy, or a list. */
export type Rows = { from: number; to: number } | Uint32Array;

const FEWEST_STRETCHES = 4;
const LONGEST_STRETCH = 4;

/** Where a column has values. */
interface Fill {
  count: number;
  /** The first row with a value, and the row after the last. */
  start: number;
  end: number;
  /** The number of unbroken stretches. */
  stretches: number;
}

export function fillOf(values: Float64Array): Fill {
  const { length } = values;
  if (!values.includes(NaN)) return { count: length, start: 0, end: length, stretches: Math.min(1, length) };
  const fill: Fill = { count: 0, start: 0, end: 0, stretches: 0 };
  for (let row = 0; row < length; row++) {
    const from = row;
    while (row < length && !Number.isNaN(values[row])) row++;
    if (row === from) continue;
    if (fill.stretches++ === 0) fill.start = from;
    fill.count += row - from;
    fill.end = row;
  }
  return fill;
}

/** The rows in [from, to) in which any of the columns has a value. */
export function rowsWithValues(columns: readonly Float64Array[], from: number, to: number): Rows {
  const parts = columns.map(values => values.subarray(from, to));
  const first = fillOf(parts[0]);
  if (parts.length === 1 && first.stretches < 2) return { from: from + first.start, to: from + first.end };
  const used = new Uint8Array(Math.max(...parts.map(part => part.length)));
  for (const part of parts) {
    for (let index = 0; index < part.length; index++) if (!Number.isNaN(part[index])) used[index] = 1;
  }
  const start = Math.max(0, used.indexOf(1));
  const end = used.lastIndexOf(1) + 1;
  if (!used.subarray(start, end).includes(0)) return { from: from + start, to: from + end };
  const rows = new Uint32Array(end - start);
  let count = 0;
  for (let index = start; index < end; index++) if (used[index]) rows[count++] = from + index;
  return rows.subarray(0, count);
}

/** A column's values in those rows, ending where the column does. */
export function pick(values: Float64Array, rows: Rows): Float64Array {
  if ('from' in rows) return values.subarray(rows.from, rows.to);
  let length = rows.length;
  while (length > 0 && rows[length - 1] >= values.length) length--;
  const picked = new Float64Array(length);
  for (let index = 0; index < length; index++) picked[index] = rows[index] < values.length ? values[rows[index]] : NaN;
  return picked;
}

/** A column with gaps in those rows, up to the last value that is left. */
export function without(values: Float64Array, rows: readonly number[]): Float64Array {
  if (!rows.some(row => Number.isFinite(values[row]))) return values;
  const rest = values.slice();
  for (const row of rows) rest[row] = NaN;
  return rest.subarray(0, fillOf(rest).end);
}

/** Whether the values come in many short stretches. */
export function isScattered(values: Float64Array): boolean {
  const { count, stretches } = fillOf(values);
  return stretches >= FEWEST_STRETCHES && count < stretches * LONGEST_STRETCH;
}
