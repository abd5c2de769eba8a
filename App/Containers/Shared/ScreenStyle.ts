import { StyleSheet } from 'react-native';

import { layout, palette, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  wide: { maxWidth: size.wideMeasure },
  content: { flexGrow: 1, gap: space.m, padding: space.m },
  ongoing: { ...layout.row, ...layout.ruled, minHeight: size.target, paddingHorizontal: space.m },
  foot: { borderTopWidth: 1, borderTopColor: palette.hairline },
  footContent: { gap: space.s, paddingHorizontal: space.m, paddingVertical: space.s },
});
