import { StyleSheet } from 'react-native';

import { palette, space } from '../../Theme';

export const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', paddingTop: space.s, backgroundColor: palette.page },
});
