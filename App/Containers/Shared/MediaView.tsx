import { Suspense, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useIsFocused } from '@react-navigation/native';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';
import { useMediaItem, type Showable } from './useMediaItem';

import { layout, palette } from '../../Theme';
import { styles } from './MediaStyle';

import { Icon } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { StateMessage } from '../../Components/StateMessage';
import { Tappable } from '../../Components/Tappable';

type Shown = Showable & { label: string };

function Picture({ uri, label }: { uri: string; label: string }): ReactElement {
  return (
    <Image
      accessible
      role="img"
      aria-label={label}
      source={{ uri }}
      resizeMode="contain"
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
    />
  );
}

function Animation({ uri, still, label }: Shown): ReactElement {
  const { t } = useWords();
  const [paused, setPaused] = useState(false);
  return (
    <>
      <Picture uri={paused && still ? still : uri} label={label} />
      <View style={styles.corner}>
        <IconButton
          small
          icon={paused ? 'play' : 'pause'}
          label={t(paused ? 'media.play' : 'media.pause', { name: label })}
          onPress={() => setPaused(!paused)}
        />
      </View>
    </>
  );
}

/** The player is made only when it is asked for, since a device has few video decoders. */
function Film({ uri, still, label }: Shown): ReactElement {
  const { t } = useWords();
  const { Player } = useServices().ports.video;
  const [state, setState] = useState<'still' | 'playing' | 'failed'>('still');
  if (!useIsFocused() && state === 'playing') setState('still');

  if (state === 'failed') return <StateMessage icon="video-off-outline" text={t('media.unplayable')} />;
  if (state === 'playing') {
    return (
      <View style={styles.stage}>
        <Suspense>
          <Player uri={uri} label={label} onError={() => setState('failed')} />
        </Suspense>
      </View>
    );
  }
  return (
    <Tappable aria-label={t('media.play', { name: label })} onPress={() => setState('playing')} style={styles.stage}>
      {!!still && <Picture uri={still} label={label} />}
      <View style={styles.playBadge}>
        <Icon name="play" colour={palette.ink} />
      </View>
    </Tappable>
  );
}

const VIEWS = { photo: Picture, gif: Animation, video: Film };

/** Fills its parent with a photo, a GIF or a video. */
export function MediaView({ mediaId, label }: { mediaId: string; label: string }): ReactElement {
  const phrase = usePhrase();
  const data = useMediaItem(mediaId);
  const mayArrive = useAppSelector(({ session: { current } }) => current?.role === 'guest' && current.transferring);
  if (!data || ('key' in data && mayArrive)) return <StateMessage />;
  if ('key' in data) return <StateMessage icon="image-off-outline" text={phrase(data)} />;
  const Content = VIEWS[data.item.type];
  return (
    <View style={layout.fill}>
      <Content key={mediaId} {...data} label={label} />
    </View>
  );
}
