import { palette, space } from '../../Theme';

import type { Box, Pen } from './Canvas/Scene';

export interface LegendEntry {
  label: string;
  color: string;
  marks: 'line' | 'points';
}

/** Draws as many entries as fit in the box, in rows, then a count of the rest. Returns the height used. */
export function drawLegend(pen: Pen, entries: readonly LegendEntry[], box: Box, textSize: number): number {
  if (entries.length === 0) return 0;
  const rowHeight = Math.round(textSize * 1.5);
  const keyWidth = textSize * 1.4;
  const countWidth = textSize * 2.6;
  const lastRow = Math.max(1, Math.floor(box.height / rowHeight)) - 1;
  const look = {
    size: textSize,
    color: palette.ink,
    maxWidth: Math.floor(box.width - keyWidth - countWidth - space.m),
  };
  let row = 0;
  let left = 0;

  for (const [index, { label, color, marks }] of entries.entries()) {
    const width = keyWidth + pen.measure(label, look).width;
    const reserved = row === lastRow && index < entries.length - 1 ? countWidth + textSize : 0;
    if (left > 0 && left + width + reserved > box.width) {
      if (row === lastRow) {
        pen.text(`+${entries.length - index}`, box.x + left, box.y + (row + 0.5) * rowHeight, {
          size: textSize,
          color: palette.muted,
        });
        break;
      }
      row++;
      left = 0;
    }
    const x = box.x + left;
    const y = box.y + (row + 0.5) * rowHeight;
    if (marks === 'points') pen.circle(x + textSize / 2, y, textSize / 3, color);
    else pen.rect({ x, y: y - textSize / 7, width: textSize, height: textSize / 3.5 }, color, textSize / 7);
    pen.text(label, x + keyWidth, y, look);
    left += width + textSize;
  }
  return (row + 1) * rowHeight;
}
