import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from './ServicesContext';

import type { ScreenProps } from './ScreenProps';
import type { LazyRouteName, ScreenSource } from './ScreenSource';
import { SCREENS } from './Screens';

import { WaitingScreen } from '../Shared/WaitingScreen';

type Loaded = ComponentType<ScreenProps<LazyRouteName>>;

const loaded = new Map<LazyRouteName, Loaded>();

/** Unlike React.lazy, this shows a screen the moment it arrives, and tries again after a failed load. */
export function LazyScreen(props: ScreenProps<LazyRouteName>): ReactElement {
  const { name } = props.route;
  const { drawing } = useServices().ports;
  const { showBoundary } = useErrorBoundary();
  const [Content, setContent] = useState(() => loaded.get(name));

  useEffect(() => {
    const { load, draws } = SCREENS[name] as ScreenSource<LazyRouteName>;
    (draws ? drawing.ready() : Promise.resolve()).then(load).then(({ default: screen }) => {
      loaded.set(name, screen);
      setContent(() => screen);
    }, showBoundary);
  }, [name, drawing, showBoundary]);

  return Content ? <Content {...props} /> : <WaitingScreen />;
}
