import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { useRoutes } from '../Root/ScreenProps';
import { useServices } from '../Root/ServicesContext';

import { DiscardDialog } from '../../Components/DiscardDialog';

/** Asks before any way out of a screen that holds unsaved work: Back, Home, a swipe, a reload or closing the tab. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const routes = useRoutes();
  const { leaving } = useServices().ports;
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  useEffect(() => (unsaved ? leaving.askFirst() : undefined), [unsaved, leaving]);

  function discard(action: NavigationAction): void {
    setHeld(null);
    routes.dispatch(action);
  }

  return held && <DiscardDialog onDiscard={() => discard(held)} onKeep={() => setHeld(null)} />;
}
