import { toByteArray } from 'base64-js';
import { AppState } from 'react-native';
import AudioRecord from 'react-native-audio-record';

import { takingTurns } from '../../Models/Turns';
import type { MicrophonePort } from './MicrophonePort';

/** The one rate that every Android device has. */
const SAMPLE_RATE_HZ = 44_100;
/** The Android source that must have no gain control and no noise filter. */
const VOICE_RECOGNITION = 6;
const FULL_SCALE = 32_768;

const inTurn = takingTurns();

function decode(base64: string): Float32Array {
  const bytes = toByteArray(base64);
  const samples = new Float32Array(new Int16Array(bytes.buffer, 0, bytes.length >> 1));
  for (let index = 0, count = samples.length; index < count; index++) samples[index] /= FULL_SCALE;
  return samples;
}

async function restart(): Promise<void> {
  await AudioRecord.stop();
  AudioRecord.init({ sampleRate: SAMPLE_RATE_HZ, channels: 1, bitsPerSample: 16, audioSource: VOICE_RECOGNITION });
  await AudioRecord.start();
}

export const microphone: MicrophonePort = {
  start: async listener => {
    AudioRecord.on('data', base64 => {
      // Android gives an app in the background zeros. That is a gap, not silence.
      if (AppState.currentState !== 'background') listener(decode(base64), SAMPLE_RATE_HZ);
    });
    await inTurn(restart);
    // iOS ends the capture for a call or in the background, and does not resume it.
    const returning = AppState.addEventListener('change', state => {
      if (state === 'active') inTurn(restart).catch(() => undefined);
    });
    return () => {
      returning.remove();
      void inTurn(AudioRecord.stop);
    };
  },
};
