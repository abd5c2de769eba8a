import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import { palette } from '../Theme';

import { afterPaint } from '../Helpers/AfterPaint';

// Level with react-native-web's modals, so that each dialog dims the one before.
const SCRIM = { position: 'fixed', inset: 0, zIndex: 9999, background: palette.scrim } as const;

export const DIALOG_GROUND = 'transparent';

/** Dims the page at once, and mounts the dialog after that frame. */
export function Dimming({ children }: { children: ReactNode }): ReactElement {
  const [dimmed, setDimmed] = useState(false);
  useEffect(() => afterPaint(() => setDimmed(true)), []);
  return (
    <>
      {createPortal(<div style={SCRIM} />, document.body)}
      {dimmed && children}
    </>
  );
}
