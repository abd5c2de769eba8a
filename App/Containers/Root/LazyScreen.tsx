import { useEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from './ServicesContext';

import { loadedScreen, loadScreen } from './LoadedScreens';
import type { ScreenProps } from './ScreenProps';
import type { LazyRouteName } from './ScreenSource';

import { WaitingScreen } from '../Shared/WaitingScreen';

/** Unlike React.lazy, this shows a screen the moment it arrives, and tries again after a failed load. */
export function LazyScreen(props: ScreenProps<LazyRouteName>): ReactElement {
  const { name } = props.route;
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [Content, setContent] = useState(() => loadedScreen(name));

  useEffect(() => {
    if (!Content) loadScreen(name, services).then(screen => setContent(() => screen), showBoundary);
  }, [Content, name, services, showBoundary]);

  return Content ? <Content {...props} /> : <WaitingScreen />;
}
