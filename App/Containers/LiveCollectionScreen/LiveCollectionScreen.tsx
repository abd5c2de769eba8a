import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppDispatch } from '../../Stores/Hooks';
import type { ScreenProps } from '../Root/ScreenProps';
import { useExperimentMenu } from './useExperimentMenu';

import { styles } from './LiveCollectionScreenStyle';

import type { Experiment } from '../../Models/Experiment';
import { openPageOf } from '../../Models/Page';
import { isDisplayTile } from '../../Models/Tile';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { NameDialog } from '../../Components/NameDialog';
import { CollectionView } from '../Shared/CollectionView';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { PageTurner } from '../Shared/PageTurner';
import { Screen } from '../Shared/Screen';

export default function LiveCollectionScreen({ route }: ScreenProps<'LiveCollection'>): ReactElement {
  return (
    <ExperimentGate experimentId={route.params.experimentId}>
      {experiment => <LiveCollection experiment={experiment} />}
    </ExperimentGate>
  );
}

function LiveCollection({ experiment }: { experiment: Experiment }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [task, setTask] = useState<'rename' | 'sketch' | null>(null);
  const page = openPageOf(experiment);
  const graph = page.tiles.filter(isDisplayTile).find(tile => tile.kind === 'graph');
  const menu = useExperimentMenu(experiment, {
    rename: () => setTask('rename'),
    sketch: graph && (() => setTask('sketch')),
  });
  const finish = (): void => setTask(null);

  return (
    <Screen title={experiment.title} body="fill" menu={menu}>
      <View style={styles.body}>
        <PageTurner experiment={experiment} />
        <CollectionView page={page} />
      </View>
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
