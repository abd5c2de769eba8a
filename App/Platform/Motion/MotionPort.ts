/**
 * Acceleration with gravity, in m/s². A device lying face up reads z = +9.81.
 * `stampMs` is the sensor's own time, of which only differences mean anything.
 */
export type MotionListener = (stampMs: number, x: number, y: number, z: number) => void;

export interface MotionPort {
  readonly maxRateHz: number;
  /** Where each axis clips, in m/s². Only Android tells, once there has been a reading. */
  readonly range?: number;
  /** Streams at the highest rate, and gives the function that stops it. Without an accelerometer it rejects. */
  start(listener: MotionListener): Promise<() => void>;
}
