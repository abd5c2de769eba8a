import { useState, type ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { useNumbers } from '../Helpers/useNumbers';
import { usePhrase } from '../Helpers/usePhrase';

import { lettering } from '../Theme';

import { inAscii } from '../Signal/NumberText';

import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null;
  /** Null while the field is empty or holds no number. */
  onChange: (value: number | null) => void;
  /** Shown after the label. */
  unit?: string;
  /** Offers the smaller keypad, which has no minus sign. */
  positive?: boolean;
  /** It holds a count, so 1,000 and 1.000 are both a thousand. */
  whole?: boolean;
}

const SIGNED_KEYPAD = Platform.select<KeyboardTypeOptions>({ ios: 'numbers-and-punctuation', android: 'numeric' });

/** A value may come back a rounding error away, after a change of unit and its reverse. */
function sameNumber(a: number | null, b: number | null): boolean {
  return a === null || b === null ? a === b : Math.abs(a - b) <= 1e-12 * Math.max(1, Math.abs(a));
}

/** Takes either decimal mark, and grouped digits. */
export function NumberField({ value, onChange, label, unit, positive, whole, error, ...field }: Props): ReactElement {
  const phrase = usePhrase();
  const numbers = useNumbers();
  const read = (written: string): number | null => numbers.parse(written, whole);
  // What was typed stays on show for as long as it is being edited, or until `value` changes from outside.
  const [typed, setTyped] = useState<{ text: string; over: number | null } | null>(null);
  const current = typed && (typed.over === value || sameNumber(read(typed.text), value));
  if (typed && typed.over !== value) setTyped(current ? { ...typed, over: value } : null);
  const settled = value === null ? '' : numbers.format(value, { digits: 12 });
  const text = current ? typed.text : settled;
  const unfinished = !/\d$/.test(inAscii(text)) && read(`${text}0`) !== null;
  const unreadable = read(text) === null && !unfinished;

  function type(next: string): void {
    setTyped({ text: next, over: value });
    onChange(read(next));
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
      error={unreadable ? phrase(numbers.doubtAbout(text) ?? { key: 'common.notANumber' }) : error}
      onChangeText={type}
      onBlur={event => {
        if (!unreadable) setTyped(null);
        field.onBlur?.(event);
      }}
      style={[lettering.figures, field.style]}
    />
  );
}
