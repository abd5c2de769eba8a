import { palette } from '../../../Theme';

import { polar2Canvas, toRad } from 'react-native-redash';

import { around, grown } from '../../../Models/Box';
import { clamp } from '../../../Models/Clamp';
import type { NumberText } from '../../../Signal/NumberText';
import { ticksOf } from '../../../Signal/Ticks';
import { labelledTicks, tickLook } from '../Axes';
import type { Box, Pen, Point, Ruler, Size } from '../Canvas/Scene';
import { toPixel, type Scale } from '../Graph/Scale';
import { textSizeIn, type Look } from '../Look';
import { drawCaption, figureFace } from './Digits';
import type { Face } from './Face';
import { cellsFor, restOf, scaleOf, shownValue, type Reading } from './Reading';

/** Degrees clockwise from three o'clock. */
const SWEEP = { from: 160, to: 380 };
/** Where an arc reaches beyond the box round its ends. */
const QUARTERS = [180, 270, 360];
/** A dial with its figure is this many radii high. */
const FACE_RADII = 1.78;
/** In radii. */
const TAIL = 0.14;

interface Dial {
  hub: Point;
  radius: number;
  rim: number;
  scale: Scale;
}

function angleOf({ scale }: Dial, value: number): number {
  return clamp(toPixel(scale, value), SWEEP.from, SWEEP.to);
}

function at({ hub, radius }: Dial, degrees: number, reach: number): Point {
  return polar2Canvas({ theta: -toRad(degrees), radius: radius * reach }, hub);
}

function drawDial(pen: Pen, dial: Dial, numbers: NumberText): void {
  const { hub, radius, rim, scale } = dial;
  const spoke = (value: number, inner: number, color: string, width: number): void => {
    const [from, to] = [inner, 0.92].map(reach => at(dial, angleOf(dial, value), reach));
    pen.line(from.x, from.y, to.x, to.y, { color, width: Math.max(1, Math.round(width)) });
  };

  pen.arc(hub, radius, SWEEP.from, SWEEP.to - SWEEP.from, { color: palette.hairline, width: rim });

  const ticks = labelledTicks(scale, clamp(radius / 16, 4, 10), numbers);
  const labelLook = tickLook(Math.round(Math.max(11, radius * 0.095)));
  for (const value of ticksOf(scale, (5 * (scale.max - scale.min)) / (ticks[1].value - ticks[0].value)).values) {
    spoke(value, 0.88, palette.pale, radius / 160);
  }
  for (const { value, label } of ticks) {
    spoke(value, 0.83, palette.ink, radius / 80);
    const { width, height } = pen.measure(label, labelLook);
    const edge = at(dial, angleOf(dial, value), 0.8);
    const inward = toRad(angleOf(dial, value));
    pen.text(
      label,
      edge.x - (Math.cos(inward) * width) / 2,
      edge.y - (Math.sin(inward) * height) / 2,
      labelLook,
      'center',
    );
  }
}

function drawNeedle(pen: Pen, dial: Dial, reading: Reading): void {
  const { hub, radius, rim, scale } = dial;
  if (!Number.isNaN(reading.value)) {
    const [rest, angle] = [restOf(reading), reading.value].map(value => angleOf(dial, value));
    // Skia then skips the arc when only the figure below it is drawn again.
    pen.clipped(grown(sweepBetween(dial, SWEEP.from, SWEEP.to), 1), () =>
      pen.arc(hub, radius, rest, angle - rest, { color: reading.color, width: rim }),
    );
    const tip = [-0.4, 0.4].map(turn => at(dial, angle + turn, 0.88));
    const tail = [168, -168].map(turn => at(dial, angle + turn, TAIL));
    const pinned = reading.range && (reading.value < scale.min || reading.value > scale.max);
    pen.polygon(
      [...tip, ...tail].flatMap(({ x, y }) => [x, y]),
      pinned ? palette.danger : palette.ink,
    );
  }
  pen.circle(hub.x, hub.y, radius * 0.07, palette.ink);
  pen.circle(hub.x, hub.y, radius * 0.028, palette.page);
}

function sweepBetween(dial: Dial, ...ends: number[]): Box {
  const passed = QUARTERS.filter(angle => angle > Math.min(...ends) && angle < Math.max(...ends));
  const about = (point: Point, reach: number): Box => grown({ ...point, width: 0, height: 0 }, reach);
  return [...ends, ...passed]
    .map(angle => about(at(dial, angle, 1), dial.rim / 2))
    .reduce(around, about(dial.hub, dial.radius * TAIL));
}

function meterFace(ruler: Ruler, cell: Box, reading: Reading, look: Look): Face {
  const captionSize = Math.round(Math.max(textSizeIn(cell, look), Math.min(cell.width, cell.height) / 20));
  const captionHeight = captionSize * 1.6;
  const radius = Math.max(10, Math.min(cell.width * 0.43, (cell.height * 0.94 - captionHeight) / FACE_RADII));
  const top = cell.y + (cell.height - radius * FACE_RADII - captionHeight) / 2;
  const hub = { x: cell.x + cell.width / 2, y: top + radius * 1.04 };
  const dial = { hub, radius, rim: Math.round(radius * 0.07), scale: { ...scaleOf(reading), ...SWEEP } };
  const room = { width: radius * 1.6, height: radius * 0.28 };
  const figure = figureFace(ruler, reading, { x: hub.x, y: hub.y + radius * 0.56 }, room, look.numbers);
  return {
    drawStill(pen) {
      drawDial(pen, dial, look.numbers);
      figure.drawStill(pen);
      drawCaption(
        pen,
        reading,
        { x: hub.x, y: top + radius * FACE_RADII + captionHeight / 2 },
        cell.width,
        captionSize,
      );
    },
    movers: [
      {
        reading,
        draw: pen => drawNeedle(pen, dial, reading),
        sweptSince: before => sweepBetween(dial, ...[before, reading].map(shown => angleOf(dial, shownValue(shown)))),
      },
      ...figure.movers,
    ],
  };
}

export function meterFaces(ruler: Ruler, size: Size, readings: readonly Reading[], look: Look): Face[] {
  return cellsFor(readings.length, size, 1.1).map((cell, index) => meterFace(ruler, cell, readings[index], look));
}
