import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';
import { useRoutes, type ScreenProps } from '../Root/ScreenProps';
import { useJournal } from '../Shared/useJournal';
import { useMediaItem } from '../Shared/useMediaItem';

import { styles } from './AnnotateScreenStyle';

import { originalIdOf } from '../../Models/JournalEntry';
import type { MediaItem } from '../../Models/MediaItem';
import type { RouteParams } from '../../Models/Route';
import { journalActions } from '../../Stores/Journal/Slice';

import { StateMessage } from '../../Components/StateMessage';
import { Txt } from '../../Components/Txt';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { JournalPending } from '../Shared/JournalPending';
import { MediaPicker } from '../Shared/MediaPicker';
import { Screen } from '../Shared/Screen';
import { Annotator } from './Annotator';

type Params = RouteParams['Annotate'];

function PhotoGate({ mediaId, ...params }: Params & { mediaId: string }): ReactElement {
  const phrase = usePhrase();
  const found = useMediaItem(mediaId);
  if (found && 'item' in found) return <Annotator {...params} original={found.item} uri={found.uri} />;
  return <Screen>{found ? <StateMessage icon="image-off-outline" text={phrase(found)} /> : <StateMessage />}</Screen>;
}

function Annotate(params: Params): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const { experimentId, entryId } = params;
  const journal = useJournal(experimentId);
  // Chosen once: saving gives the entry another original while this screen is still closing.
  const [mediaId, setMediaId] = useState<string>();
  const entry = journal.entries?.find(({ id }) => id === entryId);
  if (!mediaId && entry?.item?.type === 'photo') setMediaId(originalIdOf(entry));

  // On iOS a stroke towards the end of the line would otherwise swipe the screen away.
  useEffect(() => routes.setOptions({ gestureEnabled: false }), [routes]);

  function onPicked(item: MediaItem): void {
    if (item.type === 'photo') return setMediaId(item.id);
    dispatch(journalActions.mediaChosen({ experimentId, item }));
    routes.goBack();
  }

  if (mediaId) return <PhotoGate {...params} mediaId={mediaId} />;
  if (entryId) {
    return (
      <Screen>
        {journal.entries ? (
          <StateMessage icon="image-off-outline" text={t('media.missing')} />
        ) : (
          <JournalPending journal={journal} />
        )}
      </Screen>
    );
  }
  return (
    <Screen title={t('journal.addImage')}>
      <View style={styles.start}>
        <View>
          <StateMessage icon="image-edit-outline" text={t('annotate.start')} />
        </View>
        <MediaPicker filter="any" onPicked={onPicked} />
        <Txt centred kind="small" tone="muted">
          {t('annotate.privacy')}
        </Txt>
      </View>
    </Screen>
  );
}

export default function AnnotateScreen({ route: { params } }: ScreenProps<'Annotate'>): ReactElement {
  return <ExperimentGate experimentId={params.experimentId}>{() => <Annotate {...params} />}</ExperimentGate>;
}
