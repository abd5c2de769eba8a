import { type RefObject, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { Insert } from './Keypad';

type FieldProps = Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChangeText'> & {
  ref: RefObject<TextInput | null>;
};

/** Lets on-screen keys type at a text field's caret. A function's brackets go around what is selected. */
export function useCaret(text: string, onChange: (text: string) => void): [FieldProps, Insert] {
  const ref = useRef<TextInput>(null);
  const caret = useRef({ start: text.length, end: text.length });
  // The field owns its caret, except just after an insertion.
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  function insert(typed: string, after = ''): void {
    const { start, end } = caret.current;
    const head = text.slice(0, start);
    const runsTogether = /\p{L}\d*$/u.test(head) && /^\p{L}/u.test(typed);
    const upToCaret = head + (runsTogether ? ' ' : '') + typed + (after ? text.slice(start, end) : '');
    caret.current = { start: upToCaret.length, end: upToCaret.length };
    setSelection(caret.current);
    onChange(upToCaret + after + text.slice(end));
    ref.current?.focus();
  }

  const field: FieldProps = {
    ref,
    selection,
    onChangeText(typed) {
      setSelection(undefined);
      onChange(typed);
    },
    onSelectionChange({ nativeEvent }) {
      caret.current = nativeEvent.selection;
      setSelection(undefined);
    },
  };
  return [field, insert];
}
