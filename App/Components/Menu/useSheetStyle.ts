import { StyleSheet, type LayoutRectangle, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMirrored } from '../../Helpers/useMirrored';

import { layout, palette, radius, size, space } from '../../Theme';

type Area = Pick<LayoutRectangle, 'width' | 'height'>;

const USUAL_WIDTH = 300;

/** Places an open menu under its trigger, or above it where there is more room. */
export function useSheetStyle(area: Area, trigger: LayoutRectangle, height: number): ViewStyle[] {
  const insets = useSafeAreaInsets();
  const width = Math.min(Math.max(trigger.width, USUAL_WIDTH), area.width - space.m);
  const flush = useMirrored() ? trigger.x + trigger.width - width : trigger.x;
  const left = Math.max(space.s, Math.min(flush, area.width - width - space.s));
  const top = trigger.y + trigger.height + space.xs;
  const below = area.height - top - insets.bottom - space.s;
  const above = trigger.y - insets.top - space.m;
  const hangs = height <= below || below >= above;
  const room = hangs ? below : above;
  // A menu that scrolls ends in half a row, which shows that more follows.
  const maxHeight = height <= room ? room : (Math.round(room / size.control) - 0.5) * size.control;
  return [styles.sheet, { left, width, maxHeight }, hangs ? { top } : { bottom: area.height - trigger.y + space.xs }];
}

const styles = StyleSheet.create({
  sheet: { ...layout.raised, position: 'absolute', borderRadius: radius.control, backgroundColor: palette.page },
});
