import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { type ScreenProps, useRoutes } from '../Root/ScreenProps';
import { useRunColumns } from '../Shared/useRunColumns';
import { usePlotChoice } from './usePlotChoice';

import { traceColour } from '../../Theme';

import type { Experiment } from '../../Models/Experiment';
import type { Run } from '../../Models/Run';
import { abscissaOf } from '../../Signal/Align';
import { selectRuns, selectVisibleRuns } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';
import type { Subject } from './Subject';

import { FailureMessage } from '../../Components/FailureMessage';
import type { MenuItem } from '../../Components/PopupMenu';
import { StateMessage } from '../../Components/StateMessage';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { Screen } from '../Shared/Screen';
import { AxisBar } from './AxisBar';
import { Workbench } from './Workbench';

interface Props {
  experiment: Experiment;
  tileId: string | undefined;
}

function RunAnalysis({ experiment, tileId, runs }: Props & { runs: Run[] }): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const dispatch = useAppDispatch();
  const lastShownId = useAppSelector(state => selectVisibleRuns(state).at(-1)?.id);
  const [runId, setRunId] = useState(lastShownId);
  const run = runs.find(({ id }) => id === runId) ?? runs[runs.length - 1];
  const { columns, failure, retry } = useRunColumns([run]);
  const choice = usePlotChoice(experiment, tileId, run, columns);
  const { x, y } = choice;

  const colour = traceColour(columns.findIndex(column => column === y) + run.number - 1);

  // Only runs that are switched on are in memory.
  const hiddenId = useIsFocused() && experiment.hiddenRunIds.includes(run.id) ? run.id : null;
  useEffect(() => {
    if (hiddenId) dispatch(workspaceActions.runToggled(hiddenId));
  }, [dispatch, hiddenId]);

  const subject = useMemo((): Subject | undefined => {
    if (!y) return undefined;
    const xName = x ? names.measurement(x.name) : names.clock(run).name;
    return {
      plotted: { runId: run.id, measurementId: y.id, xId: x?.id ?? null },
      x: { ...abscissaOf(run, y, x), name: xName },
      y: { name: names.measurement(y.name), unit: y.unit, values: y.values },
      runName: names.run(run),
      colour,
    };
  }, [names, run, x, y, colour]);

  if (failure) {
    return <FailureMessage failure={failure} onRetry={retry} />;
  }
  if (!subject) return <StateMessage text={t('common.loading')} />;
  return (
    <>
      <AxisBar run={run} runs={runs} onRun={setRunId} columns={columns} subject={subject} choice={choice} />
      <Workbench
        key={JSON.stringify([subject.plotted, subject.x.unit, subject.y.unit])}
        subject={subject}
        marks={choice.marks}
      />
    </>
  );
}

function ExperimentAnalysis(props: Props): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const runs = useAppSelector(selectRuns);
  const { id: experimentId, formulas } = props.experiment;
  const menu: MenuItem[] = [
    { label: t('formula.add'), icon: 'plus', onSelect: () => routes.navigate('Formula', { experimentId }) },
    ...formulas.map(({ id, name }): MenuItem => ({
      label: t('formula.edit', { name }),
      icon: 'function-variant',
      onSelect: () => routes.navigate('Formula', { experimentId, formulaId: id }),
    })),
    {
      label: t('journal.title'),
      icon: 'notebook-outline',
      onSelect: () => routes.navigate('Journal', { experimentId }),
    },
  ];

  return (
    <Screen body="fill" menu={menu}>
      {runs.length > 0 ? (
        <RunAnalysis {...props} runs={runs} />
      ) : (
        <StateMessage
          icon="chart-line"
          text={t('analysis.empty')}
          action={{ label: t('common.back'), onPress: routes.goBack }}
        />
      )}
    </Screen>
  );
}

export default function AnalysisScreen({ route: { params } }: ScreenProps<'Analysis'>): ReactElement {
  return (
    <ExperimentGate experimentId={params.experimentId}>
      {experiment => <ExperimentAnalysis experiment={experiment} tileId={params.tileId} />}
    </ExperimentGate>
  );
}
