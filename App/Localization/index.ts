import { createInstance } from 'i18next';

import type { Language } from '../Models/Language';
import en from './en.json';
import { TRANSLATIONS } from './Translations';

export const translator = createInstance();

void translator.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  nsSeparator: false,
  // Text is escaped where it enters a page or file, not here.
  interpolation: { escapeValue: false },
});

export async function showLanguage(language: Language): Promise<void> {
  if (language !== 'en' && !translator.hasResourceBundle(language, 'translation')) {
    translator.addResourceBundle(language, 'translation', (await TRANSLATIONS[language]()).default);
  }
  await translator.changeLanguage(language);
}
