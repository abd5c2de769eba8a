import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { usePainted } from '../../Helpers/usePainted';
import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';
import { selectIsRecordingIn } from '../../Stores/Recording/Selectors';
import { useRoutes } from '../Root/ScreenProps';
import { useLateSelector } from './useLateSelector';

import { layout, size } from '../../Theme';
import { styles } from './CollectionViewStyle';
import { sheetWidth } from './Rows/RowsStyle';

import { records } from '../../Models/Display';
import type { Page } from '../../Models/Page';
import { isDisplayTile } from '../../Models/Tile';
import { selectExperiment, selectVisibleRuns } from '../../Stores/Workspace/Selectors';

import { AdjustmentNote } from './AdjustmentNote';
import { CalculationNotice } from './CalculationNotice';
import { InFront } from './InFront';
import { KeepPanel } from './KeepPanel';
import { PageView } from './PageView';
import { LiveReadings } from './Record/LiveReadings';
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
  /** The player's Back and Next, for the foot or, in a low window, the side. */
  steps?: ReactNode;
}

/** Below this width, the record bar's one line is full. */
const ROOM_FOR_A_READING = 740;

/** A page of the open experiment with all that recording on it needs. It fills its parent. */
export function CollectionView({ page: wanted, large, tools, steps }: Props): ReactElement | null {
  const { t } = useWords();
  const routes = useRoutes();
  const { wide, short, width, height } = useLayout();
  const experiment = useAppSelector(selectExperiment);
  const going = useLateSelector(state => selectIsRecordingIn(state, experiment?.id));
  const hasRuns = useLateSelector(state => selectVisibleRuns(state).length > 0);
  const [folded, setFolded] = useState(true);
  // The page turner answers first, and the new page follows.
  const shownId = usePainted(wanted.id);
  if (!experiment) return null;

  const page = [wanted, ...experiment.pages].find(({ id }) => id === shownId) ?? wanted;
  const { id: experimentId, inputs, formulas } = experiment;
  const displays = page.tiles.filter(isDisplayTile);
  const collects = displays.length > 0 || going;
  const showsLiveValues =
    (going || !hasRuns) && displays.some(({ kind }) => kind === 'digits' || kind === 'meter' || kind === 'bar');
  const { mode, typedColumns } = experiment.setup;
  const hasReadings = collects && mode === 'continuous' && !showsLiveValues && records(experiment) && inputs.length > 0;
  const readingsBeside = short && (inputs.length > 1 || width < ROOM_FOR_A_READING);
  const readings = hasReadings && (
    <InFront>
      <LiveReadings experiment={experiment} upright={readingsBeside} />
    </InFront>
  );
  const hasRows = displays.length > 0 && !experiment.sourceSessionCode && mode !== 'continuous';
  const sideBySide = wide || width > height;
  const isCrowded = mode === 'keep' && (sideBySide ? short : page.tiles.length > 1);
  const fold = isCrowded ? { folded, toggle: () => setFolded(!folded) } : undefined;
  const columnCount = (mode === 'keep' ? inputs.length : 0) + typedColumns.length + formulas.length;
  const rowsBeside = fold
    ? [styles.beside, folded ? styles.narrow : layout.fill]
    : [styles.beside, styles.upToHalf, { width: Math.max(size.sidePanel, 0.36 * width, sheetWidth(columnCount) + 1) }];
  const rowsBelow = [styles.below, fold ? !folded && layout.fill : styles.tall];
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
          <View style={sideBySide ? rowsBeside : rowsBelow}>
            {mode === 'keep' ? <KeepPanel fold={fold} /> : <TypedTable />}
          </View>
        )}
        {readingsBeside && readings}
        {short && steps}
      </View>
      {collects && (
        <View style={styles.notes}>
          <CalculationNotice />
          {!large && <AdjustmentNote />}
        </View>
      )}
      {(collects || !!tools) && (
        <RecordBar experiment={experiment} large={large} readings={!readingsBeside && readings}>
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
      {!short && steps}
    </View>
  );
}
