import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { datesIn, type Dates } from '../Localization/Dates';

export function useDates(): Dates {
  const { language } = useTranslation().i18n;
  return useMemo(() => datesIn(language), [language]);
}
