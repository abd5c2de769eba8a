import type { Pen } from '../../App/Components/Displays/Canvas/Scene';
import type { Reading } from '../../App/Components/Displays/Readout/Reading';
import { ReadoutScene } from '../../App/Components/Displays/Readout/ReadoutScene';
import { noExtent, unionOf } from '../../App/Signal/Ticks';
import { randomFrom } from '../analysis/classroomCases';
import { lettering, look } from './ink';
import { screenOf, strays } from './screens';

const FRAMES = 60;

beforeAll(() => lettering.prepare(''));

describe.each(['digits', 'meter', 'bar'] as const)('a %s display that draws only its changes', kind => {
  test.each<[string, number, Partial<Reading>[]]>([
    ['one value whose scale grows', 2, [{}]],
    ['a value that leaves its fixed range', 1, [{ range: { min: -5, max: 8 } }]],
    ['three values in two units', 1.5, [{}, { name: 'Sound', unit: 'dB' }, { name: 'Pull' }]],
  ])('shows the whole picture in every frame: %s', (_, density, faces) => {
    const { between } = randomFrom(7);
    const blank = { name: 'Force', unit: 'N', source: '', color: '#0000FF', value: NaN, seen: noExtent() };
    let readings: Reading[] = faces.map(face => ({ ...blank, ...face }));
    const live = new ReadoutScene(kind, () => readings, look);
    const kept = screenOf(density, true);

    for (let frame = 0; frame < FRAMES; frame++) {
      const whole = screenOf(density);
      kept.show(live, frame > 0);
      whole.show(new ReadoutScene(kind, () => readings, look), false);
      expect([frame, ...strays(kept.raster, whole.raster, 1), ...strays(whole.raster, kept.raster, 1)]).toEqual([
        frame,
      ]);
      whole.raster.dispose();

      readings = readings.map(reading => {
        if (frame % 11 === 5) return { ...reading, value: NaN };
        const leap = between(-9, 9) * (frame < 40 ? 1 : 5000);
        const value = frame % 3 === 0 || Number.isNaN(reading.value) ? leap : reading.value + leap / 50;
        const seen = unionOf([reading.seen, { min: value, max: value }]);
        return { ...reading, value, seen, source: frame < 30 ? '' : 'Run 1' };
      });
    }
    expect(kept.retouched()).toBeGreaterThan(FRAMES / 2);
  });
});

test.each([
  [15, false, 1],
  [15, false, 2],
  [26, true, 1.5],
])('a number of size %d looks as shaped text does (bold: %s, density %d)', (size, bold, density) => {
  const [shaped, numeric] = [false, true].map(isNumeric => {
    const screen = screenOf(density);
    const draw = (pen: Pen) => {
      pen.ground('#FFFFFF');
      ['−0123456789', '4,5e−7', '0.25', '—'].forEach((text, line) =>
        pen.text(text, 290, 20 + line * 40, { size, bold, color: '#000000', numeric: isNumeric }, 'right'),
      );
    };
    screen.show({ stamp: () => 0, draw }, false);
    return screen.raster;
  });
  expect(numeric.bytes().filter(level => level < 100).length).toBeGreaterThan(500);
  expect([...strays(numeric, shaped, 1), ...strays(shaped, numeric, 1)]).toEqual([]);
});
