import type { RecordingState } from './Slice';

export function selectRecording(state: { recording: RecordingState }): RecordingState {
  return state.recording;
}
