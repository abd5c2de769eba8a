import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { useDates } from '../../Helpers/useDates';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { unusedTitle, type Experiment } from '../../Models/Experiment';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { StateMessage } from '../../Components/StateMessage';
import { Screen } from './Screen';
import { WaitingScreen } from './WaitingScreen';

interface Props {
  experimentId: string;
  /** In the wizard, an id that is not stored opens as a draft. */
  flow?: 'new';
  children: (experiment: Experiment) => ReactElement;
}

function Opening({ experimentId, flow }: Omit<Props, 'children'>): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  const dates = useDates();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.workspace.failure);
  const wanted = useIsFocused();
  const usualTitle = wanted && flow ? t('home.newTitle', { date: dates.day(new Date().toISOString()) }) : undefined;
  const draftTitle = useAppSelector(
    ({ experiments }) => usualTitle && unusedTitle(usualTitle, experiments.recent ?? []),
  );

  useEffect(() => {
    // In a browser, a screen learns a frame late that it has been left.
    if (wanted && routes.isFocused()) dispatch(workspaceActions.openRequested({ experimentId, draftTitle }));
  }, [dispatch, routes, wanted, experimentId, draftTitle]);

  if (!failure) return <WaitingScreen />;
  return (
    <Screen>
      <StateMessage
        icon="alert-circle-outline"
        text={phrase(failure)}
        action={{ label: t('common.home'), onPress: () => routes.popTo('Home') }}
      />
    </Screen>
  );
}

/** Opens an experiment into the workspace, and shows the screen once it is there. */
export function ExperimentGate({ experimentId, flow, children }: Props): ReactElement {
  const experiment = useAppSelector(({ workspace }) =>
    workspace.experiment?.id === experimentId ? workspace.experiment : null,
  );
  return experiment ? children(experiment) : <Opening experimentId={experimentId} flow={flow} />;
}
