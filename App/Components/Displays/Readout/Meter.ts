import { palette } from '../../../Theme';

import { polar2Canvas, toRad } from 'react-native-redash';

import { clamp } from '../../../Models/Clamp';
import { ticksOf } from '../../../Signal/Ticks';
import { labelledTicks } from '../Axes';
import type { Box, Pen, Point, Size } from '../Canvas/Scene';
import { toPixel } from '../Graph/Scale';
import { textSizeIn, type Look } from '../Look';
import { drawCaption, drawFigure } from './Digits';
import { cellsFor, restOf, scaleOf, type Reading } from './Reading';

/** Degrees clockwise from three o'clock. */
const SWEEP = { from: 160, to: 380 };
/** A dial with its figure is this many radii high. */
const FACE_RADII = 1.78;

function drawMeter(pen: Pen, cell: Box, reading: Reading, textSize: number, { numbers }: Look): void {
  const captionSize = Math.round(Math.max(textSize, Math.min(cell.width, cell.height) / 20));
  const captionHeight = captionSize * 1.6;
  const radius = Math.max(10, Math.min(cell.width * 0.43, (cell.height * 0.94 - captionHeight) / FACE_RADII));
  const top = cell.y + (cell.height - radius * FACE_RADII - captionHeight) / 2;
  const hub = { x: cell.x + cell.width / 2, y: top + radius * 1.04 };
  const scale = { ...scaleOf(reading), ...SWEEP };
  const angleOf = (value: number): number => clamp(toPixel(scale, value), SWEEP.from, SWEEP.to);
  const at = (degrees: number, reach: number): Point =>
    polar2Canvas({ theta: -toRad(degrees), radius: radius * reach }, hub);
  const spoke = (value: number, inner: number, color: string, width: number): void => {
    const [from, to] = [at(angleOf(value), inner), at(angleOf(value), 0.92)];
    pen.line(from.x, from.y, to.x, to.y, { color, width: Math.max(1, Math.round(width)) });
  };

  const rim = Math.round(radius * 0.07);
  pen.arc(hub, radius, SWEEP.from, SWEEP.to - SWEEP.from, { color: palette.hairline, width: rim });

  const ticks = labelledTicks(scale, clamp(radius / 16, 4, 10), numbers);
  const labelLook = { size: Math.round(Math.max(11, radius * 0.095)), color: palette.muted };
  for (const value of ticksOf(scale, (5 * (scale.max - scale.min)) / (ticks[1].value - ticks[0].value)).values) {
    spoke(value, 0.88, palette.pale, radius / 160);
  }
  for (const { value, label } of ticks) {
    spoke(value, 0.83, palette.ink, radius / 80);
    const { width, height } = pen.measure(label, labelLook);
    const edge = at(angleOf(value), 0.8);
    const inward = toRad(angleOf(value));
    pen.text(
      label,
      edge.x - (Math.cos(inward) * width) / 2,
      edge.y - (Math.sin(inward) * height) / 2,
      labelLook,
      'center',
    );
  }

  if (!Number.isNaN(reading.value)) {
    const [rest, angle] = [angleOf(restOf(reading)), angleOf(reading.value)];
    pen.arc(hub, radius, rest, angle - rest, { color: reading.color, width: rim });
    const needle = [at(angle - 0.4, 0.88), at(angle + 0.4, 0.88), at(angle + 168, 0.14), at(angle - 168, 0.14)];
    const pinned = reading.range && (reading.value < scale.min || reading.value > scale.max);
    pen.polygon(
      needle.flatMap(({ x, y }) => [x, y]),
      pinned ? palette.danger : palette.ink,
    );
  }
  pen.circle(hub.x, hub.y, radius * 0.07, palette.ink);
  pen.circle(hub.x, hub.y, radius * 0.028, palette.page);

  drawFigure(
    pen,
    reading,
    { x: hub.x, y: hub.y + radius * 0.56 },
    { width: radius * 1.6, height: radius * 0.28 },
    numbers,
  );
  drawCaption(pen, reading, { x: hub.x, y: top + radius * FACE_RADII + captionHeight / 2 }, cell.width, captionSize);
}

export function drawMeters(pen: Pen, size: Size, readings: readonly Reading[], look: Look): void {
  cellsFor(readings.length, size, 1.1).forEach((cell, index) =>
    drawMeter(pen, cell, readings[index], textSizeIn(cell, look), look),
  );
}
