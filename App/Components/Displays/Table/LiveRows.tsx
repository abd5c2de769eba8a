import { useMemo, type ReactElement } from 'react';

import { palette } from '../../../Theme';

import type { NumberText } from '../../../Signal/NumberText';
import type { DisplayPorts, Scene } from '../Canvas/Scene';
import { stampOf, windowOf, type TableColumn, type TableMetrics } from './TableModel';
import { drawRows } from './TablePicture';

import { StyleSheet, View } from 'react-native';
import { SceneCanvas } from '../Canvas/SceneCanvas';

interface Props {
  columns: readonly TableColumn[];
  metrics: TableMetrics;
  numbers: NumberText;
  /** The table's view. */
  left: number;
  width: number;
  top: () => number;
  ports: DisplayPorts;
  active: boolean;
}

/** Covers the rows of a table that follows a run. Laid out as text that often, they would halve a graph's frame rate. */
export function LiveRows({ columns, metrics, numbers, left, width, top, ...canvas }: Props): ReactElement {
  const { columnWidth, headHeight, bodyHeight } = metrics;
  // It starts where a column does, so that it scrolls sideways with the headings.
  const start = Math.max(0, Math.floor(left / columnWidth)) * columnWidth;
  const scene = useMemo(
    (): Scene => ({
      opaque: true,
      rate: 'figures',
      stamp: () => stampOf(columns),
      draw(pen, size) {
        const view = { left: start, top: top(), width: size.width };
        pen.ground(palette.page);
        drawRows(pen, size.width, windowOf(columns, view, metrics, numbers), metrics, { x: -start, y: 0 });
      },
    }),
    [columns, metrics, numbers, top, start],
  );

  const frame = { top: headHeight, start, width: left + width - start, height: bodyHeight };
  return (
    <View aria-hidden style={[styles.cover, frame]}>
      <SceneCanvas scene={scene} {...canvas} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', pointerEvents: 'none' },
});
