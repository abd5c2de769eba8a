import type { FontFace } from './FontsPort';

type HanStyle = 'japanese' | 'korean' | 'traditional' | 'simplified';
export type Script = 'latin' | 'arabic' | 'hebrew' | 'thai' | 'maths' | HanStyle;

const RANGES: readonly (readonly [Script, RegExp])[] = [
  ['arabic', /[\u0600-\u06ff\u0750-\u077f\ufb50-\ufdff\ufe70-\ufefc]/],
  ['hebrew', /[\u0590-\u05ff\ufb1d-\ufb4f]/],
  ['thai', /[\u0e00-\u0e7f]/],
  // Arrows, operators and shapes, less the minus sign, which Noto Sans has.
  ['maths', /[\u2190-\u2211\u2213-\u23ff\u25a0-\u2bff\u{1d400}-\u{1d7ff}]/u],
  ['korean', /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7af]/],
];
const KANA = /[\u3040-\u30ff\uff66-\uff9f]/;
const HAN_OR_WIDE = /[\u2460-\u24ff\u2e80-\u312f\u3190-\u9fff\uf900-\ufaff\uff00-\uffef]/;

/** One Han character is drawn differently in each country. */
function hanStyle(text: string, language: string): HanStyle {
  if (language.startsWith('ja') || KANA.test(text)) return 'japanese';
  if (language.startsWith('ko')) return 'korean';
  return /^zh-(hant|tw|hk|mo)/i.test(language) ? 'traditional' : 'simplified';
}

export function chooseFaces(faces: Record<Script, FontFace>, text: string, language: string): FontFace[] {
  const scripts = new Set<Script>(['latin']);
  for (const [script, range] of RANGES) if (range.test(text)) scripts.add(script);
  const hasHan = HAN_OR_WIDE.test(text);
  if (hasHan) scripts.add(hanStyle(text, language));

  const chosen = [...scripts].map(script => faces[script]);
  // Only the Simplified Chinese face has all the common Han characters.
  return hasHan && !scripts.has('simplified') ? [...chosen, { ...faces.simplified, reserve: true }] : chosen;
}
