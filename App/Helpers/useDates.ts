import { useTranslation } from 'react-i18next';

import { datesIn, type Dates } from '../Localization/Dates';

// Making a formatter is slow, and every row of a list asks for one.
const made: Record<string, Dates> = {};

export function useDates(): Dates {
  const { language } = useTranslation().i18n;
  return (made[language] ??= datesIn(language));
}
