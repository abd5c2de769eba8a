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
  /** Takes either decimal mark. Null if the text is not one finite number. */
  parse(text: string): number | null;
}

export const NO_VALUE = '—';

const TYPED_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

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

function parse(text: string): number | null {
  const plain = inAscii(text).trim().replace(',', '.');
  return TYPED_NUMBER.test(plain) && Number.isFinite(Number(plain)) ? Number(plain) : null;
}

export function numberText(decimalMark: DecimalMark): NumberText {
  return {
    decimalMark,
    parse,
    format(value, { digits = 4, decimals } = {}) {
      if (value === null || value === undefined || !Number.isFinite(value)) return NO_VALUE;
      const text = decimals === undefined ? significant(value, digits) : value.toFixed(decimals);
      return text.replace(/-/g, Number(text) === 0 ? '' : '−').replace('.', decimalMark);
    },
  };
}
