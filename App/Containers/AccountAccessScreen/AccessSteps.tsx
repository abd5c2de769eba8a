import type { ReactElement } from 'react';
import { useAppDispatch } from '../../Stores/Hooks';
import { useAccountForm } from '../Shared/useAccountForm';
import { useAccountJob } from '../Shared/useAccountJob';

import { useWords } from '../../Helpers/useWords';

import { styles } from './AccountAccessScreenStyle';

import { codeRequestSchema, verificationSchema } from '../../../contracts/api';
import { MAIL_CODE_MINUTES } from '../../../contracts/apiLimits';
import type { AccessTask } from '../../Models/Account';
import { accountActions } from '../../Stores/Account/Slice';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Notice } from '../../Components/Notice';
import { Txt } from '../../Components/Txt';

interface StepProps {
  task: AccessTask;
  email: string;
}

export function EmailStep({ task, email }: StepProps): ReactElement {
  const { t, language } = useWords();
  const dispatch = useAppDispatch();
  const { busy, error } = useAccountJob('code');
  const { fields, submit } = useAccountForm({
    schema: codeRequestSchema,
    kinds: ['email'],
    email,
    onSubmit: request => dispatch(accountActions.codeRequested({ ...request, task, language })),
  });
  return (
    <View style={styles.step}>
      <Txt centred>{t('accountAccess.instruction')}</Txt>
      {fields}
      {!!error && <Notice tone="danger" text={error} />}
      <Button label={t('accountAccess.sendCode')} busy={busy} onPress={submit} />
    </View>
  );
}

export function CodeStep({ task, email, onAgain }: StepProps & { onAgain: () => void }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { busy, error } = useAccountJob('verify');
  const { fields, submit } = useAccountForm({
    schema: verificationSchema,
    kinds: ['code', 'newPassword'],
    email,
    onSubmit: verification => dispatch(accountActions.verificationRequested(verification)),
  });
  return (
    <View style={styles.step}>
      <Notice icon="email-outline" text={t(`accountAccess.sent.${task}`, { email, minutes: MAIL_CODE_MINUTES })} />
      {fields}
      {!!error && <Notice tone="danger" text={error} />}
      <Button label={t('accountAccess.finish')} busy={busy} onPress={submit} />
      <Button kind="plain" label={t('accountAccess.again')} onPress={onAgain} style={styles.again} />
    </View>
  );
}
