import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { useMirrored } from '../Helpers/useMirrored';
import { useTicker } from '../Helpers/useTicker';

import { withUprightFigures } from '../Models/Bidi';

const LinesContext = createContext('');

interface Props {
  read: () => string[];
  children: ReactNode;
}

/** Polls texts for the `LiveText`s inside it. Nothing else renders as they change, which leaves a graph its frame. */
export function LiveTexts({ read, children }: Props): ReactElement {
  const lines = useTicker(() => read().join('\n'));
  return <LinesContext value={lines}>{children}</LinesContext>;
}

/** Goes inside a `Txt`. */
export function LiveText({ index = 0 }: { index?: number }): string {
  return withUprightFigures(useContext(LinesContext).split('\n')[index], useMirrored());
}
