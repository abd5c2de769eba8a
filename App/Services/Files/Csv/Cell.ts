import { readDate, type DateCell } from './DateCell';
import { isGap, readNumber, type NumberCell } from './NumberCell';

/** Longer than any number or date, which keeps the patterns off long text. */
const MAX_VALUE_LENGTH = 64;
const DIGIT = /[\d\uff10-\uff19\u0660-\u0669\u06f0-\u06f9]/;

/** Drops padding, and the quotes that the parser leaves on a field that follows a space. */
export function tidy(cell: string): string {
  const text = cell.trim();
  return text.length > 1 && text.startsWith('"') && text.endsWith('"') ? text.slice(1, -1).trim() : text;
}

export function readCell(cell: string): NumberCell | DateCell | 'gap' | 'text' {
  const text = tidy(cell);
  if (text.length > MAX_VALUE_LENGTH) return 'text';
  if (!DIGIT.test(text)) return isGap(text) ? 'gap' : 'text';
  return readNumber(text) ?? (isGap(text) ? 'gap' : (readDate(text) ?? 'text'));
}

export type CellShape = 'value' | 'gap' | 'text';

export function shapeOf(cell: string): CellShape {
  const plain = Number(cell);
  if (plain !== 0 && Number.isFinite(plain)) return 'value';
  const read = readCell(cell);
  return typeof read === 'string' ? read : 'value';
}

/** A cell as a message quotes it. */
export function excerpt(cell: string): string {
  const text = tidy(cell);
  return text.length > MAX_VALUE_LENGTH ? `${text.slice(0, MAX_VALUE_LENGTH)}…` : text;
}
