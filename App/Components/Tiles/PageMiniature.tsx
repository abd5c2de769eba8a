import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, palette, radius, size, space } from '../../Theme';

import { GRID_COLUMNS, GRID_ROWS } from '../../../contracts/limits';
import type { Slot } from '../../Models/Starters';

import { Icon } from '../Icon';
import { TILE_ICONS } from '../TileIcons';

const GAP = 2;

/** A page in small, with an icon for each tile. */
export const PageMiniature = memo(function PageMiniature({
  tiles,
  width,
  chosen,
}: {
  tiles: readonly Slot[];
  width: number;
  chosen: boolean;
}): ReactElement {
  const cell = (width - 4 * GAP) / GRID_COLUMNS;
  return (
    <View aria-hidden style={[styles.sheet, chosen && styles.chosen, { width }]}>
      <View style={{ height: cell * GRID_ROWS }}>
        {tiles.map(({ kind, x, y, w, h }) => (
          <View
            key={`${x} ${y}`}
            style={[styles.tile, { start: x * cell, top: y * cell, width: w * cell - GAP, height: h * cell - GAP }]}
          >
            <Icon
              name={TILE_ICONS[kind]}
              size={Math.min(size.icon, Math.min(w, h) * cell * 0.65)}
              colour={palette.deepAccent}
            />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  sheet: {
    padding: GAP,
    borderWidth: GAP,
    borderColor: palette.wash,
    borderRadius: radius.panel,
    backgroundColor: palette.wash,
  },
  chosen: { borderColor: palette.deepAccent, backgroundColor: palette.accent },
  tile: {
    ...layout.centred,
    position: 'absolute',
    margin: GAP / 2,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: space.xs,
    backgroundColor: palette.page,
  },
});
