import { MAX_NAME_LENGTH } from '../../../../contracts/limits';
import { shapeOf, tidy, type CellShape } from './Cell';
import { readHeading } from './Heading';
import { hasLabel, holdsOnlyNumbers, isRowOfResults, saysNoResult } from './RowSigns';
import { isKnownUnit } from './UnitNames';

export interface Header {
  /** Empty when the table has no header. */
  names: string[];
  /** From a row of units under the names. */
  units: string[];
  /** From the row over the names, which may name runs. */
  groups: string[];
  /** The index of the first row under the header. */
  bodyStart: number;
}

/** Of the table's columns of values, weighted by how full each is: the share in which a row has values, and text. */
type Cover = Record<CellShape, number>;

/** Titles and export details come to an end once this many rows in succession hold values. */
const BODY_ROWS = 40;
/** The layout is told from at most this many rows, and mostly from the smaller number. */
export const HEAD_ROWS = 200;
export const USUAL_HEAD_ROWS = BODY_ROWS + 10;
const MAX_SYMBOL_LENGTH = 4;
const IN_BRACKETS = /^[([](.*)[)\]]$/;
/** Alone in a cell, these are more often the name of a column than its unit. */
const CALENDAR_NAME = /^(?:[Dd]ay|week|month|year|(?:Week|Month|Year)s?)$/;

