import type { ReactElement } from 'react';
import { useRoutes } from '../Root/ScreenProps';

import { useWords } from '../../Helpers/useWords';

import { StateMessage } from '../../Components/StateMessage';

/** Stands in for starting or joining a session while another is being hosted. */
export function StillHosting({ experimentId }: { experimentId: string }): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const action = { label: t('common.open'), onPress: () => routes.replace('ShareSession', { experimentId }) };
  return <StateMessage icon="broadcast" text={t('session.busy')} action={action} />;
}
