import type { ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';

import type { Experiment } from '../../Models/Experiment';
import { DISPLAY_KINDS, isDisplayTile } from '../../Models/Tile';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { Choice } from '../../Components/Choice';
import { TILE_ICONS } from '../../Components/TileIcons';

/** A phone picks the type of the open page's first display. */
export function DisplayTypeChoice({ experiment }: { experiment: Experiment }): ReactElement | null {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const tile = experiment.pages[experiment.pageIndex]?.tiles.find(isDisplayTile);
  if (!tile) return null;
  return (
    <Choice
      label={t('setup.display')}
      options={DISPLAY_KINDS.map(kind => ({ value: kind, label: t(`tileKinds.${kind}`), icon: TILE_ICONS[kind] }))}
      value={tile.kind}
      onChange={kind => dispatch(workspaceActions.tileEdited({ ...tile, kind }))}
    />
  );
}
