import type { ReactElement } from 'react';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';

import type { Phrase } from '../../Models/Fault';
import { sessionActions } from '../../Stores/Session/Slice';

import { Notice } from '../../Components/Notice';

/** Something in a session that could not be sent, fetched or saved. */
export function SessionProblem({ problem }: { problem: Phrase }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const retry = { label: t('common.retry'), onPress: () => dispatch(sessionActions.repairRequested()) };
  return <Notice tone="danger" text={usePhrase()(problem)} action={retry} />;
}
