import type { DecimalMark } from './NumberCell';

/** Ends each row. It is a number, so that the engine keeps the list unboxed, and one that no cell may be. */
const ROW_END = ',1e999,';

/**
 * Reads whole lines that hold nothing but `width` plain numbers each, as most of a long log does, into columns.
 * JSON's parser does that natively and makes no string for a cell, which is most of the cost of parsing CSV.
 * Null for any other text.
 */
export function readNumberGrid(
  lines: string,
  delimiter: string,
  mark: DecimalMark,
  width: number,
): Float64Array[] | null {
  const decimal = mark === 'point' ? '.' : ',';
  if (decimal === delimiter || !lines.endsWith('\n') || new RegExp(`[^\\d\\neE+${decimal}${delimiter}-]`).test(lines))
    return null;
  const pointed = mark === 'point' ? lines : lines.replaceAll(',', '.');
  const listed = delimiter === ',' ? pointed : pointed.replaceAll(delimiter, ',');
  const flat = listed.replaceAll('\n', ROW_END);
  let numbers: number[];
  try {
    numbers = JSON.parse(`[${flat}0]`) as number[];
  } catch {
    return null;
  }

  const stride = width + 1;
  const rows = (flat.length - listed.length) / (ROW_END.length - 1);
  if (numbers.length !== rows * stride + 1) return null;
  const columns = Array.from({ length: width }, (_unused, column) => {
    const values = new Float64Array(rows);
    for (let row = 0, at = column; row < rows; row++, at += stride) values[row] = numbers[at];
    return values;
  });
  // A row of another width leaves its end among the cells.
  return columns.some(values => values.includes(Infinity) || values.includes(-Infinity)) ? null : columns;
}
