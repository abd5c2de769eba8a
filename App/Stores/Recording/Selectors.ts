import type { RecordingState } from './Slice';

export function selectRecording(state: { recording: RecordingState }): RecordingState {
  return state.recording;
}

/** From Start until the run is saved, armed or not. */
export function selectIsRecordingIn({ recording }: { recording: RecordingState }, experimentId?: string): boolean {
  return recording.phase !== 'idle' && recording.experimentId === experimentId;
}
