import { StyleSheet } from 'react-native';

import { layout, palette, radius, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  halves: { flexDirection: 'row', gap: space.l },
  half: { ...layout.stack, flex: 1 },
  naming: { ...layout.row, alignItems: 'flex-start' },
  name: { flex: 3 },
  unit: { flex: 2 },
  group: { gap: space.xs },
  keys: { ...layout.wrappingRow, gap: space.xs },
  keyFace: { flexShrink: 0 },
  key: {
    ...layout.row,
    justifyContent: 'center',
    minWidth: size.target,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: space.s,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: radius.control,
    backgroundColor: palette.tint,
  },
});
