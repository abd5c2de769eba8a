import { Platform, StyleSheet } from 'react-native';

const fontFamily = Platform.select({ web: '"Noto Sans", system-ui, sans-serif', default: 'Noto Sans' });

export const lettering = StyleSheet.create({
  small: { fontFamily, fontSize: 15 },
  body: { fontFamily, fontSize: 18 },
  strong: { fontFamily, fontSize: 18, fontWeight: '700' },
  heading: { fontFamily, fontSize: 22, fontWeight: '700' },
  large: { fontFamily, fontSize: 30, fontWeight: '700' },
  /** Add to a reading, so that its digits hold still and never mirror. */
  figures: { fontVariant: ['tabular-nums'], writingDirection: 'ltr' },
});
