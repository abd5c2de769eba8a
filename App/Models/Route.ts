/** `flow` is 'new' inside the New Experiment wizard. Without it, Next returns to the screen before. */
interface SetupStep {
  experimentId: string;
  flow?: 'new';
}

interface OfExperiment {
  experimentId: string;
}

/** Every screen and its parameters. They are plain strings, because browsers keep them in the address. */
export type RouteParams = {
  Home: undefined;
  SensorConnect: SetupStep;
  Calibration: OfExperiment & { inputId: string };
  DisplaySetup: SetupStep;
  PageBuilder: OfExperiment;
  LiveCollection: OfExperiment;
  /** The open page with no chrome, or one tile of it. */
  Presentation: OfExperiment & { tileId?: string };
  Analysis: OfExperiment & { tileId?: string };
  Formula: OfExperiment & { formulaId?: string };
  Journal: OfExperiment;
  JournalExport: OfExperiment;
  /** Without `entryId`, it starts by capturing or picking an image. */
  Annotate: OfExperiment & { entryId?: string };
  DataExport: OfExperiment;
  Import: undefined;
  /** With `experimentId`, it also offers to save that experiment. */
  CloudFiles: { experimentId?: string } | undefined;
  Library: { tab?: 'preloaded' | 'online' | 'mine' } | undefined;
  Player: OfExperiment;
  ActivityEditor: { activityId?: string; fromExperimentId?: string } | undefined;
  SignIn: undefined;
  AccountAccess: { task: 'signUp' | 'reset' };
  ShareSession: OfExperiment;
  JoinSession: { code?: string } | undefined;
  Settings: undefined;
  Licences: undefined;
  Help: { topic?: string } | undefined;
};

export type RouteName = keyof RouteParams;

export type Destination = {
  [Name in RouteName]: undefined extends RouteParams[Name]
    ? { name: Name; params?: RouteParams[Name] }
    : { name: Name; params: RouteParams[Name] };
}[RouteName];

/** The screen that an experiment opens in. */
export function mainRouteOf(experiment: { labActivityId?: string }): 'Player' | 'LiveCollection' {
  return experiment.labActivityId ? 'Player' : 'LiveCollection';
}
