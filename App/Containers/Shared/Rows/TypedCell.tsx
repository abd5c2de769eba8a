import { type ReactElement, type Ref, useState } from 'react';
import type { TextInput } from 'react-native';

import { useLull } from '../../../Helpers/useLull';
import { useReloadGuard } from '../useReloadGuard';

import { styles } from './RowsStyle';

import { NumberField, type Refusal } from '../../../Components/NumberField';

interface Props {
  label: string;
  /** NaN when empty. */
  saved: number;
  onSave: (value: number | null) => void;
  /** The first keystroke, and each one after it. */
  onType: () => void;
  onEnter: () => void;
  refusal: Refusal | undefined;
  onRefusal: (refusal: Refusal | undefined) => void;
  ref: Ref<TextInput>;
}

const TYPING_MS = 700;

/** Saves when typing pauses, so that nothing is lost however the user leaves the cell. */
export function TypedCell({ label, saved, onSave, onType, onEnter, refusal, onRefusal, ref }: Props): ReactElement {
  const lull = useLull(TYPING_MS);
  const [isFocused, setFocused] = useState(false);
  const [draft, setDraft] = useState<{ value: number | null; over: number } | null>(null);
  if (draft && !isFocused && !Object.is(draft.over, saved)) setDraft(null);
  const stored = Number.isNaN(saved) ? null : saved;
  const [isWaiting, setWaiting] = useState(false);
  const [hasText, setHasText] = useState(false);
  // A beginning such as 2e is neither saved nor refused until the cell is left.
  useReloadGuard(isWaiting || (isFocused && hasText && draft?.value === null));

  function type(value: number | null): void {
    setDraft({ value, over: saved });
    setWaiting(true);
    lull.after(() => {
      if (value !== null || stored !== null) onSave(value);
      setWaiting(false);
    });
    onType();
  }

  function leave(): void {
    lull.flush();
    setFocused(false);
  }

  return (
    <NumberField
      ref={ref}
      hideLabel
      selectTextOnFocus={stored !== null}
      label={label}
      value={draft ? draft.value : stored}
      onChange={type}
      onChangeText={text => setHasText(text.trim() !== '')}
      held={{ refusal, onChange: onRefusal }}
      onFocus={() => setFocused(true)}
      onBlur={leave}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onEnter}
      style={[styles.field, refusal && styles.refusedField]}
    />
  );
}
