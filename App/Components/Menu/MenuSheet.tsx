import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMirrored } from '../../Helpers/useMirrored';

import { layout, palette, radius, space } from '../../Theme';

import { Direction } from '../Direction';

interface Props {
  area: Pick<LayoutRectangle, 'width' | 'height'>;
  trigger: LayoutRectangle;
  height: number;
  children: ReactNode;
  onDismiss: () => void;
}

const USUAL_WIDTH = 300;
const SLIDE_MS = 120;

/** An open menu. It slides down from its trigger, or stands above it where there is more room. */
export function MenuSheet({ area, trigger, height, children, onDismiss }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const [slide] = useState(() => new Animated.Value(-space.s));
  useEffect(() => {
    Animated.timing(slide, { toValue: 0, duration: SLIDE_MS, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [slide]);

  const width = Math.min(Math.max(trigger.width, USUAL_WIDTH), area.width - space.m);
  const flush = useMirrored() ? trigger.x + trigger.width - width : trigger.x;
  const left = Math.max(space.s, Math.min(flush, area.width - width - space.s));
  const top = trigger.y + trigger.height + space.xs;
  const below = area.height - top - insets.bottom - space.s;
  const above = trigger.y - insets.top - space.m;
  const place =
    height <= below || below >= above
      ? { top, maxHeight: below }
      : { bottom: area.height - trigger.y + space.xs, maxHeight: above };

  return (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[styles.sheet, place, { left, width, transform: [{ translateY: slide }] }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <Direction role="menu">{children}</Direction>
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: { ...layout.raised, position: 'absolute', borderRadius: radius.control, backgroundColor: palette.page },
});
