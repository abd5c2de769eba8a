import type { DecimalMark } from '../Models/Language';

/** At most `digits` significant digits (4 by default), or exactly `decimals` places. */
export interface NumberStyle {
  digits?: number;
  decimals?: number;
}

export interface NumberText {
  decimalMark: DecimalMark;
  /** No grouping, so that a number reads the same with either mark. A missing value is a dash. */
  format(value: number | null | undefined, style?: NumberStyle): string;
  /** Takes either decimal mark. Null if the text is not one finite number. */
  parse(text: string): number | null;
}

export const NO_VALUE = '—';

const TYPED_NUMBER = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const ARABIC_ZERO = 0x660;

function significant(value: number, digits: number): string {
  const size = Math.abs(value);
  const rounded = Number(value.toPrecision(digits));
  if (size !== 0 && (size < 1e-4 || size >= 10 ** Math.max(9, digits))) return rounded.toExponential().replace('+', '');
  // Whole digits are never rounded away: 101325 stays 101325.
  return size >= 10 ** digits ? value.toFixed(0) : String(rounded);
}

function parse(text: string): number | null {
  const plain = text
    .trim()
    .replace(/[٠-٩]/g, digit => String(digit.charCodeAt(0) - ARABIC_ZERO))
    .replace(/[＋-９]/g, fullWidth => fullWidth.normalize('NFKC'))
    .replace(/[−–]/g, '-')
    .replace(/[,٫]/, '.');
  return TYPED_NUMBER.test(plain) && Number.isFinite(Number(plain)) ? Number(plain) : null;
}

export function numberText(decimalMark: DecimalMark): NumberText {
  return {
    decimalMark,
    parse,
    format(value, { digits = 4, decimals } = {}) {
      if (value === null || value === undefined || !Number.isFinite(value)) return NO_VALUE;
      const text = decimals === undefined ? significant(value, digits) : value.toFixed(decimals);
      return (Number(text) === 0 ? text.replace('-', '') : text).replace('.', decimalMark);
    },
  };
}
