import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';
import type { ShelfState } from './useShelf';

import { layout } from '../../Theme';

import type { Phrase } from '../../Models/Fault';
import type { ActivitySource } from '../../Models/LabActivity';

import { Button } from '../../Components/Button';
import { FailureMessage } from '../../Components/FailureMessage';
import { StateMessage } from '../../Components/StateMessage';
import { Txt } from '../../Components/Txt';
import { ServerDialog } from '../Shared/ServerDialog';

interface Props {
  source: ActivitySource;
  shelf: ShelfState;
  onClearFilter: () => void;
}

interface UnavailableProps {
  cause: Phrase;
  onRetry: () => void;
}

function Unavailable({ cause, onRetry }: UnavailableProps): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  const lacksServer = useAppSelector(state => state.account.serverAddress === null);
  const [choosing, setChoosing] = useState(false);
  return (
    <View style={[layout.fill, layout.centred]}>
      <View>
        <StateMessage
          icon="cloud-off-outline"
          text={t('library.unavailable')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      </View>
      <Txt centred kind="small" tone="muted">
        {lacksServer ? t('serverChoice.purpose') : phrase(cause)}
      </Txt>
      {lacksServer && <Button kind="plain" label={t('serverChoice.choose')} onPress={() => setChoosing(true)} />}
      {choosing && <ServerDialog onClose={() => setChoosing(false)} />}
    </View>
  );
}

export function EmptyShelf({
  source,
  shelf: { activities, loading, failure, retry },
  onClearFilter,
}: Props): ReactElement {
  const { t } = useWords();
  if (activities.length > 0) {
    return (
      <StateMessage
        icon="magnify"
        text={t('library.noMatch')}
        action={{ kind: 'secondary', label: t('library.showAll'), onPress: onClearFilter }}
      />
    );
  }
  if (loading) return <StateMessage />;
  if (!failure)
    return (
      <StateMessage
        icon="flask-empty-outline"
        text={t(source === 'mine' ? 'library.noneOfMine' : 'library.noneOnline')}
      />
    );
  if (source === 'online') return <Unavailable cause={failure} onRetry={retry} />;
  return <FailureMessage failure={failure} onRetry={retry} />;
}
