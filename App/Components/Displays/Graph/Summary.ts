import type { TFunction } from 'i18next';

import type { NumberText } from '../../../Signal/NumberText';
import { isEmpty, reachOf } from '../../../Signal/Ticks';
import { titleOf } from '../Axes';
import type { GraphModel } from './GraphModel';
import { lengthOf } from './Outline';
import type { Scales } from './Viewport';

const MOST_SPOKEN = 8;

/** What a screen reader says of a graph: its axes, the part on show once it is zoomed, and each trace's reach. */
export function summaryOf(model: GraphModel, zoomed: Scales | null, t: TFunction, { format }: NumberText): string {
  const { xAxis, yAxes, traces } = model;
  const axes = t('displays.spoken.graph', { y: yAxes.map(titleOf).join(', '), x: titleOf(xAxis) });
  const view = (zoomed ? [zoomed.x, ...zoomed.y.slice(0, yAxes.length)] : []).map((scale, index) =>
    t('displays.spoken.view', {
      axis: titleOf([xAxis, ...yAxes][index]),
      min: format(scale.min),
      max: format(scale.max),
    }),
  );
  const reaches = traces.slice(0, MOST_SPOKEN).flatMap(trace => {
    const length = lengthOf(trace);
    const extent = reachOf(trace.y);
    if (isEmpty(extent)) return [];
    const [first, last, min, max] = [trace.y.at(0), trace.y.at(length - 1), extent.min, extent.max].map(value =>
      format(value),
    );
    return t('displays.spoken.trace', { name: trace.label || titleOf(yAxes[trace.axis]), first, last, min, max });
  });
  return [axes, ...view, ...(reaches.length > 0 ? reaches : [model.hint ?? t('displays.noData')])].join(' ');
}
