import { StyleSheet } from 'react-native';

import { space } from '../../Theme';

export const styles = StyleSheet.create({
  halves: { flexDirection: 'row', alignItems: 'flex-start', gap: space.l },
  half: { flex: 1, gap: space.m },
  units: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.m },
  unit: { flexGrow: 1, flexBasis: 200 },
  column: { paddingVertical: space.xs },
});
