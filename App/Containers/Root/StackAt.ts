import { getStateFromPath } from '@react-navigation/native';

import type { RouteName } from '../../Models/Route';

const OPENED_FROM_HOME: readonly string[] = [
  'LiveCollection',
  'Player',
  'DataExport',
  'CloudFiles',
] satisfies RouteName[];

/** The screens for an address. An experiment lies under its tools, so that Back leads to it after a reload too. */
export const stackAt: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const [home, screen] = state?.routes ?? [];
  const { experimentId, flow } = (screen?.params ?? {}) as { experimentId?: string; flow?: string };
  if (!experimentId || flow || OPENED_FROM_HOME.includes(screen.name)) return state;
  return { index: 2, routes: [home, { name: 'LiveCollection', params: { experimentId } }, screen] };
};
