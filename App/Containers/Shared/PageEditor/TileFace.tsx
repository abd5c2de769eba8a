import { memo, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useNames } from '../../../Helpers/useNames';
import { useWords } from '../../../Helpers/useWords';

import { layout, palette, size } from '../../../Theme';
import { styles } from './PageEditorStyle';

import type { Column } from '../../../Models/Run';
import { isBlank, isDisplayTile, type DisplayTile, type Tile } from '../../../Models/Tile';

import { Icon } from '../../../Components/Icon';
import { TILE_ICONS } from '../../../Components/TileIcons';
import { Txt } from '../../../Components/Txt';
import { ContentTile } from '../ContentTile';

interface Props {
  tile: Tile;
  columns: readonly Column[];
}

// Keeps the preview's own fields and buttons out of a browser's tab order.
const INERT = Platform.OS === 'web' ? { inert: true } : {};

function Outline({ tile, columns }: Props): ReactElement {
  const { t } = useWords();
  const names = useNames();

  function shownBy({ config: { measurementIds, axes } }: DisplayTile): string {
    const shown = columns.filter(({ id }) =>
      measurementIds.length > 0 ? measurementIds.includes(id) : id !== axes?.x,
    );
    return shown.map(names.column).join(', ');
  }

  return (
    <View style={styles.outline}>
      <Icon
        name={TILE_ICONS[tile.kind]}
        size={size.header}
        colour={isDisplayTile(tile) ? palette.deepAccent : palette.pale}
      />
      <Txt centred kind="strong">
        {t(`tileKinds.${tile.kind}`)}
      </Txt>
      <Txt centred kind="small" tone="muted" numberOfLines={3} style={layout.shrink}>
        {isDisplayTile(tile) ? shownBy(tile) : t('builder.fillIn')}
      </Txt>
    </View>
  );
}

/** What a tile looks like while it is arranged. It is not drawn again when it only moves. */
export const TileFace = memo(
  function TileFace({ tile, columns }: Props): ReactElement {
    return (
      <View aria-hidden {...INERT} style={styles.face}>
        {isDisplayTile(tile) || isBlank(tile) ? <Outline tile={tile} columns={columns} /> : <ContentTile tile={tile} />}
      </View>
    );
  },
  (a, b) => a.tile.kind === b.tile.kind && a.tile.config === b.tile.config && a.columns === b.columns,
);
