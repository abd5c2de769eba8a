import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';

import { layout } from '../../Theme';
import { styles } from './PageViewStyle';

import { GRID_COLUMNS, GRID_ROWS } from '../../../contracts/limits';
import type { Page } from '../../Models/Page';
import { inReadingOrder, isDisplayTile, type Tile } from '../../Models/Tile';
import { selectExperiment } from '../../Stores/Workspace/Selectors';

import { StateMessage } from '../../Components/StateMessage';
import { ContentTile } from './ContentTile';
import { DisplayTileView } from './Display/DisplayTileView';
import { TileBoundary } from './Display/TileBoundary';
import { DisplayView } from './DisplayView';
import { TileStack } from './TileStack';

interface Props {
  page: Page;
  /** For a whiteboard: large type, thick lines and no tools. */
  large?: boolean;
}

const STACKED_BELOW = 600;

function placeOf({ x, y, w, h }: Tile): ViewStyle {
  return {
    start: `${(100 * x) / GRID_COLUMNS}%`,
    top: `${(100 * y) / GRID_ROWS}%`,
    width: `${(100 * w) / GRID_COLUMNS}%`,
    height: `${(100 * h) / GRID_ROWS}%`,
  };
}

/** A page of the open experiment: its grid, or on a phone one column. It fills its parent. */
export const PageView = memo(function PageView({ page, large }: Props): ReactElement {
  const { t } = useWords();
  const { isPhone, width } = useLayout();
  const tiles = inReadingOrder(page.tiles);
  const stacked = isPhone || width < STACKED_BELOW;
  const [first] = tiles;

  if (!first) return <StateMessage icon="view-dashboard-outline" text={t('displays.emptyPage')} />;
  if (tiles.length === 1 && (stacked || (first.w === GRID_COLUMNS && first.h === GRID_ROWS))) {
    return (
      <View key={first.id} style={layout.fill}>
        <TileView tile={first} large={large} stacked={false} />
      </View>
    );
  }
  if (stacked) {
    return (
      <TileStack key={page.id} tiles={tiles}>
        {tile => <TileView tile={tile} large={large} stacked />}
      </TileStack>
    );
  }
  return (
    <View style={styles.grid}>
      {tiles.map(tile => (
        <View key={tile.id} style={[styles.cell, placeOf(tile)]}>
          <View style={[layout.fill, styles.frame, isDisplayTile(tile) && styles.clearOfCorners]}>
            <TileView tile={tile} large={large} stacked={false} />
          </View>
        </View>
      ))}
    </View>
  );
});

function TileView({ tile, large, stacked }: { tile: Tile; large?: boolean; stacked: boolean }): ReactElement | null {
  const experiment = useAppSelector(selectExperiment);
  if (isDisplayTile(tile) && !large)
    return experiment && <DisplayTileView experiment={experiment} tile={tile} inScroll={stacked} />;
  return (
    <TileBoundary tile={tile}>
      {isDisplayTile(tile) ? (
        <DisplayView large tile={tile} inScroll={stacked} />
      ) : (
        <ContentTile tile={tile} large={large} stacked={stacked} />
      )}
    </TileBoundary>
  );
}
