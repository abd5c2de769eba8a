import { useFormik } from 'formik';
import { type ReactElement, useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useAccountJob } from './useAccountJob';

import { useWords } from '../../Helpers/useWords';

import { serverAddressOf } from '../../Models/Account';
import { accountActions } from '../../Stores/Account/Slice';

import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { Notice } from '../../Components/Notice';
import { TextField } from '../../Components/TextField';
import { ScanCodeButton } from './ScanCodeButton';

/** Asks for the server's address, or scans it, and closes once a Kymo server has answered there. */
export function ServerDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { serverAddress, chosenAddress, user } = useAppSelector(state => state.account);
  const { busy, error } = useAccountJob('server', onClose);
  useEffect(() => () => void dispatch(accountActions.formsCleared()), [dispatch]);

  const form = useFormik({
    initialValues: { address: serverAddress ?? '' },
    validate: ({ address }) => (serverAddressOf(address) ? {} : { address: t('serverChoice.mistake') }),
    onSubmit: async ({ address }) => dispatch(accountActions.serverChosen(serverAddressOf(address))),
  });
  const submit = (): void => void form.submitForm();

  return (
    <Dialog
      title={t('serverChoice.choose')}
      confirm={{ label: t('common.save'), onPress: submit, busy }}
      onCancel={onClose}
    >
      <TextField
        label={t('serverChoice.address')}
        hint={t('serverChoice.hint')}
        error={(form.submitCount > 0 && form.errors.address) || error}
        value={form.values.address}
        onChangeText={form.handleChange('address')}
        onSubmitEditing={submit}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ScanCodeButton onCode={text => void form.setFieldValue('address', serverAddressOf(text) ?? text)} />
      {user && <Notice text={t('serverChoice.signsOut')} />}
      {chosenAddress !== null && (
        <Button
          kind="plain"
          label={t('serverChoice.forget')}
          onPress={() => dispatch(accountActions.serverChosen(null))}
        />
      )}
    </Dialog>
  );
}
