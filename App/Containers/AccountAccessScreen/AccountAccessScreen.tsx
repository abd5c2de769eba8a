import { type ReactElement, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { useWords } from '../../Helpers/useWords';

import { accountActions } from '../../Stores/Account/Slice';
import type { ScreenProps } from '../Root/ScreenProps';

import { Notice } from '../../Components/Notice';
import { AccountPage } from '../Shared/AccountPage';
import { CodeStep, EmailStep } from './AccessSteps';

export default function AccountAccessScreen({ route }: ScreenProps<'AccountAccess'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { codeSentTo, sendsMail } = useAppSelector(state => state.account);
  const [lastEmail, setLastEmail] = useState('');
  // In a browser the task comes from the address, which anyone can edit.
  const task = route.params.task === 'reset' ? 'reset' : 'signUp';

  function askAgain(email: string): void {
    setLastEmail(email);
    dispatch(accountActions.formsCleared());
  }

  function step(): ReactElement {
    if (sendsMail === false) return <Notice text={t('serverErrors.mailOff')} />;
    if (codeSentTo === null) return <EmailStep task={task} email={lastEmail} />;
    return <CodeStep task={task} email={codeSentTo} onAgain={() => askAgain(codeSentTo)} />;
  }

  return <AccountPage title={t(`accountAccess.titles.${task}`)}>{step()}</AccountPage>;
}
