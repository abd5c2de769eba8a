import { StyleSheet } from 'react-native';

import { palette, space } from '../../Theme';

export const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden' },
  sideBySide: { flex: 1, flexDirection: 'row' },
  beside: { borderStartWidth: 1, borderStartColor: palette.hairline },
  upToHalf: { maxWidth: '50%' },
  // Keep stays in view, however many readings stand above it.
  narrow: { width: 184, justifyContent: 'flex-end', overflow: 'hidden' },
  covered: { display: 'none' },
  tall: { flex: 0.85, minHeight: 180 },
  below: { borderTopWidth: 1, borderTopColor: palette.hairline },
  notes: { paddingHorizontal: space.m },
});
