import { Projector } from '../../App/Components/Displays/Canvas/Projector';
import type { Rate } from '../../App/Components/Displays/Canvas/Scene';
import { Easel } from '../../App/Components/Displays/Canvas/SkiaPen';
import { lettering } from './ink';
import { SIZE } from './screens';

const FRAME_MS = 20;
const screen = { draw: () => ({ x: 0, y: 0, ...SIZE }), show: jest.fn(), close: jest.fn() };
const stops: (() => void)[] = [];

beforeAll(() => lettering.prepare(''));
beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation(callback => Number(setTimeout(callback, FRAME_MS - (Date.now() % FRAME_MS))));
  jest.spyOn(globalThis, 'cancelAnimationFrame').mockImplementation(clearTimeout);
});
afterEach(() => {
  stops.splice(0).forEach(stop => stop());
  jest.runOnlyPendingTimers();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function shown(rate?: Rate, costMs = 0) {
  const state = { drawings: 0, moving: true };
  const scene = {
    rate,
    stamp: () => (state.moving ? state.drawings : -1),
    draw() {
      state.drawings++;
      jest.setSystemTime(Date.now() + costMs);
    },
  };
  stops.push(new Projector().run(scene, new Easel(lettering, 1, true), SIZE, screen));
  return state;
}

/** In the second after one in which the pace settles, to the nearest five. */
function drawingsOf(...scenes: { drawings: number }[]) {
  for (let second = 0; second < 2; second++) {
    scenes.forEach(scene => (scene.drawings = 0));
    for (const end = Date.now() + 1000; Date.now() < end;) jest.advanceTimersByTime(1);
  }
  return scenes.map(({ drawings }) => 5 * Math.round(drawings / 5));
}

test('with time to spare, a meter keeps up with a graph, and figures are drawn 25 times a second', () => {
  expect(drawingsOf(shown(), shown('yielding'), shown('figures'))).toEqual([50, 50, 25]);
});

test('a heavy meter slows down beside a graph, but only while the graph moves', () => {
  const [graph, meter] = [shown(undefined, 5), shown('yielding', 5)];
  expect(drawingsOf(graph, meter)).toEqual([50, 25]);
  graph.moving = false;
  expect(drawingsOf(graph, meter)).toEqual([0, 50]);
});
