import { StyleSheet } from 'react-native';

import { palette, size, space } from '../../Theme';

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
  reading: { borderStartWidth: 3, paddingStart: 6 },
  readingName: { fontSize: 13 },
  value: { minWidth: 88 },
  wideValue: { minWidth: 140 },
  unit: { fontWeight: '400' },
  marker: { paddingStart: space.l },
});
