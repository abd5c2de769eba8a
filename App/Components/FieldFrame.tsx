import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radius, size, space } from '../Theme';

import { Txt } from './Txt';

export interface FieldTexts {
  label: string;
  /** Keeps the label for screen readers only, as in a table's cell. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldTexts & { children: ReactNode }): ReactElement {
  return (
    <View style={fieldStyles.frame}>
      {!hideLabel && (
        <Txt kind="small" tone="muted">
          {label}
        </Txt>
      )}
      {children}
      {!!error && (
        <Txt role="alert" kind="small" tone="danger">
          {error}
        </Txt>
      )}
      {!error && !!hint && (
        <Txt kind="small" tone="muted">
          {hint}
        </Txt>
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  frame: { gap: space.xs },
  box: {
    minHeight: size.control,
    paddingHorizontal: space.s + space.xs,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
  invalid: { borderColor: palette.danger },
});
