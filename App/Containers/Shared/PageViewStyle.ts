import { StyleSheet } from 'react-native';

import { palette, radius, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  grid: { flex: 1, margin: space.xs },
  cell: { position: 'absolute', padding: space.xs, overflow: 'hidden' },
  frame: { overflow: 'hidden', borderWidth: 1, borderColor: palette.hairline, borderRadius: radius.tile },
  // Cutting the corners off a live canvas would cost a browser more than drawing it.
  clearOfCorners: { overflow: 'visible', padding: space.xs },
  stack: { padding: space.s, gap: space.s },
  uprightTurner: {
    alignItems: 'center',
    paddingHorizontal: space.s,
    borderStartWidth: 1,
    borderStartColor: palette.hairline,
  },
  tools: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  besideTools: { flex: 1, flexDirection: 'row' },
  toolRail: { alignItems: 'center' },
  kind: { flex: 1, minWidth: size.target },
  kindFace: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: size.target,
    gap: space.xs,
    paddingStart: space.s,
  },
  failure: { flexGrow: 1, justifyContent: 'center', padding: space.s },
});
