import { useEffect, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useWords } from '../../Helpers/useWords';
import { useRoutes, type ScreenProps } from '../Root/ScreenProps';

import { styles } from './PresentationScreenStyle';

import { GRID_COLUMNS, GRID_ROWS } from '../../../contracts/limits';
import type { Experiment } from '../../Models/Experiment';
import { openPageOf } from '../../Models/Page';

import { CollectionView } from '../Shared/CollectionView';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { PageTurner } from '../Shared/PageTurner';
import { ToolButton } from '../Shared/Record/ToolButton';
import { RefusalKeeper } from '../Shared/Rows/RefusalKeeper';

export default function PresentationScreen({ route }: ScreenProps<'Presentation'>): ReactElement {
  const { experimentId, tileId } = route.params;
  return (
    <ExperimentGate experimentId={experimentId}>
      {experiment => <Presentation experiment={experiment} tileId={tileId} />}
    </ExperimentGate>
  );
}

function Presentation({ experiment, tileId }: { experiment: Experiment; tileId?: string }): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  useEffect(() => routes.setOptions({ title: experiment.title }), [routes, experiment.title]);

  const open = openPageOf(experiment);
  const tile = open.tiles.find(({ id }) => id === tileId);
  const page = tile ? { ...open, tiles: [{ ...tile, x: 0, y: 0, w: GRID_COLUMNS, h: GRID_ROWS }] } : open;

  return (
    <SafeAreaView role="main" style={styles.page}>
      <StatusBar hidden />
      {!tile && <PageTurner experiment={experiment} />}
      <RefusalKeeper>
        <CollectionView
          large
          page={page}
          tools={<ToolButton icon="arrow-collapse" label={t('common.close')} onPress={routes.goBack} />}
        />
      </RefusalKeeper>
    </SafeAreaView>
  );
}
