import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type Ref, useMemo } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useServices } from '../Root/ServicesContext';

import { palette } from '../../Theme';
import { styles } from './AnalysisScreenStyle';

import type { Samples } from '../../Signal/Samples';
import { frequencyUnit } from '../../Signal/UnitAlgebra';
import type { Analysis } from './useAnalysis';

import type { DisplayHandle } from '../../Components/Displays/Canvas/Scene';
import { Graph } from '../../Components/Displays/Graph/Graph';
import type { Axis, Curve, GraphMarkup, GraphModel, Trace } from '../../Components/Displays/Graph/GraphModel';
import { Handles } from './Handles';

interface Props {
  analysis: Analysis;
  marks: Trace['marks'];
  mainRef: Ref<DisplayHandle>;
  secondRef: Ref<DisplayHandle>;
}

/** The share of the plot's width that the tangent runs to either side. */
const TANGENT_LENGTH = 0.15;
const ZERO_LINE: GraphMarkup = { curves: [{ yAt: () => 0, from: -Infinity, to: Infinity, dashed: true }] };

function useMarkup({ range, extent, curve, plot, cursor: { cursors, tangent } }: Analysis): GraphMarkup {
  const length = plot && tangent ? TANGENT_LENGTH * (plot.x.max - plot.x.min) : 0;
  return useMemo(() => {
    const curves: Curve[] = curve ? [curve] : [];
    if (tangent) {
      const [{ x, y }] = cursors;
      const yAt = (place: number): number => y + tangent.slope * (place - x);
      curves.push({ yAt, from: x - length, to: x + length, dashed: true, color: palette.deepAccent });
    }
    return { band: range ?? extent ?? undefined, curves, cursors };
  }, [range, extent, curve, cursors, tangent, length]);
}

function useSecondModel({ subject, secondGraph, plot, spectrum, residuals }: Analysis): GraphModel | null {
  const { t } = useWords();
  const shownX = secondGraph === 'residuals' ? plot?.x : undefined;
  return useMemo(() => {
    const { x, y, colour, plotted } = subject;
    function model(
      xAxis: Axis,
      name: string,
      points: { x: Samples; y: Samples } | undefined,
      look: Pick<Trace, 'marks' | 'ascending'>,
    ): GraphModel {
      const traces = points ? [{ ...look, x: points.x, y: points.y, label: '', color: colour, axis: 0 }] : [];
      return { xAxis, yAxes: [{ name, unit: y.unit }], traces };
    }
    if (secondGraph === null) return null;
    return secondGraph === 'spectrum'
      ? model({ name: t('fit.frequency'), unit: frequencyUnit(x.unit) }, t('spectrum.amplitude'), spectrum.result, {
          marks: 'line',
          ascending: true,
        })
      : model({ name: x.name, unit: x.unit, range: shownX }, t('fit.residuals'), residuals.result, {
          marks: 'points',
          ascending: plotted.xId === null,
        });
  }, [t, subject, secondGraph, shownX, spectrum.result, residuals.result]);
}

/** The data with its handles, and under it the residuals or the spectrum. */
export function Graphs({ analysis, marks, mainRef, secondRef }: Props): ReactElement {
  const { subject, secondGraph, plot, cursor } = analysis;
  const shared = { ports: useServices().ports, active: useIsFocused(), large: useLayout().board };
  const markup = useMarkup(analysis);
  const secondModel = useSecondModel(analysis);
  const peak = analysis.spectrum.result?.peak;
  const peakMarkup = useMemo(
    () => ({ cursors: peak ? [{ x: peak.frequency, y: peak.amplitude, label: '' }] : [] }),
    [peak],
  );
  const model = useMemo((): GraphModel => {
    const { x, y, colour, plotted } = subject;
    return {
      xAxis: { name: x.name, unit: x.unit },
      yAxes: [{ name: y.name, unit: y.unit }],
      traces: [{ label: '', color: colour, x: x.values, y: y.values, ascending: plotted.xId === null, marks, axis: 0 }],
    };
  }, [subject, marks]);

  return (
    <>
      <View style={styles.mainGraph}>
        <Graph
          {...shared}
          ref={mainRef}
          model={model}
          markup={markup}
          overlay={shown => <Handles analysis={analysis} plot={shown} />}
          onPlotChange={analysis.setPlot}
          onTap={cursor.cursors.length > 0 ? cursor.tap : undefined}
        />
      </View>
      {secondModel && (
        <View style={styles.secondGraph}>
          <Graph
            {...shared}
            ref={secondRef}
            model={secondModel}
            markup={secondGraph === 'spectrum' ? peakMarkup : ZERO_LINE}
            plotLeft={plot?.left}
          />
        </View>
      )}
    </>
  );
}
