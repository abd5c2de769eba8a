import type { Phrase } from '../Models/Fault';
import type { DecimalMark } from '../Models/Language';

/** At most `digits` significant digits (4 by default), or exactly `decimals` places. */
export interface NumberStyle {
  digits?: number;
  decimals?: number;
}

export interface NumberText {
  decimalMark: DecimalMark;
  /** For showing: a true minus, and no grouping, so that it reads the same with either mark. No value is a dash. */
  format(value: number | null | undefined, style?: NumberStyle): string;
  /** Takes either decimal mark, and grouped digits. Null unless the text is plainly one finite number. */
  parse(text: string, isWhole?: boolean): number | null;
  /** What to type instead, if the text has more than one reading. */
  doubtAbout(text: string): Phrase | undefined;
}

export const NO_VALUE = '—';

const TYPED_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
/** In threes, or as in India's 1,00,000. */
const GROUPED = /^([+-]?[1-9]\d{0,2}(?:,\d\d(?=,))*([.,' ])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d*)?$/;
/** Cells that are pasted into one field arrive with spaces between them. No number of its own starts as 050 does. */
const SEVERAL = /^[+-]?[\d.,]+(?:\s+(?!0\d)[+-]?[\d.,]+)+$/;
export const LIKE_THOUSANDS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;

function significant(value: number, digits: number): string {
  const size = Math.abs(value);
  const rounded = Number(value.toPrecision(digits));
  if (size !== 0 && (size < 1e-4 || size >= 10 ** Math.max(9, digits))) return rounded.toExponential().replace('+', '');
  // Whole digits are never rounded away: 101325 stays 101325.
  return size >= 10 ** digits ? value.toFixed(0) : String(rounded);
}

/** Full-width and Arabic digits, typographic signs and spaces, as ASCII. */
export function inAscii(text: string): string {
  if (/^[ -~]*$/.test(text)) return text;
  return text
    .replace(/[！-～]/g, wide => String.fromCharCode(wide.charCodeAt(0) - 0xfee0))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[−–]/g, '-')
    .replace(/[\s\u066c’]/g, ' ')
    .replace(/[\u200e\u200f\u061c]/g, '');
}

/** Marks that can only group digits become apostrophes, to tell them from a space between two numbers. */
function tidied(text: string): string {
  return inAscii(text.trim().replace(/[\u00a0\u2009\u202f\u066c’]/g, "'")).trim();
}

function doubtAbout(text: string, decimalMark: DecimalMark): Phrase | undefined {
  if (SEVERAL.test(text)) return { key: 'common.oneNumber' };
  if (!LIKE_THOUSANDS.test(text) || text.includes(decimalMark)) return undefined;
  // Some keypads have no comma, so the decimal is offered with a point.
  const decimal = decimalMark === '.' ? text.replace(',', '.') : `${text}0`;
  return { key: 'common.twoReadings', values: { text, whole: text.replace(/[.,]/, ''), decimal } };
}

function parse(text: string, decimalMark: DecimalMark, isWhole: boolean): number | null {
  const hasOneMark = LIKE_THOUSANDS.test(text);
  if (!(hasOneMark && isWhole) && doubtAbout(text, decimalMark)) return null;
  const grouped = hasOneMark && !isWhole ? null : GROUPED.exec(text);
  const plain = (grouped ? grouped[1].split(grouped[2]).join('') + (grouped.at(3) ?? '') : text).replace(',', '.');
  return TYPED_NUMBER.test(plain) && Number.isFinite(Number(plain)) ? Number(plain) : null;
}

export function numberText(decimalMark: DecimalMark): NumberText {
  return {
    decimalMark,
    parse: (text, isWhole = false) => parse(tidied(text), decimalMark, isWhole),
    doubtAbout: text => doubtAbout(tidied(text), decimalMark),
    format(value, { digits = 4, decimals } = {}) {
      if (value === null || value === undefined || !Number.isFinite(value)) return NO_VALUE;
      const text = decimals === undefined ? significant(value, digits) : value.toFixed(decimals);
      return text.replace(/-/g, Number(text) === 0 ? '' : '−').replace('.', decimalMark);
    },
  };
}
