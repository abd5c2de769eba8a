import { clamp } from '../../../Models/Clamp';
import type { WheelTurn } from '../../../Platform/Drawing/DrawingPort';
import type { Viewport } from './Viewport';

const KEY_ZOOM = 1.5;
const KEY_PAN_SHARE = 0.1;
const ZOOM_PER_WHEEL_PIXEL = 0.002;
/** A trackpad reports a pinch in far smaller steps than a wheel's notch. */
const ZOOM_PER_PINCH_PIXEL = 0.01;

/** Arrows pan, + and − zoom x, Page Up and Page Down zoom y, and 0 or Home fits the data. */
export function pressKey(viewport: Viewport, key: string): boolean {
  const scales = viewport.shown();
  if (!scales) return false;
  const { x, y } = scales;
  const panX = (sign: number): void => viewport.pan(['x'], { x: sign * (x.to - x.from) * KEY_PAN_SHARE, y: 0 });
  const panY = (sign: number): void =>
    viewport.pan([...y.keys()], { x: 0, y: sign * (y[0].from - y[0].to) * KEY_PAN_SHARE });
  const zoomX = (factor: number): void => viewport.zoom(['x'], factor, { x: (x.from + x.to) / 2, y: 0 });
  const zoomY = (factor: number): void =>
    y.forEach(({ from, to }, axis) => viewport.zoom([axis], factor, { x: 0, y: (from + to) / 2 }));

  const action = new Map([
    ['ArrowLeft', () => panX(1)],
    ['ArrowRight', () => panX(-1)],
    ['ArrowUp', () => panY(1)],
    ['ArrowDown', () => panY(-1)],
    ['+', () => zoomX(KEY_ZOOM)],
    ['=', () => zoomX(KEY_ZOOM)],
    ['-', () => zoomX(1 / KEY_ZOOM)],
    ['PageUp', () => zoomY(KEY_ZOOM)],
    ['PageDown', () => zoomY(1 / KEY_ZOOM)],
    ['0', () => viewport.reset()],
    ['Home', () => viewport.reset()],
  ]).get(key);
  action?.();
  return action !== undefined;
}

/** Zooms about the pointer, or pans on a sideways turn. On a time graph it leaves y to fit what comes into view. */
export function turnWheel(viewport: Viewport, turn: WheelTurn, againstTime: boolean): void {
  if (Math.abs(turn.deltaX) > Math.abs(turn.deltaY)) return viewport.pan(['x'], { x: -turn.deltaX, y: 0 });
  const axes = viewport.axesAt(turn);
  const factor = Math.exp(clamp(-turn.deltaY * (turn.pinch ? ZOOM_PER_PINCH_PIXEL : ZOOM_PER_WHEEL_PIXEL), -0.7, 0.7));
  viewport.zoom(againstTime && !turn.pinch && axes.includes('x') ? ['x'] : axes, factor, turn);
}
