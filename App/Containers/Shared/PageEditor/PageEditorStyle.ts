import { StyleSheet } from 'react-native';

import { layout, palette, radius, size, space } from '../../../Theme';

const KNOB = 20;

export const styles = StyleSheet.create({
  toolbar: {
    ...layout.wrappingRow,
    ...layout.ruled,
    justifyContent: 'flex-end',
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
  pageName: { flexGrow: 1, flexBasis: 140 },
  pageTrigger: { ...layout.row, minHeight: size.target, paddingHorizontal: space.s },
  tool: { minHeight: size.target },
  addTile: {
    ...layout.row,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: radius.control,
    backgroundColor: palette.tint,
  },
  emptyPage: { flexGrow: 1, justifyContent: 'center', gap: space.m, padding: space.m },
  table: { flex: 1, padding: space.xs, overflow: 'hidden', backgroundColor: palette.wash },
  canvas: { flex: 1 },
  landing: {
    position: 'absolute',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.deepAccent,
    borderRadius: radius.tile,
    backgroundColor: palette.tint,
  },
  place: { position: 'absolute', start: 0, top: 0, padding: space.xs },
  onTop: { zIndex: 1 },
  tile: {
    flex: 1,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: radius.tile,
    backgroundColor: palette.page,
  },
  selectedTile: { borderColor: palette.deepAccent, boxShadow: `0 0 0 1px ${palette.deepAccent}` },
  heldTile: { opacity: 0.85 },
  face: { flex: 1, overflow: 'hidden', borderRadius: radius.tile, pointerEvents: 'none' },
  outline: { ...layout.centred, flex: 1, padding: space.s },
  surface: { flex: 1, borderRadius: radius.tile },
  corner: { position: 'absolute', width: size.target, height: size.target, cursor: 'pointer' },
  firstCorner: { start: 0, top: 0 },
  lastCorner: { end: 0, bottom: 0, alignItems: 'flex-end', justifyContent: 'flex-end' },
  knob: {
    width: KNOB,
    height: KNOB,
    borderWidth: 2,
    borderColor: palette.deepAccent,
    borderRadius: KNOB / 2,
    backgroundColor: palette.accent,
  },
  tileTools: {
    position: 'absolute',
    start: space.s,
    bottom: space.s,
    flexDirection: 'row',
    borderRadius: radius.panel,
    backgroundColor: palette.accent,
  },
  foot: { ...layout.row, padding: space.s, borderTopWidth: 1, borderTopColor: palette.hairline },
  thumbs: { flexGrow: 0 },
  mediaPreview: { height: 260, borderRadius: radius.panel, backgroundColor: palette.wash },
});
