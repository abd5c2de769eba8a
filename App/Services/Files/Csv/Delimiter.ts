import Papa from 'papaparse';

import { Fault } from '../../../Models/Fault';
import { excerpt, shapeOf, tidy } from './Cell';
import { readHeading } from './Heading';

// Papa's own guess goes by the number of fields, so it takes the decimal commas of "0,5;1,25" for separators.

const TAB = '\t';
const SAMPLE_LINES = 12;
const SPACED_NUMBERS = /^ *(?=\S+ +\S)(?:[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?(?: +|$))+$/i;

function split(line: string, delimiter: string): string[] {
  return line.includes('"') ? (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []) : line.split(delimiter);
}

function isDivided(line: string, delimiter: string): boolean {
  return line.includes(delimiter) && (!line.includes('"') || split(line, delimiter).length > 1);
}

/** How much of the text a delimiter turns into numbers and dates. */
function score(lines: readonly string[], delimiter: string): number {
  let length = 0;
  for (const line of lines) {
    const cells = line.includes(delimiter) ? split(line, delimiter) : [];
    if (cells.length > 1) for (const cell of cells) if (shapeOf(cell) === 'value') length += cell.trim().length;
  }
  return length;
}

/** Lines such as "12,5" under a heading with no comma are one column, not two. */
function isOneColumn(lines: readonly string[]): boolean {
  const isOneCell = (line: string): boolean => !line.includes(',') || shapeOf(line) === 'value';
  if (!isOneCell(lines[lines.length - 1]) || lines.every(line => isDivided(line, ','))) return false;
  const first = lines.findIndex(line => shapeOf(line) === 'value');
  const heading = lines[first - 1];
  if (heading === undefined || isDivided(heading, ',')) return false;
  return lines.slice(first).every(isOneCell);
}

/** "1 100" may be two columns. It is one number only under a one-word name, or beside a "900" or a "2 050". */
export function refuseSpacedColumns(head: readonly string[]): void {
  const first = head.findIndex(line => line.includes(' ') && SPACED_NUMBERS.test(line));
  if (first < 0) return;
  const heading = head.slice(0, first).filter(Boolean).pop() ?? '';
  if (heading.includes(',') && head[first].includes(',')) return;
  const isValue = (cell: string): boolean => shapeOf(cell) === 'value';
  const spaced = head.filter(line => SPACED_NUMBERS.test(line));
  const others = head.filter(line => !spaced.includes(line) && line.split(/[,;\t]/).some(isValue));
  const mayGroup = /^\S+$/.test(readHeading(tidy(heading)).name) || spaced.some(line => / 0\d\d/.test(line));
  if (others.length >= spaced.length || (mayGroup && spaced.every(isValue))) return;
  throw new Fault('fileFaults.spaces', { row: first + 1, text: excerpt(head[first]) });
}

export function findDelimiter(head: readonly string[]): string {
  const stated = /^"?sep=([,;\t|])/i.exec(head[0] ?? '')?.[1];
  const lines = head.filter(line => /[^\s,;]/.test(line));
  // A spreadsheet that saves such a file again keeps the line, whatever separator it writes.
  if (stated && lines.slice(1).some(line => line.includes(stated))) return stated;

  const step = Math.ceil(lines.length / SAMPLE_LINES);
  const sample = lines.filter((_line, index) => (lines.length - 1 - index) % step === 0);
  const tabs = score(sample, TAB);
  const semicolons = score(sample, ';');
  const commas = score(sample, ',');
  if (commas > Math.max(tabs, semicolons)) return isOneColumn(lines) ? TAB : ',';
  if (semicolons > tabs) return ';';
  return tabs > 0 ? TAB : ([TAB, ';'].find(delimiter => lines[0]?.includes(delimiter)) ?? ',');
}
