import type { RootState } from '../Reducers';
import type { RecordingState } from './Slice';

export function selectRecording(state: { recording: RecordingState }): RecordingState {
  return state.recording;
}

/** From Start until the run is saved, armed or not. */
export function selectIsRecordingIn({ recording }: { recording: RecordingState }, experimentId?: string): boolean {
  return recording.phase !== 'idle' && recording.experimentId === experimentId;
}

/** Whether a screen shows this experiment's live readings. */
export function selectIsOnShow({ recording, workspace }: RootState, experimentId: string | null): boolean {
  return recording.viewers > 0 && workspace.experiment?.id === experimentId;
}
