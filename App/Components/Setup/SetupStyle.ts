import { StyleSheet } from 'react-native';

import { space } from '../../Theme';

export const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
  half: { flexGrow: 1, flexBasis: 220 },
  column: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
  columnName: { flex: 2 },
});
