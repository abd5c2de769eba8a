import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';
import { useSketchAxes } from './useSketchAxes';

import { layout, space } from '../../Theme';

import { MAX_SKETCH_STROKES } from '../../../contracts/limits';
import type { Experiment } from '../../Models/Experiment';
import type { DisplayConfig, DisplayTile } from '../../Models/Tile';
import { selectExperiment } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';
import { sketchMarkup } from './Display/GraphOfData';

import { SketchPad, type Stroke } from '../../Components/Analysis/SketchPad';
import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { Graph } from '../../Components/Displays/Graph/Graph';
import { IconButton } from '../../Components/IconButton';
import { Txt } from '../../Components/Txt';
import { RangeFields } from './Display/RangeFields';

interface Props {
  tile: DisplayTile;
  onClose: () => void;
}

const AXES = ['y', 'x'] as const;

function Sketching({ experiment, tile, onClose }: Props & { experiment: Experiment }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const view = { ports: useServices().ports, active: useIsFocused(), large: useLayout().board };
  const [ranges, setRanges] = useState<DisplayConfig['ranges']>(tile.config.ranges);
  const [sketch, setSketch] = useState(tile.config.prediction);
  const [drawn, setDrawn] = useState<Stroke | null>(null);
  const [isSettingAxes, setSettingAxes] = useState(false);
  const model = useSketchAxes(experiment, tile.config, ranges);
  const axes = { x: model.xAxis, y: model.yAxes[0] };

  const strokes = useMemo(
    () =>
      (sketchMarkup(sketch, axes.x.unit, [axes.y.unit]).strokes ?? []).map((stroke): Stroke =>
        stroke.map(([x, y]) => [x, y]),
      ),
    [sketch, axes.x.unit, axes.y.unit],
  );
  const markup = useMemo(() => ({ strokes: drawn ? [...strokes, drawn] : strokes }), [strokes, drawn]);
  const isFull = strokes.length >= MAX_SKETCH_STROKES;

  function save(next: Stroke[]): void {
    const prediction = next.length > 0 ? { xUnit: axes.x.unit, yUnit: axes.y.unit, strokes: next } : undefined;
    setSketch(prediction);
    dispatch(workspaceActions.tileEdited({ ...tile, config: { ...tile.config, prediction } }));
  }

  function lift(stroke: Stroke): void {
    setDrawn(null);
    if (stroke.length > 1) save([...strokes, stroke]);
  }

  return (
    <View style={layout.fill}>
      <Txt centred tone={isFull ? 'danger' : 'muted'} style={styles.hint}>
        {t(isFull ? 'prediction.full' : 'prediction.hint')}
      </Txt>
      <Graph
        {...view}
        model={model}
        markup={markup}
        overlay={plot =>
          !isFull && <SketchPad label={t('prediction.pad')} plot={plot} onDraw={setDrawn} onLift={lift} />
        }
      />
      <View style={styles.tools}>
        <IconButton icon="axis-arrow" label={t('prediction.axes')} onPress={() => setSettingAxes(true)} />
        <IconButton
          icon="undo"
          label={t('common.undo')}
          disabled={strokes.length === 0}
          onPress={() => save(strokes.slice(0, -1))}
        />
        <IconButton
          icon="eraser"
          label={t('prediction.clear')}
          disabled={strokes.length === 0}
          onPress={() => save([])}
        />
        <Button label={t('common.done')} onPress={onClose} style={layout.fill} />
      </View>
      {isSettingAxes && (
        <Dialog title={t('prediction.axes')} onCancel={() => setSettingAxes(false)}>
          {AXES.map(axis => (
            <RangeFields
              key={axis}
              name={axes[axis].name}
              unit={axes[axis].unit}
              range={axes[axis].range}
              onChange={range => setRanges({ ...ranges, [axis]: range })}
            />
          ))}
        </Dialog>
      )}
    </View>
  );
}

/** Takes a page's place while the user draws on one of its graphs. Each stroke is saved as it is lifted. */
export function PredictionSketch(props: Props): ReactElement | null {
  const experiment = useAppSelector(selectExperiment);
  return experiment && <Sketching {...props} experiment={experiment} />;
}

const styles = StyleSheet.create({
  hint: { padding: space.s },
  tools: { ...layout.row, ...layout.measure, paddingHorizontal: space.m, paddingVertical: space.s },
});
