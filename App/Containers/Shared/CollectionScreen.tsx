import { useState, type ReactElement, type ReactNode } from 'react';

import { useLayout } from '../../Helpers/useLayout';
import { usePainted } from '../../Helpers/usePainted';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';
import { useExperimentMenu } from './Record/useExperimentMenu';

import type { Experiment } from '../../Models/Experiment';
import { openPageOf } from '../../Models/Page';
import { isDisplayTile } from '../../Models/Tile';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { NameDialog } from '../../Components/NameDialog';
import { CollectionView } from './CollectionView';
import { PageTurner } from './PageTurner';
import { PredictionSketch } from './PredictionSketch';
import { RefusalKeeper } from './Rows/RefusalKeeper';
import { Screen } from './Screen';

interface Props {
  experiment: Experiment;
  /** In place of the plain page turner. */
  steps?: ReactNode;
}

/** The frame of Live Collection and the activity player: the open page, under the experiment's menu. */
export function CollectionScreen({ experiment, steps }: Props): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { short } = useLayout();
  const [task, setTask] = useState<'rename' | 'sketch' | null>(null);
  const page = openPageOf(experiment);
  const graph = page.tiles.filter(isDisplayTile).find(tile => tile.kind === 'graph');
  const menu = useExperimentMenu(experiment, {
    rename: () => setTask('rename'),
    sketch: graph && (() => setTask('sketch')),
  });
  const sketched = task === 'sketch' && graph;
  // The sketch goes a frame before the page comes back.
  const wasSketching = usePainted(!!sketched);
  const finish = (): void => setTask(null);
  const turner = !steps && <PageTurner experiment={experiment} upright={short} />;

  return (
    <Screen body="fill" menu={menu}>
      {sketched && <PredictionSketch tile={sketched} onClose={finish} />}
      <RefusalKeeper>
        {!sketched && !wasSketching && (
          <>
            {!short && turner}
            <CollectionView page={page} steps={steps ?? (short && turner)} />
          </>
        )}
      </RefusalKeeper>
      {task === 'rename' && (
        <NameDialog
          title={t('home.renameTitle')}
          initial={experiment.title}
          onSave={title => dispatch(workspaceActions.edited({ title }))}
          onClose={finish}
        />
      )}
    </Screen>
  );
}
