import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useWords } from '../Helpers/useWords';

import { palette } from '../Theme';

interface Props {
  large?: boolean;
  label?: string;
}

export function Spinner({ large, label }: Props): ReactElement {
  const { t } = useWords();
  return (
    <ActivityIndicator
      aria-label={label ?? t('common.loading')}
      size={large ? 'large' : 'small'}
      color={palette.deepAccent}
    />
  );
}
