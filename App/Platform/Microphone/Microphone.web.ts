import type { MicrophonePort } from './MicrophonePort';
import tapUrl from './Tap.worklet.js?url&no-inline';

const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
const MONO_SINK: AudioWorkletNodeOptions = { channelCount: 1, channelCountMode: 'explicit' };

export const microphone: MicrophonePort = {
  start: async listener => {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED });
    const [track] = stream.getAudioTracks();
    // Made while the microphone is open, when browsers let audio run without a tap.
    const context = new AudioContext();
    let tap: AudioWorkletNode | undefined;
    const stop = (): void => {
      if (tap) tap.port.onmessage = null;
      track.stop();
      void context.close();
    };
    try {
      await context.audioWorklet.addModule(tapUrl);
      tap = new AudioWorkletNode(context, 'tap', MONO_SINK);
      tap.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
        // A microphone that is unplugged or muted by the system gives zeros. That is a gap, not silence.
        if (!track.muted && track.readyState === 'live') listener(data, context.sampleRate);
      };
      // Safari only runs nodes that lead to the speakers. The tap's output is silent.
      context.createMediaStreamSource(stream).connect(tap).connect(context.destination);
      return stop;
    } catch (error) {
      stop();
      throw error;
    }
  },
};
