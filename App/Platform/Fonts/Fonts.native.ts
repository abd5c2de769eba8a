import { Image } from 'react-native';

import bold from '../../Assets/Fonts/NotoSans-Bold.ttf';
import regular from '../../Assets/Fonts/NotoSans-Regular.ttf';
import type { FontsPort } from './FontsPort';

/** Metro imports a font as an asset's number, although its declared type is Vite's address. */
function addressOf(asset: unknown): string {
  return Image.resolveAssetSource(asset as number).uri;
}

/** Android and iOS have fonts for every other script, and Skia's paragraphs fall back on them. */
export const fonts: FontsPort = {
  systemFallback: true,
  facesFor: () => [{ family: 'Noto Sans', regular: addressOf(regular), bold: addressOf(bold) }],
};
