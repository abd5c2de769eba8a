import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTicker } from '../../../Helpers/useTicker';
import { useWords } from '../../../Helpers/useWords';
import { useMeasuredSize } from '../Canvas/useMeasuredSize';
import { useLook } from '../Look';
import { useLongScroll } from './useLongScroll';

import { layout, space } from '../../../Theme';

import type { DisplayHandle, DisplayPorts, Pen } from '../Canvas/Scene';
import { snapshotOf } from '../Canvas/Snapshot';
import { metricsOf, RAIL_WIDTH, rowCountOf, windowOf, type TableColumn } from './TableModel';
import { drawTable } from './TablePicture';

import { ScrollView, StyleSheet, View } from 'react-native';
import { Direction } from '../../Direction';
import { Txt } from '../../Txt';
import { Scrubber } from './Scrubber';
import { TableFace } from './TableFace';

interface Props {
  columns: readonly TableColumn[];
  /** Shown while there is no row. */
  hint: string;
  ports: DisplayPorts;
  large?: boolean;
  active?: boolean;
  ref?: Ref<DisplayHandle>;
}

const REFRESH_MS = 40;
const PINNED_FACE = [0];

/** A table of any length. Only the rows in view exist: they stay pinned while an empty track scrolls beneath. */
export function Table({ columns, hint, ports, large, active = true, ref }: Props): ReactElement {
  const { language } = useWords();
  const look = useLook(large);
  const { size, onLayout } = useMeasuredSize();
  const [left, setLeft] = useState(0);
  useTicker(() => active && columns.map(({ values }) => `${values.length} ${values.revision}`).join(), REFRESH_MS);

  const metrics = metricsOf(columns, size, look);
  const reachOf = (rows: number): number => Math.max(0, rows * metrics.rowHeight - metrics.bodyHeight);
  const rowCount = rowCountOf(columns);
  const growing = columns.filter(column => column.growing);
  const { scroller, trackLength, top, reach, onScroll, jumpTo } = useLongScroll(
    reachOf(rowCount),
    growing.length > 0 && reachOf(rowCount) > 0 ? reachOf(rowCountOf(growing)) : null,
  );
  const shown = windowOf(columns, { left, top, width: size.width }, metrics, look.numbers);

  useImperativeHandle(ref, () => {
    const draw = (pen: Pen): void => drawTable(pen, size.width, shown, metrics, left);
    return {
      snapshot: caption => snapshotOf({ draw }, size, { ports, language }, caption),
    };
  });

  return (
    <Direction mirrored={false} style={layout.fill} onLayout={onLayout}>
      <ScrollView
        horizontal
        scrollEventThrottle={16}
        onScroll={event => setLeft(event.nativeEvent.contentOffset.x)}
        style={StyleSheet.absoluteFill}
      >
        <ScrollView
          ref={scroller}
          testID="table-rows"
          tabIndex={0}
          nestedScrollEnabled
          bounces={false}
          showsVerticalScrollIndicator={false}
          stickyHeaderIndices={PINNED_FACE}
          scrollEventThrottle={1}
          onScroll={onScroll}
          style={{
            width: Math.max(size.width, columns.length * metrics.columnWidth + RAIL_WIDTH),
            height: size.height,
          }}
        >
          <View>
            <TableFace shown={shown} metrics={metrics} rowCount={rowCount} />
          </View>
          <View style={{ height: trackLength }} />
        </ScrollView>
      </ScrollView>
      {reach > 0 && (
        <Scrubber
          top={metrics.headHeight}
          height={metrics.bodyHeight}
          share={top / reach}
          onChange={share => jumpTo(share * reach)}
        />
      )}
      {rowCount === 0 && (
        <View style={[StyleSheet.absoluteFill, layout.centred, styles.hint]}>
          <Txt centred tone="muted">
            {hint}
          </Txt>
        </View>
      )}
    </Direction>
  );
}

const styles = StyleSheet.create({
  hint: { padding: space.m, pointerEvents: 'none' },
});
