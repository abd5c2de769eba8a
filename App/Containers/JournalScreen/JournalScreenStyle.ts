import { StyleSheet } from 'react-native';

import { layout, palette, radius, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  list: { flexGrow: 1, width: '100%', maxWidth: size.wideMeasure, alignSelf: 'center', paddingHorizontal: space.m },
  entry: { ...layout.ruled, gap: space.s, paddingTop: space.s, paddingBottom: space.m },
  entryHead: { flexDirection: 'row', alignItems: 'center' },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-start', gap: space.l },
  picture: {
    width: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radius.control,
    backgroundColor: palette.wash,
  },
  halfPicture: { width: '50%' },
  words: { flexShrink: 1, maxWidth: size.measure },
  addCaption: { alignSelf: 'flex-start' },
  action: { flexGrow: 1 },
  writing: { minHeight: size.control * 3 },
});
