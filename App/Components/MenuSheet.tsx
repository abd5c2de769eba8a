import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Modal, Platform, ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMenuBack } from '../Helpers/useMenuBack';
import { useMirrored } from '../Helpers/useMirrored';

import { layout, palette, radius, space } from '../Theme';

import { Direction } from './Direction';

interface Props {
  layouts: Record<'windowLayout' | 'triggerLayout' | 'optionsLayout', LayoutRectangle>;
  label: string;
  children: ReactNode;
  onDismiss: () => void;
}

const USUAL_WIDTH = 300;
const SLIDE_MS = 120;

/** It slides down from its trigger, or stands above it where there is more room. */
function PlacedSheet({ layouts, label, children, onDismiss }: Props): ReactElement {
  const { windowLayout: area, triggerLayout: trigger, optionsLayout: options } = layouts;
  const insets = useSafeAreaInsets();
  useMenuBack(onDismiss);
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
    options.height <= below || below >= above
      ? { top, maxHeight: below }
      : { bottom: area.height - trigger.y + space.xs, maxHeight: above };

  const sheet = (
    <Animated.View
      onAccessibilityEscape={onDismiss}
      style={[styles.sheet, place, { left, width, transform: [{ translateY: slide }] }]}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <Direction role="menu">{children}</Direction>
      </ScrollView>
    </Animated.View>
  );
  if (Platform.OS !== 'web') return <View style={[StyleSheet.absoluteFill, styles.unmirrored]}>{sheet}</View>;
  // In a browser, a modal takes the keyboard's focus, gives it back, and closes on Escape.
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onDismiss} />
      {sheet}
    </Modal>
  );
}

/** Takes the sheet away, and then acts. Null while the library only measures the menu. */
export const SheetExit = createContext<((action: () => void) => void) | null>(null);

/**
 * Draws an open popup menu. The library keeps a closed menu mounted for a moment, in which
 * it would still take keys and then pull the focus out of a dialog that it had opened.
 */
export function MenuSheet({ onDismiss, ...sheet }: Props): ReactElement | null {
  const [ending, setEnding] = useState<{ action: () => void } | null>(null);
  useEffect(() => {
    ending?.action();
  }, [ending]);
  const exit = (action: () => void): void => setEnding({ action });
  if (ending) return null;
  return (
    <SheetExit value={exit}>
      <PlacedSheet {...sheet} onDismiss={() => exit(onDismiss)} />
    </SheetExit>
  );
}

const styles = StyleSheet.create({
  // On a phone set to Arabic or Hebrew, `left` would otherwise count from the right.
  unmirrored: { direction: 'ltr', pointerEvents: 'box-none' },
  sheet: { ...layout.raised, position: 'absolute', borderRadius: radius.control, backgroundColor: palette.page },
});
