import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useWords } from '../../../Helpers/useWords';

import { lettering, palette, space } from '../../../Theme';

import { withUprightFigures } from '../../../Models/Bidi';
import type { TableMetrics, TableWindow } from './TableModel';

interface Props {
  shown: TableWindow;
  metrics: TableMetrics;
  rowCount: number;
}

/** The head and the rows in view, as real text for screen readers. The metrics already follow the system's text size. */
export function TableFace({ shown, metrics, rowCount }: Props): ReactElement {
  const { t } = useWords();
  const { textSize, rowHeight, headHeight, bodyHeight, columnWidth } = metrics;
  const indent = { paddingStart: shown.firstColumn * columnWidth };
  const headText = [styles.text, { fontSize: Math.round(textSize * 0.87) }];
  const rowStyle = [styles.row, indent, { height: rowHeight }];
  const cellStyles = shown.columns.map(({ color }) => [
    styles.text,
    styles.cell,
    !color && styles.muted,
    { width: columnWidth, fontSize: textSize },
  ]);

  return (
    <View role="table" aria-label={t('tileKinds.table')} aria-rowcount={rowCount + 1}>
      <View role="row" aria-rowindex={1} style={[styles.head, indent, { height: headHeight }]}>
        {shown.columns.map(({ title, source, color = palette.pale }, index) => (
          <View
            key={index}
            role="columnheader"
            style={[styles.heading, { width: columnWidth, borderBottomColor: color }]}
          >
            {!!source && (
              <Text allowFontScaling={false} numberOfLines={1} style={[headText, styles.muted]}>
                {source}
              </Text>
            )}
            <Text allowFontScaling={false} numberOfLines={2} style={[headText, styles.title]}>
              {withUprightFigures(title)}
            </Text>
          </View>
        ))}
      </View>
      <View role="rowgroup" style={[styles.body, { height: bodyHeight }]}>
        {shown.rows.map((cells, row) => (
          <View
            key={row}
            accessible
            role="row"
            aria-rowindex={shown.firstRow + row + 2}
            style={[rowStyle, row === 0 && { marginTop: -shown.slide }]}
          >
            {cells.map((cell, index) => (
              <Text key={index} role="cell" allowFontScaling={false} numberOfLines={1} style={cellStyles[index]}>
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', backgroundColor: palette.wash },
  heading: { justifyContent: 'center', paddingHorizontal: space.s, borderBottomWidth: 3 },
  body: { overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderBottomColor: palette.hairline },
  text: { ...lettering.small, color: palette.ink, textAlign: 'right' },
  title: { fontWeight: '700' },
  cell: { ...lettering.figures, paddingEnd: space.s },
  muted: { color: palette.muted },
});
