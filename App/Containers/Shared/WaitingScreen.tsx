import type { ReactElement } from 'react';

import { APP_NAME } from '../../Config/Identity';

import { StateMessage } from '../../Components/StateMessage';
import { Screen } from './Screen';

export function WaitingScreen(): ReactElement {
  return (
    <Screen title={APP_NAME}>
      <StateMessage />
    </Screen>
  );
}
