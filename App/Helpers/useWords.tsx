import type { TFunction } from 'i18next';
import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { translator } from '../Localization';

interface Words {
  t: TFunction;
  language: string;
}

type Translate = (key: string, values?: object) => string;

const WordsContext = createContext<Words>(translator);

/** A text with no values in it is looked up once. */
function remembering(translate: Translate): Translate {
  const texts: Record<string, string> = {};
  return (key, values) => (values ? translate(key, values) : (texts[key] ??= translate(key)));
}

/** Follows the language for the whole app, since react-i18next's hook is too slow to mount in every row and button. */
export function WordsProvider({ children }: { children: ReactNode }): ReactElement {
  const { t, i18n } = useTranslation(undefined, { i18n: translator });
  const { language } = i18n;
  const words = useMemo(() => ({ t: remembering(t as Translate) as TFunction, language }), [t, language]);
  return <WordsContext value={words}>{children}</WordsContext>;
}

export function useWords(): Words {
  return useContext(WordsContext);
}
