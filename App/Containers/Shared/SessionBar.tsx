import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useNames } from '../../Helpers/useNames';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { layout, palette, size } from '../../Theme';
import { styles } from './SessionBarStyle';

import type { Run } from '../../Models/Run';
import type { LiveSession, SessionEnding } from '../../Models/Session';
import { exportActions } from '../../Stores/Export/Slice';
import { sessionActions } from '../../Stores/Session/Slice';
import { selectExperiment, selectRuns } from '../../Stores/Workspace/Selectors';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { Icon } from '../../Components/Icon';
import { Notice } from '../../Components/Notice';
import { Txt } from '../../Components/Txt';
import { SessionProblem } from './SessionProblem';

interface Props {
  session: LiveSession;
}

function useIncompleteRuns({ incompleteRunIds }: LiveSession): Run[] {
  return useAppSelector(selectRuns).filter(({ id }) => incompleteRunIds.includes(id));
}

function Ending({ session, ending }: Props & { ending: SessionEnding }): ReactElement {
  const { t } = useWords();
  const say = usePhrase();
  const names = useNames();
  const missed = useIncompleteRuns(session).map(run => names.run(run));
  const dispatch = useAppDispatch();
  const dismiss = (): void => void dispatch(sessionActions.endingSeen());
  function save(): void {
    dismiss();
    dispatch(exportActions.experimentRequested({ experimentId: session.experimentId }));
  }
  const offer = session.role === 'guest' && {
    message: t('session.keepCopy'),
    confirm: { label: t('session.saveFile'), onPress: save },
  };
  return (
    <Dialog title={t(`session.ended.${ending}`)} {...offer} cancelLabel={t('common.close')} onCancel={dismiss}>
      {session.problem && <Notice tone="danger" text={say(session.problem)} />}
      {missed.length > 0 && <Notice tone="caution" text={t('session.missed', { run: missed.join(', ') })} />}
    </Dialog>
  );
}

function Status({ session }: Props): ReactElement {
  const { role, code, experimentId, connected, state, participantCount, transferring } = session;
  const { t } = useWords();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const [isLeaving, setLeaving] = useState(false);
  const isWell = connected && (role === 'host' || state === 'live');

  function statusText(): string {
    if (!connected) return t('session.connecting');
    if (role === 'host') return t('session.hosting', { code, joined: participantCount });
    if (!isWell) return t('session.hostAway');
    return transferring ? t('session.fetching') : t('session.title', { code });
  }

  return (
    <View style={[styles.bar, !isWell && styles.troubled]}>
      <Icon
        name={isWell ? 'broadcast' : 'broadcast-off'}
        size={size.inlineIcon}
        colour={isWell ? palette.deepAccent : palette.caution}
      />
      <Txt kind="small" aria-live={role === 'guest' ? 'polite' : 'off'} inBar style={layout.fill}>
        {statusText()}
      </Txt>
      <Button
        kind="plain"
        label={t(role === 'host' ? 'common.open' : 'session.leave')}
        onPress={() => (role === 'host' ? routes.navigate('ShareSession', { experimentId }) : setLeaving(true))}
        inBar
        style={styles.action}
      />
      {isLeaving && (
        <Dialog
          title={t('session.leaveTitle')}
          message={t('session.leaveWarning')}
          confirm={{ label: t('session.leave'), onPress: () => dispatch(sessionActions.endRequested()) }}
          onCancel={() => setLeaving(false)}
        />
      )}
    </View>
  );
}

function Notices({ session }: Props): ReactElement[] {
  const { problem, overloadedIds, transferring } = session;
  const { t } = useWords();
  const names = useNames();
  const dispatch = useAppDispatch();
  const overloaded = useAppSelector(selectExperiment)?.inputs.filter(({ id }) => overloadedIds.includes(id)) ?? [];
  const incomplete = useIncompleteRuns(session).at(-1);
  const fetchWhole = {
    label: t('session.fetchWhole'),
    busy: transferring,
    onPress: () => dispatch(sessionActions.repairRequested()),
  };

  const notices = overloaded.map(({ id, name }) => (
    <Notice key={id} tone="danger" text={t('session.overload', { measurement: names.measurement(name) })} />
  ));
  if (problem) notices.push(<SessionProblem key={problem.key} problem={problem} />);
  else if (incomplete) {
    notices.push(
      <Notice
        key={incomplete.id}
        tone="caution"
        text={t('session.missed', { run: names.run(incomplete) })}
        action={fetchWhole}
      />,
    );
  }
  return notices.map(notice => (
    <View key={notice.key} style={styles.notice}>
      {notice}
    </View>
  ));
}

/** The state of the open experiment's live session, if it has one, and at its end a guest's offer of a file. */
export function SessionBar(): ReactElement | null {
  const isFocused = useIsFocused();
  const session = useAppSelector(state => state.session.current);
  const experimentId = useAppSelector(state => selectExperiment(state)?.id);
  if (!session || session.experimentId !== experimentId || !isFocused) return null;
  if (session.ending) return <Ending session={session} ending={session.ending} />;
  return (
    <>
      <Status session={session} />
      <Notices session={session} />
    </>
  );
}
