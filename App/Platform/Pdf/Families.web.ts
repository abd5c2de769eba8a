import { Font } from '@react-pdf/renderer';

import { Fault } from '../../Models/Fault';
import type { FontFace, FontsPort } from '../Fonts/FontsPort';

const EMOJI_PIXELS = 96;

/** No font that ships has emoji, so the browser draws each one as a small picture. */
function emojiPicture(codePoints: string): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: EMOJI_PIXELS, height: EMOJI_PIXELS });
  const context = canvas.getContext('2d');
  if (context) {
    Object.assign(context, { font: `${EMOJI_PIXELS * 0.8}px sans-serif`, textAlign: 'center', textBaseline: 'middle' });
    const emoji = String.fromCodePoint(...codePoints.split('-').map(digits => parseInt(digits, 16)));
    context.fillText(emoji, EMOJI_PIXELS / 2, EMOJI_PIXELS * 0.55);
  }
  return canvas.toDataURL();
}

Font.registerEmojiSource({ builder: emojiPicture, withVariationSelectors: true });

async function download(address: string): Promise<string> {
  const response = await fetch(address).catch(() => null);
  if (!response?.ok) throw new Fault('journalExport.fontMissing');
  return URL.createObjectURL(await response.blob());
}

/** The typesetter remembers a failed download for good, so it is told only of files that have arrived. */
async function register({ family, regular, bold }: FontFace): Promise<void> {
  const [src, boldSrc = src] = await Promise.all([...new Set([regular, bold])].map(download));
  Font.register({ family, fonts: src === boldSrc ? [{ src }] : [{ src }, { src: boldSrc, fontWeight: 700 }] });
}

/** Loads the fonts that a text needs, and gives their families in the order to try them. */
export async function familiesFor(text: string, language: string, fonts: FontsPort): Promise<string[]> {
  const families: string[] = [];
  let undrawn = [...new Set(text.replace(/\s/g, ''))].map(character => character.codePointAt(0) ?? 0);
  for (const face of fonts.facesFor(text, language)) {
    if (face.reserve && undrawn.length === 0) continue;
    const descriptor = { fontFamily: face.family };
    if (!Font.getRegisteredFontFamilies().includes(face.family)) await register(face);
    await Font.load(descriptor);
    undrawn = undrawn.filter(codePoint => !Font.getFont(descriptor).data?.hasGlyphForCodePoint(codePoint));
    families.push(face.family);
  }
  return families;
}
