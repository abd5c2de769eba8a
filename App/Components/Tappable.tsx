import type { ReactElement } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../Theme';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** The base of every control: it has a role, and shows that it is pressed or disabled. */
export function Tappable({ role = 'button', style, onPress, ...pressable }: Props): ReactElement {
  // react-native-web answers the space bar for buttons only.
  function onKeyDown(event: KeyEvent): void {
    if (event.key !== ' ' || role === 'button' || pressable.disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      {...(Platform.OS === 'web' && { onKeyDown })}
      {...pressable}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && layout.pressed, pressable.disabled && layout.disabled]}
    />
  );
}
