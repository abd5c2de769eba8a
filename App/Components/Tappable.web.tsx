import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '../Theme';

import type { TappableProps } from './TappableProps';

const MARK = { tappable: true };

/**
 * Pressable would render again at every hover, focus and press, and is slow to mount.
 * A browser knows those states itself, and `page.css` gives the pressed look.
 */
export function Tappable({ role = 'button', style, onPress, disabled, ...view }: TappableProps): ReactElement {
  function onClick(event: MouseEvent): void {
    event.stopPropagation();
    onPress();
  }

  // Only a button turns these keys into a click by itself.
  function onKeyDown(event: KeyboardEvent): void {
    if (role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <View
      tabIndex={disabled ? -1 : 0}
      {...(!disabled && { dataSet: MARK, onClick, onKeyDown })}
      {...view}
      role={role}
      aria-disabled={disabled}
      style={[style, disabled && layout.disabled]}
    />
  );
}
