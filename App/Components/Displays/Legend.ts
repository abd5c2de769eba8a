import { palette, space } from '../../Theme';

import type { Pen, Ruler, Size } from './Canvas/Scene';
import type { Trace } from './Graph/GraphModel';

type Key = Pick<Trace, 'label' | 'group' | 'color' | 'marks'>;

interface Entry {
  label: string;
  /** A heading has none. */
  keys: readonly Key[];
}

export interface Legend {
  height: number;
  draw(pen: Pen): void;
}

const MOST_KEYS = 4;
/** More than any legend has room for. */
const MOST_GROUPS_KEYED = 60;

function entriesOf(traces: readonly Key[]): Entry[] {
  const groups = [...new Set(traces.map(trace => trace.group))];
  const membersOf = (group?: string): Key[] => traces.filter(trace => trace.group === group);
  const named = new Set<string>();
  /** A group names the members that no group before it has, and shows only the colours of the rest. */
  function entriesFor(group: string | undefined, members: readonly Key[]): Entry[] {
    const unnamed = members.filter(trace => !named.has(trace.label));
    unnamed.forEach(trace => named.add(trace.label));
    return [
      { label: group ?? '', keys: members.filter(trace => !unnamed.includes(trace)).slice(0, MOST_KEYS) },
      ...unnamed.map(trace => ({ label: trace.label, keys: [trace] })),
    ];
  }
  return groups
    .flatMap((group, index) => entriesFor(group, index <= MOST_GROUPS_KEYED ? membersOf(group) : []))
    .filter(entry => entry.label);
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

/** As many entries as fit in a few rows at the top, then a count of the rest. */
export function legendOf(ruler: Ruler, traces: readonly Key[], display: Size, size: number): Legend {
  const box = {
    x: space.m,
    y: space.xs,
    width: display.width - space.l,
    height: Math.min(display.height / 5, size * 4.8),
  };
  const entries = entriesOf(traces);
  const steps: ((pen: Pen) => unknown)[] = [];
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
    const width = keyWidth + ruler.measure(label, look).width;
    const reserved = row === lastRow && index < entries.length - 1 ? countWidth : 0;
    if (left > 0 && left + width + reserved > box.width) {
      if (row === lastRow) {
        const [x, y] = [box.x + left, box.y + (row + 0.5) * rowHeight];
        steps.push(pen => pen.text(`+${entries.length - index}`, x, y, { size, color: palette.muted }));
        break;
      }
      row++;
      left = 0;
    }
    const [x, y] = [box.x + left, box.y + (row + 0.5) * rowHeight];
    if (keys.length > 0) steps.push(pen => drawKeys(pen, keys, x, y, size));
    steps.push(pen => pen.text(label, x + keyWidth, y, look));
    left += width + size;
  }
  return { height: entries.length > 0 ? (row + 1) * rowHeight : 0, draw: pen => steps.forEach(step => step(pen)) };
}
