import { useEffect } from 'react';
import { useAppSelector } from '../../Stores/Hooks';
import { useServices } from './ServicesContext';

import { SCREENS } from './Screens';

const NEEDED_AFTERWARDS = ['LiveCollection', 'Analysis', 'Formula', 'Journal', 'DataExport'] as const;

/** A plain-HTTP address has no offline copy of the app, so a guest loads these while the server is still there. */
export function useGuestScreens(): void {
  const { drawing } = useServices().ports;
  const isGuest = useAppSelector(state => state.session.current?.role === 'guest');
  useEffect(() => {
    async function load(): Promise<void> {
      await drawing.ready();
      for (const name of NEEDED_AFTERWARDS) await SCREENS[name]?.load();
    }
    // A screen that fails here is tried again, with its own message, when it is opened.
    if (isGuest) load().catch(() => undefined);
  }, [isGuest, drawing]);
}
