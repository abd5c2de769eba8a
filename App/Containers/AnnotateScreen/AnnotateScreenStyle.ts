import { StyleSheet } from 'react-native';

import { layout, palette, radius, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  start: { flexGrow: 1, justifyContent: 'center', gap: space.m },
  beside: { flex: 1, flexDirection: 'row' },
  side: {
    width: size.sidePanel,
    gap: space.s,
    padding: space.m,
    borderStartWidth: 1,
    borderStartColor: palette.hairline,
  },
  toolColumn: { flexGrow: 0, width: size.sidePanel, borderStartWidth: 1, borderStartColor: palette.hairline },
  toolColumnContent: { flexGrow: 1 },
  toolColumnFoot: { flexGrow: 1, justifyContent: 'flex-end', padding: space.s },
  tools: { ...layout.ruled, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', padding: space.xs },
  tool: {
    ...layout.centred,
    flexGrow: 1,
    minWidth: size.target,
    maxWidth: size.target * 3,
    minHeight: size.target,
    padding: space.xs,
    borderRadius: radius.control,
  },
  chosenTool: { backgroundColor: palette.accent },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.m,
    paddingEnd: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    minHeight: size.header,
  },
  swatch: {
    width: size.icon,
    height: size.icon,
    borderRadius: size.icon / 2,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  save: { flexGrow: 1 },
});
