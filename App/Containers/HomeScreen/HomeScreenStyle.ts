import { StyleSheet } from 'react-native';

import { layout, palette, radius, space } from '../../Theme';

export const styles = StyleSheet.create({
  list: { ...layout.measure, maxWidth: 880, flexGrow: 1, padding: space.m },
  top: { ...layout.ruled, gap: space.m, paddingBottom: space.s },
  roomyTop: { gap: space.l, paddingTop: space.m },
  welcome: { ...layout.row, gap: space.m },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  roomyActions: { gap: space.m },
  action: {
    ...layout.centred,
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.xs,
    minHeight: 88,
    padding: space.s,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: radius.tile,
    backgroundColor: palette.tint,
  },
  roomyAction: { flexBasis: '20%', gap: space.s, minHeight: 140 },
  mainAction: { backgroundColor: palette.accent },
});
