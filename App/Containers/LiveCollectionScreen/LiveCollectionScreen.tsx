import type { ReactElement } from 'react';

import type { ScreenProps } from '../Root/ScreenProps';

import { CollectionScreen } from '../Shared/CollectionScreen';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { PageTurner } from '../Shared/PageTurner';

export default function LiveCollectionScreen({ route }: ScreenProps<'LiveCollection'>): ReactElement {
  return (
    <ExperimentGate experimentId={route.params.experimentId}>
      {experiment => <CollectionScreen experiment={experiment} above={<PageTurner experiment={experiment} />} />}
    </ExperimentGate>
  );
}
