import { afterPaint, catchUp, isAnsweringTap, noteTap } from '../../App/Helpers/AfterPaint';

jest.mock('../../App/Helpers/AtOnce', () => ({ ACTS_AT_ONCE: false }));

const FRAME_MS = 16;

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { requestAnimationFrame: (draw: () => void) => setTimeout(draw, FRAME_MS) });
});

afterEach(() => jest.useRealTimers());

test('what waits for a frame is done once and in order: after the frame, or at the next input', () => {
  const done: string[] = [];
  const later = (name: string) => afterPaint(() => done.push(name));
  later('first');
  later('cancelled')();
  later('second');
  catchUp();
  later('third');
  jest.advanceTimersByTime(FRAME_MS - 1);
  expect(done).toEqual(['first', 'second']);
  jest.runAllTimers();
  expect(done).toEqual(['first', 'second', 'third']);
});

test('drawing gives way to a tap for one frame only', () => {
  const frames: boolean[] = [];
  const watch = () => frames.push(isAnsweringTap()) < 3 && requestAnimationFrame(watch);
  requestAnimationFrame(watch);
  jest.advanceTimersByTime(FRAME_MS);
  noteTap();
  jest.runAllTimers();
  expect(frames).toEqual([false, true, false]);
});
