import { palette, space } from '../../../Theme';

import { grown } from '../../../Models/Box';
import { clamp } from '../../../Models/Clamp';
import { DIGIT_WIDTH, drawRule, drawUprightAxis, fittedTitle, gutterFor, uprightTicks } from '../Axes';
import type { Box, Pen, Ruler, Size } from '../Canvas/Scene';
import { toPixel } from '../Graph/Scale';
import { legendOf } from '../Legend';
import { textSizeIn, type Look } from '../Look';
import { movingText, type Face, type Mover } from './Face';
import { cellsFor, restOf, scaleOf, shownValue, type Reading } from './Reading';

const BAR_SHARE = 0.62;
/** In ems. Bars with less room than this leave their names to a legend. */
const ROOM_FOR_A_NAME = 6.2;

/** Writes each label once, under the neighbouring bars that share it. */
function drawLabels(pen: Pen, labels: readonly string[], plot: Box, textSize: number): void {
  const slot = plot.width / labels.length;
  const starts = labels.flatMap((label, index) => (label === labels[index - 1] ? [] : index));
  const every = Math.ceil((textSize * 3 * starts.length) / plot.width);
  starts.forEach((start, group) => {
    const width = ((starts[group + 1] ?? labels.length) - start) * slot;
    const left = plot.x + start * slot;
    if (group > 0 && starts.length < labels.length) drawRule(pen, { ...plot, x: left, width: 0 }, palette.hairline);
    if (group % every !== 0) return;
    const size = Math.round(clamp((width * every) / 6.4, Math.min(11, textSize), textSize));
    const look = { size, color: palette.muted, maxWidth: Math.floor(width * every - 2), lines: 2, centred: true };
    const y = plot.y + plot.height + space.xs + pen.measure(labels[start], look).height / 2;
    pen.text(labels[start], left + width / 2, y, look, 'center');
  });
}

/** `foot` is where the bar stands, and has no height. */
function movingBar(reading: Reading, foot: Box, tipOf: (shown: Reading) => number): Mover {
  const tip = tipOf(reading);
  const upTo = (level: number): Box => ({ ...foot, y: Math.min(tip, level), height: Math.abs(tip - level) });
  const box = upTo(foot.y);
  // The bar is drawn past its base and cut there, so that only its tip is rounded.
  const overshot = { ...box, y: tip > foot.y ? foot.y - space.s : tip, height: box.height + space.s };
  const rounding = Math.min(space.xs, foot.width / 4);
  return {
    reading,
    draw: pen => pen.clipped(box, () => pen.rect(overshot, reading.color, rounding)),
    sweptSince: before => grown(upTo(tipOf(before)), rounding),
  };
}

/** Bars that share a unit, on one axis. */
function panelFace(
  ruler: Ruler,
  cell: Box,
  bars: readonly Reading[],
  textSize: number,
  { numbers }: Look,
  labelOf: (bar: Reading) => string,
): Face {
  const [first] = bars;
  const name = bars.every(bar => bar.name === first.name) ? first.name : '';
  const top = Math.round(cell.y + textSize * 1.6);
  const height = Math.max(1, Math.round(cell.height - textSize * 4.8));
  const scale = { ...scaleOf(first), from: top + height, to: top };
  const ticks = uprightTicks(scale, height, textSize, numbers);
  const gutter = gutterFor(ticks, textSize);
  const plot = { x: cell.x + gutter, y: top, width: Math.max(1, cell.width - gutter - textSize), height };

  const levelOf = (value: number): number => clamp(toPixel(scale, value), scale.to, scale.from);
  const tipOf = (bar: Reading): number => levelOf(shownValue(bar));
  const base = levelOf(restOf(first));
  const slot = plot.width / bars.length;
  const width = Math.min(slot * BAR_SHARE, height / 2);
  const figure = {
    size: Math.floor(Math.min(textSize * 1.4, slot / (5.5 * DIGIT_WIDTH))),
    color: palette.ink,
    bold: true,
  };

  return {
    drawStill(pen) {
      const title = fittedTitle(pen, { name, unit: first.unit }, height, textSize);
      drawUprightAxis(pen, { scale, ticks, title, side: 'left', keys: [] }, plot, cell.x, textSize);
      drawRule(pen, { ...plot, y: base, height: 0 }, palette.outline);
      drawLabels(pen, bars.map(labelOf), plot, textSize);
    },
    movers: bars.flatMap((reading, index) => {
      const x = plot.x + slot * (index + 0.5);
      const bar = movingBar(reading, { x: x - width / 2, y: base, width, height: 0 }, tipOf);
      if (figure.size < 10) return bar;
      const text = movingText(ruler, reading, numbers, figure, (length, shown) => ({
        x: x - length / 2,
        y: Math.min(tipOf(shown), base) - figure.size * 0.7,
      }));
      return [bar, text];
    }),
  };
}

export function barFaces(ruler: Ruler, size: Size, readings: readonly Reading[], look: Look): Face[] {
  const textSize = textSizeIn(size, look);
  const units = [...new Set(readings.map(reading => reading.unit))];
  const keys = [
    ...new Map(readings.map(({ name, color }) => [name, { label: name, color, marks: 'points' as const }])).values(),
  ];
  const oneSource = readings.every(reading => reading.source === readings[0].source);
  const namedBelow =
    oneSource && keys.length > 1 && size.width / (readings.length * units.length) >= textSize * ROOM_FOR_A_NAME;
  const legend = legendOf(ruler, namedBelow || keys.length === units.length ? [] : keys, size, textSize);
  const top = legend.height;
  const panels = cellsFor(units.length, { ...size, height: size.height - top }, 1).map((cell, index) => {
    const bars = readings.filter(reading => reading.unit === units[index]);
    return panelFace(ruler, { ...cell, y: cell.y + top }, bars, textSize, look, bar =>
      namedBelow ? bar.name : bar.source,
    );
  });
  return [{ drawStill: pen => legend.draw(pen), movers: [] }, ...panels];
}
