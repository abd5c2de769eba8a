import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { MARK_SIZE, styles } from './AccountPageStyle';

import { isUnencrypted } from '../../Models/Account';
import { accountActions } from '../../Stores/Account/Slice';

import { View } from 'react-native';
import { KymoMark } from '../../Assets/Images/KymoMark';
import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { Row } from '../../Components/Row';
import { Txt } from '../../Components/Txt';
import { Screen } from './Screen';
import { ServerDialog } from './ServerDialog';

/** The frame of the screens that end in a sign-in. It asks for a server if there is none, and leaves once signed in. */
export function AccountPage({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const routes = useRoutes();
  const isFocused = useIsFocused();
  const { serverAddress, sendsMail, user } = useAppSelector(state => state.account);
  const [isChoosing, setChoosing] = useState(false);

  useEffect(() => () => void dispatch(accountActions.formsCleared()), [dispatch]);
  useEffect(() => {
    if (serverAddress !== null && sendsMail === null) dispatch(accountActions.descriptionRequested());
  }, [dispatch, serverAddress, sendsMail]);
  useEffect(() => {
    if (user && isFocused) routes.goBack();
  }, [user, isFocused, routes]);

  return (
    <Screen title={title}>
      <View style={styles.column}>
        <View style={styles.mark}>
          <KymoMark size={MARK_SIZE} />
        </View>
        {serverAddress === null ? (
          <>
            <Txt centred>{t('serverChoice.purpose')}</Txt>
            <Button label={t('serverChoice.choose')} onPress={() => setChoosing(true)} />
          </>
        ) : (
          <>
            {isUnencrypted(serverAddress) && (
              <Notice tone="caution" icon="lock-open-variant-outline" text={t('account.unencrypted')} />
            )}
            {children}
            <Row
              icon="server-network"
              title={t('serverChoice.title')}
              subtitle={serverAddress}
              onPress={() => setChoosing(true)}
            />
          </>
        )}
      </View>
      {isChoosing && <ServerDialog onClose={() => setChoosing(false)} />}
    </Screen>
  );
}
