import { StyleSheet } from 'react-native';

import { layout, palette, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  details: { ...layout.measure, gap: space.l, padding: space.m },
  wideDetails: { maxWidth: size.wideMeasure, flexDirection: 'row', alignItems: 'flex-start' },
  notice: { padding: space.s },
  foot: {
    ...layout.row,
    justifyContent: 'flex-end',
    padding: space.s,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  button: { minWidth: 160 },
  adder: { ...layout.row, minHeight: size.control },
});
