import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { layout } from '../../Theme';
import { styles } from './CollectionViewStyle';

import type { Page } from '../../Models/Page';
import { isDisplayTile } from '../../Models/Tile';
import { selectExperiment, selectVisibleRuns } from '../../Stores/Workspace/Selectors';

import { AdjustmentNote } from './AdjustmentNote';
import { CalculationNotice } from './CalculationNotice';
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

const ROW_PANELS = { continuous: null, keep: KeepPanel, table: TypedTable };

/** A page of the open experiment with all that recording on it needs. It fills its parent. */
export function CollectionView({ page, large, tools }: Props): ReactElement | null {
  const { t } = useTranslation();
  const routes = useRoutes();
  const { wide, width, height } = useLayout();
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
  const Rows = displays.length > 0 && !experiment.sourceSessionCode ? ROW_PANELS[experiment.setup.mode] : null;
  const sideBySide = wide || width > height;
  const tileId = displays.find(tile => tile.kind === 'graph')?.id;

  return (
    <View style={styles.view}>
      <SessionBar />
      {collects && focused && <RecordNotices experiment={experiment} />}
      <View style={sideBySide ? styles.sideBySide : layout.fill}>
        <View style={layout.fill}>
          <PageView page={page} large={large} />
        </View>
        {Rows && (
          <View style={sideBySide ? styles.beside : styles.below}>
            <Rows />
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
