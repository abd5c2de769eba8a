import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { useWords } from '../../Helpers/useWords';

import { styles } from './SettingsScreenStyle';

import { accountActions } from '../../Stores/Account/Slice';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Panel, PanelLine } from '../../Components/Panel';
import { Txt } from '../../Components/Txt';
import { DeletionDialog } from './DeletionDialog';
import { OnlineStorageDialog } from './OnlineStorageDialog';

function SignedIn({ email }: { email: string }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const [dialog, setDialog] = useState<'storage' | 'deletion' | null>(null);
  return (
    <>
      <PanelLine name={t('account.fields.email')} value={email} />
      <View style={styles.actions}>
        <Button
          label={t('account.signOut')}
          onPress={() => dispatch(accountActions.signOutRequested())}
          style={styles.action}
        />
        <Button
          kind="secondary"
          label={t('account.storage')}
          onPress={() => setDialog('storage')}
          style={styles.action}
        />
        <Button
          kind="secondary"
          label={t('account.delete')}
          onPress={() => setDialog('deletion')}
          style={styles.action}
        />
      </View>
      {dialog === 'storage' && <OnlineStorageDialog onClose={() => setDialog(null)} />}
      {dialog === 'deletion' && <DeletionDialog onClose={() => setDialog(null)} />}
    </>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const user = useAppSelector(state => state.account.user);
  return (
    <Panel label={t('account.title')}>
      {user ? (
        <SignedIn email={user.email} />
      ) : (
        <>
          <Txt kind="small" tone="muted">
            {t('account.purpose')}
          </Txt>
          <View style={styles.actions}>
            <Button label={t('account.signIn')} onPress={() => routes.navigate('SignIn')} style={styles.action} />
          </View>
        </>
      )}
    </Panel>
  );
}
