import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePhrase } from '../../Helpers/usePhrase';
import type { OpenJournal } from './useJournal';

import { StateMessage } from '../../Components/StateMessage';

/** Stands in for a journal that is loading or could not be read. */
export function JournalPending({ journal: { failure, reload } }: { journal: OpenJournal }): ReactElement {
  const { t } = useTranslation();
  const phrase = usePhrase();
  if (!failure) return <StateMessage />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      text={phrase(failure)}
      action={{ label: t('common.retry'), onPress: reload }}
    />
  );
}
