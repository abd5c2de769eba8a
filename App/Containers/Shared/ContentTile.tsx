import { lazy, memo, Suspense, type ReactElement } from 'react';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';

import { isBlank, type AssessmentTile, type AuthoredTile, type MediaTile } from '../../Models/Tile';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { StateMessage } from '../../Components/StateMessage';
import { TILE_ICONS } from '../../Components/TileIcons';
import { Captioned } from '../../Components/Tiles/Captioned';
import { Question } from '../../Components/Tiles/Question';
import { MediaView } from './MediaView';

const Diagram = lazy(() => import('../../Components/Tiles/Diagram'));
const TextBody = lazy(() => import('../../Components/Tiles/TextBody'));

interface Look {
  /** Takes its natural height, for a phone's stack. Otherwise it fills its parent and scrolls. */
  stacked?: boolean;
  large?: boolean;
}

function Picture({ tile }: { tile: MediaTile }): ReactElement | null {
  const { t } = useWords();
  const { mediaId, caption } = tile.config;
  const label = caption || t(`tileKinds.${tile.kind}`);
  if (mediaId) return <MediaView mediaId={mediaId} label={label} />;
  return tile.kind === 'image' && tile.config.diagram ? (
    <Diagram name={tile.config.diagram} label={t('tiles.diagram')} />
  ) : null;
}

function SavedQuestion({ tile, ...look }: Look & { tile: AssessmentTile }): ReactElement {
  const dispatch = useAppDispatch();
  const { isPhone } = useLayout();

  function answer(response: string): void {
    dispatch(workspaceActions.tileEdited({ ...tile, config: { ...tile.config, response } }));
  }

  return <Question {...look} assessment={tile.config} onAnswer={isPhone ? undefined : answer} />;
}

function Content({ tile, ...look }: Look & { tile: AuthoredTile }): ReactElement {
  switch (tile.kind) {
    case 'assessment':
      return <SavedQuestion {...look} tile={tile} />;
    case 'text':
      return <TextBody key={tile.config.markdown} {...look} markdown={tile.config.markdown} />;
    default:
      return (
        <Captioned {...look} caption={tile.config.caption}>
          <Picture tile={tile} />
        </Captioned>
      );
  }
}

/** The inside of a text, image, video or assessment tile. Answers go to the open experiment as they are given. */
export const ContentTile = memo(function ContentTile({ tile, ...look }: Look & { tile: AuthoredTile }): ReactElement {
  const { t } = useWords();
  if (isBlank(tile)) return <StateMessage icon={TILE_ICONS[tile.kind]} text={t('tiles.blank')} />;
  return (
    <Suspense fallback={<StateMessage />}>
      <Content {...look} tile={tile} />
    </Suspense>
  );
});
