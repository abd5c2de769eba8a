import { StyleSheet } from 'react-native';

import { layout, palette, radius, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  start: { ...layout.measure, ...layout.stack, flexGrow: 1, maxWidth: size.dialog },
  sideBySide: { flex: 1, flexDirection: 'row' },
  stage: { ...layout.stack, flexGrow: 1, justifyContent: 'center', padding: space.m },
  side: { flexGrow: 0, width: size.sidePanel, borderStartWidth: 1, borderStartColor: palette.hairline },
  sideContent: { ...layout.stack, padding: space.m },
  invitation: { ...layout.stack, alignItems: 'center' },
  address: { alignSelf: 'stretch' },
  code: { paddingHorizontal: space.m, borderRadius: radius.tile, backgroundColor: palette.tint },
});
