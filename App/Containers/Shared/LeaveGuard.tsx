import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useRoutes } from '../Root/ScreenProps';
import { useReloadGuard } from './useReloadGuard';

import { DiscardDialog } from '../../Components/DiscardDialog';

/** Asks before any way out of a screen that holds unsaved work: Back, Home, a swipe, a reload or closing the tab. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }): ReactElement | null {
  const routes = useRoutes();
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => setHeld(data.action));
  useReloadGuard(unsaved);

  function discard(action: NavigationAction): void {
    setHeld(null);
    routes.dispatch(action);
  }

  return held && <DiscardDialog onDiscard={() => discard(held)} onKeep={() => setHeld(null)} />;
}
