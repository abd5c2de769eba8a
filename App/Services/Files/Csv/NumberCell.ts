import type { Answer } from '../../../Models/DataImport';
import { inAscii, LIKE_THOUSANDS } from '../../../Signal/NumberText';

export type DecimalMark = Answer<'decimalMark'>;

export interface NumberCell {
  value: number;
  /** The decimal mark that `value` was read with, if the cell has a point or a comma. */
  mark?: DecimalMark;
  /** True of "1,234", which is a thousand times more if the decimal mark is the other one. */
  doubtful?: boolean;
  /** A unit typed after the number. */
  unit?: string;
}

const PLAIN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
const GROUPED = /^([+-]?[1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)([.,])(\d*))?$/;
const WITH_UNIT = /^(.*?\d) ?([^\d\s.,:;+\-/()][^\s\d]*\d?)$/;
const GAP = /^(?:[-–—?.]*|[+\-−]?(?:nan|inf|infinity|∞)|n\/?a|null|none|#[\w/ ¡¿]+[!?]|#n\/?[adv])$/i;

/** What programs and spreadsheets write where they have no value. */
export function isGap(text: string): boolean {
  return GAP.test(text);
}

function markIn(text: string): DecimalMark | undefined {
  if (text.includes('.')) return 'point';
  return text.includes(',') ? 'comma' : undefined;
}

export function otherMark(mark: DecimalMark): DecimalMark {
  return mark === 'point' ? 'comma' : 'point';
}

function readBare(text: string): NumberCell | null {
  if (PLAIN.test(text))
    return { value: Number(text.replace(',', '.')), mark: markIn(text), doubtful: LIKE_THOUSANDS.test(text) };
  const [, whole, separator = '', decimal = '', fraction = ''] = GROUPED.exec(text) ?? [];
  if (whole === undefined) return null;
  const grouping = markIn(separator);
  return {
    value: Number(`${whole.split(separator).join('')}.${fraction}`),
    mark: markIn(decimal) ?? (grouping && otherMark(grouping)),
  };
}

function readDressed(typed: string): NumberCell | null {
  const text = inAscii(typed).replace(/^\(([\d.,' ]+)\)$|^([\d.,' ]+)-$/, '-$1$2');
  const bare = readBare(text);
  if (bare) return bare;
  const [, digits = '', unit] = WITH_UNIT.exec(text) ?? [];
  const number = readBare(digits);
  return number && { ...number, unit };
}

/** Reads a trimmed cell as people and spreadsheets write numbers, with either decimal mark. */
export function readNumber(text: string): NumberCell | null {
  const number = readBare(text) ?? readDressed(text);
  return number && Number.isFinite(number.value) ? number : null;
}
