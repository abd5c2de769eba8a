import { palette, space } from '../../../Theme';

import { clamp } from '../../../Models/Clamp';
import { DIGIT_WIDTH, drawRule, drawUprightAxis, fittedTitle, gutterFor, uprightTicks } from '../Axes';
import type { Box, Pen, Size } from '../Canvas/Scene';
import { toPixel } from '../Graph/Scale';
import { textSizeIn, type Look } from '../Look';
import { captionOf, cellsFor, readingText, scaleOf, type Reading } from './Reading';

const BAR_SHARE = 0.62;

/** Bars that share a unit, on one axis. */
function drawPanel(pen: Pen, cell: Box, bars: readonly Reading[], look: Look): void {
  const textSize = textSizeIn(cell, look);
  const [first] = bars;
  const name = bars.every(bar => bar.name === first.name) ? first.name : '';
  const top = Math.round(cell.y + textSize * 1.4);
  const height = Math.max(1, Math.round(cell.height - textSize * 5));
  const scale = { ...scaleOf(first), from: top + height, to: top };
  const ticks = uprightTicks(scale, height, textSize, look.numbers);
  const gutter = gutterFor(ticks, textSize);
  const plot = { x: cell.x + gutter, y: top, width: Math.max(1, cell.width - gutter - textSize), height };
  const title = fittedTitle(pen, { name, unit: first.unit }, height, textSize);
  drawUprightAxis(pen, { scale, ticks, title, side: 'left', keys: [] }, plot, cell.x, textSize);

  const levelOf = (value: number): number => clamp(toPixel(scale, value), scale.to, scale.from);
  const base = levelOf(0);
  const slot = plot.width / bars.length;
  const width = Math.min(slot * BAR_SHARE, height / 2);
  const figureSize = Math.floor(Math.min(textSize * 1.5, slot / (6 * DIGIT_WIDTH)));
  const labelEvery = Math.ceil((textSize * 3) / slot);

  bars.forEach((bar, index) => {
    const x = plot.x + slot * (index + 0.5);
    const tip = Number.isNaN(bar.value) ? base : levelOf(bar.value);
    const box = { x: x - width / 2, y: Math.min(tip, base), width, height: Math.abs(tip - base) };
    // The bar is drawn past its base and cut there, so that only its tip is rounded.
    const overshot = { ...box, y: tip > base ? base - space.s : tip, height: box.height + space.s };
    pen.clipped(box, () => pen.rect(overshot, bar.color, Math.min(space.xs, width / 4)));

    const figureY = Math.max(cell.y + figureSize * 0.5, box.y - figureSize * 0.75);
    if (figureSize >= 10)
      pen.text(
        readingText(bar, look.numbers),
        x,
        figureY,
        { size: figureSize, color: palette.ink, bold: true },
        'center',
      );
    if (index % labelEvery !== 0) return;
    const label = name ? bar.source : captionOf(bar);
    const size = Math.round(clamp((slot * labelEvery) / 6.4, Math.min(11, textSize), textSize));
    const labelLook = {
      size,
      color: palette.muted,
      maxWidth: Math.floor(slot * labelEvery - 2),
      lines: 2,
      centred: true,
    };
    pen.text(label, x, scale.from + space.xs + pen.measure(label, labelLook).height / 2, labelLook, 'center');
  });
  drawRule(pen, { ...plot, y: base, height: 0 }, palette.outline);
}

export function drawBars(pen: Pen, size: Size, readings: readonly Reading[], look: Look): void {
  const units = [...new Set(readings.map(reading => reading.unit))];
  cellsFor(units.length, size, 1).forEach((cell, index) => {
    drawPanel(
      pen,
      cell,
      readings.filter(reading => reading.unit === units[index]),
      look,
    );
  });
}
