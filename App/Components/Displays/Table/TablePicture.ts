import { palette, space } from '../../../Theme';

import { drawRule } from '../Axes';
import type { Pen, Point } from '../Canvas/Scene';
import type { TableMetrics, TableWindow } from './TableModel';

function endOf(column: number, shown: TableWindow, { columnWidth }: TableMetrics): number {
  return (shown.firstColumn + column + 1) * columnWidth;
}

/** `corner` is where the first column meets the head. */
export function drawRows(pen: Pen, width: number, shown: TableWindow, metrics: TableMetrics, corner: Point): void {
  const { textSize, rowHeight } = metrics;
  const looks = shown.columns.map(({ color }) => ({
    size: textSize,
    color: color ? palette.ink : palette.muted,
    numeric: true,
  }));
  shown.rows.forEach((cells, row) => {
    const foot = corner.y - shown.slide + (row + 1) * rowHeight;
    drawRule(pen, { x: 0, y: foot - 1, width, height: 0 }, palette.hairline);
    cells.forEach((cell, column) => {
      const end = corner.x + endOf(column, shown, metrics);
      pen.text(cell, end - space.s, foot - rowHeight / 2, looks[column], 'right');
    });
  });
}

/** Draws the part of a table that is in view, for a snapshot. `left` is how far it has scrolled sideways. */
export function drawTable(pen: Pen, width: number, shown: TableWindow, metrics: TableMetrics, left: number): void {
  const { textSize, headHeight, columnWidth } = metrics;
  drawRows(pen, width, shown, metrics, { x: -left, y: headHeight });
  pen.rect({ x: 0, y: 0, width, height: headHeight }, palette.wash);
  const sourceLook = { size: Math.round(textSize * 0.87), color: palette.muted, maxWidth: columnWidth - space.m };
  const titleLook = { ...sourceLook, color: palette.ink, bold: true, lines: 2 };
  shown.columns.forEach(({ title, source, color = palette.pale }, column) => {
    const edge = endOf(column, shown, metrics) - left;
    const end = edge - space.s;
    const sourceHeight = source ? pen.measure(source, sourceLook).height : 0;
    const { height } = pen.text(title, end, (headHeight + sourceHeight) / 2 - 1, titleLook, 'right');
    pen.text(source, end, (headHeight - height) / 2 - 1, sourceLook, 'right');
    pen.rect({ x: edge - columnWidth, y: headHeight - 3, width: columnWidth, height: 3 }, color);
  });
}
