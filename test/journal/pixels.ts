import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

const NAMES: Record<string, string> = { '100': 'red', '010': 'green', '001': 'blue', '111': 'white' };

export function pixelsOf(bytes: Uint8Array) {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  const size = { width: image?.width() ?? 0, height: image?.height() ?? 0 };
  const format = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return { ...size, pixels: new Uint8Array(image?.readPixels(0, 0, format) ?? []) };
}

/** A picture's size, and the colours of its quarters in reading order. */
export function quartersOf(bytes: Uint8Array) {
  const { width, height, pixels } = pixelsOf(bytes);
  const colours = [1, 3].flatMap(row =>
    [1, 3].map(column => {
      const at = 4 * (((row * height) >> 2) * width + ((column * width) >> 2));
      return NAMES[[0, 1, 2].map(channel => Number(pixels[at + channel] > 127)).join('')];
    }),
  );
  return `${width}×${height} ${colours.join(' ')}`;
}
