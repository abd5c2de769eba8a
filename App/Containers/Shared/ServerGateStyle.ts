import { StyleSheet } from 'react-native';

import { layout, size } from '../../Theme';

export const MARK_SIZE = 72;

export const styles = StyleSheet.create({
  column: { ...layout.measure, ...layout.stack, flexGrow: 1, justifyContent: 'center', maxWidth: size.dialog },
  mark: layout.centred,
});
