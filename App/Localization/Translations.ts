import type { Language } from '../Models/Language';

/** Each language but English is loaded only when it is chosen. */
export const TRANSLATIONS: Partial<Record<Language, () => Promise<{ default: object }>>> = {
  ar: () => import('./ar.json'),
  cs: () => import('./cs.json'),
  da: () => import('./da.json'),
  de: () => import('./de.json'),
  es: () => import('./es.json'),
  fi: () => import('./fi.json'),
  fr: () => import('./fr.json'),
  he: () => import('./he.json'),
  id: () => import('./id.json'),
  it: () => import('./it.json'),
  ja: () => import('./ja.json'),
  kk: () => import('./kk.json'),
  ko: () => import('./ko.json'),
  nb: () => import('./nb.json'),
  pl: () => import('./pl.json'),
  ru: () => import('./ru.json'),
  sv: () => import('./sv.json'),
  th: () => import('./th.json'),
  vi: () => import('./vi.json'),
  'zh-Hans': () => import('./zh-Hans.json'),
  'zh-Hant': () => import('./zh-Hant.json'),
};
