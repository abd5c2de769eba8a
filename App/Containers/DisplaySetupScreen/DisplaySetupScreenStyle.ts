import { StyleSheet } from 'react-native';

import { space } from '../../Theme';

export const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.l },
});
