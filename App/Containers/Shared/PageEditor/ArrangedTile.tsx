import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { useMirrored } from '../../../Helpers/useMirrored';
import { useWords } from '../../../Helpers/useWords';
import { useTileDrag, type Cell, type DragReports } from './useTileDrag';

import { styles } from './PageEditorStyle';

import type { Pull } from '../../../Models/Arrangement';
import type { Column } from '../../../Models/Run';
import type { Tile } from '../../../Models/Tile';
import { hearing, nudges, type KeyPress } from './Nudges';

import { IconButton } from '../../../Components/IconButton';
import { PopupMenu, type MenuItem } from '../../../Components/PopupMenu';
import { Tappable } from '../../../Components/Tappable';
import { TileFace } from './TileFace';

export interface TileActions {
  onSelect: (tileId: string) => void;
  onEdit: (tileId: string) => void;
  onDelete: (tileId: string) => void;
}

interface Props extends TileActions, DragReports {
  tile: Tile;
  columns: readonly Column[];
  cell: Cell;
  selected: boolean;
  held: boolean;
  onNudge: (pull: Pull) => void;
}

const CORNERS = ['first', 'last'] as const;

export const ArrangedTile = memo(function ArrangedTile(props: Props): ReactElement {
  const { tile, columns, cell, selected, held, onPull, onDrop, onNudge, onSelect, onEdit, onDelete } = props;
  const { t } = useWords();
  const mirrored = useMirrored();
  const tileId = tile.id;
  const { grips, place } = useTileDrag({ tileId, frame: tile, cell, held, onPull, onDrop }, mirrored);
  const name = t(`tileKinds.${tile.kind}`);
  const select = (): void => onSelect(tileId);

  function onKey(event: KeyPress): void {
    const nudge = nudges(mirrored).find(({ key, grip }) => key === event.key && (grip === 'last') === event.shiftKey);
    if (nudge) onNudge({ ...nudge, tileId });
    else if (event.key === 'Enter') onEdit(tileId);
    else if (event.key === 'Delete' || event.key === 'Backspace') onDelete(tileId);
    else return;
    event.preventDefault();
  }

  const menu: MenuItem[] = [
    { label: t('common.delete'), icon: 'delete-outline', danger: true, onSelect: () => onDelete(tileId) },
    ...nudges(mirrored).map(nudge => ({
      label: t(`builder.nudges.${nudge.name}`),
      icon: nudge.icon,
      onSelect: () => onNudge({ ...nudge, tileId }),
    })),
  ];

  return (
    <Animated.View style={[styles.place, held && styles.onTop, place]}>
      <View style={[styles.tile, selected && styles.selectedTile, held && styles.heldTile]}>
        <TileFace tile={tile} columns={columns} />
        <GestureDetector gesture={grips.body}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Tappable
              {...hearing(onKey)}
              aria-label={t('builder.tilePlace', {
                name,
                column: tile.x + 1,
                row: tile.y + 1,
                width: tile.w,
                height: tile.h,
              })}
              onFocus={select}
              onPress={select}
              style={styles.surface}
            />
          </View>
        </GestureDetector>
      </View>
      {selected && (
        <>
          {CORNERS.map(corner => (
            <GestureDetector key={corner} gesture={grips[corner]}>
              <View aria-hidden collapsable={false} style={[styles.corner, styles[`${corner}Corner`]]}>
                <View style={styles.knob} />
              </View>
            </GestureDetector>
          ))}
          <View style={styles.tileTools}>
            <IconButton small icon="pencil-outline" label={t('builder.editTile')} onPress={() => onEdit(tileId)} />
            <PopupMenu label={t('common.optionsFor', { name })} items={menu} />
          </View>
        </>
      )}
    </Animated.View>
  );
});
