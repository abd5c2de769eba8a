import type { Kymo } from '../../App/Launch';
import { lulls } from '../../web/lulls';

function setUp() {
  jest.useFakeTimers();
  const page = new EventTarget();
  Object.assign(globalThis, { addEventListener: page.addEventListener.bind(page) });
  const state = { experiments: { recent: null as [] | null }, recording: { phase: 'idle' } };
  const lull = lulls({ getState: () => state } as unknown as Kymo['store']);
  async function comesWithin(ms: number) {
    let came = false;
    void lull().then(() => (came = true));
    await jest.advanceTimersByTimeAsync(ms);
    return came;
  }
  return { state, comesWithin, touch: (type: string) => page.dispatchEvent(new Event(type)) };
}

afterEach(() => jest.useRealTimers());

test('loading ahead waits for Home, and never happens during a run', async () => {
  const { state, comesWithin } = setUp();
  expect(await comesWithin(5000)).toBe(false);
  state.experiments.recent = [];
  expect(await comesWithin(100)).toBe(true);
  state.recording.phase = 'recording';
  expect(await comesWithin(5000)).toBe(false);
});

test('it stands back while a tap is answered, and again while the next one is likely', async () => {
  const { state, comesWithin, touch } = setUp();
  state.experiments.recent = [];
  touch('pointerup');
  const spans = [];
  for (const ms of [290, 610, 1090, 100]) spans.push(await comesWithin(ms));
  expect(spans).toEqual([false, true, false, true]);
});
