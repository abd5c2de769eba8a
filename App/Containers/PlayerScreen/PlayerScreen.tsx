import { useEffect, type ReactElement } from 'react';

import { useAppDispatch } from '../../Stores/Hooks';

import type { Experiment } from '../../Models/Experiment';
import { libraryActions } from '../../Stores/Library/Slice';
import type { ScreenProps } from '../Root/ScreenProps';

import { CollectionScreen } from '../Shared/CollectionScreen';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { StepBar } from './StepBar';

export function Player({ experiment }: { experiment: Experiment }): ReactElement {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(libraryActions.mediaRequested()), [dispatch, experiment.id]);
  return <CollectionScreen experiment={experiment} steps={<StepBar experiment={experiment} />} />;
}

export default function PlayerScreen({ route: { params } }: ScreenProps<'Player'>): ReactElement {
  return <ExperimentGate {...params}>{experiment => <Player experiment={experiment} />}</ExperimentGate>;
}