/** The text of a header's cell, without the apostrophe that keeps a spreadsheet from taking it for a formula. */
export function headingText(cell: string): string {
  return tidy(cell.slice(0, 3 * MAX_NAME_LENGTH))
    .replace(/^'(?=[=+\-@])/, '')
    .replace(/（/g, '(')
    .replace(/）/g, ')')
    .replace(/\s+/g, ' ');
}

function shapesOfHead(rows: readonly string[][], whole: boolean): CellShape[][] | undefined {
  const shapes: CellShape[][] = [];
  let streak = 0;
  for (const cells of rows.slice(0, HEAD_ROWS)) {
    const row = cells.map(shapeOf);
    shapes.push(row);
    // "Rate, 100" is a detail of the export, however many like it there are.
    streak = row.includes('value') && (row[0] !== 'text' || row.lastIndexOf('value') > 1) ? streak + 1 : 0;
    if (streak === BODY_ROWS) return shapes;
  }
  return whole || shapes.length === HEAD_ROWS ? shapes : undefined;
}

function coversOf(shapes: readonly CellShape[][]): Cover[] {
  const filled = shapes.filter(row => row.includes('value'));
  const weights: number[] = [];
  let total = 0;
  for (const row of filled.slice(-Math.min(BODY_ROWS, Math.ceil(filled.length / 2)))) {
    for (let index = 0; index < row.length; index++) {
      if (row[index] !== 'value') continue;
      weights[index] = (weights[index] ?? 0) + 1;
      total++;
    }
  }
  return shapes.map(row => {
    let value = 0;
    let text = 0;
    let gap = 0;
    for (let index = 0; index < row.length; index++) {
      const weight = weights[index] ?? 0;
      if (row[index] === 'value') value += weight;
      else if (row[index] === 'text') text += weight;
      else gap += weight;
    }
    return { value: value / total, text: text / total, gap: gap / total };
  });
}

function isUnitsRow(cells: readonly string[]): boolean {
  const filled = cells.filter(cell => shapeOf(cell) !== 'gap');
  if (filled.some(cell => shapeOf(cell) === 'value')) return false;
  const units = filled.filter(cell => IN_BRACKETS.test(cell) || (isKnownUnit(cell) && !CALENDAR_NAME.test(cell)));
  return units.length > 0 && units.length >= filled.length / 2;
}

/** Whether a row of text is a first row that went wrong, such as "error, error" or "about 20", under the real header. */
function isMishap(cells: readonly string[], above: readonly string[]): boolean {
  if (cells.length > above.length || hasLabel(cells)) return false;
  return (
    hasLabel(above) || (cells.length > 1 && new Set(cells).size === 1) || cells.every(cell => /\d[.,]\d/.test(cell))
  );
}

/** The names in two rows with merged cells: "Mass (g)" over nothing, then "Length (cm)" over "1, 2, 3" or "left, right". */
function mergedNames(upper: readonly string[], lower: readonly string[]): string[] | undefined {
  const first = upper.findIndex(Boolean);
  const spans = lower.some((cell, index) => cell && !upper[index] && upper[index - 1] && lower[index - 1]);
  const distinct = new Set(lower.filter(Boolean)).size > 1;
  if (!spans || !distinct || lower[first] || !hasLabel(upper) || hasLabel(lower)) return undefined;
  let start = 0;
  const names = lower.map((part, index) => {
    if (upper[index]) start = index;
    if (!part) return upper[index] ?? '';
    if (shapeOf(part) !== 'text' && part !== String(index - start + 1)) return undefined;
    const { name, unit } = readHeading(upper[start]);
    return `${name} ${part}${unit && ` (${unit})`}`.trim();
  });
  return names.every(name => name !== undefined) ? [...names, ...upper.slice(names.length)] : undefined;
}

/** The row after a table that stands over `names`, if one does. Export details have words, and no units over them. */
function endOfUpperTable(rows: readonly string[][], shapes: readonly CellShape[][], names: number): number | undefined {
  const isUnderUnits = (row: number): boolean => {
    const over = (rows[row - 1] ?? []).filter(
      (_cell, at) => shapes[row][at] === 'value' && shapes[row + 1][at] === 'value',
    );
    return hasLabel(over.map(headingText)) && (rows[row - 2] ?? []).filter(Boolean).length < 2;
  };
  const start = shapes.findIndex(
    (shape, row) =>
      row < names - 1 &&
      shape.includes('value') &&
      (isUnderUnits(row) || rows.slice(row, row + 2).every(holdsOnlyNumbers)),
  );
  if (start < 0) return undefined;
  return shapes.findIndex((shape, row) => row === names || (row > start && !shape.includes('value')));
}

/**
 * Finds the header among a table's first rows, past any titles and export details. Null if they hold no values.
 * Undefined if they are too few to tell, unless they are the `whole` table.
 */
export function findHeader(rows: readonly string[][], whole: boolean): Header | null | undefined {
  const shapes = shapesOfHead(rows, whole);
  if (!shapes) return undefined;
  const covers = coversOf(shapes);
  const usual = covers.map(cover => cover.value).filter(share => share > 0);
  const median = usual.sort((a, b) => a - b)[usual.length >> 1];
  if (median === undefined) return null;

  const textAt = (row: number): string[] => (rows[row] ?? []).map(headingText);
  const isNames = (row: number): boolean => covers[row]?.value === 0 && covers[row].text > 0.5;
  const isBody = ({ value, text }: Cover): boolean => text < value / 2 && (value > 0.5 || value >= median);

  // One value alone may be a detail, such as "Group, 4".
  const firstValues = shapes.findIndex(row => row.indexOf('value') < row.lastIndexOf('value'));
  for (const lower of [firstValues - 1, firstValues]) {
    const merged = rows[lower]?.includes('') && mergedNames(textAt(lower - 1), textAt(lower));
    if (merged) return { names: merged, units: [], groups: [], bodyStart: lower + 1 };
  }

  const firstNames = covers.findIndex((_cover, row) => isNames(row));
  const body = firstNames < 0 ? -1 : covers.findIndex((cover, row) => row > firstNames && isBody(cover));
  // Text under a good part of the values is a remark among them, not their header.
  if (body < 0 || covers.slice(0, firstNames).filter(isBody).length > usual.length / 2) {
    let first = Math.max(
      0,
      covers.findIndex(cover => cover.value > 0 && (cover.gap === 0 || isBody(cover))),
    );
    const holdsResults = (row: number): boolean =>
      textAt(row).length >= rows[first].length && isRowOfResults(textAt(row), rows.slice(row + 1, row + BODY_ROWS));
    // Names can be numbers, as in "Time, 10, 20, 30", or be too few for the values.
    if (covers[first].text > 0 && !holdsResults(first))
      return { names: textAt(first), units: [], groups: [], bodyStart: first + 1 };
    while (holdsResults(first - 1)) first--;
    const above = textAt(first - 1);
    return {
      names: above.filter(Boolean).length > 1 || hasLabel(above) ? above : [],
      units: [],
      groups: [],
      bodyStart: first,
    };
  }

  const lacksResults = (row: number): boolean =>
    textAt(row).every(
      (cell, index) => shapes[body][index] !== 'value' || shapes[row][index] === 'gap' || saysNoResult(cell),
    );
  let names = body;
  while (!isNames(names) || (names > firstNames && lacksResults(names))) names--;
  // The last rows weigh most, so a longer or wider table would hide the one above it.
  const upperEnd = endOfUpperTable(rows, shapes, names);
  if (upperEnd) return findHeader(rows.slice(0, upperEnd), true);
  if (isNames(names - 1) && isUnitsRow(textAt(names))) names--;
  else while (isNames(names - 1) && isMishap(textAt(names), textAt(names - 1))) names--;
  const units = isUnitsRow(textAt(names + 1)) ? textAt(names + 1) : [];
  const bodyStart = names + (units.length > 0 ? 2 : 1);
  // Logger Pro's text export has a row of symbols between the names and the units.
  const symbols = units.length > 0 && textAt(names).every(cell => cell.length <= MAX_SYMBOL_LENGTH);
  if (symbols && isNames(names - 1) && new Set(textAt(names - 1)).size === textAt(names).length) names--;
  return {
    names: textAt(names),
    units: units.map(unit => (shapeOf(unit) === 'gap' ? '' : unit.replace(IN_BRACKETS, '$1'))),
    groups: textAt(names - 1),
    bodyStart,
  };
}
