const OF_EXPERIMENT = 'experiment/:experimentId';

/** Each screen's address in a browser, by its route's name. */
export const SCREEN_PATHS = {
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

/** How those addresses begin, Home's aside. The server and the service worker answer them with the app. */
export function appSections(): string[] {
  return [...new Set(Object.values(SCREEN_PATHS).map(path => path.split('/')[0]))].filter(Boolean);
}
