import { StyleSheet } from 'react-native';

import { layout, palette, radius, size, space } from '../../Theme';

export const styles = StyleSheet.create({
  stage: { ...layout.centred, flex: 1, backgroundColor: palette.ink },
  playBadge: {
    ...layout.centred,
    width: size.header,
    height: size.header,
    borderRadius: size.header / 2,
    backgroundColor: palette.accent,
  },
  corner: {
    position: 'absolute',
    end: space.s,
    bottom: space.s,
    borderRadius: radius.control,
    backgroundColor: palette.tint,
  },
  lens: { overflow: 'hidden', borderRadius: radius.control, backgroundColor: palette.ink },
  source: { flexGrow: 1 },
});
