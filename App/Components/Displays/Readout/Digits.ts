import { palette, space } from '../../../Theme';

import { clamp } from '../../../Models/Clamp';
import type { NumberText } from '../../../Signal/NumberText';
import { DIGIT_WIDTH, drawRule } from '../Axes';
import type { Pen, Point, Ruler, Size } from '../Canvas/Scene';
import { textSizeIn, type Look } from '../Look';
import { movingText, type Face } from './Face';
import { captionOf, cellsFor, readingText, type Reading } from './Reading';

const FACE_ASPECT = 2.4;
const UNIT_SHARE = 0.36;

/** The most ems that a reading's figure has needed, so that it keeps its size and place as it changes. */
export function figureEms(reading: Reading, numbers: NumberText): number {
  const texts = [reading.value, reading.seen.min, reading.seen.max].map(value =>
    readingText({ ...reading, value }, numbers),
  );
  return (Math.max(4, ...texts.map(text => text.length)) - 0.5) * DIGIT_WIDTH;
}

/** A value and its unit about a centre, as large as fits `room`. */
export function figureFace(ruler: Ruler, reading: Reading, centre: Point, room: Size, numbers: NumberText): Face {
  const ems = figureEms(reading, numbers);
  const unitEms = reading.unit
    ? (ruler.measure(reading.unit, { size: 100, color: palette.muted }).width / 100 + 0.4) * UNIT_SHARE
    : 0;
  const size = Math.max(8, Math.floor(Math.min(room.height, room.width / (ems + unitEms))));
  const end = centre.x + ((ems - unitEms) * size) / 2;
  const unitSize = Math.max(Math.min(size, 12), Math.round(size * UNIT_SHARE));
  // Both stand on one baseline.
  const unitY = centre.y + (size - unitSize) * 0.39;
  const figure = { size, color: palette.ink, bold: true };
  return {
    drawStill: pen => pen.text(reading.unit, end + unitSize * 0.4, unitY, { size: unitSize, color: palette.muted }),
    movers: [movingText(ruler, reading, numbers, figure, width => ({ x: end - width, y: centre.y }))],
  };
}

export function drawCaption(pen: Pen, reading: Reading, centre: Point, width: number, size: number): void {
  const look = { size, color: palette.muted, maxWidth: Math.floor(width - size - space.s) };
  // Where both do not fit, the measurement's name matters more than the run's.
  const fits = pen.measure(captionOf(reading), { size, color: palette.muted }).width <= look.maxWidth;
  const caption = fits || !reading.name ? captionOf(reading) : reading.name;
  const left = centre.x - (pen.measure(caption, look).width + size) / 2;
  pen.circle(left + size * 0.3, centre.y, size * 0.3, reading.color);
  pen.text(caption, left + size, centre.y, look);
}

export function digitFaces(ruler: Ruler, size: Size, readings: readonly Reading[], look: Look): Face[] {
  return cellsFor(readings.length, size, FACE_ASPECT).map((cell, index, cells) => {
    const face = Math.min(cell.height, cell.width / FACE_ASPECT);
    const [x, y] = [cell.x + cell.width / 2, cell.y + cell.height / 2];
    const captionSize = Math.round(clamp(face / 9, Math.min(face / 4, textSizeIn(size, look) + 2), 56));
    const room = { width: cell.width * 0.88, height: face * 0.6 };
    const figure = figureFace(ruler, readings[index], { x, y: y + face * 0.1 }, room, look.numbers);
    return {
      movers: figure.movers,
      drawStill(pen) {
        drawCaption(pen, readings[index], { x, y: y - face * 0.3 }, cell.width, captionSize);
        figure.drawStill(pen);
        if (cells[index - 1]?.y === cell.y)
          drawRule(pen, { x: cell.x, y: cell.y + space.m, width: 0, height: cell.height - space.l }, palette.hairline);
        else if (index > 0)
          drawRule(pen, { x: space.m, y: cell.y, width: size.width - space.l, height: 0 }, palette.hairline);
      },
    };
  });
}
