import type { ReactElement } from 'react';
import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { type ScreenProps, useRoutes } from '../Root/ScreenProps';
import { useSessionRequest } from '../Shared/useSessionRequest';

import { layout } from '../../Theme';
import { styles } from './ShareSessionScreenStyle';

import { MAX_PARTICIPANTS } from '../../../contracts/sessionLimits';
import type { Experiment } from '../../Models/Experiment';
import { mainRouteOf } from '../../Models/Route';
import type { LiveSession } from '../../Models/Session';
import { selectHostedSession } from '../../Stores/Session/Selectors';
import { sessionActions } from '../../Stores/Session/Slice';

import { ScrollView, View } from 'react-native';
import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { StateMessage } from '../../Components/StateMessage';
import { ExperimentGate } from '../Shared/ExperimentGate';
import { Screen } from '../Shared/Screen';
import { StillHosting } from '../Shared/StillHosting';
import { HostControls } from './HostControls';
import { Invitation } from './Invitation';

interface Props {
  experiment: Experiment;
  busy: boolean;
  error?: string;
}

function Start({ experiment, busy, error }: Props): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(state => state.account.user !== null);
  const action = isSignedIn
    ? {
        label: t('shareSession.start'),
        busy,
        onPress: () => dispatch(sessionActions.hostRequested({ experimentId: experiment.id })),
      }
    : { label: t('account.signIn'), onPress: () => routes.navigate('SignIn') };
  return (
    <View style={styles.start}>
      {!!error && <Notice tone="danger" text={error} />}
      <StateMessage icon="broadcast" text={t('shareSession.purpose', { limit: MAX_PARTICIPANTS })} action={action} />
    </View>
  );
}

function Hosting({ experiment, session, busy }: Props & { session: LiveSession }): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const { wide } = useLayout();
  const invitation = session.invitation ? <Invitation code={session.code} {...session.invitation} /> : <StateMessage />;
  const controls = <HostControls session={session} busy={busy} />;
  const onward = (
    <Button
      label={t('shareSession.toExperiment')}
      onPress={() => routes.popTo(mainRouteOf(experiment), { experimentId: experiment.id })}
    />
  );
  return (
    <Screen body={wide ? 'fill' : 'page'} footer={onward}>
      {wide ? (
        <View style={styles.sideBySide}>
          <ScrollView tabIndex={0} style={layout.fill} contentContainerStyle={styles.stage}>
            {invitation}
          </ScrollView>
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {controls}
          </ScrollView>
        </View>
      ) : (
        <>
          {invitation}
          {controls}
        </>
      )}
    </Screen>
  );
}

export default function ShareSessionScreen({ route }: ScreenProps<'ShareSession'>): ReactElement {
  const session = useAppSelector(selectHostedSession);
  const request = useSessionRequest();
  return (
    <ExperimentGate experimentId={route.params.experimentId}>
      {experiment =>
        session?.experimentId === experiment.id ? (
          <Hosting experiment={experiment} session={session} {...request} />
        ) : (
          <Screen>
            {session ? (
              <StillHosting experimentId={session.experimentId} />
            ) : (
              <Start experiment={experiment} {...request} />
            )}
          </Screen>
        )
      }
    </ExperimentGate>
  );
}
