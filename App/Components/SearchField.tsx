import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '../../contracts/limits';

import { TextField } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText: (words: string) => void;
}

export function SearchField(props: Props): ReactElement {
  return (
    <TextField
      {...props}
      hideLabel
      placeholder={props.label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
    />
  );
}
