import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../../Helpers/useLayout';
import { useWords } from '../../../Helpers/useWords';
import type { PageEditing } from './usePageEditing';

import { size } from '../../../Theme';
import { styles } from './PageEditorStyle';

import { MAX_TILES_PER_PAGE } from '../../../../contracts/limits';
import { openPageOf } from '../../../Models/Page';
import { TILE_KINDS, type TileKind } from '../../../Models/Tile';

import { Button } from '../../../Components/Button';
import { Icon } from '../../../Components/Icon';
import { IconButton } from '../../../Components/IconButton';
import { PopupMenu } from '../../../Components/PopupMenu';
import { TILE_ICONS } from '../../../Components/TileIcons';
import { Txt } from '../../../Components/Txt';
import { PageMenu } from './PageMenu';

interface Props {
  editing: PageEditing;
  onAdd: (kind: TileKind) => void;
  onLayout: () => void;
}

export function Toolbar({ editing, onAdd, onLayout }: Props): ReactElement {
  const { t } = useWords();
  const { wide } = useLayout();
  const { undo, redo } = editing;
  const used = openPageOf(editing).tiles.length;
  const kinds = TILE_KINDS.map(kind => ({
    label: t(`tileKinds.${kind}`),
    icon: TILE_ICONS[kind],
    onSelect: () => onAdd(kind),
  }));
  return (
    <View style={styles.toolbar}>
      <PageMenu editing={editing} />
      {(wide || used >= MAX_TILES_PER_PAGE) && (
        <Txt kind="small" tone="muted">
          {t('builder.tilesUsed', { used, limit: MAX_TILES_PER_PAGE })}
        </Txt>
      )}
      <IconButton icon="undo" label={t('common.undo')} disabled={!undo} onPress={() => undo?.()} />
      <IconButton icon="redo" label={t('common.redo')} disabled={!redo} onPress={() => redo?.()} />
      <Button
        kind="secondary"
        icon="view-dashboard-outline"
        label={t('builder.layout')}
        onPress={onLayout}
        style={styles.tool}
      />
      <PopupMenu
        label={t('builder.addTile')}
        items={kinds}
        disabled={used >= MAX_TILES_PER_PAGE}
        triggerStyle={[styles.tool, styles.addTile]}
      >
        <Icon name="plus" size={size.inlineIcon} />
        <Txt>{t('builder.addTile')}</Txt>
      </PopupMenu>
    </View>
  );
}
