import type { MicrophonePort } from '../../App/Platform/Microphone/MicrophonePort';
import type { MotionPort } from '../../App/Platform/Motion/MotionPort';
import { permissions } from '../../App/Platform/Permissions/Permissions.web';
import type { PermissionKind } from '../../App/Platform/Permissions/PermissionsPort';
import type { Ports } from '../../App/Platform/Ports';
import { sampleEvery } from '../radio/Sampling';
import { motion, sound } from './apparatus/Bench';
import { furnishedRoom } from './apparatus/Room';

const MOTION_HZ = 100;
const AUDIO_HZ = 8000;
const AUDIO_BLOCK_MS = 25;
const SIMULATED: readonly PermissionKind[] = ['bluetooth', 'microphone', 'motion'];

const simulatedMotion: MotionPort = {
  maxRateHz: MOTION_HZ,
  start: async listener => sampleEvery(1000 / MOTION_HZ, atMs => listener(atMs, ...motion(atMs))),
};

const simulatedMicrophone: MicrophonePort = {
  async start(listener) {
    const block = new Float32Array((AUDIO_HZ * AUDIO_BLOCK_MS) / 1000);
    // Counted from here, since a date in milliseconds is too coarse a float for the phase of a tone.
    const startedAt = Date.now();
    return sampleEvery(AUDIO_BLOCK_MS, atMs => {
      listener(
        block.map((_, index) => sound(atMs - startedAt + (1000 * index) / AUDIO_HZ)),
        AUDIO_HZ,
      );
    });
  },
};

/** Sensors that follow the demo's apparatus. Everything else, the camera included, stays real. */
export function simulatedPorts(): Partial<Ports> {
  return {
    bluetooth: furnishedRoom(),
    motion: simulatedMotion,
    microphone: simulatedMicrophone,
    permissions: {
      ...permissions,
      request: async kind => (SIMULATED.includes(kind) ? 'granted' : permissions.request(kind)),
      isGranted: async kind => SIMULATED.includes(kind) || permissions.isGranted(kind),
    },
  };
}
