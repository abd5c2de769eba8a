import type { ReactElement } from 'react';

import type { Experiment } from '../../Models/Experiment';
import type { ScreenProps } from '../Root/ScreenProps';

import { CollectionScreen } from '../Shared/CollectionScreen';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { StepBar } from './StepBar';

export function Player({ experiment }: { experiment: Experiment }): ReactElement {
  return <CollectionScreen experiment={experiment} steps={<StepBar experiment={experiment} />} />;
}

export default function PlayerScreen({ route: { params } }: ScreenProps<'Player'>): ReactElement {
  return <ExperimentGate {...params}>{experiment => <Player experiment={experiment} />}</ExperimentGate>;
}
