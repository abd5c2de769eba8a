import { type ReactElement, useEffect, useState } from 'react';
import { useDates } from '../../Helpers/useDates';
import { useMegabytes } from '../../Helpers/useMegabytes';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useAccountJob } from '../Shared/useAccountJob';

import type { UploadedMedia } from '../../../contracts/api';
import { accountActions } from '../../Stores/Account/Slice';

import { View } from 'react-native';
import { Dialog } from '../../Components/Dialog';
import { IconButton } from '../../Components/IconButton';
import { Notice } from '../../Components/Notice';
import { Row } from '../../Components/Row';
import { Spinner } from '../../Components/Spinner';
import { Txt } from '../../Components/Txt';

/** How much of the account's storage is used, and the uploads that anyone with their link can open. */
export function OnlineStorageDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const megabytes = useMegabytes();
  const dates = useDates();
  const storage = useAppSelector(state => state.account.storage);
  const { busy, error } = useAccountJob('storage');
  const [doomed, setDoomed] = useState<UploadedMedia | null>(null);
  useEffect(() => void dispatch(accountActions.storageRequested()), [dispatch]);

  const retry = { label: t('common.retry'), onPress: () => dispatch(accountActions.storageRequested()) };

  function remove({ id }: UploadedMedia): void {
    dispatch(accountActions.uploadDeletionRequested(id));
    setDoomed(null);
  }

  if (doomed) {
    return (
      <Dialog
        title={t('account.deleteLink', { name: doomed.name })}
        message={t('account.deleteLinkWarning')}
        confirm={{ kind: 'danger', label: t('common.delete'), onPress: () => remove(doomed) }}
        onCancel={() => setDoomed(null)}
      />
    );
  }
  return (
    <Dialog title={t('account.storage')} onCancel={onClose}>
      {storage && (
        <>
          <Txt>
            {t('account.storageUsed', { used: megabytes(storage.usedBytes), allowed: megabytes(storage.allowedBytes) })}
          </Txt>
          <View>
            <Txt role="heading" aria-level={2} kind="strong">
              {t('account.links')}
            </Txt>
            {storage.uploads.length === 0 && (
              <Txt kind="small" tone="muted">
                {t('account.noLinks')}
              </Txt>
            )}
            {storage.uploads.map(upload => (
              <Row
                key={upload.id}
                icon="link-variant"
                title={upload.name}
                subtitle={t('account.linkDetail', {
                  date: dates.dayAndTime(upload.updatedAt),
                  megabytes: megabytes(upload.size),
                })}
                trailing={
                  <IconButton
                    icon="delete-outline"
                    label={t('account.deleteLink', { name: upload.name })}
                    onPress={() => setDoomed(upload)}
                  />
                }
              />
            ))}
          </View>
        </>
      )}
      {busy && <Spinner />}
      {!!error && <Notice tone="danger" text={error} action={retry} />}
    </Dialog>
  );
}
