import { type ReactElement, useEffect } from 'react';
import { useAppDispatch } from '../../Stores/Hooks';
import { useAccountForm } from '../Shared/useAccountForm';
import { useAccountJob } from '../Shared/useAccountJob';

import { useWords } from '../../Helpers/useWords';

import { deletionSchema } from '../../../contracts/api';
import { accountActions } from '../../Stores/Account/Slice';

import { Dialog } from '../../Components/Dialog';
import { Notice } from '../../Components/Notice';

export function DeletionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { busy, error } = useAccountJob('deletion');
  const { fields, submit } = useAccountForm({
    schema: deletionSchema,
    kinds: ['password'],
    onSubmit: confirmation => dispatch(accountActions.deletionRequested(confirmation)),
  });
  useEffect(() => () => void dispatch(accountActions.formsCleared()), [dispatch]);
  return (
    <Dialog
      title={t('account.delete')}
      message={t('account.deleteWarning')}
      confirm={{ kind: 'danger', label: t('common.delete'), busy, onPress: submit }}
      onCancel={onClose}
    >
      {fields}
      {!!error && <Notice tone="danger" text={error} />}
    </Dialog>
  );
}
