/** The next stretch of mono audio, from −1 to 1. The array may be reused once the call returns. */
export type AudioListener = (samples: Float32Array, sampleRateHz: number) => void;

export interface MicrophonePort {
  /** Streams with no gain control or noise filter, and gives the function that stops it. Nothing is stored. */
  start(listener: AudioListener): Promise<() => void>;
}
