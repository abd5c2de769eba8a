import { useEffect } from 'react';
import { useAppSelector } from '../../Stores/Hooks';
import { useServices } from './ServicesContext';

import { loadScreen } from './LoadedScreens';

const NEEDED_AFTERWARDS = ['LiveCollection', 'Analysis', 'Formula', 'Journal', 'DataExport'] as const;

/** A plain-HTTP address has no offline copy of the app, so a guest loads these while the server is still there. */
export function useGuestScreens(): void {
  const services = useServices();
  const isGuest = useAppSelector(state => state.session.current?.role === 'guest');
  useEffect(() => {
    async function load(): Promise<void> {
      for (const name of NEEDED_AFTERWARDS) await loadScreen(name, services);
    }
    // A screen that fails here is tried again, with its own message, when it is opened.
    if (isGuest) load().catch(() => undefined);
  }, [isGuest, services]);
}
