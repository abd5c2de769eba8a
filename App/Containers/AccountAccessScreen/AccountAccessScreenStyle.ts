import { StyleSheet } from 'react-native';

import { layout } from '../../Theme';

export const styles = StyleSheet.create({
  step: layout.stack,
  again: { alignSelf: 'center' },
});
