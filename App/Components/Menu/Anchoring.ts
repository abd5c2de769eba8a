import { createContext, type ReactElement } from 'react';

export interface MenuAnchorProps {
  label: string;
  opened: boolean;
  trigger: ReactElement;
  options: ReactElement;
  /** About how high the options are. */
  height: number;
  onDismiss: () => void;
}

/** Takes the sheet away, and then acts. */
export const SheetExit = createContext((action: () => void): void => action());
