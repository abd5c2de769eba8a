import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FontFace, FontsPort } from '../../App/Platform/Fonts/FontsPort';
import { chooseFaces } from '../../App/Platform/Fonts/Scripts';

const addresses = new Map<string, string>();

function addressOf(path: string) {
  const known = addresses.get(path);
  const address = known ?? `data:font/ttf;base64,${readFileSync(join(__dirname, '../..', path)).toString('base64')}`;
  addresses.set(path, address);
  return address;
}

function face(family: string, regular: string, bold = regular): FontFace {
  return {
    family,
    get regular() {
      return addressOf(regular);
    },
    get bold() {
      return addressOf(bold);
    },
  };
}

function noto(name: string) {
  const folder = `node_modules/@expo-google-fonts/noto-sans-${name.toLowerCase()}/400Regular`;
  return face(`Noto Sans ${name}`, `${folder}/NotoSans${name}_400Regular.ttf`);
}

const FACES = {
  latin: face('Noto Sans', 'App/Assets/Fonts/NotoSans-Regular.ttf', 'App/Assets/Fonts/NotoSans-Bold.ttf'),
  arabic: face('Noto Naskh Arabic', 'App/Assets/WebFonts/NotoNaskhArabic-Regular.ttf'),
  hebrew: noto('Hebrew'),
  thai: noto('Thai'),
  maths: noto('Math'),
  japanese: noto('JP'),
  korean: noto('KR'),
  traditional: noto('TC'),
  simplified: noto('SC'),
};

/** The browser's font files, read from disk. */
export function fakeFonts(): FontsPort {
  return { systemFallback: false, facesFor: (text, language) => chooseFaces(FACES, text, language) };
}
