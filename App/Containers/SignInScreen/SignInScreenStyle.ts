import { StyleSheet } from 'react-native';

import { layout } from '../../Theme';

export const styles = StyleSheet.create({
  links: { ...layout.wrappingRow, rowGap: 0, justifyContent: 'space-around' },
});
