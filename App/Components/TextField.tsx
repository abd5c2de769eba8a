import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type FocusEvent, type TextInputProps } from 'react-native';

import { useMirrored } from '../Helpers/useMirrored';

import { lettering, palette, size } from '../Theme';

import { FieldFrame, fieldStyles, type FieldTexts } from './FieldFrame';

export interface TextFieldProps extends FieldTexts, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hideLabel, hint, error, style, ...input }: TextFieldProps): ReactElement {
  const mirrored = useMirrored();

  // react-native-web selects after a timer, which on a busy page swallows the first key typed.
  function selectAtOnce(event: FocusEvent): void {
    (event.target as unknown as HTMLInputElement).select();
    input.onFocus?.(event);
  }

  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        placeholderTextColor={palette.muted}
        {...input}
        {...(Platform.OS === 'web' && input.selectTextOnFocus && { selectTextOnFocus: false, onFocus: selectAtOnce })}
        style={[
          lettering.body,
          fieldStyles.box,
          styles.input,
          mirrored && styles.fromRight,
          input.multiline && styles.multiline,
          !!error && fieldStyles.invalid,
          style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { color: palette.ink },
  fromRight: { textAlign: 'right' },
  multiline: { minHeight: size.control * 2, textAlignVertical: 'top' },
});
