import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '../Helpers/usePhrase';

import type { Phrase } from '../Models/Fault';

import { StateMessage } from './StateMessage';

/** Why a screen or list could not be loaded, with Retry. */
export function FailureMessage({ failure, onRetry }: { failure: Phrase; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const phrase = usePhrase();
  return (
    <StateMessage
      icon="alert-circle-outline"
      text={phrase(failure)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
