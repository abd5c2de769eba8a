import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Menu, MenuOptions, MenuProvider, MenuTrigger } from 'react-native-popup-menu';

import { useMenuBack } from '../../Helpers/useMenuBack';
import { useSheetStyle } from './useSheetStyle';

import { space } from '../../Theme';

import { SheetExit, type MenuAnchorProps } from './Anchoring';

interface RendererProps {
  layouts: Record<'windowLayout' | 'triggerLayout' | 'optionsLayout', LayoutRectangle>;
  children: ReactNode;
  onDismiss: () => void;
}

const PLAIN_TRIGGER = { TriggerTouchableComponent: View };
const SLIDE_MS = 120;

function SlidingSheet({ layouts, children, onDismiss }: RendererProps): ReactElement {
  const style = useSheetStyle(layouts.windowLayout, layouts.triggerLayout, layouts.optionsLayout.height);
  useMenuBack(onDismiss);
  const [slide] = useState(() => new Animated.Value(-space.s));
  useEffect(() => Animated.timing(slide, { toValue: 0, duration: SLIDE_MS, useNativeDriver: true }).start(), [slide]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.unmirrored]}>
      <Animated.View onAccessibilityEscape={onDismiss} style={[style, { transform: [{ translateY: slide }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

/** The library keeps a closed menu mounted for a moment, in which it would take a second tap. */
function Renderer({ onDismiss, ...sheet }: RendererProps): ReactElement | null {
  const [ending, setEnding] = useState<{ action: () => void } | null>(null);
  useEffect(() => void ending?.action(), [ending]);
  const exit = (action: () => void): void => setEnding({ action });
  if (ending) return null;
  return (
    <SheetExit value={exit}>
      <SlidingSheet {...sheet} onDismiss={() => exit(onDismiss)} />
    </SheetExit>
  );
}

/** Shows a menu's options beside its trigger, over the nearest `MenuLayer`. */
export function MenuAnchor({ opened, trigger, options, onDismiss }: MenuAnchorProps): ReactElement {
  // Each opening gets a new sheet, even if the last one is still mounted.
  const [openings, setOpenings] = useState(0);
  return (
    <Menu
      opened={opened}
      onOpen={() => setOpenings(openings + 1)}
      onBackdropPress={onDismiss}
      renderer={Renderer}
      rendererProps={{ key: openings, onDismiss }}
    >
      <MenuTrigger customStyles={PLAIN_TRIGGER}>{trigger}</MenuTrigger>
      <MenuOptions>
        <ScrollView keyboardShouldPersistTaps="handled">{options}</ScrollView>
      </MenuOptions>
    </Menu>
  );
}

/** The app has one, and so has each dialog, which is a window of its own. */
export function MenuLayer({ children }: { children: ReactNode }): ReactElement {
  return <MenuProvider skipInstanceCheck>{children}</MenuProvider>;
}

const styles = StyleSheet.create({
  // On a phone set to Arabic or Hebrew, `left` would otherwise count from the right.
  unmirrored: { direction: 'ltr', pointerEvents: 'box-none' },
});
