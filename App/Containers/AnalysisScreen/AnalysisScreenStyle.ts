import { StyleSheet } from 'react-native';

import { layout, palette, radius, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  axisBar: { ...layout.row, gap: 0, paddingHorizontal: space.s, paddingVertical: space.xs, ...layout.ruled },
  chips: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  chipSlot: { minWidth: size.target, maxWidth: '100%' },
  chip: { ...layout.row, gap: 0, minHeight: size.target, paddingStart: space.xs, borderRadius: radius.control },

  beside: { flexDirection: 'row' },
  oneGraph: { flex: 6 },
  twoGraphs: { flex: 11 },
  mainGraph: { flex: 4 },
  secondGraph: { flex: 3 },
  below: { flex: 5, borderTopWidth: 1, borderTopColor: palette.hairline },
  side: { width: size.sidePanel + space.l, maxWidth: '50%', borderStartWidth: 1, borderStartColor: palette.hairline },
  boardSide: { width: 1.5 * size.sidePanel },
  panels: { ...layout.measure, gap: space.s, paddingHorizontal: space.m, paddingTop: space.xs, paddingBottom: space.m },

  toolBar: { ...layout.wrappingRow, gap: space.xs, padding: space.xs },
  toolSlot: { flexGrow: 1 },
  tool: {
    ...layout.centred,
    minWidth: size.control,
    minHeight: size.target,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
  },
  toolOn: { backgroundColor: palette.accent },

  rangeFields: { ...layout.wrappingRow, alignItems: 'flex-start' },
  limits: { ...layout.wrappingRow, alignItems: 'flex-start', flexGrow: 1, flexBasis: 4 * size.control + space.s },
  rangeField: { flexGrow: 1, flexBasis: 2 * size.control },
  rangeFault: { width: '100%' },
  selectAll: { alignSelf: 'flex-end' },
});
