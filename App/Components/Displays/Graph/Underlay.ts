import type { Layer, Pen } from '../Canvas/Scene';
import type { Trace } from './GraphModel';
import { lengthOf } from './Outline';
import { stretched, type TracePainter, type TraceView } from './TracePainter';
import type { Viewport } from './Viewport';

function lookOf(trace: Trace): string {
  return `${trace.color} ${trace.marks} ${lengthOf(trace)} ${trace.x.revision} ${trace.y.revision}`;
}

/**
 * Keeps finished traces as pixels, where drawing them all again would take longer than a frame.
 * They are drawn a few at a time, and until then the last image is stretched to the view.
 */
class Underlay {
  private drawn: { painter: TracePainter; look: string }[] = [];
  private drawnFor: TraceView | null = null;
  private shown: { view: TraceView; count: number } | null = null;
  private lastViewKey = '';

  constructor(
    private readonly layer: Layer,
    readonly viewport: Viewport,
  ) {}

  /** Takes the traces from back to front, and returns whether all are up to date. */
  draw(pen: Pen, traces: readonly Trace[], view: TraceView, deadline: number): boolean {
    const target = this.targetFor(traces, view);
    const before = this.drawn.length;
    for (const trace of traces.slice(before)) {
      const painter = this.viewport.painterOf(trace);
      if (!painter.isCurrent(trace, target)) painter.outline(trace, target);
      if (!painter.isCurrent(trace, target)) break;
      painter.drawOnLayer(this.layer, trace, target);
      this.drawn.push({ painter, look: lookOf(trace) });
      if (Date.now() >= deadline) break;
    }

    const count = this.drawn.length;
    if (count > before && count >= Math.min(traces.length, this.shown?.count ?? 0)) {
      this.layer.publish();
      this.shown = { view: target, count };
    }
    if (this.shown) stretched(pen, this.shown.view, view, () => this.layer.show(pen));
    return count === traces.length && target.key === view.key;
  }

  /** The view to draw for. While it moves, an image is finished before the next is begun, or none ever would be. */
  private targetFor(traces: readonly Trace[], view: TraceView): TraceView {
    const { drawn, drawnFor, viewport } = this;
    const moving = view.key !== this.lastViewKey;
    this.lastViewKey = view.key;
    const intact =
      drawn.length <= traces.length &&
      drawn.every(({ painter, look }, at) => painter === viewport.painterOf(traces[at]) && look === lookOf(traces[at]));
    if (drawnFor && intact && (drawnFor.key === view.key || (moving && drawn.length < traces.length))) return drawnFor;
    this.layer.wipe();
    this.drawn = [];
    return (this.drawnFor = view);
  }
}

const underlays = new WeakMap<Layer, Underlay>();

export function underlayOn(layer: Layer, viewport: Viewport): Underlay {
  const known = underlays.get(layer);
  const underlay = known?.viewport === viewport ? known : new Underlay(layer, viewport);
  underlays.set(layer, underlay);
  return underlay;
}
