import { useMemo } from 'react';

import { useWords } from './useWords';

import { namesIn, type Names } from '../Localization/Names';

export function useNames(): Names {
  const { t } = useWords();
  return useMemo(() => namesIn(t), [t]);
}
