import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { layout } from '../Theme';

import type { TappableProps } from './TappableProps';

/** The base of every control: it has a role, and shows that it is pressed or disabled. */
export function Tappable({ role = 'button', style, onPress, ...pressable }: TappableProps): ReactElement {
  return (
    <Pressable
      {...pressable}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && layout.pressed, pressable.disabled && layout.disabled]}
    />
  );
}
