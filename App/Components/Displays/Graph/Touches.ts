import type { Point } from '../Canvas/Scene';
import type { AxisKey, Viewport } from './Viewport';

/** An axis keeps fitting the data until a drag has gone this far along it. */
const DRAG_SLACK = 24;
/** Fingers within about 27° of an axis pinch that axis alone. */
const ALONG_AXIS = 2;

/** Turns drags and pinches into moves of a viewport. */
export class Touches {
  private under: AxisKey[] = [];
  private dragged = { x: false, y: false };
  private pinched = { x: true, y: true };

  constructor(private readonly viewport: Viewport) {}

  fingersDown([first, second]: readonly Point[]): void {
    if (!first) return;
    this.dragged = { x: false, y: false };
    this.under = this.viewport.axesAt(second ? { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 } : first);
    if (!second) return;
    const [across, down] = [Math.abs(first.x - second.x), Math.abs(first.y - second.y)];
    const alone = this.under.length === 1;
    this.pinched = { x: alone || down < across * ALONG_AXIS, y: alone || across < down * ALONG_AXIS };
  }

  drag(change: Point, total: Point): void {
    const [across, down] = [Math.abs(total.x), Math.abs(total.y)];
    this.dragged.x ||= across > Math.min(down, DRAG_SLACK);
    this.dragged.y ||= down > Math.min(across, DRAG_SLACK);
    this.viewport.pan(this.along(this.dragged), change);
  }

  pinch(factor: number, about: Point): void {
    this.viewport.zoom(this.along(this.pinched), factor, about);
  }

  private along(directions: { x: boolean; y: boolean }): AxisKey[] {
    return this.under.filter(axis => (axis === 'x' ? directions.x : directions.y));
  }
}
