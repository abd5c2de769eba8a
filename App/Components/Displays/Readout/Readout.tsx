import { useMemo, type ReactElement, type Ref } from 'react';
import { useTicker } from '../../../Helpers/useTicker';
import { useWords } from '../../../Helpers/useWords';
import { useLook } from '../Look';

import { layout } from '../../../Theme';

import type { DisplayHandle, DisplayPorts } from '../Canvas/Scene';
import { captionOf, readingText, type Reading } from './Reading';
import { ReadoutScene, type ReadoutKind } from './ReadoutScene';

import { View } from 'react-native';
import { SceneCanvas } from '../Canvas/SceneCanvas';

const SUMMARY_EVERY_MS = 500;

interface Props {
  kind: ReadoutKind;
  /** Polled every frame. */
  read: () => readonly Reading[];
  ports: DisplayPorts;
  large?: boolean;
  active?: boolean;
  ref?: Ref<DisplayHandle>;
}

/** Digits, analog meters or a bar graph. */
export function Readout({ kind, read, large, ...canvas }: Props): ReactElement {
  const { t } = useWords();
  const look = useLook(large);
  const scene = useMemo(() => new ReadoutScene(kind, read, look), [kind, read, look]);
  const spoken = useTicker(
    () =>
      read()
        .map(reading => `${captionOf(reading)}: ${readingText(reading, look.numbers)} ${reading.unit}`)
        .join('; '),
    SUMMARY_EVERY_MS,
  );

  return (
    <View accessible role="img" aria-label={`${t(`tileKinds.${kind}`)}. ${spoken}`} style={layout.fill}>
      <SceneCanvas scene={scene} {...canvas} />
    </View>
  );
}
