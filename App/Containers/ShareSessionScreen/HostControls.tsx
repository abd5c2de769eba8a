import { type ReactElement, useState } from 'react';
import { useAppDispatch } from '../../Stores/Hooks';

import { useWords } from '../../Helpers/useWords';

import { MAX_PARTICIPANTS } from '../../../contracts/sessionLimits';
import type { LiveSession, Participant } from '../../Models/Session';
import { sessionActions } from '../../Stores/Session/Slice';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { IconButton } from '../../Components/IconButton';
import { Notice } from '../../Components/Notice';
import { Row } from '../../Components/Row';
import { Toggle } from '../../Components/Toggle';
import { Txt } from '../../Components/Txt';
import { SessionProblem } from '../Shared/SessionProblem';

function Participants({ participants, connected }: LiveSession): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [unwanted, setUnwanted] = useState<Participant | null>(null);
  function remove({ id }: Participant): void {
    dispatch(sessionActions.removalRequested({ participantId: id }));
    setUnwanted(null);
  }
  return (
    <View>
      <Txt role="heading" aria-level={2} kind="strong">
        {t('shareSession.participants', { joined: participants.length, limit: MAX_PARTICIPANTS })}
      </Txt>
      {participants.length === 0 && <Txt tone="muted">{t('shareSession.nobody')}</Txt>}
      {participants.map(participant => (
        <Row
          key={participant.id}
          icon={participant.connected ? 'account-outline' : 'account-off-outline'}
          title={participant.name}
          subtitle={participant.connected ? undefined : t('shareSession.away')}
          trailing={
            <IconButton
              small
              icon="close"
              label={t('shareSession.remove', { name: participant.name })}
              disabled={!connected}
              onPress={() => setUnwanted(participant)}
            />
          }
        />
      ))}
      {unwanted && (
        <Dialog
          title={t('shareSession.remove', { name: unwanted.name })}
          message={t('shareSession.removeWarning')}
          confirm={{ kind: 'danger', label: t('common.remove'), disabled: !connected, onPress: () => remove(unwanted) }}
          onCancel={() => setUnwanted(null)}
        />
      )}
    </View>
  );
}

/** The connection's state, the lock, Close, and who has joined. */
export function HostControls({ session, busy }: { session: LiveSession; busy: boolean }): ReactElement {
  const { connected, problem, transferring, locked } = session;
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [isClosing, setClosing] = useState(false);
  const sending = transferring && <Notice icon="upload-outline" text={t('session.sending')} />;
  return (
    <>
      {connected ? sending : <Notice tone="caution" icon="broadcast-off" text={t('session.connecting')} />}
      {problem && <SessionProblem problem={problem} />}
      <Toggle
        label={t('shareSession.lock')}
        hint={locked ? t('shareSession.lockHint') : undefined}
        value={locked}
        disabled={!connected}
        onChange={wanted => dispatch(sessionActions.lockRequested(wanted))}
      />
      <Button kind="secondary" icon="broadcast-off" label={t('shareSession.close')} onPress={() => setClosing(true)} />
      <Participants {...session} />
      {isClosing && (
        <Dialog
          title={t('shareSession.close')}
          message={t('shareSession.closeWarning')}
          confirm={{
            kind: 'danger',
            label: t('common.close'),
            busy,
            onPress: () => dispatch(sessionActions.endRequested()),
          }}
          onCancel={() => setClosing(false)}
        >
          {sending}
        </Dialog>
      )}
    </>
  );
}
