import type { Measurement } from '../../Models/Measurement';
import type { AudioListener, MicrophonePort } from '../../Platform/Microphone/MicrophonePort';
import type { Clock } from '../Sensor';
import { SampleCounter } from '../Wireless/SampleCounter';
import type { Hardware } from './BuiltInSensor';

const RATE_HZ = 20;
const WINDOW_MS = 1000 / RATE_HZ;
/** Just under what 16-bit audio can hold, so that silence is a number. */
const SILENCE_DB = -100;
/** The level of the loudest tone that is not clipped. */
const CLIPPING_DB = -3;

/** In decibels of full scale, until the user calibrates it. */
export function soundMeasurements(deviceId: string): Measurement[] {
  const limits = { minValid: SILENCE_DB, maxValid: CLIPPING_DB, maxRateHz: RATE_HZ };
  return [{ id: `${deviceId}:level`, deviceId, name: 'Sound level', unit: 'dB', quantity: 'soundLevel', ...limits }];
}

/** Reduces audio to the RMS level of each twentieth of a second. A microphone's steady bias is not sound, and is left out. */
function levelMeter(report: (decibels: number) => void): AudioListener {
  let count = 0;
  let sum = 0;
  let squares = 0;
  // In samples. It keeps its fraction, since 22050 Hz does not divide evenly.
  let filled = 0;
  return (samples, sampleRateHz) => {
    const windowSize = sampleRateHz / RATE_HZ;
    for (let index = 0; index < samples.length;) {
      const taken = Math.min(samples.length - index, Math.ceil(windowSize - filled));
      for (const end = index + taken; index < end; index++) {
        const sample = samples[index];
        sum += sample;
        squares += sample * sample;
      }
      count += taken;
      filled += taken;
      if (filled < windowSize) return;
      const power = Math.max(0, squares / count - (sum / count) ** 2);
      filled -= windowSize;
      count = sum = squares = 0;
      report(Math.max(SILENCE_DB, 10 * Math.log10(power)));
    }
  };
}

/** Audio has no timestamps, so its windows are timed by counting. */
export function soundHardware(microphone: MicrophonePort, now: Clock): Hardware {
  return report => {
    const counter = new SampleCounter(WINDOW_MS, now, (startIndex, levels) => {
      for (let index = 0; index < levels.length; index++) report((startIndex + index) * WINDOW_MS, [levels[index]]);
    });
    return microphone.start(levelMeter(level => counter.push([level])));
  };
}
