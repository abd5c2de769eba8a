import { palette } from '../../../Theme';

import { numberText } from '../../../Signal/NumberText';
import { evenTime, seriesOf } from '../../../Signal/Views';
import type { Scene } from '../Canvas/Scene';
import type { Trace } from './GraphModel';
import { GraphScene } from './GraphScene';
import { Viewport } from './Viewport';

const RATE_HZ = 50;
const AXIS = { name: 'Time', unit: 's' };
/** Each frame brings in a little more code: the axes, a trace's first dot, its line, and a retouch. */
const NEW_SAMPLES = [0, 1, 20, 5];

/** The frames of a run's start. A browser drops motion readings while it draws them for the first time. */
export function firstFrames(): Scene['draw'][] {
  const y = seriesOf([]);
  const x = evenTime(y, RATE_HZ);
  const trace: Trace = { label: '1', color: palette.ink, x, y, ascending: true, marks: 'line', axis: 0, growing: true };
  const scene = new GraphScene({
    model: { xAxis: AXIS, yAxes: [{ ...AXIS, range: { min: -1, max: 1 } }], traces: [trace] },
    markup: {},
    viewport: new Viewport(),
    look: { numbers: numberText('.'), large: false, fontScale: 1, still: true },
    plotLeft: 0,
  });
  return NEW_SAMPLES.map(count => (pen, size) => {
    for (let added = 0; added < count; added++) y.push(Math.sin(y.length));
    scene.drawChanges(pen, size, true);
  });
}
