import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { usePainted } from '../../../Helpers/usePainted';
import { useWords } from '../../../Helpers/useWords';

import type { PageEditing } from './usePageEditing';

import { layout } from '../../../Theme';
import { styles } from './PageEditorStyle';

import { withNewTile } from '../../../Models/Arrangement';
import type { Setup } from '../../../Models/Experiment';
import { openPageOf, replaceTile } from '../../../Models/Page';
import type { Column } from '../../../Models/Run';
import { STARTER_NAMES, starterOf, withStarter } from '../../../Models/Starters';
import { isDisplayKind, type Tile, type TileKind } from '../../../Models/Tile';
import { hearing, type KeyPress } from './Nudges';

import { Dialog } from '../../../Components/Dialog';
import { StarterGrid } from '../../../Components/Tiles/StarterGrid';
import { Txt } from '../../../Components/Txt';
import { GridCanvas } from './GridCanvas';
import { PageStrip } from './PageStrip';
import { TileDialog } from './TileDialog';
import { Toolbar } from './Toolbar';

interface Props {
  editing: PageEditing;
  /** The columns that displays can show. */
  columns: readonly Column[];
  setup: Pick<Setup, 'mode' | 'typedColumns'>;
  /** Whether the screen already asks before it is left. */
  guarded: boolean;
  /** The screen's own buttons, at the end of the foot. */
  children: ReactNode;
}

/** Arranges the pages of an experiment or of an activity. It fills its parent. */
export function PageEditor({ editing, columns, setup, guarded, children }: Props): ReactElement {
  const { t } = useWords();
  const [chosenId, choose] = useState<string>();
  const [dialog, setDialog] = useState<'tile' | 'layout' | null>(null);
  const table = useRef<View>(null);
  const { id: pageId, tiles } = openPageOf(editing);
  // The strip of pages answers first, and the page's content follows.
  const hasTurned = usePainted(pageId) === pageId;
  const selected = tiles.find(tile => tile.id === chosenId) ?? tiles.at(0);
  const setTiles = (next: Tile[]): void => editing.editPage({ tiles: next });

  function add(kind: TileKind): void {
    const next = withNewTile(tiles, kind);
    setTiles(next);
    choose(next.at(-1)?.id);
    if (!isDisplayKind(kind)) setDialog('tile');
  }

  function edit(tileId: string): void {
    choose(tileId);
    setDialog('tile');
  }

  function remove(tileId: string): void {
    // The focus would be lost with the tile, and the keys for undo with it.
    table.current?.focus();
    setTiles(tiles.filter(tile => tile.id !== tileId));
  }

  function onKey(event: KeyPress): void {
    const key = event.key.toLowerCase();
    if (!(event.ctrlKey || event.metaKey) || (key !== 'z' && key !== 'y')) return;
    event.preventDefault();
    (key === 'y' || event.shiftKey ? editing.redo : editing.undo)?.();
  }

  const starters = (
    <StarterGrid
      names={STARTER_NAMES}
      chosen={starterOf(tiles)}
      onChoose={name => {
        setTiles(withStarter(tiles, name));
        setDialog(null);
      }}
    />
  );

  return (
    <View style={layout.fill}>
      <Toolbar editing={editing} onAdd={add} onLayout={() => setDialog('layout')} />
      {tiles.length === 0 ? (
        <ScrollView contentContainerStyle={[layout.measure, styles.emptyPage]}>
          <Txt centred tone="muted">
            {t('builder.emptyPage')}
          </Txt>
          {hasTurned && starters}
        </ScrollView>
      ) : (
        <View ref={table} tabIndex={-1} {...hearing(onKey)} style={styles.table}>
          {hasTurned && (
            <GridCanvas
              key={pageId}
              tiles={tiles}
              columns={columns}
              selectedId={selected?.id}
              onArrange={setTiles}
              onSelect={choose}
              onEdit={edit}
              onDelete={remove}
            />
          )}
        </View>
      )}
      <View {...hearing(onKey)} style={styles.foot}>
        <PageStrip editing={editing} />
        {children}
      </View>
      {dialog === 'tile' && selected && (
        <TileDialog
          tile={selected}
          columns={columns}
          setup={setup}
          guarded={guarded}
          onSave={tile => editing.setPages(replaceTile(editing.pages, tile))}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'layout' && (
        <Dialog wide title={t('builder.layout')} onCancel={() => setDialog(null)}>
          {starters}
        </Dialog>
      )}
    </View>
  );
}
