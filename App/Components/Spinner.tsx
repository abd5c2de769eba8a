import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { palette } from '../Theme';

interface Props {
  large?: boolean;
  label?: string;
}

export function Spinner({ large, label }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={label ?? t('common.loading')}
      size={large ? 'large' : 'small'}
      color={palette.deepAccent}
    />
  );
}
