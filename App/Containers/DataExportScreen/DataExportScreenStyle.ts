import { StyleSheet } from 'react-native';

import { palette } from '../../Theme';

export const styles = StyleSheet.create({
  runs: { borderTopWidth: 1, borderTopColor: palette.hairline },
});
