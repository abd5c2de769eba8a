import { memo, useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Cell } from './useTileDrag';

import { palette } from '../../../Theme';
import { styles } from './PageEditorStyle';

import { GRID_COLUMNS, GRID_ROWS } from '../../../../contracts/limits';
import { steady } from '../../../Helpers/Steady';
import { afterNudge, afterPull, type Pull } from '../../../Models/Arrangement';
import type { Column } from '../../../Models/Run';
import type { Tile } from '../../../Models/Tile';

import { ArrangedTile, type TileActions } from './ArrangedTile';

interface Props extends TileActions {
  tiles: readonly Tile[];
  columns: readonly Column[];
  selectedId: string | undefined;
  onArrange: (tiles: Tile[]) => void;
}

const Ruling = memo(function Ruling({ cell: { width, height } }: { cell: Cell }): ReactElement {
  const upright = Array.from({ length: GRID_COLUMNS + 1 }, (_, line) => `M${line * width} 0v${GRID_ROWS * height}`);
  const level = Array.from({ length: GRID_ROWS + 1 }, (_, line) => `M0 ${line * height}h${GRID_COLUMNS * width}`);
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={[...upright, ...level].join('')} stroke={palette.hairline} />
    </Svg>
  );
});

/** One page on its grid. During a drag it shows the page as it would be after the drop. */
export const GridCanvas = steady(function GridCanvas(props: Props): ReactElement {
  const { tiles, columns, selectedId, onArrange, onSelect, onEdit, onDelete } = props;
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [pull, setPull] = useState<Pull | null>(null);
  const cell = useMemo(() => ({ width: area.width / GRID_COLUMNS, height: area.height / GRID_ROWS }), [area]);

  const arrange = useCallback(
    (next: Tile[]) => next.some(tile => !tiles.includes(tile)) && onArrange(next),
    [tiles, onArrange],
  );
  const onNudge = useCallback((nudge: Pull) => arrange(afterNudge(tiles, nudge)), [tiles, arrange]);
  const onPull = useCallback(
    (next: Pull) => {
      setPull(next);
      onSelect(next.tileId);
    },
    [onSelect],
  );
  const onDrop = useCallback(
    (last: Pull | null) => {
      setPull(null);
      if (last) arrange(afterPull(tiles, last));
    },
    [tiles, arrange],
  );

  const foreseen = pull ? afterPull(tiles, pull) : tiles;
  const landing = foreseen.find(tile => tile.id === pull?.tileId);
  const shared = { columns, cell, onPull, onDrop, onNudge, onSelect, onEdit, onDelete };

  return (
    <View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={styles.canvas}>
      <Ruling cell={cell} />
      {landing && (
        <View
          style={[
            styles.landing,
            {
              start: landing.x * cell.width,
              top: landing.y * cell.height,
              width: landing.w * cell.width,
              height: landing.h * cell.height,
            },
          ]}
        />
      )}
      {foreseen.map((tile, index) => (
        <ArrangedTile
          key={tile.id}
          {...shared}
          tile={tile === landing ? tiles[index] : tile}
          held={tile === landing}
          selected={tile.id === selectedId}
        />
      ))}
    </View>
  );
});
