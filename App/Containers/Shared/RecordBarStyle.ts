import { StyleSheet } from 'react-native';

import { palette, size, space } from '../../Theme';

export const READING_NAME_SIZE = 13;
export const VALUE_WIDTHS = { usual: 88, wide: 140 };

export const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    paddingHorizontal: space.m,
    paddingTop: space.s,
    paddingBottom: space.xs,
    gap: space.xs,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  start: { minWidth: '16%' },
  largeStart: { minWidth: 260, minHeight: 64 },
  lamp: { width: 12, height: 12, borderRadius: 6, backgroundColor: palette.hairline },
  lit: { backgroundColor: palette.danger },
  primed: { backgroundColor: palette.caution },
  tools: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around', flexShrink: 1 },
  tool: {
    flexShrink: 1,
    minWidth: 64,
    maxWidth: 140,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
  },
  toolLabel: { fontSize: 13, maxWidth: '100%' },
  readings: { flexGrow: 0, marginBottom: space.xs, marginEnd: -space.m },
  readingRow: { gap: space.s },
  lowReadings: { maxHeight: 100 },
  readingGrid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, rowGap: 2 },
  gridCell: { flexDirection: 'row', alignItems: 'baseline', gap: space.s, minWidth: 168 },
  symbol: { minWidth: 22 },
  uprightReadings: { flexGrow: 0, maxWidth: '30%' },
  readingColumn: { gap: space.xs, padding: space.xs, paddingEnd: space.s },
  reading: { borderStartWidth: 3, paddingStart: 6 },
  readingName: { fontSize: READING_NAME_SIZE },
  value: { minWidth: VALUE_WIDTHS.usual },
  wideValue: { minWidth: VALUE_WIDTHS.wide },
  unit: { fontWeight: '400' },
  marker: { paddingStart: space.l },
});
