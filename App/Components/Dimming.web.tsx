import type { ReactElement, ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { usePainted } from '../Helpers/usePainted';

import { palette } from '../Theme';

// Level with react-native-web's modals, so that each dialog dims the one before.
const SCRIM = { position: 'fixed', inset: 0, zIndex: 9999, background: palette.scrim } as const;

export const DIALOG_GROUND = 'transparent';

/** Dims the page at once, and mounts the dialog after that frame. */
export function Dimming({ children }: { children: ReactNode }): ReactElement {
  const dimmed = usePainted<boolean>(true, false);
  return (
    <>
      {createPortal(<div data-scrim style={SCRIM} />, document.body)}
      {dimmed && children}
    </>
  );
}
