import {
  FontWeight,
  Skia,
  TextAlign,
  TextDirection,
  type SkParagraph,
  type SkParagraphBuilder,
  type SkTypeface,
} from '@shopify/react-native-skia';

import { runsRightToLeft, withUprightFigures } from '../../../Models/Bidi';
import { Fault } from '../../../Models/Fault';
import { readsRightToLeft } from '../../../Models/Language';
import type { FontFace, FontsPort } from '../../../Platform/Fonts/FontsPort';
import { Numerals } from './Numerals';
import type { ShapedText, TextLook } from './Scene';

interface LaidOut extends ShapedText {
  paragraph: SkParagraph;
}

const MOST_KEPT = 500;
const UNBOUNDED_WIDTH = 100_000;
const RETRY_AFTER_MS = 5000;
const PLAIN_ASCII = /^[ -~]*$/;

async function typefaceAt(address: string): Promise<SkTypeface> {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(address));
  if (!typeface) throw new Error(`No font at ${address}`);
  return typeface;
}

/** Shapes text in any script, loading each script's font when it is first needed. */
export class Lettering {
  /** Changes when a font arrives or fails, so that what was drawn without it can be drawn again. */
  version = 0;

  private readonly provider = Skia.TypefaceFontProvider.Make();
  private readonly typefaces = new Map<string, Record<'regular' | 'bold', SkTypeface>>();
  private readonly numerals: Record<string, Numerals | undefined> = {};
  private readonly loads = new Map<string, Promise<void>>();
  private readonly preparing = new Set<Promise<void>>();
  // In browsers each new builder leaks a font collection, so they are reused.
  private readonly builders = new Map<string, SkParagraphBuilder>();
  private recent = new Map<string, LaidOut>();
  private older = new Map<string, LaidOut>();

  constructor(
    private readonly fonts: FontsPort,
    private readonly language: string,
  ) {}

  async prepare(text: string): Promise<void> {
    const faces = this.fonts.facesFor(text, this.language);
    await Promise.all(faces.filter(face => !face.reserve).map(face => this.load(face)));
    if (this.drawable(text, faces) !== text) await Promise.all(faces.map(face => this.load(face)));
  }

  /** Waits for the fonts that `shape` has asked for. */
  async settled(): Promise<void> {
    await Promise.all(this.preparing);
  }

  /** Paint the result at once: it is disposed of here. Null until the first font has arrived. */
  shape(text: string, look: TextLook): ShapedText | null {
    if (look.numeric) {
      const numerals = (this.numerals[`${look.size}|${look.bold}`] ??= this.numeralsFor(look));
      return numerals?.set(text, look.color) ?? null;
    }
    const key = `${look.size}|${look.color}|${look.bold}|${look.maxWidth}|${look.lines}|${look.centred}|${text}`;
    const known = this.recent.get(key);
    if (known) return known;

    const shaped = this.older.get(key) ?? this.layOut(text, look);
    if (!shaped) return null;
    this.older.delete(key);
    if (this.recent.size >= MOST_KEPT) this.age();
    this.recent.set(key, shaped);
    return shaped;
  }

  private numeralsFor({ size, bold }: TextLook): Numerals | undefined {
    const weights = this.typefaces.get(this.fonts.facesFor('', this.language)[0].family);
    return weights && new Numerals(bold ? weights.bold : weights.regular, size);
  }

  private age(): void {
    this.older.forEach(({ paragraph }) => paragraph.dispose());
    this.older = this.recent;
    this.recent = new Map();
  }

  private startOver(): void {
    this.age();
    this.age();
    this.version++;
  }

  private load(face: FontFace): Promise<void> {
    const load = this.loads.get(face.family) ?? this.register(face);
    this.loads.set(face.family, load);
    return load;
  }

  private async register({ family, regular, bold }: FontFace): Promise<void> {
    try {
      const weights = await Promise.all([...new Set([regular, bold])].map(typefaceAt));
      weights.forEach(typeface => this.provider.registerFont(typeface, family));
      this.typefaces.set(family, { regular: weights[0], bold: weights[weights.length - 1] });
    } catch {
      setTimeout(() => {
        this.loads.delete(family);
        this.startOver();
      }, RETRY_AFTER_MS);
      throw new Fault('displays.fontUnavailable');
    } finally {
      this.startOver();
    }
  }

  /** Leaves out the characters that would be drawn as empty boxes. */
  private drawable(text: string, faces: readonly FontFace[]): string {
    if (this.fonts.systemFallback || PLAIN_ASCII.test(text)) return text;
    const typefaces = faces.flatMap(face => this.typefaces.get(face.family)?.regular ?? []);
    const hasGlyph = (character: string): boolean =>
      character === '\n' || typefaces.some(typeface => typeface.getGlyphIDs(character, 1)[0] > 0);
    return [...text].filter(hasGlyph).join('');
  }

  private builderFor({ lines = 1, centred = false }: TextLook, rightToLeft: boolean): SkParagraphBuilder {
    const key = `${lines}|${centred}|${rightToLeft}`;
    const textDirection = rightToLeft ? TextDirection.RTL : TextDirection.LTR;
    const style = {
      maxLines: lines,
      ellipsis: '…',
      textAlign: centred ? TextAlign.Center : TextAlign.Left,
      textDirection,
    };
    const builder = this.builders.get(key) ?? Skia.ParagraphBuilder.Make(style, this.provider);
    this.builders.set(key, builder);
    builder.reset();
    return builder;
  }

  private layOut(text: string, look: TextLook): LaidOut | null {
    const faces = this.fonts.facesFor(text, this.language);
    const fontFamilies = faces.map(face => face.family).filter(family => this.typefaces.has(family));
    if (fontFamilies.length < faces.length) {
      const preparing = this.prepare(text);
      const forget = (): boolean => this.preparing.delete(preparing);
      this.preparing.add(preparing);
      preparing.then(forget, forget);
    }
    if (fontFamilies.length === 0) return null;

    const mirrored = readsRightToLeft(this.language);
    const builder = this.builderFor(look, runsRightToLeft(text, mirrored));
    const fontStyle = { weight: look.bold ? FontWeight.Bold : FontWeight.Normal };
    builder.pushStyle({
      color: Skia.Color(look.color),
      fontSize: look.size,
      fontFamilies,
      fontStyle,
      locale: this.language,
    });
    builder.addText(withUprightFigures(this.drawable(text, faces), mirrored));
    const paragraph = builder.build();
    paragraph.layout(Math.max(1, look.maxWidth ?? UNBOUNDED_WIDTH));
    const width = Math.max(0, paragraph.getLongestLine());
    return {
      paragraph,
      paint: (canvas, x, y) => paragraph.paint(canvas, x, y),
      indent: look.centred ? (paragraph.getMaxWidth() - width) / 2 : 0,
      width,
      height: paragraph.getHeight(),
    };
  }
}

const letterings = new WeakMap<FontsPort, Map<string, Lettering>>();

export function letteringFor(fonts: FontsPort, language: string): Lettering {
  const byLanguage = letterings.get(fonts) ?? new Map<string, Lettering>();
  const lettering = byLanguage.get(language) ?? new Lettering(fonts, language);
  letterings.set(fonts, byLanguage.set(language, lettering));
  return lettering;
}
