import { useState, type ReactElement } from 'react';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';

import { StateMessage } from '../../Components/StateMessage';
import { Screen } from './Screen';

/** Phones offer no way to the authoring screens, but a browser can still be given their address. */
export function TabletOnly({ title, children }: { title?: string; children: ReactElement }): ReactElement {
  const { t } = useWords();
  const { isPhone } = useLayout();
  // Folding a phone must not close an editor that holds unsaved work.
  const [admitted, setAdmitted] = useState(!isPhone);
  if (!admitted && !isPhone) setAdmitted(true);
  if (admitted) return children;
  return (
    <Screen title={title}>
      <StateMessage icon="tablet" text={t('builder.needsTablet')} />
    </Screen>
  );
}
