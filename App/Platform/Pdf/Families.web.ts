import { Font } from '@react-pdf/renderer';

import { Fault } from '../../Models/Fault';
import type { FontFace, FontsPort } from '../Fonts/FontsPort';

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
