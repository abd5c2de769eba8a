import { emsOf, longestWordEms } from '../../../Helpers/TextWidth';
import { clamp } from '../../../Models/Clamp';
import type { NumberStyle, NumberText } from '../../../Signal/NumberText';
import type { Samples } from '../../../Signal/Samples';
import type { Size } from '../Canvas/Scene';
import { textSizeIn, type Look } from '../Look';

export interface TableColumn {
  title: string;
  /** The run's name, where the table holds more than one. */
  source: string;
  /** Time has no colour, and starts a run's columns. */
  color?: string;
  values: Samples;
  /** Asked each time, since the decimal places may follow the largest value so far. */
  style(): NumberStyle;
  /** It is being recorded, so the table follows its end. */
  growing?: boolean;
}

export interface TableMetrics {
  textSize: number;
  rowHeight: number;
  headHeight: number;
  bodyHeight: number;
  columnWidth: number;
}

/** The part of a table that is in view. */
export interface TableWindow {
  firstRow: number;
  firstColumn: number;
  /** How far the first row has slid under the head. */
  slide: number;
  columns: readonly TableColumn[];
  rows: string[][];
}

export const RAIL_WIDTH = 20;

export function rowCountOf(columns: readonly TableColumn[]): number {
  return columns.reduce((most, column) => Math.max(most, column.values.length), 0);
}

/** How far down the columns can be scrolled. */
export function scrollReachOf(columns: readonly TableColumn[], { rowHeight, bodyHeight }: TableMetrics): number {
  return Math.max(0, rowCountOf(columns) * rowHeight - bodyHeight);
}

/** The first row below a view that starts at `top`. */
export function rowBelow(top: number, { rowHeight, bodyHeight }: TableMetrics): number {
  return Math.ceil((top + bodyHeight) / rowHeight);
}

/** Changes when the rows before `endRow` do. */
export function stampOf(columns: readonly TableColumn[], endRow = Infinity): string {
  return columns.map(({ values }) => `${Math.min(endRow, values.length)} ${values.revision}`).join();
}

export function metricsOf(columns: readonly TableColumn[], size: Size, look: Look): TableMetrics {
  const textSize = Math.max(Math.round(15 * look.fontScale), textSizeIn(size, look));
  const headHeight = Math.round(textSize * (columns.some(column => column.source) ? 4.6 : 3.4));
  // A title has two lines, which seldom break evenly.
  const titleEms = columns.map(({ title }) => Math.max(longestWordEms([title]), emsOf(title) * 0.65));
  const leastEms = clamp(Math.max(...titleEms), 7, 13);
  return {
    textSize,
    headHeight,
    rowHeight: Math.round(textSize * 2.1),
    bodyHeight: Math.max(1, size.height - headHeight),
    columnWidth: Math.max(
      Math.round(textSize * leastEms),
      Math.floor((size.width - RAIL_WIDTH) / (columns.length || 1)),
    ),
  };
}

function cellsOf({ values, style }: TableColumn, from: number, to: number, numbers: NumberText): string[] {
  const written = style();
  const cells = from < values.length ? values.read(from, Math.min(to, values.length)) : [];
  return Array.from(cells, value => numbers.format(value, written));
}

/** It takes in `spare` more columns on each side. */
export function windowOf(
  all: readonly TableColumn[],
  view: { left: number; top: number; width: number },
  metrics: TableMetrics,
  numbers: NumberText,
  spare = 0,
): TableWindow {
  const { rowHeight, columnWidth } = metrics;
  const firstRow = Math.floor(view.top / rowHeight);
  const endRow = Math.min(rowCountOf(all), rowBelow(view.top, metrics));
  const firstColumn = Math.max(0, Math.floor(view.left / columnWidth) - spare);
  const columns = all.slice(firstColumn, Math.ceil((view.left + view.width) / columnWidth) + spare);
  const cells = columns.map(column => cellsOf(column, firstRow, endRow, numbers));
  const rows = Array.from({ length: endRow - firstRow }, (_, row) => cells.map(column => column[row] ?? ''));
  return { firstRow, firstColumn, slide: Math.round(view.top - firstRow * rowHeight), columns, rows };
}

export function lastRowOf(shown: TableWindow): TableWindow {
  return { ...shown, firstRow: shown.firstRow + shown.rows.length - 1, rows: shown.rows.slice(-1) };
}
