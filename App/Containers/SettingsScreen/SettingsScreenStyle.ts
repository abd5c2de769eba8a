import { StyleSheet } from 'react-native';

import { layout, space } from '../../Theme';

export const styles = StyleSheet.create({
  sections: { gap: space.l },
  actions: { ...layout.wrappingRow, marginTop: space.s },
  action: { flexGrow: 1, flexBasis: 180 },
});
