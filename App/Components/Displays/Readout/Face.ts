import { around } from '../../../Models/Box';
import type { NumberText } from '../../../Signal/NumberText';
import type { Box, Pen, Point, Ruler, Size, TextLook } from '../Canvas/Scene';
import type { Look } from '../Look';
import { readingText, type Reading } from './Reading';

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
  look: TextLook,
  startOf: (width: number, shown: Reading) => Point,
): Mover {
  const placed = (shown: Reading): Box & { text: string } => {
    const text = readingText(shown, numbers);
    const { width, height } = ruler.measure(text, look);
    const { x, y } = startOf(width, shown);
    return { text, x, y: y - height / 2, width, height };
  };
  const now = placed(reading);
  return {
    reading,
    draw: pen => pen.text(now.text, now.x, now.y + now.height / 2, look),
    sweptSince: before => around(placed(before), now),
  };
}
