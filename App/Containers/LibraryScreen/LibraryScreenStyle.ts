import { StyleSheet } from 'react-native';

import { layout, palette, radius, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  list: { ...layout.measure, flexGrow: 1, padding: space.m },
  wideList: { maxWidth: size.wideMeasure },
  columns: { gap: space.l },
  top: { gap: space.s, paddingBottom: space.s },
  search: { flexGrow: 3, flexBasis: 260 },
  filter: { flexGrow: 1, maxWidth: '100%' },
  action: { flexGrow: 1 },
  row: { ...layout.row, gap: 0 },
  resume: { alignSelf: 'flex-start', minHeight: size.target, marginStart: size.target + space.s },
  halfRow: { flex: 1, maxWidth: '48.5%' },
  opener: { flex: 1, flexDirection: 'row', alignSelf: 'stretch', gap: space.m, paddingVertical: space.s + space.xs },
  emblem: {
    ...layout.centred,
    width: size.target,
    height: size.target,
    marginTop: space.xs,
    borderRadius: radius.panel,
    backgroundColor: palette.tint,
  },
  facts: { marginTop: space.xs },
});
