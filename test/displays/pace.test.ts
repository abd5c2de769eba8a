import { Pace } from '../../App/Components/Displays/Canvas/Pace';

/** A browser whose frames and timers run only when the test says so. */
function pacedBy(pace: Pace) {
  let onFrame: (() => void) | undefined;
  const state = { costMs: 0, log: '' };
  Object.assign(globalThis, {
    requestAnimationFrame: (callback: () => void) => void (onFrame = callback),
    cancelAnimationFrame: () => (onFrame = undefined),
  });
  const stop = pace.everyFrame(function* () {
    yield;
    state.log += 'd';
    jest.setSystemTime(Date.now() + state.costMs);
  });
  /** Each frame is a pair of brackets, and each drawing a `d`. */
  function frames(count: number, costMs: number, withTimers = true) {
    Object.assign(state, { costMs, log: '' });
    for (let frame = 0; frame < count; frame++) {
      state.log += '[';
      onFrame?.();
      state.log += ']';
      if (withTimers) jest.runOnlyPendingTimers();
    }
    return state.log;
  }
  return { frames, stop };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('light drawing is done in its frame, also after one long drawing', () => {
  const { frames } = pacedBy(new Pace(4));
  expect(frames(2, 1) + frames(1, 500) + frames(2, 1)).toBe('[d]'.repeat(5));
});

test('heavy drawing moves between the frames and back, and each frame shows exactly one drawing', () => {
  const { frames } = pacedBy(new Pace(4));
  expect(frames(20, 15) + frames(20, 1)).toMatch(/^(\[d\]){2,5}(d\[\]){20,30}(\[d\]){5,}$/);
});

test('frames that overtake a drawing do not pile up more of them', () => {
  const { frames } = pacedBy(new Pace(4));
  frames(20, 15);
  expect(frames(3, 15, false) + frames(2, 15)).toBe('[][][][]d[]d');
});

test('nothing is drawn after the stop, though a drawing was due', () => {
  const { frames, stop } = pacedBy(new Pace(4));
  frames(20, 15);
  frames(1, 15, false);
  stop();
  expect(frames(2, 15)).toBe('[][]');
});

test('a pace with no limit always draws in the frame', () => {
  expect(pacedBy(new Pace()).frames(20, 15)).toBe('[d]'.repeat(20));
});

test('ticks go through each stage together, however many stages each has', () => {
  const pace = new Pace();
  const { frames } = pacedBy(pace);
  const done: string[] = [];
  for (const stages of ['abc', 'A', '12']) {
    pace.everyFrame(function* () {
      for (const stage of stages) yield void done.push(stage);
    });
  }
  frames(1, 1);
  expect(done.join('')).toBe('aA1b2c');
});
