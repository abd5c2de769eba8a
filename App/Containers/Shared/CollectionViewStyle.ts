import { StyleSheet } from 'react-native';

import { palette, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  sideBySide: { flex: 1, flexDirection: 'row' },
  beside: { width: '36%', minWidth: size.sidePanel, borderStartWidth: 1, borderStartColor: palette.hairline },
  covered: { display: 'none' },
  tall: { flex: 0.85, minHeight: 180 },
  below: { borderTopWidth: 1, borderTopColor: palette.hairline },
  notes: { paddingHorizontal: space.m },
});
