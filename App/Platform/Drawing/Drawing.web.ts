import type { SkRect, SkSize } from '@shopify/react-native-skia';
import type { CanvasKit } from 'canvaskit-wasm';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import type { DeskListener, DrawingPort, SoftwareScreen } from './DrawingPort';
import { Raster } from './Raster.web';

const PIXELS_PER_WHEEL_LINE = 32;
const EMULATED = /swiftshader|llvmpipe|softpipe|basic render/i;

let loading: Promise<void> | undefined;
let softwareKit: CanvasKit | null = null;

/** False too where the browser emulates WebGL on the processor, which takes twice the work of Skia's own rasteriser. */
function hasFastWebGl(): boolean {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('webgl2') ?? canvas.getContext('webgl');
  if (!context) return false;
  const details = context.getExtension('WEBGL_debug_renderer_info');
  const renderer = String(context.getParameter(details?.UNMASKED_RENDERER_WEBGL ?? context.RENDERER));
  context.getExtension('WEBGL_lose_context')?.loseContext();
  return !EMULATED.test(renderer);
}

async function loadCanvasKit(): Promise<void> {
  // Skia's own loader remembers a failed download for good, so Retry could never work through it.
  const { default: startCanvasKit } = await import('canvaskit-wasm/bin/full/canvaskit');
  const kit = await startCanvasKit({ locateFile: () => wasmUrl });
  if (!hasFastWebGl()) softwareKit = kit;
  Object.assign(globalThis, { CanvasKit: kit });
}

function softwareScreenIn(view: unknown, opaque: boolean): SoftwareScreen | null {
  const kit = softwareKit;
  if (!kit || !(view instanceof HTMLElement)) return null;
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { alpha: !opaque });
  let raster: Raster | undefined;
  let image: ImageData | undefined;

  const show = ({ x, y, width, height }: SkRect): void => {
    if (!raster) return;
    // A view of CanvasKit's memory is emptied when that memory grows.
    if (!image?.data.length) image = new ImageData(raster.bytes(), raster.bounds.width);
    context?.putImageData(image, 0, 0, x, y, width, height);
    // An opaque canvas is black until it is drawn on.
    if (!canvas.parentNode) view.append(canvas);
  };
  canvas.addEventListener('contextrestored', () => raster && show(raster.bounds));

  return {
    show,
    draw(picture, size, density, retouch) {
      const [width, height] = [size.width, size.height].map(length => Math.max(1, Math.round(length * density)));
      if (raster?.bounds.width !== width || raster.bounds.height !== height) {
        const resized = new Raster(kit, width, height, opaque);
        raster?.dispose();
        raster = resized;
        image = undefined;
        Object.assign(canvas, { width, height });
        // Stretched to a view of fractional size, it would blur.
        Object.assign(canvas.style, {
          position: 'absolute',
          width: `${width / density}px`,
          height: `${height / density}px`,
        });
      }
      if (!opaque && !retouch) raster.bytes().fill(0);
      return raster.draw(picture, density, retouch);
    },
    close() {
      canvas.remove();
      raster?.dispose();
      raster = undefined;
    },
  };
}

async function pngOf(rgba: Uint8Array, { width, height }: SkSize): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(width, height);
  const pixels = new Uint8ClampedArray(rgba.buffer as ArrayBuffer, rgba.byteOffset, rgba.length);
  canvas.getContext('2d', { alpha: false })?.putImageData(new ImageData(pixels, width), 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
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
  inSoftware: () => softwareKit !== null,
  softwareScreenIn,
  pngOf,
  watchDesk,
};
