import { StyleSheet } from 'react-native';

import { layout, palette, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: 2 },
  ahead: { flex: 1, minWidth: 3, minHeight: 3, backgroundColor: palette.hairline },
  reached: { backgroundColor: palette.deepAccent },
  foot: { ...layout.row, padding: space.s },
  side: { ...layout.row, flex: 1 },
  endSide: { justifyContent: 'flex-end' },
  middle: { width: '28%' },
  position: { ...layout.centred, minHeight: size.control, paddingHorizontal: space.xs },
  narrowButton: { flex: 1, paddingHorizontal: 0 },
  roomyButton: { minWidth: 150 },

  rail: { flexDirection: 'row' },
  railProgress: { gap: 2 },
  railControls: { minWidth: 88, maxWidth: 168, padding: space.s },
  railButton: { minHeight: size.target, paddingHorizontal: space.s },
});
