import { around } from '../../../Models/Box';
import type { NumberText } from '../../../Signal/NumberText';
import type { Box, Pen, Point, Ruler, Size, TextLook } from '../Canvas/Scene';
import type { Look } from '../Look';
import { readingText, type Reading } from './Reading';

/** In ems, from the middle of the line to the top of a digit and the tail of a comma. */
const INK = { above: 0.36, below: 0.55 };
const SAME_PLACE = 1e-6;

/** A part of a display that follows a value. */
export interface Mover {
  reading: Reading;
  draw(pen: Pen): void;
  /** Holds all that looked otherwise when the same face showed `before`. */
  sweptSince(before: Reading): Box;
}

/** What stays while the values change, and what moves over it. */
export interface Face {
  drawStill(pen: Pen): void;
  movers: Mover[];
}

export type FaceMaker = (ruler: Ruler, size: Size, readings: readonly Reading[], look: Look) => Face[];

/** A value as text. `startOf` gives the middle of its left edge. */
export function movingText(
  ruler: Ruler,
  reading: Reading,
  numbers: NumberText,
  figure: TextLook,
  startOf: (width: number, shown: Reading) => Point,
): Mover {
  const look = { ...figure, numeric: true };
  const placed = (shown: Reading): Box & { text: string; middle: number } => {
    const text = readingText(shown, numbers);
    const { width } = ruler.measure(text, look);
    const { x, y } = startOf(width, shown);
    return { text, middle: y, x, y: y - look.size * INK.above, width, height: look.size * (INK.above + INK.below) };
  };
  const now = placed(reading);
  return {
    reading,
    draw: pen => pen.text(now.text, now.x, now.middle, look),
    sweptSince(before) {
      const then = placed(before);
      const swept = around(then, now);
      if (Math.hypot(then.x - now.x, then.y - now.y) > SAME_PLACE) return swept;
      const changed = [...now.text].findIndex((character, index) => character !== then.text[index]);
      const kept = ruler.measure(changed < 0 ? now.text : now.text.slice(0, changed), look).width;
      return { ...swept, x: swept.x + kept, width: swept.width - kept };
    },
  };
}
