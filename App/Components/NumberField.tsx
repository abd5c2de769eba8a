import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';

import { useNumbers } from '../Helpers/useNumbers';
import { usePhrase } from '../Helpers/usePhrase';
import { useReveal } from '../Helpers/useReveal';

import { lettering } from '../Theme';

import { same } from '../Models/Same';
import { inAscii } from '../Signal/NumberText';

import { fieldStyles } from './FieldFrame';
import { TextField, type TextFieldProps } from './TextField';

/** Text that is not taken as a number, and why. */
export interface Refusal {
  text: string;
  message: string;
}

interface Props extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  /** Null while the field is empty or holds no number. */
  onChange: (value: number | null) => void;
  /** Shown after the label. */
  unit?: string;
  /** Offers the smaller keypad, which has no minus sign. */
  positive?: boolean;
  /** It holds a count, so 1,000 and 1.000 are both a thousand. */
  whole?: boolean;
  /** For a field with no room for a message. Its parent shows the refusal, and keeps it while the field is away. */
  held?: { refusal: Refusal | undefined; onChange: (refusal: Refusal | undefined) => void };
}

interface Typed {
  text: string;
  over: number | null;
  /** The focus has moved on, so a beginning such as 2e will not become a number. */
  isLeft?: boolean;
}

const SIGNED_KEYPAD = Platform.select<KeyboardTypeOptions>({ ios: 'numbers-and-punctuation', android: 'numeric' });

/** A value may come back a rounding error away, after a change of unit and its reverse. */
function sameNumber(a: number | null, b: number | null): boolean {
  return a === null || b === null ? a === b : Math.abs(a - b) <= 1e-12 * Math.max(1, Math.abs(a));
}

/** Takes either decimal mark, and grouped digits. */
export function NumberField(props: Props): ReactElement {
  const { value, onChange, label, unit, positive, whole, held, error, ...field } = props;
  const phrase = usePhrase();
  const numbers = useNumbers();
  const read = (written: string): number | null => numbers.parse(written, whole);
  // What was typed stays on show for as long as it is being edited, or until `value` changes from outside.
  const [typed, setTyped] = useState<Typed | null>(
    held?.refusal ? { text: held.refusal.text, over: value, isLeft: true } : null,
  );
  const current = typed && (typed.over === value || sameNumber(read(typed.text), value));
  if (typed && typed.over !== value) setTyped(current ? { ...typed, over: value } : null);
  const settled = value === null ? '' : numbers.format(value, { digits: 12 });
  const text = current ? typed.text : settled;
  const isNoNumber = read(text) === null && text.trim() !== '';
  const unfinished = !typed?.isLeft && !/\d$/.test(inAscii(text)) && read(`${text}0`) !== null;
  const message =
    isNoNumber && !unfinished ? phrase(numbers.doubtAbout(text) ?? { key: 'common.notANumber' }) : undefined;
  const fault = message ?? error;

  const report = useEffectEvent((refusal: Refusal | undefined) => {
    if (held && !same(refusal, held.refusal)) held.onChange(refusal);
  });
  useEffect(() => report(message ? { text, message } : undefined), [text, message]);

  const focusedFrame = useReveal<HTMLElement>(held ? held.refusal?.message : fault);

  function type(next: string): void {
    setTyped({ text: next, over: value });
    onChange(read(next));
    field.onChangeText?.(next);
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
      error={held ? undefined : fault}
      aria-invalid={!!fault}
      onChangeText={type}
      onFocus={event => {
        if (Platform.OS === 'web') focusedFrame.current = (event.target as unknown as HTMLElement).parentElement;
        field.onFocus?.(event);
      }}
      onBlur={event => {
        focusedFrame.current = null;
        setTyped(isNoNumber ? { text, over: value, isLeft: true } : null);
        field.onBlur?.(event);
      }}
      style={[lettering.figures, !!fault && fieldStyles.invalid, field.style]}
    />
  );
}
