import type { ReactElement } from 'react';

import type { ScreenProps } from '../Root/ScreenProps';

import { CollectionScreen } from '../Shared/CollectionScreen';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { StepBar } from './StepBar';

export default function PlayerScreen({ route: { params } }: ScreenProps<'Player'>): ReactElement {
  return (
    <ExperimentGate {...params}>
      {experiment => <CollectionScreen experiment={experiment} below={<StepBar experiment={experiment} />} />}
    </ExperimentGate>
  );
}
