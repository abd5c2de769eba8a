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
    alignItems: 'center',
    flexGrow: 1,
    minHeight: 88,
    padding: space.s,
    paddingTop: space.s + space.xs,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: radius.tile,
    backgroundColor: palette.tint,
  },
  roomyAction: { minHeight: 140, paddingTop: space.m + space.s, paddingBottom: space.m },
  actionLabel: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
  mainAction: { backgroundColor: palette.accent },
});
