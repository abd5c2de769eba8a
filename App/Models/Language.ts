export type DecimalMark = '.' | ',';

/** Each language's own name and usual decimal mark. */
export const LANGUAGES = {
  en: ['English', '.'],
  ar: ['العربية', '.'],
  'zh-Hans': ['简体中文', '.'],
  'zh-Hant': ['繁體中文', '.'],
  cs: ['Čeština', ','],
  da: ['Dansk', ','],
  nl: ['Nederlands', ','],
  fi: ['Suomi', ','],
  fr: ['Français', ','],
  de: ['Deutsch', ','],
  el: ['Ελληνικά', ','],
  he: ['עברית', '.'],
  hu: ['Magyar', ','],
  id: ['Bahasa Indonesia', ','],
  it: ['Italiano', ','],
  ja: ['日本語', '.'],
  kk: ['Қазақша', ','],
  ko: ['한국어', '.'],
  nb: ['Norsk', ','],
  pl: ['Polski', ','],
  pt: ['Português', ','],
  ro: ['Română', ','],
  ru: ['Русский', ','],
  es: ['Español', ','],
  sv: ['Svenska', ','],
  th: ['ไทย', '.'],
  tr: ['Türkçe', ','],
  vi: ['Tiếng Việt', ','],
} as const satisfies Record<string, readonly [name: string, mark: DecimalMark]>;

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export interface DeviceLocale {
  /** BCP 47 tags, the preferred one first. */
  tags: string[];
  decimalMark: DecimalMark;
}

const OTHER_CODES = new Map<string, Language>([
  ['no', 'nb'],
  ['nn', 'nb'],
  ['iw', 'he'],
  ['in', 'id'],
]);

function languageOfTag(tag: string): Language | undefined {
  const [code] = tag.toLowerCase().split('-');
  if (code === 'zh') return /^zh-(hant|tw|hk|mo)/i.test(tag) ? 'zh-Hant' : 'zh-Hans';
  return OTHER_CODES.get(code) ?? LANGUAGE_CODES.find(language => language === code);
}

export function languageOfDevice({ tags }: DeviceLocale): Language {
  return tags.map(languageOfTag).find(language => language !== undefined) ?? 'en';
}

/** The device knows the region (Mexico and Switzerland write a point), so it decides for its own language. */
export function decimalMarkFor(language: Language, device: DeviceLocale): DecimalMark {
  return language === languageOfDevice(device) ? device.decimalMark : LANGUAGES[language][1];
}

export function readsRightToLeft(language: string): boolean {
  return language === 'ar' || language === 'he';
}
