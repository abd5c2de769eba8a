import { StyleSheet } from 'react-native';

import { layout, palette, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  bar: { ...layout.row, ...layout.ruled, paddingStart: space.m, paddingEnd: space.s, backgroundColor: palette.tint },
  troubled: { backgroundColor: palette.cautionTint },
  action: { minHeight: size.target },
  notice: { paddingHorizontal: space.s, paddingTop: space.s },
});
