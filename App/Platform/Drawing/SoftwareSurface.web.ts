import type { CanvasKit, GrDirectContext, Surface } from 'canvaskit-wasm';

/** False too where the browser would emulate WebGL on the processor, which is slower than Skia's own rasteriser. */
export function hasFastWebGl(): boolean {
  const canvas = document.createElement('canvas');
  const wanted: WebGLContextAttributes = { failIfMajorPerformanceCaveat: true };
  const context = (canvas.getContext('webgl2', wanted) ??
    canvas.getContext('webgl', wanted)) as WebGLRenderingContext | null;
  context?.getExtension('WEBGL_lose_context')?.loseContext();
  return context !== null;
}

/** Skia's view only calls `delete`, but a software surface frees its pixels in `dispose`, which calls `delete`. */
function freePixelsOnDelete(surface: Surface): Surface {
  const deleteHandle = surface.delete.bind(surface);
  surface.delete = (): void => {
    surface.delete = deleteHandle;
    surface.dispose();
  };
  return surface;
}

/** Skia's view asks for a WebGL context and then a surface on it. This answers with a software surface. */
export function drawInSoftware(kit: CanvasKit): void {
  const canvasOfHandle = new Map<number, HTMLCanvasElement>();
  const canvasOfContext = new WeakMap<GrDirectContext, HTMLCanvasElement>();
  let lastHandle = 0;

  kit.GetWebGLContext = (canvas): number => {
    canvasOfHandle.set(++lastHandle, canvas as HTMLCanvasElement);
    return lastHandle;
  };
  kit.deleteContext = (handle): void => void canvasOfHandle.delete(handle);
  kit.MakeWebGLContext = (handle): GrDirectContext | null => {
    const canvas = canvasOfHandle.get(handle);
    if (!canvas) return null;
    const context = { releaseResourcesAndAbandonContext: (): void => undefined, delete: (): void => undefined };
    canvasOfContext.set(context as GrDirectContext, canvas);
    return context as GrDirectContext;
  };
  kit.MakeOnScreenGLSurface = (context): Surface | null => {
    const canvas = canvasOfContext.get(context);
    const surface = canvas && kit.MakeSWCanvasSurface(canvas);
    return surface ? freePixelsOnDelete(surface) : null;
  };
}
