import { StyleSheet } from 'react-native';

import { layout, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  toast: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: size.header,
    paddingHorizontal: space.m,
    paddingVertical: space.s + space.xs,
  },
});
