import { StyleSheet } from 'react-native';

import { layout, palette, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
  untouchable: { pointerEvents: 'none' },
  toast: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: size.header,
    paddingHorizontal: space.m,
    paddingVertical: space.s + space.xs,
  },
});
