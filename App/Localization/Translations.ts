import type { Language } from '../Models/Language';

/** Each language but English is loaded only when it is chosen. */
export const TRANSLATIONS: Partial<Record<Language, () => Promise<{ default: object }>>> = {
  de: () => import('./de.json'),
  ru: () => import('./ru.json'),
  'zh-Hans': () => import('./zh-Hans.json'),
};
