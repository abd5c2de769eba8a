import { StyleSheet } from 'react-native';

import { palette } from './Palette';
import { size, space } from './Sizes';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: space.m },
  tightStack: { gap: space.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  centred: { alignItems: 'center', justifyContent: 'center' },
  measure: { width: '100%', maxWidth: size.measure, alignSelf: 'center' },
  ruled: { borderBottomWidth: 1, borderBottomColor: palette.hairline },
  raised: { boxShadow: '0 4px 16px rgba(16, 32, 29, 0.24)' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
