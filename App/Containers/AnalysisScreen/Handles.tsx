import { type ReactElement, useState } from 'react';

import { useVoice } from './useVoice';

import { space } from '../../Theme';

import { clamp } from '../../Models/Clamp';
import { steppedRow } from '../../Signal/Cursor';
import { type Range, RANGE_ENDS } from '../../Signal/Points';
import { amount, placeText } from './Reports';
import type { Analysis } from './useAnalysis';

import { PlotHandle } from '../../Components/Analysis/PlotHandle';
import { leftOf, topOf, xAt } from '../../Components/Analysis/PlotPlaces';
import type { Plot } from '../../Components/Displays/Graph/GraphModel';

const STEPS_ACROSS = 100;
/** Keeps a handle whole where the plot runs to the graph's edge. */
const INSET = space.m;

/** The range's two handles and the cursors'. One whose place is out of view waits at the plot's edge. */
export function Handles({ analysis, plot }: { analysis: Analysis; plot: Plot }): ReactElement | null {
  const voice = useVoice();
  const {
    subject: { x, y },
    extent,
    select,
    cursor,
  } = analysis;
  // One handle is high and one low, clear of the data's trend, so that both can be held however narrow the range is.
  const [highEnd] = useState(() => {
    const [run, rise] = [x, y].map(({ values }) => values.at(values.length - 1) - values.at(0));
    return Math.sign(run) * rise < -0.5 * (plot.y.max - plot.y.min) ? 'to' : 'from';
  });
  if (!extent) return null;
  const whole = extent;
  const range = analysis.range ?? whole;
  const shownLeft = (value: number): number => clamp(leftOf(plot, value), plot.left, plot.left + plot.width);
  const bounds = { min: Math.min(whole.from, range.from), max: Math.max(whole.to, range.to) };

  function moveEnd(end: keyof Range, left: number): void {
    const wanted = xAt(plot, left);
    const value =
      end === 'from' ? Math.min(range.to, Math.max(whole.from, wanted)) : clamp(wanted, range.from, whole.to);
    const next = { ...range, [end]: value };
    select(next.from <= whole.from && next.to >= whole.to ? null : next);
  }

  return (
    <>
      {RANGE_ENDS.map(end => (
        <PlotHandle
          key={end}
          look="knob"
          label={voice.t(end === 'from' ? 'analysis.rangeStart' : 'analysis.rangeEnd')}
          left={shownLeft(range[end])}
          top={end === highEnd ? plot.top + INSET : plot.top + plot.height - INSET}
          value={{ ...bounds, now: range[end], text: placeText(voice, range[end], x.unit) }}
          onDrag={left => moveEnd(end, left)}
          onStep={steps => moveEnd(end, shownLeft(range[end]) + (steps * plot.width) / STEPS_ACROSS)}
        />
      ))}
      {cursor.cursors.map((point, index) => (
        <PlotHandle
          key={point.label}
          look="ring"
          label={voice.t('cursor.named', { letter: point.label })}
          left={shownLeft(point.x)}
          top={clamp(topOf(plot, point.y), plot.top, plot.top + plot.height)}
          value={{
            ...bounds,
            now: point.x,
            text: `${placeText(voice, point.x, x.unit)}; ${amount(voice, point.y, y.unit)}`,
          }}
          onDrag={(left, top) => cursor.moveNear(index, left, top)}
          onStep={steps => cursor.moveToRow(index, steppedRow(x.values, y.values, point.row, steps))}
        />
      ))}
    </>
  );
}
