import { StyleSheet } from 'react-native';

import { space } from '../../Theme';

export const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  link: { gap: space.s, paddingVertical: space.s },
  code: { alignSelf: 'center' },
});
