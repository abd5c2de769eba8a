import type { ComponentType } from 'react';

import type { Services } from '../../Services/Services';
import type { ScreenProps } from './ScreenProps';
import type { LazyRouteName, ScreenSource } from './ScreenSource';
import { SCREENS } from './Screens';

type Loaded = ComponentType<ScreenProps<LazyRouteName>>;

const loaded = new Map<LazyRouteName, Loaded>();

export function loadedScreen(name: LazyRouteName): Loaded | undefined {
  return loaded.get(name);
}

export async function loadScreen(name: LazyRouteName, { ports }: Services): Promise<Loaded> {
  const { load, draws } = SCREENS[name] as ScreenSource<LazyRouteName>;
  if (draws) await ports.drawing.ready();
  const { default: screen } = await load();
  loaded.set(name, screen);
  return screen;
}
