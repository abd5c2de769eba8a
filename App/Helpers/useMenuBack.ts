import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard } from 'react-native';

const openMenus = new Set<() => void>();

/** Tells whether a menu was open. A dialog must ask this, as Android gives Back straight to the dialog. */
export function closeOpenMenu(): boolean {
  const wasOpen = openMenus.size > 0;
  openMenus.forEach(close => close());
  return wasOpen;
}

/** For an open menu on a phone: puts away the keyboard, which would cover it, and has Android's Back close it. */
export function useMenuBack(onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const close = (): void => back();
    Keyboard.dismiss();
    openMenus.add(close);
    const listener = BackHandler.addEventListener('hardwareBackPress', closeOpenMenu);
    return () => {
      openMenus.delete(close);
      listener.remove();
    };
  }, []);
}
