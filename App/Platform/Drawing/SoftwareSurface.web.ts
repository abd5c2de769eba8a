import type { CanvasKit, GrDirectContext, Surface } from 'canvaskit-wasm';

const EMULATED = /swiftshader|llvmpipe|softpipe|basic render/i;

/** False too where the browser emulates WebGL on the processor, which takes twice the work of Skia's own rasteriser. */
export function hasFastWebGl(): boolean {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('webgl2') ?? canvas.getContext('webgl');
  if (!context) return false;
  const details = context.getExtension('WEBGL_debug_renderer_info');
  const renderer = String(context.getParameter(details?.UNMASKED_RENDERER_WEBGL ?? context.RENDERER));
  context.getExtension('WEBGL_lose_context')?.loseContext();
  return !EMULATED.test(renderer);
}

/**
 * CanvasKit's own software surface is unpremultiplied, which takes Skia off its fast paths.
 * The two agree wherever a scene has painted its ground.
 */
function surfaceOn(kit: CanvasKit, canvas: HTMLCanvasElement): Surface | null {
  const { width, height } = canvas;
  const pixels = kit.Malloc(Uint8Array, width * height * 4);
  const format = {
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Premul,
    colorSpace: kit.ColorSpace.SRGB,
  };
  const surface = kit.MakeRasterDirectSurface({ width, height, ...format }, pixels, width * 4);
  if (!surface) {
    kit.Free(pixels);
    return null;
  }
  const deleteHandle = surface.delete.bind(surface);
  surface.delete = (): void => {
    deleteHandle();
    kit.Free(pixels);
  };
  surface.flush = (): void => {
    const { buffer, byteOffset, length } = pixels.toTypedArray();
    const image = new ImageData(new Uint8ClampedArray(buffer as ArrayBuffer, byteOffset, length), width, height);
    canvas.getContext('2d')?.putImageData(image, 0, 0);
  };
  return surface;
}

/** Skia's view asks for a WebGL context and then a surface on it. This answers with a software surface. */
export function drawInSoftware(kit: CanvasKit): void {
  const canvasOfHandle = new Map<number, HTMLCanvasElement>();
  const canvasOfContext = new WeakMap<GrDirectContext, HTMLCanvasElement>();
  let lastHandle = 0;

  kit.GetWebGLContext = (canvas): number => {
    const element = canvas as HTMLCanvasElement;
    // A canvas keeps the first kind of context that it is asked for, and the view goes on to ask for WebGL.
    element.getContext('2d');
    canvasOfHandle.set(++lastHandle, element);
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
    return canvas ? surfaceOn(kit, canvas) : null;
  };
}
