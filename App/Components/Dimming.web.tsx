import { useEffect, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { usePainted } from '../Helpers/usePainted';

import { palette } from '../Theme';

// Level with react-native-web's modals, so that each dialog dims the one before.
const SCRIM = { position: 'fixed', inset: 0, zIndex: 9999, background: palette.scrim } as const;

export const DIALOG_GROUND = 'transparent';

/** Dims the page at once, and mounts the dialog after that frame. */
export function Dimming({ children }: { children: ReactNode }): ReactElement {
  const dimmed = usePainted<boolean>(true, false);
  // The dialog behind moves the focus before react-native-web has noted where to return it.
  useEffect(() => {
    const opener = document.querySelector<HTMLElement>('[aria-modal] :focus');
    return () => queueMicrotask(() => opener?.focus());
  }, []);
  return (
    <>
      {createPortal(<div data-scrim style={SCRIM} />, document.body)}
      {dimmed && children}
    </>
  );
}
