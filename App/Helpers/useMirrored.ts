import { createContext, useContext } from 'react';

export const MirroredContext = createContext(false);

/** Whether the layout here runs from right to left. */
export function useMirrored(): boolean {
  return useContext(MirroredContext);
}
