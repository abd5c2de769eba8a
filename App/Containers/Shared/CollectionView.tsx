import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { layout } from '../../Theme';

import type { Page } from '../../Models/Page';
import { isDisplayTile } from '../../Models/Tile';
import { selectExperiment, selectVisibleRuns } from '../../Stores/Workspace/Selectors';

import { PageView } from './PageView';
import { ToolButton } from './Record/ToolButton';
import { RecordBar } from './RecordBar';
import { RecordNotices } from './RecordNotices';

interface Props {
  page: Page;
  large?: boolean;
  /** Tool buttons in place of those for Analysis and the Journal. */
  tools?: ReactNode;
}

/** A page of the open experiment with all that recording on it needs. It fills its parent. */
export function CollectionView({ page, large, tools }: Props): ReactElement | null {
  const { t } = useTranslation();
  const routes = useRoutes();
  const focused = useIsFocused();
  const experiment = useAppSelector(selectExperiment);
  const going = useAppSelector(
    ({ recording }) => recording.phase !== 'idle' && recording.experimentId === experiment?.id,
  );
  const hasRuns = useAppSelector(state => selectVisibleRuns(state).length > 0);
  if (!experiment) return null;

  const experimentId = experiment.id;
  const displays = page.tiles.filter(isDisplayTile);
  const collects = displays.length > 0 || going;
  const showsLiveValues =
    (going || !hasRuns) && displays.some(({ kind }) => kind === 'digits' || kind === 'meter' || kind === 'bar');
  const tileId = displays.find(tile => tile.kind === 'graph')?.id;

  return (
    <View style={layout.fill}>
      {collects && focused && <RecordNotices experiment={experiment} />}
      <PageView page={page} large={large} />
      {(collects || !!tools) && (
        <RecordBar
          experiment={experiment}
          large={large}
          withReadings={experiment.setup.mode === 'continuous' && !showsLiveValues}
        >
          {tools ?? (
            <>
              <ToolButton
                icon="function-variant"
                label={t('live.analyse')}
                onPress={() => routes.navigate('Analysis', { experimentId, tileId })}
              />
              <ToolButton
                icon="notebook-outline"
                label={t('journal.title')}
                onPress={() => routes.navigate('Journal', { experimentId })}
              />
            </>
          )}
        </RecordBar>
      )}
    </View>
  );
}
