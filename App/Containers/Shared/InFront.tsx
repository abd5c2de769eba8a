import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Mounts its children only while their screen is in front, without rendering its parent again. */
export function InFront({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() ? children : null;
}
