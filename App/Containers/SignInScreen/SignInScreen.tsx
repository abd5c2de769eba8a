import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useAccountForm } from '../Shared/useAccountForm';
import { useAccountJob } from '../Shared/useAccountJob';

import { useWords } from '../../Helpers/useWords';

import { styles } from './SignInScreenStyle';

import { loginSchema } from '../../../contracts/api';
import { accountActions } from '../../Stores/Account/Slice';
import type { ScreenProps } from '../Root/ScreenProps';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { Txt } from '../../Components/Txt';
import { AccountPage } from '../Shared/AccountPage';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const sendsMail = useAppSelector(state => state.account.sendsMail);
  const { busy, error } = useAccountJob('signIn');
  const description = useAccountJob('describe');
  const { fields, submit } = useAccountForm({
    schema: loginSchema,
    kinds: ['email', 'password'],
    onSubmit: login => dispatch(accountActions.signInRequested(login)),
  });
  const retry = { label: t('common.retry'), onPress: () => dispatch(accountActions.descriptionRequested()) };

  return (
    <AccountPage>
      <Txt centred kind="small" tone="muted">
        {t('account.purpose')}
      </Txt>
      {fields}
      {!!error && <Notice tone="danger" text={error} />}
      <Button label={t('account.signIn')} busy={busy} onPress={submit} />
      {!error && !!description.error && <Notice tone="caution" text={description.error} action={retry} />}
      {sendsMail === false && <Notice text={t('serverErrors.mailOff')} />}
      {sendsMail && (
        <View style={styles.links}>
          <Button
            kind="plain"
            label={t('accountAccess.titles.signUp')}
            onPress={() => navigation.navigate('AccountAccess', { task: 'signUp' })}
          />
          <Button
            kind="plain"
            label={t('account.forgot')}
            onPress={() => navigation.navigate('AccountAccess', { task: 'reset' })}
          />
        </View>
      )}
    </AccountPage>
  );
}
