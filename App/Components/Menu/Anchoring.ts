import { createContext, type ReactElement, type ReactNode } from 'react';

export interface MenuAnchorProps {
  label: string;
  opened: boolean;
  trigger: ReactElement;
  /** About how high the options are. */
  height: number;
  /** The options. */
  children: ReactNode;
  onDismiss: () => void;
}

/** Takes the sheet away, and then acts. */
export const SheetExit = createContext((action: () => void): void => action());
