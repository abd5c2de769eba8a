import { useState, type ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { useNumbers } from '../Helpers/useNumbers';
import { useWords } from '../Helpers/useWords';

import { lettering } from '../Theme';

import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null;
  /** Null while the field is empty or holds no number. */
  onChange: (value: number | null) => void;
  /** Shown after the label. */
  unit?: string;
  /** Offers the smaller keypad, which has no minus sign. */
  positive?: boolean;
}

const SIGNED_KEYPAD = Platform.select<KeyboardTypeOptions>({ ios: 'numbers-and-punctuation', android: 'numeric' });

/** A value may come back a rounding error away, after a change of unit and its reverse. */
function sameNumber(a: number | null, b: number | null): boolean {
  return a === null || b === null ? a === b : Math.abs(a - b) <= 1e-12 * Math.max(1, Math.abs(a));
}

/** Takes either decimal mark. */
export function NumberField({ value, onChange, label, unit, positive, error, ...field }: Props): ReactElement {
  const { t } = useWords();
  const numbers = useNumbers();
  // What was typed stays on show for as long as it is being edited, or until `value` changes from outside.
  const [typed, setTyped] = useState<{ text: string; over: number | null } | null>(null);
  const current = typed && (typed.over === value || sameNumber(numbers.parse(typed.text), value));
  if (typed && typed.over !== value) setTyped(current ? { ...typed, over: value } : null);
  const settled = value === null ? '' : numbers.format(value, { digits: 12 });
  const text = current ? typed.text : settled;
  const unreadable = numbers.parse(text) === null && numbers.parse(`${text}0`) === null;

  function type(next: string): void {
    setTyped({ text: next, over: value });
    onChange(numbers.parse(next));
  }

  return (
    <TextField
      keyboardType={positive ? 'decimal-pad' : SIGNED_KEYPAD}
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus
      maxLength={40}
      {...field}
      label={unit ? `${label} (${unit})` : label}
      value={text}
      error={unreadable ? t('common.notANumber') : error}
      onChangeText={type}
      onBlur={event => {
        if (!unreadable) setTyped(null);
        field.onBlur?.(event);
      }}
      style={[lettering.figures, field.style]}
    />
  );
}
