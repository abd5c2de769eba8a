import type { ComponentType } from 'react';

import type { RouteName } from '../../Models/Route';
import type { ScreenProps } from './ScreenProps';

export type LazyRouteName = Exclude<RouteName, 'Home'>;

export interface ScreenSource<Name extends RouteName> {
  load: () => Promise<{ default: ComponentType<ScreenProps<Name>> }>;
  /** The screen imports Skia, which must be ready first. */
  draws?: boolean;
}

export type ScreenSources = { [Name in LazyRouteName]: ScreenSource<Name> };
