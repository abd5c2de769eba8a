import { createContext, useContext } from 'react';

import { numberText, type NumberText } from '../Signal/NumberText';

export const NumbersContext = createContext(numberText('.'));

/** Writes and reads numbers with the user's decimal mark. */
export function useNumbers(): NumberText {
  return useContext(NumbersContext);
}
