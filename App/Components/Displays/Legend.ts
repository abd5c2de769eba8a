import { palette, space } from '../../Theme';

import type { Pen, Size } from './Canvas/Scene';
import type { Trace } from './Graph/GraphModel';

type Key = Pick<Trace, 'label' | 'group' | 'color' | 'marks'>;

interface Entry {
  label: string;
  /** A heading has none. */
  keys: readonly Key[];
}

const MOST_KEYS = 4;
/** More than any legend has room for. */
const MOST_GROUPS_KEYED = 60;

function entriesOf(traces: readonly Key[]): Entry[] {
  const [first, ...later] = new Set(traces.map(trace => trace.group));
  const membersOf = (group?: string): Key[] => traces.filter(trace => trace.group === group);
  return [
    { label: first ?? '', keys: [] },
    ...membersOf(first).map(trace => ({ label: trace.label, keys: [trace] })),
    ...later.map((group, index) => ({
      label: group ?? '',
      keys: index < MOST_GROUPS_KEYED ? membersOf(group).slice(0, MOST_KEYS) : [],
    })),
  ].filter(entry => entry.label);
}

function drawKeys(pen: Pen, keys: readonly Key[], x: number, y: number, size: number): void {
  const [{ marks, color }] = keys;
  if (keys.length === 1 && marks === 'points') return pen.circle(x + size / 2, y, size / 3, color);
  const height = keys.length === 1 ? size / 3.5 : size / 6;
  keys.forEach((key, index) => {
    const middle = y + ((index - (keys.length - 1) / 2) * size) / 4;
    pen.rect({ x, y: middle - height / 2, width: size, height }, key.color, height / 2);
  });
}

/** Draws as many entries as fit in a few rows at the top, then a count of the rest. Returns the height used. */
export function drawLegend(pen: Pen, traces: readonly Key[], display: Size, size: number): number {
  const box = {
    x: space.m,
    y: space.xs,
    width: display.width - space.l,
    height: Math.min(display.height / 5, size * 4.8),
  };
  const entries = entriesOf(traces);
  if (entries.length === 0) return 0;
  const rowHeight = Math.round(size * 1.45);
  const countWidth = size * 3;
  const lastRow = Math.max(1, Math.floor(box.height / rowHeight)) - 1;
  let row = 0;
  let left = 0;

  for (const [index, { label, keys }] of entries.entries()) {
    const keyWidth = keys.length > 0 ? size * 1.35 : 0;
    const look = {
      size,
      color: palette.ink,
      bold: keys.length === 0,
      maxWidth: Math.floor(box.width - keyWidth - countWidth),
    };
    const width = keyWidth + pen.measure(label, look).width;
    const reserved = row === lastRow && index < entries.length - 1 ? countWidth : 0;
    if (left > 0 && left + width + reserved > box.width) {
      if (row === lastRow) {
        pen.text(`+${entries.length - index}`, box.x + left, box.y + (row + 0.5) * rowHeight, {
          size,
          color: palette.muted,
        });
        break;
      }
      row++;
      left = 0;
    }
    const y = box.y + (row + 0.5) * rowHeight;
    if (keys.length > 0) drawKeys(pen, keys, box.x + left, y, size);
    pen.text(label, box.x + left + keyWidth, y, look);
    left += width + size;
  }
  return (row + 1) * rowHeight;
}
