import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes, type ScreenProps } from '../Root/ScreenProps';
import { usePageEditing } from '../Shared/PageEditor/usePageEditing';

import { styles } from './PageBuilderScreenStyle';

import { MAX_PAGES } from '../../../contracts/limits';
import { knownColumns } from '../../Models/Display';
import type { Experiment } from '../../Models/Experiment';
import { openPageOf } from '../../Models/Page';
import { mergedPages } from '../../Models/PageMerge';
import { uiActions } from '../../Stores/Ui/Slice';
import { selectRuns } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { Button } from '../../Components/Button';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { LeaveGuard } from '../Shared/LeaveGuard';
import { PageEditor } from '../Shared/PageEditor/PageEditor';
import { Screen } from '../Shared/Screen';
import { TabletOnly } from '../Shared/TabletOnly';

function PageBuilder({ experiment }: { experiment: Experiment }): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const editing = usePageEditing(experiment.pages, experiment.pageIndex);
  const runs = useAppSelector(selectRuns);
  const columns = useMemo(() => knownColumns(experiment, runs), [experiment, runs]);
  const [saved, setSaved] = useState(false);
  const unsaved = editing.changed && !saved;

  // Leaving waits for the render in which the guard has let go.
  useEffect(() => {
    if (saved) routes.goBack();
  }, [saved, routes]);

  function save(): void {
    const pages = mergedPages({ initial: editing.initial, edited: editing.pages, current: experiment.pages });
    if (pages.length > MAX_PAGES) {
      dispatch(uiActions.toasted({ tone: 'error', phrase: { key: 'builder.full', values: { limit: MAX_PAGES } } }));
      return;
    }
    const followed = pages.findIndex(({ id }) => id === openPageOf(editing).id);
    const pageIndex = followed >= 0 ? followed : Math.min(editing.pageIndex, pages.length - 1);
    dispatch(workspaceActions.edited({ pages, pageIndex }));
    setSaved(true);
  }

  return (
    <Screen body="fill">
      <PageEditor editing={editing} columns={columns} setup={experiment.setup} guarded={unsaved}>
        <Button label={t('common.save')} onPress={save} style={styles.save} />
      </PageEditor>
      <LeaveGuard unsaved={unsaved} />
    </Screen>
  );
}

export default function PageBuilderScreen({ route: { params } }: ScreenProps<'PageBuilder'>): ReactElement {
  return (
    <TabletOnly>
      <ExperimentGate {...params}>{experiment => <PageBuilder experiment={experiment} />}</ExperimentGate>
    </TabletOnly>
  );
}
