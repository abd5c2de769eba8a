import { useImperativeHandle, useMemo, useState, type ReactElement, type Ref } from 'react';
import { useTicker } from '../../../Helpers/useTicker';
import { useWords } from '../../../Helpers/useWords';
import { useMeasuredSize } from '../Canvas/useMeasuredSize';
import { useLook } from '../Look';
import { useLongScroll } from './useLongScroll';
import { useRushing } from './useRushing';

import { layout, space } from '../../../Theme';

import { FIGURES_EVERY_MS, type DisplayHandle, type DisplayPorts, type Pen } from '../Canvas/Scene';
import { snapshotOf } from '../Canvas/Snapshot';
import {
  lastRowOf,
  metricsOf,
  RAIL_WIDTH,
  rowBelow,
  rowCountOf,
  scrollReachOf,
  stampOf,
  windowOf,
  type TableColumn,
  type TableWindow,
} from './TableModel';
import { drawTable } from './TablePicture';

import { ScrollView, StyleSheet, View } from 'react-native';
import { Direction } from '../../Direction';
import { Txt } from '../../Txt';
import { LiveRows } from './LiveRows';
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

/** For what only a screen reader meets: the count of rows, and the text under the live ones. */
const UNSEEN_EVERY_MS = 1000;
const SPARE_COLUMNS = 2;
const PINNED_FACE = [0];

/** A table of any length. Only the rows in view exist: they stay pinned while an empty track scrolls beneath. */
export function Table({ columns, hint, ports, large, active = true, ref }: Props): ReactElement {
  const { language } = useWords();
  const look = useLook(large);
  const { size, onLayout } = useMeasuredSize();
  const [left, setLeft] = useState(0);

  const metrics = useMemo(() => metricsOf(columns, size, look), [columns, size, look]);
  const growingTop = useMemo(() => {
    const growing = columns.filter(column => column.growing);
    return growing.length > 0 ? () => scrollReachOf(growing, metrics) : null;
  }, [columns, metrics]);
  const wholeReach = (): number => scrollReachOf(columns, metrics);
  const { scroller, trackLength, top, reach, followed, onScroll, jumpTo } = useLongScroll(
    wholeReach,
    wholeReach() > 0 ? growingTop : null,
  );
  const rowCount = rowCountOf(columns);
  const shown = (): TableWindow =>
    windowOf(columns, { left, top: followed?.() ?? top, width: size.width }, metrics, look.numbers, SPARE_COLUMNS);
  // A screen reader cannot go through rows that are all gone by the next renewal.
  const rushing = useRushing(active ? followed : null, metrics.bodyHeight, UNSEEN_EVERY_MS);
  const watchedRows = growingTop ? rowBelow(top, metrics) + 1 : Infinity;
  useTicker(() => active && !followed && stampOf(columns, watchedRows), FIGURES_EVERY_MS);
  useTicker(() => active && stampOf(columns), UNSEEN_EVERY_MS);

  useImperativeHandle(ref, () => {
    const draw = (pen: Pen): void => drawTable(pen, size.width, shown(), metrics, left);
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
            <TableFace shown={rushing ? lastRowOf(shown()) : shown()} metrics={metrics} rowCount={rowCount} />
            {followed && (
              <LiveRows
                columns={columns}
                metrics={metrics}
                numbers={look.numbers}
                left={left}
                width={size.width}
                top={followed}
                ports={ports}
                active={active}
              />
            )}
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
