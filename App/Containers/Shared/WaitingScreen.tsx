import type { ReactElement } from 'react';

import { StateMessage } from '../../Components/StateMessage';
import { Screen } from './Screen';

export function WaitingScreen(): ReactElement {
  return (
    <Screen waiting>
      <StateMessage />
    </Screen>
  );
}
