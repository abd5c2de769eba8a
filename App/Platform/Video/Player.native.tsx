import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

import type { VideoPlayerProps } from './VideoPort';

export default function Player({ uri, label, onError }: VideoPlayerProps): ReactElement {
  return (
    <Video
      source={{ uri }}
      accessibilityLabel={label}
      controls
      resizeMode="contain"
      // Otherwise the player takes over the audio session on iOS, which ends a run of sound levels.
      disableAudioSessionManagement
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
