import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext, useDeferredValue, type ReactElement, type ReactNode } from 'react';

const FrontContext = createContext(true);

/** Goes around each screen. */
export function FrontWatch({ children }: { children: ReactNode }): ReactElement {
  return <FrontContext value={useDeferredValue(useIsFocused())}>{children}</FrontContext>;
}

/** Whether the caller's screen is in front. It changes just after a move, so that waking a screen does not delay it. */
export function useInFront(): boolean {
  return useContext(FrontContext);
}

/** Mounts its children only while their screen is in front, without rendering its parent again. */
export function InFront({ children }: { children: ReactNode }): ReactNode {
  return useInFront() ? children : null;
}
