import type { ReactElement } from 'react';

import { mainRouteOf } from '../../Models/Route';
import type { ScreenProps } from '../Root/ScreenProps';

import { Player } from '../PlayerScreen/PlayerScreen';
import { CollectionScreen } from '../Shared/CollectionScreen';
import { ExperimentGate } from '../Shared/ExperimentGate';

/** An address does not tell whether its experiment is a lab activity, so one that is gets the player here too. */
export default function LiveCollectionScreen({ route }: ScreenProps<'LiveCollection'>): ReactElement {
  return (
    <ExperimentGate experimentId={route.params.experimentId}>
      {experiment =>
        mainRouteOf(experiment) === 'Player' ? (
          <Player experiment={experiment} />
        ) : (
          <CollectionScreen experiment={experiment} />
        )
      }
    </ExperimentGate>
  );
}
