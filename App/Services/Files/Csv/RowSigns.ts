import { readCell } from './Cell';
import { readHeading } from './Heading';
import { statisticNamed } from './SummaryWords';
import { timeClaimOf } from './TimeWords';
import { isKnownUnit } from './UnitNames';

const NO_RESULT = new RegExp(
  '^(?:absente?|away|sick|ill|missing|excused|unknown|dn[fs]|(?:did )?not .+|no (?:data|result|reading)|abwesend|fehlt|' +
    'krank|ausente|assente|afwezig|ziek|frånvarande|fraværende|poissa|chybí|nieobecn[ay]|hiányzik|yok|absen|vắng|' +
    'отсутствует|жоқ|απών|απούσα|נעדרת?|غائبة?|ขาด|[缺欠]席|결석)$',
  'i',
);

export function saysNoResult(text: string): boolean {
  return NO_RESULT.test(text);
}

export function hasLabel(cells: readonly string[]): boolean {
  return cells.map(readHeading).some(heading => isKnownUnit(heading.unit) || timeClaimOf(heading) === 'plain');
}

export function holdsOnlyNumbers(cells: readonly string[]): boolean {
  const read = cells.map(readCell);
  return !read.includes('text') && read.some(cell => typeof cell !== 'string' && !('kind' in cell));
}

function valuesAt(rows: readonly (readonly string[])[], column: number): number[] {
  return rows.map(cells => readCell(cells[column] ?? '')).flatMap(cell => (typeof cell === 'string' ? [] : cell.value));
}

/** Within the others' span of them, or half their size if they hardly vary. */
function isNear(value: number, others: readonly number[]): boolean {
  const [least, most] = [Math.min(...others), Math.max(...others)];
  const slack = Math.max(most - least, Math.abs(least) / 2);
  return value >= least - slack && value <= most + slack;
}

/** Tells a row that lacks a result, such as "Ada, 11, forgot kit", from names such as "Trial, 10, 20" or "Name, 2024, Gain". */
export function isRowOfResults(cells: readonly string[], below: readonly string[][]): boolean {
  const columns = cells
    .map((text, index) => ({ text, own: valuesAt([cells], index), under: valuesAt(below, index) }))
    .filter(({ under }) => under.length > 0);
  const values = columns.flatMap(({ own }) => own);
  const words = columns.map(({ text }) => text).filter(text => readCell(text) === 'text');
  if (values.length === 0 || hasLabel(words) || words.some(statisticNamed)) return false;
  if (words.length > 0 && words.every(saysNoResult)) return true;
  // One value after a label, with nothing in the other columns, is a detail such as "Group, 4".
  if (words.length > 0 && values.length + words.length < columns.length) return false;
  const rising = values.length > 1 && values.every((value, index) => index === 0 || value > values[index - 1]);
  if (rising && words.length > 0 && readCell(cells.find(Boolean) ?? '') === 'text') return false;
  return columns.every(({ own, under }) => own.every(value => isNear(value, under)));
}
