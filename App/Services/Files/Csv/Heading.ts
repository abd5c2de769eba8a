import { standardUnit } from '../../../Signal/UnitSpelling';
import { quantityOfUnit } from '../../../Signal/Units';
import { isKnownUnit } from './UnitNames';

export interface Heading {
  name: string;
  unit: string;
}

/** The last bracket, which may hold one more as in "(dB(A))", and whatever follows it. */
const BRACKETED = /^(.*?)(?:\(((?:[^()]|\([^()]*\))*)\)|\[([^[\]]*)\])([^()[\]]*)$/;
/** "t / s", "t in s" and "t, s", as school books head their tables. */
const SPELLED_OUT = /^(.+?)(?: ?\/ ?| in |, )(\S+)$/;

/** Splits "Force (N)" into its name and its unit. */
export function readHeading(text: string): Heading {
  const [, before, round, square, after = ''] = BRACKETED.exec(text) ?? [];
  if (before !== undefined)
    return { name: `${before.trim()}${after}`.trim(), unit: standardUnit(round ?? square ?? '') };
  const [, name, unit = ''] = SPELLED_OUT.exec(text) ?? [];
  const splits = name !== undefined && isKnownUnit(unit) && quantityOfUnit(standardUnit(text)) === 'other';
  return splits ? { name, unit: standardUnit(unit) } : { name: text, unit: '' };
}
