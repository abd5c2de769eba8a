import fc from 'fast-check';

import { framingOf, gazePlacing, toImage, toView } from '../../App/Components/Annotation/Framing';
import { degreesOf, realLengthOf, type Annotation, type ImagePoint, type ScaleBar } from '../../App/Models/Annotation';
import {
  drafted,
  draftingOf,
  marksInView,
  type DraftingAction,
  type Tool,
  type Touch,
} from '../../App/Models/Drafting';
import { mediaItemSchema } from '../../contracts/media';
import { MAX_PEN_POINTS } from '../../contracts/mediaLimits';

const BAR: ScaleBar = {
  kind: 'scale',
  ink: 'red',
  points: [
    [0, 0],
    [200, 0],
  ],
  length: 10,
  unit: 'cm',
};

const touch = (type: Touch['type'], point: ImagePoint): Touch => ({ type, point, reach: 20 });
const tap = (x: number, y: number) => [touch('down', [x, y]), touch('up', [x, y])];
const drag = (from: ImagePoint, to: ImagePoint) => [touch('down', from), touch('moved', to), touch('up', to)];

function using(tool: Tool, actions: DraftingAction[], marks: Annotation[] = []) {
  return actions.reduce(drafted, { ...draftingOf(marks), tool });
}

test('a distance is dragged or tapped, and read against the scale bar', () => {
  const [line] = using('distance', drag([10, 10], [310, 410])).marks;
  expect(using('distance', [...tap(10, 10), ...tap(310, 410)]).marks).toEqual([line]);
  expect(realLengthOf(line, BAR)).toBe(25);
});

test.each([
  [100, 0, 90],
  [200, 200, 45],
  [0, 100, 180],
  [0, 0, 135],
])('an arm to (%i, %i) makes %i°', (x, y, degrees) => {
  const [angle] = using('angle', [...tap(200, 100), ...tap(100, 100), ...tap(x, y)]).marks;
  expect(degreesOf(angle)).toBeCloseTo(degrees, 9);
});

test('a second scale bar replaces the first, once it has a length', () => {
  const asked = using('scale', drag([0, 50], [100, 50]), [BAR]);
  expect(drafted(asked, { type: 'cancel' }).marks).toEqual([BAR]);
  const mark = { ...asked.asking?.mark, length: 3 } as ScaleBar;
  expect(drafted(asked, { type: 'answer', mark }).marks).toEqual([
    {
      ...BAR,
      length: 3,
      points: [
        [0, 50],
        [100, 50],
      ],
    },
  ]);
});

test('the move tool takes an end or a whole mark, and never collapses a scale bar', () => {
  const pointsAfter = (actions: DraftingAction[]) => using('move', actions, [BAR]).marks[0].points.flat();
  expect(pointsAfter(drag([195, 5], [295, 5]))).toEqual([0, 0, 300, 0]);
  expect(pointsAfter(drag([100, 5], [110, 45]))).toEqual([10, 40, 210, 40]);
  expect(pointsAfter(drag([100, 90], [110, 45]))).toEqual([0, 0, 200, 0]);
  expect(pointsAfter(drag([200, 0], [0, 0]))).toEqual([0, 0, 200, 0]);
});

test('a stroke shows while it is drawn, and a second finger withdraws it', () => {
  const drawing = using('pen', drag([0, 0], [50, 50]).slice(0, 2));
  expect(marksInView(drawing)).toHaveLength(1);
  expect(marksInView(drafted(drawing, { type: 'cancel' }))).toEqual([]);
});

test('a stroke past the limit on points goes on unbroken', () => {
  const moves = Array.from({ length: MAX_PEN_POINTS + 9 }, (_, step) => touch('moved', [2 + step * 2, 0]));
  const [first, second] = using('pen', [touch('down', [0, 0]), ...moves, touch('up', [0, 9])]).marks;
  expect(first.points).toHaveLength(MAX_PEN_POINTS);
  expect(second.points[0]).toEqual(first.points.at(-1));
});

test('any run of touches leaves marks that a file can carry', () => {
  const tools = fc.constantFrom<Tool>('move', 'pen', 'arrow', 'text', 'scale', 'distance', 'angle');
  const touches = fc
    .tuple(fc.constantFrom('down', 'moved', 'up'), fc.nat(60), fc.nat(60))
    .map(([type, x, y]) => touch(type, [x, y]));
  const action = fc.oneof(
    { arbitrary: touches, weight: 8 },
    { arbitrary: tools.map(tool => ({ type: 'choose' as const, tool })), weight: 1 },
  );
  fc.assert(
    fc.property(
      fc.array(action, { maxLength: 80, size: 'max' }),
      actions => mediaItemSchema.shape.annotations.safeParse(marksInView(using('pen', actions))).success,
    ),
  );
});

test('a measurement is the same at every zoom and on every screen', () => {
  const image = { width: 4000, height: 3000 };
  const side = fc.integer({ min: 200, max: 3840 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.double({ min: 1, max: 16, noNaN: true }), (view, zoom) => {
      const framing = framingOf(gazePlacing([1150, 1200], [100, 100], zoom, image, view), image, view);
      const under = (point: ImagePoint) => toImage(toView(point, framing), framing);
      const [line] = using('distance', drag(under([1000, 1000]), under([1300, 1400]))).marks;
      expect(realLengthOf(line, BAR)).toBeCloseTo(25, 9);
    }),
  );
});

test('zooming keeps the point under the fingers, and the image in the view', () => {
  const [image, view] = [
    { width: 1000, height: 1000 },
    { width: 500, height: 500 },
  ];
  expect(toView([400, 600], framingOf(gazePlacing([400, 600], [100, 200], 4, image, view), image, view))).toEqual([
    100, 200,
  ]);
  expect(framingOf({ zoom: 2, centre: [-900, 5000] }, image, view)).toEqual({ scale: 1, x: 0, y: -500 });
});
