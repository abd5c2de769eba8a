import { useMemo, type ReactElement, type Ref } from 'react';
import { useWords } from '../../../Helpers/useWords';
import { useLook } from '../Look';

import { layout } from '../../../Theme';

import type { DisplayHandle, DisplayPorts } from '../Canvas/Scene';
import { captionOf, readingText, type Reading } from './Reading';
import { ReadoutScene, type ReadoutKind } from './ReadoutScene';

import { SceneCanvas } from '../Canvas/SceneCanvas';
import { Spoken } from '../Spoken';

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
  const spoken = (reading: Reading): string =>
    `${captionOf(reading)}: ${readingText(reading, look.numbers)} ${reading.unit}`;
  const summary = (): string => `${t(`tileKinds.${kind}`)}. ${read().map(spoken).join('; ')}`;

  return (
    <Spoken accessible role="img" summary={summary} everyMs={SUMMARY_EVERY_MS} style={layout.fill}>
      <SceneCanvas scene={scene} {...canvas} />
    </Spoken>
  );
}
