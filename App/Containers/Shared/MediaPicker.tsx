import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';
import { usePicker, type Picker } from './usePicker';

import { layout } from '../../Theme';
import { styles } from './MediaStyle';

import type { MediaItem } from '../../Models/MediaItem';
import type { GalleryFilter } from '../../Platform/Gallery/GalleryPort';
import { pickerActions } from '../../Stores/Picker/Slice';

import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { IconButton } from '../../Components/IconButton';
import { Lens, PickerNotice } from './PickerParts';

interface Props {
  filter: GalleryFilter;
  /** The item is already in Kymo's storage. */
  onPicked: (item: MediaItem) => void;
}

function CameraDialog({ picker }: { picker: Picker }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { Viewfinder } = useServices().ports.camera;
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [ready, setReady] = useState(false);

  return (
    <Dialog
      wide
      title={t('media.takePhoto')}
      onCancel={picker.close}
      confirm={{
        label: t('media.capture'),
        icon: 'camera',
        disabled: !ready,
        busy: picker.step.name === 'capturing',
        onPress: () => dispatch(pickerActions.shutterPressed({ owner: picker.owner })),
      }}
    >
      <Lens onError={picker.reportCameraFault}>
        <Viewfinder facing={facing} onReady={() => setReady(true)} onError={picker.reportCameraFault} />
        <View style={styles.corner}>
          <IconButton
            icon="camera-flip-outline"
            label={t('media.switchCamera')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </View>
      </Lens>
    </Dialog>
  );
}

export function MediaPicker({ filter, onPicked }: Props): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const picker = usePicker();
  const { owner, step } = picker;

  const handOver = useEffectEvent((item: MediaItem) => {
    picker.close();
    onPicked(item);
  });
  useEffect(() => {
    if (step.name === 'picked') handOver(step.item);
  }, [step]);

  return (
    <View style={layout.tightStack}>
      <View style={layout.wrappingRow}>
        {filter !== 'video' && (
          <Button
            kind="secondary"
            icon="camera-outline"
            label={t('media.takePhoto')}
            disabled={step.name === 'copying'}
            onPress={picker.openCamera}
            style={styles.source}
          />
        )}
        <Button
          kind="secondary"
          icon="image-multiple-outline"
          label={t('media.gallery')}
          busy={step.name === 'copying'}
          onPress={() => dispatch(pickerActions.galleryRequested({ owner, filter }))}
          style={styles.source}
        />
      </View>
      <PickerNotice step={step} />
      {(step.name === 'camera' || step.name === 'capturing') && <CameraDialog picker={picker} />}
    </View>
  );
}
