import { StyleSheet } from 'react-native';

import { layout, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  readout: { ...layout.centred, gap: space.xs },
  value: { ...layout.centred, minHeight: size.target },
  action: { flexGrow: 1, flexBasis: 130 },
});
