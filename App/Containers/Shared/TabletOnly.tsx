import type { ReactElement } from 'react';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';

import { StateMessage } from '../../Components/StateMessage';
import { Screen } from './Screen';

/** Phones offer no way to the authoring screens, but a browser can still be given their address. */
export function TabletOnly({ title, children }: { title?: string; children: ReactElement }): ReactElement {
  const { t } = useWords();
  if (!useLayout().isPhone) return children;
  return (
    <Screen title={title}>
      <StateMessage icon="tablet" text={t('builder.needsTablet')} />
    </Screen>
  );
}
