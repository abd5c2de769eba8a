import { StyleSheet } from 'react-native';

import { layout, palette, size, space } from '../../../Theme';

export const MIN_CELL_WIDTH = 90;
export const MAX_CELL_WIDTH = 240;

/** The row's number and its Remove button take one more narrow cell. */
export function sheetWidth(columnCount: number, cellWidth = MIN_CELL_WIDTH): number {
  return columnCount * cellWidth + MIN_CELL_WIDTH;
}

export const styles = StyleSheet.create({
  panel: { flex: 1, overflow: 'hidden', gap: space.xs },
  folded: { paddingBottom: space.xs },
  bar: { ...layout.wrappingRow, paddingHorizontal: space.s, paddingTop: space.xs },
  readings: { ...layout.wrappingRow, flexGrow: 1, flexShrink: 1, flexBasis: 118, columnGap: space.m, rowGap: 0 },
  reading: { flexShrink: 1 },
  unit: { fontWeight: '400' },
  keep: { minWidth: 114, paddingHorizontal: space.s },
  hint: { padding: space.s },

  sheet: { flexGrow: 1 },
  head: { ...layout.row, ...layout.ruled, paddingVertical: space.xs, backgroundColor: palette.wash },
  row: { ...layout.row, ...layout.ruled, minHeight: size.target, paddingVertical: space.xs / 2 },
  number: { width: space.l },
  cell: { flex: 1, maxWidth: MAX_CELL_WIDTH },
  field: { minHeight: size.target, paddingVertical: space.xs },
  refusedField: { backgroundColor: palette.dangerTint },
  trailing: { width: size.target },
  refusal: { paddingHorizontal: space.s, paddingVertical: space.xs, backgroundColor: palette.dangerTint },
});
