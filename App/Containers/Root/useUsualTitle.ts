import type { Route } from '@react-navigation/native';

import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';

import { APP_NAME } from '../../Config/Identity';
import type { RouteName } from '../../Models/Route';

const TITLES: Partial<Record<string, string>> = {
  Analysis: 'analysis.title',
  Annotate: 'annotate.title',
  Calibration: 'calibration.title',
  CloudFiles: 'cloud.title',
  DataExport: 'dataExport.title',
  DisplaySetup: 'setup.title',
  Formula: 'formula.add',
  Help: 'help.title',
  Import: 'import.title',
  JoinSession: 'home.joinSession',
  Journal: 'journal.title',
  JournalExport: 'journal.export',
  Library: 'library.title',
  Licences: 'licences.title',
  PageBuilder: 'builder.title',
  SensorConnect: 'sensorConnect.title',
  Settings: 'common.settings',
  ShareSession: 'live.share',
  SignIn: 'account.signIn',
} satisfies Partial<Record<RouteName, string>>;

/** A screen's title, as far as it is known before the screen has loaded: its own, or else its experiment's. */
export function useUsualTitle(route?: Route<string>): string {
  const { t } = useWords();
  const key = route && TITLES[route.name];
  const { experimentId } = (route?.params ?? {}) as { experimentId?: string };
  const ofExperiment = useAppSelector(({ workspace: { experiment }, experiments: { recent } }) => {
    if (key || !experimentId) return undefined;
    return (experiment?.id === experimentId ? experiment : recent?.find(({ id }) => id === experimentId))?.title;
  });
  return key ? t(key) : (ofExperiment ?? APP_NAME);
}
