import { StyleSheet } from 'react-native';

import { layout, space } from '../../Theme';

export const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', gap: space.l },
  group: { flexGrow: 1, flexShrink: 1, flexBasis: 400 },
  label: { ...layout.ruled, paddingBottom: space.s },
});
