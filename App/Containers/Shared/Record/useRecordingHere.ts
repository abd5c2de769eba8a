import { useAppSelector } from '../../../Stores/Hooks';

import { selectRecording } from '../../../Stores/Recording/Selectors';
import type { RecordingPhase } from '../../../Stores/Recording/Slice';

interface RecordingHere {
  phase: RecordingPhase;
  /** Another experiment that has the sensors now. */
  busyExperimentId: string | null;
}

export function useRecordingHere(experimentId: string): RecordingHere {
  const phase = useAppSelector(state => selectRecording(state).phase);
  const ownerId = useAppSelector(state => selectRecording(state).experimentId);
  return ownerId === experimentId || phase === 'idle'
    ? { phase, busyExperimentId: null }
    : { phase: 'idle', busyExperimentId: ownerId };
}
