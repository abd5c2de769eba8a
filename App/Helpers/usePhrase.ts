import { useCallback } from 'react';

import type { Phrase } from '../Models/Fault';
import { useNumbers } from './useNumbers';
import { useWords } from './useWords';

/** Translates a phrase that a saga or service made, with its fractions in the user's decimal mark. */
export function usePhrase(): (phrase: Phrase) => string {
  const { t } = useWords();
  const numbers = useNumbers();
  return useCallback(
    ({ key, values = {} }) => {
      const shown = Object.entries(values).map(([name, value]) => [
        name,
        typeof value === 'number' && !Number.isInteger(value) ? numbers.format(value, { digits: 7 }) : value,
      ]);
      return t(key, Object.fromEntries(shown) as Record<string, string | number>);
    },
    [t, numbers],
  );
}
