import { Emitter } from '../../../Models/Emitter';
import { same } from '../../../Models/Same';
import type { Extent, Samples } from '../../../Signal/Samples';
import { isDrawable } from '../../../Signal/Ticks';
import type { Point } from '../Canvas/Scene';
import { Glide } from '../Glide';
import type { Trace } from './GraphModel';
import { isSameScale, toValue, type Scale } from './Scale';
import { TracePainter } from './TracePainter';

export interface Scales {
  x: Scale;
  y: readonly Scale[];
}

/** The x-axis, or an index into the y-axes. */
export type AxisKey = 'x' | number;

/** What the user has zoomed and panned to. An axis that they have not moved fits the data. */
export class Viewport {
  version = 0;

  private readonly chosen = new Map<AxisKey, Extent>();
  private readonly glides = new Map<AxisKey, Glide>();
  private readonly painters = new WeakMap<Samples, WeakMap<Samples, TracePainter>>();
  private readonly changes = new Emitter<void>();

  constructor(private scales: Scales | null = null) {}

  readonly subscribe = this.changes.listen;

  /** The axes as they were last drawn. */
  readonly shown = (): Scales | null => this.scales;

  readonly isMoved = (): boolean => this.chosen.size > 0;

  /** A trace's outline belongs to a view of it, and outlives the scenes that a new model or markup makes. */
  painterOf(trace: Trace): TracePainter {
    const byX = this.painters.get(trace.y) ?? new WeakMap<Samples, TracePainter>();
    const painter = byX.get(trace.x) ?? new TracePainter(trace);
    this.painters.set(trace.y, byX.set(trace.x, painter));
    return painter;
  }

  isGliding(): boolean {
    return [...this.glides.values()].some(glide => glide.moving);
  }

  rangeOf(axis: AxisKey, automatic: () => Extent, atOnce: boolean): Extent {
    const glide = this.glides.get(axis) ?? new Glide();
    this.glides.set(axis, glide);
    const chosen = this.chosen.get(axis);
    return glide.toward(chosen ?? automatic(), atOnce || chosen !== undefined);
  }

  drawnWith(scales: Scales): void {
    const last = this.scales;
    if (last && isSameScale(scales.x, last.x) && (scales.y === last.y || same(scales.y, last.y))) return;
    this.scales = scales;
    this.changes.emit();
  }

  /** The axes that a gesture moves: the one whose labels it is on, or else all those of its lane. */
  axesAt(point: Point): AxisKey[] {
    if (!this.scales) return [];
    const { x, y } = this.scales;
    if (point.y > y[y.length - 1].from) return ['x'];
    const foot = y.find(scale => point.y <= scale.from)?.from;
    const lane = y.flatMap((scale, axis) => (scale.from === foot ? axis : []));
    if (point.x < x.from) return lane.slice(0, 1);
    return point.x > x.to && lane.length > 1 ? lane.slice(1) : ['x', ...lane];
  }

  zoom(axes: readonly AxisKey[], factor: number, about: Point): void {
    this.move(axes, (pixel, axis) => {
      const centre = axis === 'x' ? about.x : about.y;
      return centre + (pixel - centre) / factor;
    });
  }

  pan(axes: readonly AxisKey[], by: Point): void {
    this.move(axes, (pixel, axis) => pixel - (axis === 'x' ? by.x : by.y));
  }

  reset(): void {
    this.chosen.clear();
    this.changed();
  }

  private move(axes: readonly AxisKey[], newEnd: (pixel: number, axis: AxisKey) => number): void {
    if (!this.scales) return;
    for (const axis of axes) {
      const scale = { ...(axis === 'x' ? this.scales.x : this.scales.y[axis]), ...this.chosen.get(axis) };
      const range = { min: toValue(scale, newEnd(scale.from, axis)), max: toValue(scale, newEnd(scale.to, axis)) };
      if (isDrawable(range)) this.chosen.set(axis, range);
    }
    this.changed();
  }

  private changed(): void {
    this.version++;
    this.changes.emit();
  }
}
