import type { MotionListener } from '../../App/Platform/Motion/MotionPort';

/** A phone that lies face up, until `accelerationAt` says otherwise. */
export function fakeMotion() {
  const motion = {
    maxRateHz: 100,
    present: true,
    suspended: false,
    streams: 0,
    accelerationAt: (_seconds: number): [number, number, number] => [0, 0, 9.81],
    async start(listener: MotionListener) {
      if (!motion.present) throw new Error('This device has no accelerometer');
      motion.streams++;
      const timer = setInterval(() => {
        if (!motion.suspended) listener(Date.now(), ...motion.accelerationAt(Date.now() / 1000));
      }, 1000 / motion.maxRateHz);
      return () => {
        motion.streams--;
        clearInterval(timer);
      };
    },
  };
  return motion;
}
