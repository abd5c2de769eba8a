import { palette, space } from '../../../Theme';

import { clamp } from '../../../Models/Clamp';
import { DIGIT_WIDTH, drawRule, drawUprightAxis, fittedTitle, gutterFor, uprightTicks } from '../Axes';
import type { Box, Pen, Size } from '../Canvas/Scene';
import { toPixel } from '../Graph/Scale';
import { legendOf } from '../Legend';
import { textSizeIn, type Look } from '../Look';
import { cellsFor, readingText, restOf, scaleOf, type Reading } from './Reading';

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

/** Bars that share a unit, on one axis. Returns the plot. */
function drawPanel(pen: Pen, cell: Box, bars: readonly Reading[], textSize: number, { numbers }: Look): Box {
  const [first] = bars;
  const name = bars.every(bar => bar.name === first.name) ? first.name : '';
  const top = Math.round(cell.y + textSize * 1.6);
  const height = Math.max(1, Math.round(cell.height - textSize * 4.8));
  const scale = { ...scaleOf(first), from: top + height, to: top };
  const ticks = uprightTicks(scale, height, textSize, numbers);
  const gutter = gutterFor(ticks, textSize);
  const plot = { x: cell.x + gutter, y: top, width: Math.max(1, cell.width - gutter - textSize), height };
  const title = fittedTitle(pen, { name, unit: first.unit }, height, textSize);
  drawUprightAxis(pen, { scale, ticks, title, side: 'left', keys: [] }, plot, cell.x, textSize);

  const levelOf = (value: number): number => clamp(toPixel(scale, value), scale.to, scale.from);
  const base = levelOf(restOf(first));
  const slot = plot.width / bars.length;
  const width = Math.min(slot * BAR_SHARE, height / 2);
  const figure = {
    size: Math.floor(Math.min(textSize * 1.4, slot / (5.5 * DIGIT_WIDTH))),
    color: palette.ink,
    bold: true,
  };

  bars.forEach((bar, index) => {
    const x = plot.x + slot * (index + 0.5);
    const tip = Number.isNaN(bar.value) ? base : levelOf(bar.value);
    const box = { x: x - width / 2, y: Math.min(tip, base), width, height: Math.abs(tip - base) };
    // The bar is drawn past its base and cut there, so that only its tip is rounded.
    const overshot = { ...box, y: tip > base ? base - space.s : tip, height: box.height + space.s };
    pen.clipped(box, () => pen.rect(overshot, bar.color, Math.min(space.xs, width / 4)));
    if (figure.size >= 10) pen.text(readingText(bar, numbers), x, box.y - figure.size * 0.7, figure, 'center');
  });
  drawRule(pen, { ...plot, y: base, height: 0 }, palette.outline);
  return plot;
}

export function drawBars(pen: Pen, size: Size, readings: readonly Reading[], look: Look): void {
  const textSize = textSizeIn(size, look);
  const units = [...new Set(readings.map(reading => reading.unit))];
  const keys = [
    ...new Map(readings.map(({ name, color }) => [name, { label: name, color, marks: 'points' as const }])).values(),
  ];
  const oneSource = readings.every(reading => reading.source === readings[0].source);
  const namedBelow =
    oneSource && keys.length > 1 && size.width / (readings.length * units.length) >= textSize * ROOM_FOR_A_NAME;
  const legend = legendOf(pen, namedBelow || keys.length === units.length ? [] : keys, size, textSize);
  const top = legend.height;
  legend.draw(pen);

  cellsFor(units.length, { ...size, height: size.height - top }, 1).forEach((cell, index) => {
    const bars = readings.filter(reading => reading.unit === units[index]);
    const plot = drawPanel(pen, { ...cell, y: cell.y + top }, bars, textSize, look);
    drawLabels(
      pen,
      bars.map(bar => (namedBelow ? bar.name : bar.source)),
      plot,
      textSize,
    );
  });
}
