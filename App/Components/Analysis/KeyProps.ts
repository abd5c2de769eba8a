import { Platform } from 'react-native';

interface KeyEvent {
  key: string;
  preventDefault(): void;
}

/** Props that put a view in a browser's tab order and give it an action for each of some keys. */
export function keyProps(actions: Partial<Record<string, () => void>>): object {
  function onKeyDown(event: KeyEvent): void {
    const action = actions[event.key];
    if (!action) return;
    event.preventDefault();
    action();
  }
  return Platform.OS === 'web' ? { onKeyDown, tabIndex: 0 } : {};
}
