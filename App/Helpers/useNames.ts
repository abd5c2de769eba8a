import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { namesIn, type Names } from '../Localization/Names';

export function useNames(): Names {
  const { t } = useTranslation();
  return useMemo(() => namesIn(t), [t]);
}
