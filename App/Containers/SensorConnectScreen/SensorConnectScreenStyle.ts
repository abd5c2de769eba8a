import { StyleSheet } from 'react-native';

import { layout, palette, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.l },
  status: { ...layout.row, minHeight: size.icon },
  facts: { minWidth: 76 },
  fact: { ...layout.row, gap: space.xs },
  lead: { ...layout.centred, width: size.icon },
  aside: { paddingVertical: space.s },
  offered: { ...layout.row, ...layout.ruled, gap: 0, paddingStart: space.s, backgroundColor: palette.tint },
  tick: { ...layout.row, flex: 1, minHeight: size.control, paddingVertical: space.xs },
  nameAndValue: { ...layout.wrappingRow, rowGap: 0, justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1 },
  // Wide enough for most readings, so that the line does not wrap and unwrap as they change.
  value: { minWidth: 108, alignItems: 'flex-end' },
  toolSlot: { width: size.target },
  note: { padding: space.m, backgroundColor: palette.tint },
});
