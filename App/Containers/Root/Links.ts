import type { LinkingOptions } from '@react-navigation/native';

import type { RouteName, RouteParams } from '../../Models/Route';

const OF_EXPERIMENT = 'experiment/:experimentId';

export const PATHS: Record<RouteName, string> = {
  Home: '',
  SensorConnect: `${OF_EXPERIMENT}/sensors`,
  Calibration: `${OF_EXPERIMENT}/calibrate`,
  DisplaySetup: `${OF_EXPERIMENT}/setup`,
  PageBuilder: `${OF_EXPERIMENT}/pages`,
  LiveCollection: `${OF_EXPERIMENT}/live`,
  Presentation: `${OF_EXPERIMENT}/present`,
  Analysis: `${OF_EXPERIMENT}/analysis`,
  Formula: `${OF_EXPERIMENT}/formula`,
  Journal: `${OF_EXPERIMENT}/journal`,
  JournalExport: `${OF_EXPERIMENT}/report`,
  Annotate: `${OF_EXPERIMENT}/annotate`,
  DataExport: `${OF_EXPERIMENT}/export`,
  Player: `${OF_EXPERIMENT}/lab`,
  ShareSession: `${OF_EXPERIMENT}/share`,
  Import: 'import',
  CloudFiles: 'cloud',
  Library: 'library',
  ActivityEditor: 'author',
  SignIn: 'sign-in',
  AccountAccess: 'account/:task',
  JoinSession: 'join/:code?',
  Settings: 'settings',
  Licences: 'licences',
  Help: 'help/:topic?',
};

/** Each screen has an address, so that a browser's Back and reload keep the user's place. */
export const LINKS: LinkingOptions<RouteParams> = {
  prefixes: [],
  config: { initialRouteName: 'Home', screens: PATHS },
};
