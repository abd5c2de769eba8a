import { palette, space } from '../../Theme';

import { clamp } from '../../Models/Clamp';
import type { NumberText } from '../../Signal/NumberText';
import type { Extent } from '../../Signal/Samples';
import { ticksOf } from '../../Signal/Ticks';
import type { Box, Pen, TextLook } from './Canvas/Scene';
import { toPixel, type Scale } from './Graph/Scale';

export interface Tick {
  value: number;
  label: string;
}

export interface UprightAxis {
  scale: Scale;
  ticks: readonly Tick[];
  title: string;
  side: 'left' | 'right';
  /** The colours of its traces, shown where there is more than one axis to choose from. */
  keys: readonly string[];
}

/** The width of a digit in Noto Sans, in ems. */
export const DIGIT_WIDTH = 0.572;
const GRID_COLOUR = '#E9EEED';

export function titleOf({ name, unit }: { name: string; unit: string }): string {
  return unit && name && unit !== name ? `${name} (${unit})` : name || unit;
}

export function labelledTicks(range: Extent, mostSteps: number, numbers: NumberText): Tick[] {
  const { values, style } = ticksOf(range, mostSteps);
  // One tick alone gives no sense of scale.
  if (values.length < 2 && mostSteps < 5) return labelledTicks(range, mostSteps + 1, numbers);
  return values.map(value => ({ value, label: numbers.format(value, style) }));
}

export function widestLabel(ticks: readonly Tick[], textSize: number): number {
  return Math.max(2, ...ticks.map(tick => tick.label.length)) * textSize * DIGIT_WIDTH;
}

export function uprightTicks(range: Extent, height: number, textSize: number, numbers: NumberText): Tick[] {
  return labelledTicks(range, clamp(height / (textSize * 2.6), 2, 12), numbers);
}

export function levelTicks(range: Extent, width: number, textSize: number, numbers: NumberText): Tick[] {
  const densest = labelledTicks(range, clamp(width / (textSize * 3.4), 2, 16), numbers);
  return labelledTicks(range, clamp(width / (widestLabel(densest, textSize) + textSize * 2), 2, 16), numbers);
}

/** The room beside a plot for an axis's title and labels. */
export function gutterFor(ticks: readonly Tick[], textSize: number): number {
  return Math.round(space.xs + textSize * 1.7 + Math.max(widestLabel(ticks, textSize), textSize * 1.7) + space.xs);
}

export function tickLook(size: number): TextLook {
  return { size, color: palette.muted, numeric: true };
}

export function titleLook(textSize: number, room: number): TextLook {
  return { size: textSize, color: palette.ink, bold: true, maxWidth: Math.floor(room) };
}

export function ruleWidth({ density }: Pen): number {
  return Math.max(1, Math.floor(density)) / density;
}

export function drawRule(pen: Pen, box: Box, color = GRID_COLOUR): void {
  const thin = ruleWidth(pen);
  pen.rect({ x: pen.snap(box.x), y: pen.snap(box.y), width: box.width || thin, height: box.height || thin }, color);
}

/** Draws an axis beside its lane. The left one also rules the lane. `outer` is the display's edge on that side. */
export function drawUprightAxis(pen: Pen, axis: UprightAxis, lane: Box, outer: number, textSize: number): void {
  const left = axis.side === 'left';
  const edge = left ? lane.x : lane.x + lane.width;
  const look = tickLook(textSize);
  for (const { value, label } of axis.ticks) {
    const y = toPixel(axis.scale, value);
    if (left) drawRule(pen, { ...lane, y, height: 0 }, value === 0 ? palette.pale : GRID_COLOUR);
    else drawRule(pen, { x: edge, y, width: space.xs, height: 0 }, palette.outline);
    pen.text(label, edge + (left ? -6 : 7), y, look, left ? 'right' : 'left');
  }
  drawRule(pen, { ...lane, x: edge, width: 0 }, palette.outline);

  const x = outer + (left ? 1 : -1) * (space.xs + textSize * 0.7);
  const y = Math.round(lane.y + lane.height / 2);
  const keyWidth = textSize * 0.85;
  const keysWidth = axis.keys.length * keyWidth;
  const title = titleLook(textSize, lane.height + textSize - keysWidth);
  const start = x - (pen.measure(axis.title, title).width + keysWidth) / 2;
  pen.canvas.save();
  pen.canvas.rotate(-90, Math.round(x), y);
  axis.keys.forEach((color, index) => pen.circle(start + (index + 0.35) * keyWidth, y, textSize * 0.3, color));
  pen.text(axis.title, start + keysWidth, y, title);
  pen.canvas.restore();
}

/** An axis's title, cut down to its unit where the name would push the unit out of sight. */
export function fittedTitle(pen: Pen, axis: { name: string; unit: string }, room: number, textSize: number): string {
  const whole = titleOf(axis);
  const { width } = pen.measure(whole, { ...titleLook(textSize, room), maxWidth: undefined });
  if (width <= room || !axis.unit) return whole;
  const letters = [...axis.name];
  const kept = Math.floor(([...whole].length * room) / width) - axis.unit.length - 5;
  return kept < 3 ? axis.unit : titleOf({ ...axis, name: `${letters.slice(0, kept).join('').trimEnd()}…` });
}
