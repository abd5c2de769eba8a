import { useEffect, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes, type ScreenProps } from '../Root/ScreenProps';

import { styles } from './CloudFilesScreenStyle';

import { cloudActions } from '../../Stores/Cloud/Slice';
import { importActions } from '../../Stores/Import/Slice';

import { Button } from '../../Components/Button';
import type { MenuItem } from '../../Components/PopupMenu';
import { StateMessage } from '../../Components/StateMessage';
import { Txt } from '../../Components/Txt';
import { Screen } from '../Shared/Screen';
import { CloudFileRow } from './CloudFileRow';

function NoFiles({ canSave }: { canSave: boolean }): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const user = useAppSelector(state => state.account.user);
  const { files, failure } = useAppSelector(state => state.cloud);
  if (!user) {
    const signIn = { label: t('cloud.signIn'), onPress: (): void => routes.navigate('SignIn') };
    return <StateMessage icon="cloud-lock-outline" text={t('cloud.signedOut')} action={signIn} />;
  }
  if (failure) {
    const retry = { label: t('common.retry'), onPress: (): unknown => dispatch(cloudActions.listRequested()) };
    return <StateMessage icon="cloud-off-outline" text={phrase(failure)} action={retry} />;
  }
  return files ? (
    <StateMessage icon="cloud-outline" text={t(canSave ? 'cloud.none' : 'cloud.empty')} />
  ) : (
    <StateMessage />
  );
}

export default function CloudFilesScreen({ route }: ScreenProps<'CloudFiles'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const user = useAppSelector(state => state.account.user);
  const files = useAppSelector(state => state.cloud.files);
  const experiment = useAppSelector(state =>
    state.experiments.recent?.find(({ id }) => id === route.params?.experimentId),
  );
  useEffect(() => {
    if (user) dispatch(cloudActions.listRequested());
  }, [dispatch, user]);

  const refresh: MenuItem = {
    label: t('cloud.refresh'),
    icon: 'refresh',
    onSelect: () => dispatch(cloudActions.listRequested()),
  };
  const footer = experiment ? (
    <Button
      icon="cloud-upload-outline"
      label={t('cloud.save', { title: experiment.title })}
      disabled={!user}
      onPress={() => dispatch(cloudActions.saveRequested({ experimentId: experiment.id, title: experiment.title }))}
    />
  ) : (
    <Button
      kind="secondary"
      icon="folder-open-outline"
      label={t('cloud.otherServices')}
      onPress={() => dispatch(importActions.pickRequested())}
    />
  );
  return (
    <Screen menu={user ? [refresh] : []} body="fill" footer={footer}>
      <FlatList
        data={user && files}
        renderItem={({ item }) => <CloudFileRow file={item} />}
        contentContainerStyle={styles.list}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<NoFiles canSave={!!experiment} />}
        ListHeaderComponent={
          user && (
            <Txt role="heading" aria-level={2} tone="muted" style={styles.owner}>
              {t('cloud.filesOf', { email: user.email })}
            </Txt>
          )
        }
      />
    </Screen>
  );
}
