import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import type { DeskListener, DrawingPort } from './DrawingPort';
import { drawInSoftware, hasFastWebGl } from './SoftwareSurface.web';

const PIXELS_PER_WHEEL_LINE = 32;

let loading: Promise<void> | undefined;
let inSoftware = false;

async function loadCanvasKit(): Promise<void> {
  // Skia's own loader remembers a failed download for good, so Retry could never work through it.
  const { default: startCanvasKit } = await import('canvaskit-wasm/bin/full/canvaskit');
  const kit = await startCanvasKit({ locateFile: () => wasmUrl });
  inSoftware = !hasFastWebGl();
  if (inSoftware) drawInSoftware(kit);
  Object.assign(globalThis, { CanvasKit: kit });
}

function watchDesk(view: unknown, listener: DeskListener): () => void {
  if (!(view instanceof HTMLElement)) return () => undefined;
  const watching = new AbortController();
  const options = { passive: false, signal: watching.signal };

  const onWheel = (event: WheelEvent): void => {
    const { left, top } = view.getBoundingClientRect();
    const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_WHEEL_LINE;
    const used = listener.wheel({
      x: event.clientX - left,
      y: event.clientY - top,
      deltaX: event.deltaX * unit,
      deltaY: event.deltaY * unit,
      pinch: event.ctrlKey,
    });
    if (used) event.preventDefault();
  };
  const onKey = (event: KeyboardEvent): void => {
    if (event.target !== view || event.ctrlKey || event.metaKey || event.altKey) return;
    if (listener.key(event.key, event.shiftKey)) event.preventDefault();
  };

  view.addEventListener('wheel', onWheel, options);
  view.addEventListener('keydown', onKey, options);
  return () => watching.abort();
}

export const drawing: DrawingPort = {
  ready() {
    loading ??= loadCanvasKit().catch((error: unknown) => {
      loading = undefined;
      throw error;
    });
    return loading;
  },
  inSoftware: () => inSoftware,
  watchDesk,
};
