import type { AudioListener } from '../../App/Platform/Microphone/MicrophonePort';

const SAMPLE_RATE_HZ = 8000;
const CHUNK_MS = 25;

/** Hears a 1 kHz tone of `amplitude`, as a share of full scale. */
export function fakeMicrophone() {
  const microphone = {
    amplitude: 0.5,
    suspended: false,
    streams: 0,
    async start(listener: AudioListener) {
      microphone.streams++;
      const timer = setInterval(() => {
        const chunk = new Float32Array((SAMPLE_RATE_HZ * CHUNK_MS) / 1000);
        if (microphone.suspended) return;
        listener(
          chunk.map((_, index) => microphone.amplitude * Math.sin((index * Math.PI) / 4)),
          SAMPLE_RATE_HZ,
        );
      }, CHUNK_MS);
      return () => {
        microphone.streams--;
        clearInterval(timer);
      };
    },
  };
  return microphone;
}
