import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { useWords } from '../../Helpers/useWords';

import { isUnencrypted } from '../../Models/Account';
import { accountActions } from '../../Stores/Account/Slice';

import { Notice } from '../../Components/Notice';
import { Screen } from './Screen';
import { ServerGate } from './ServerGate';

/** The frame of the screens that end in a sign-in. It asks for a server if there is none, and leaves once signed in. */
export function AccountPage({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const isFocused = useIsFocused();
  const { serverAddress, sendsMail, user } = useAppSelector(state => state.account);

  useEffect(() => () => void dispatch(accountActions.formsCleared()), [dispatch]);
  useEffect(() => {
    if (serverAddress !== null && sendsMail === null) dispatch(accountActions.descriptionRequested());
  }, [dispatch, serverAddress, sendsMail]);
  useEffect(() => {
    if (user && isFocused) routes.goBack();
  }, [user, isFocused, routes]);

  return (
    <Screen title={title}>
      <ServerGate>
        {isUnencrypted(serverAddress ?? '') && (
          <Notice tone="caution" icon="lock-open-variant-outline" text={t('account.unencrypted')} />
        )}
        {children}
      </ServerGate>
    </Screen>
  );
}
