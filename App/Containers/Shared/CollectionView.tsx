import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useAppSelector } from '../../Stores/Hooks';
import { selectIsRecordingIn } from '../../Stores/Recording/Selectors';
import { useRoutes } from '../Root/ScreenProps';

import { layout } from '../../Theme';
import { styles } from './CollectionViewStyle';

import type { Page } from '../../Models/Page';
import { isDisplayTile } from '../../Models/Tile';
import { selectExperiment, selectVisibleRuns } from '../../Stores/Workspace/Selectors';

import { AdjustmentNote } from './AdjustmentNote';
import { CalculationNotice } from './CalculationNotice';
import { InFront } from './InFront';
import { KeepPanel } from './KeepPanel';
import { PageView } from './PageView';
import { ToolButton } from './Record/ToolButton';
import { RecordBar } from './RecordBar';
import { RecordNotices } from './RecordNotices';
import { SessionBar } from './SessionBar';
import { TypedTable } from './TypedTable';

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
  const { wide, width, height } = useLayout();
  const experiment = useAppSelector(selectExperiment);
  const going = useAppSelector(state => selectIsRecordingIn(state, experiment?.id));
  const hasRuns = useAppSelector(state => selectVisibleRuns(state).length > 0);
  const [folded, setFolded] = useState(true);
  if (!experiment) return null;

  const experimentId = experiment.id;
  const displays = page.tiles.filter(isDisplayTile);
  const collects = displays.length > 0 || going;
  const showsLiveValues =
    (going || !hasRuns) && displays.some(({ kind }) => kind === 'digits' || kind === 'meter' || kind === 'bar');
  const { mode } = experiment.setup;
  const hasRows = displays.length > 0 && !experiment.sourceSessionCode && mode !== 'continuous';
  const sideBySide = wide || width > height;
  const isCrowded = mode === 'keep' && !sideBySide && page.tiles.length > 1;
  const fold = isCrowded ? { folded, toggle: () => setFolded(!folded) } : undefined;
  const tileId = displays.find(tile => tile.kind === 'graph')?.id;

  return (
    <View style={styles.view}>
      <SessionBar />
      {collects && (
        <InFront>
          <RecordNotices experiment={experiment} />
        </InFront>
      )}
      <View style={sideBySide ? styles.sideBySide : layout.fill}>
        <View style={fold && !folded ? styles.covered : layout.fill}>
          <PageView page={page} large={large} />
        </View>
        {hasRows && (
          <View style={sideBySide ? styles.beside : [styles.below, fold ? !folded && layout.fill : styles.tall]}>
            {mode === 'keep' ? <KeepPanel fold={fold} /> : <TypedTable />}
          </View>
        )}
      </View>
      {collects && (
        <View style={styles.notes}>
          <CalculationNotice />
          {!large && <AdjustmentNote />}
        </View>
      )}
      {(collects || !!tools) && (
        <RecordBar experiment={experiment} large={large} withReadings={mode === 'continuous' && !showsLiveValues}>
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
