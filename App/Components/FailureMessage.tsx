import type { ReactElement } from 'react';

import { usePhrase } from '../Helpers/usePhrase';
import { useWords } from '../Helpers/useWords';

import type { Phrase } from '../Models/Fault';

import { StateMessage } from './StateMessage';

/** Why a screen or list could not be loaded, with Retry. */
export function FailureMessage({ failure, onRetry }: { failure: Phrase; onRetry: () => void }): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  return (
    <StateMessage
      icon="alert-circle-outline"
      text={phrase(failure)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
