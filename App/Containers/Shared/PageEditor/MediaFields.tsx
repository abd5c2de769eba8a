import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../../Helpers/useWords';

import { styles } from './PageEditorStyle';

import { MAX_TEXT_LENGTH } from '../../../../contracts/limits';
import { isBlank, type MediaTile } from '../../../Models/Tile';

import { TextField } from '../../../Components/TextField';
import { ContentTile } from '../ContentTile';
import { MediaPicker } from '../MediaPicker';

export function MediaFields({
  tile,
  onChange,
}: {
  tile: MediaTile;
  onChange: (tile: MediaTile) => void;
}): ReactElement {
  const { t } = useWords();
  const { caption } = tile.config;
  const captioned = (text: string): MediaTile => ({ ...tile, config: { ...tile.config, caption: text } });
  return (
    <>
      {!isBlank(tile) && (
        <View style={styles.mediaPreview}>
          <ContentTile tile={captioned('')} />
        </View>
      )}
      <MediaPicker filter={tile.kind} onPicked={item => onChange({ ...tile, config: { mediaId: item.id, caption } })} />
      <TextField
        label={t('tileForm.caption')}
        hint={t('tileForm.captionHint')}
        maxLength={MAX_TEXT_LENGTH}
        value={caption}
        onChangeText={text => onChange(captioned(text))}
      />
    </>
  );
}
