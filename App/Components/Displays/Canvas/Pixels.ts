import { AlphaType, ColorType, type SkSurface } from '@shopify/react-native-skia';

/** In RGBA, as a browser's codecs take them. */
export function pixelsOf(surface: SkSurface): Uint8Array {
  const size = { width: surface.width(), height: surface.height() };
  const layout = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return surface.getCanvas().readPixels(0, 0, layout) as Uint8Array;
}
