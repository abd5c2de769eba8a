import type { LinkingOptions } from '@react-navigation/native';

import { SCREEN_PATHS } from '../../../contracts/screenPaths';
import type { RouteName, RouteParams } from '../../Models/Route';

export const PATHS: Record<RouteName, string> = SCREEN_PATHS;

/** Each screen has an address, so that a browser's Back and reload keep the user's place. */
export const LINKS: LinkingOptions<RouteParams> = {
  prefixes: [],
  config: { initialRouteName: 'Home', screens: PATHS },
};
