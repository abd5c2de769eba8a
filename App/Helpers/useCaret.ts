import { useRef, useState, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** A text with its selection. */
export interface Selected {
  text: string;
  start: number;
  end: number;
}

export interface CaretProps extends Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChangeText'> {
  ref: RefObject<TextInput | null>;
}

type Rewrite = (change: (selected: Selected) => Selected) => void;

/** Lets buttons rewrite a text field around its selection. */
export function useCaret(text: string, onChange: (text: string) => void): [CaretProps, Rewrite] {
  const ref = useRef<TextInput>(null);
  const caret = useRef({ start: text.length, end: text.length });
  // The field owns its caret, except just after a button has been pressed.
  const [selection, impose] = useState<TextInputProps['selection']>();

  const rewrite: Rewrite = change => {
    const { text: next, ...selected } = change({ text, ...caret.current });
    caret.current = selected;
    impose(selected);
    onChange(next);
    ref.current?.focus();
  };

  const field: CaretProps = {
    ref,
    selection,
    onChangeText(typed) {
      impose(undefined);
      onChange(typed);
    },
    onSelectionChange({ nativeEvent }) {
      caret.current = nativeEvent.selection;
      impose(undefined);
    },
  };
  return [field, rewrite];
}
