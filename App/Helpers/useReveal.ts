import { type RefObject, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/**
 * Scrolls the ref's view into sight when it gains a message. A browser keeps only the caret in view, so the message
 * of a field at the edge would go unseen.
 */
export function useReveal<Node>(message: string | undefined): RefObject<Node | null> {
  const node = useRef<Node>(null);
  useEffect(() => {
    if (message && Platform.OS === 'web') (node.current as Element | null)?.scrollIntoView({ block: 'nearest' });
  }, [message]);
  return node;
}
