import { useState, type ReactElement } from 'react';

import { useDates } from '../../Helpers/useDates';
import { useMegabytes } from '../../Helpers/useMegabytes';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';

import type { CloudFile } from '../../../contracts/api';
import { cloudActions } from '../../Stores/Cloud/Slice';

import { Dialog } from '../../Components/Dialog';
import { NameDialog } from '../../Components/NameDialog';
import { PopupMenu, type MenuItem } from '../../Components/PopupMenu';
import { Row } from '../../Components/Row';

export function CloudFileRow({ file }: { file: CloudFile }): ReactElement {
  const { t } = useWords();
  const dates = useDates();
  const megabytes = useMegabytes();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState<'rename' | 'delete' | null>(null);
  const { id, name } = file;
  const close = (): void => setAsking(null);
  const menu: MenuItem[] = [
    { label: t('common.rename'), icon: 'pencil-outline', onSelect: () => setAsking('rename') },
    { label: t('common.delete'), icon: 'delete-outline', danger: true, onSelect: () => setAsking('delete') },
  ];

  function remove(): void {
    dispatch(cloudActions.deleteRequested({ id }));
    close();
  }

  return (
    <>
      <Row
        icon="file-chart-outline"
        title={name}
        subtitle={t('account.linkDetail', { date: dates.dayAndTime(file.updatedAt), megabytes: megabytes(file.size) })}
        onPress={() => dispatch(cloudActions.openRequested(file))}
        trailing={<PopupMenu label={t('common.optionsFor', { name })} items={menu} />}
      />
      {asking === 'rename' && (
        <NameDialog
          title={t('cloud.renameTitle')}
          initial={name}
          onSave={typed => dispatch(cloudActions.renameRequested({ id, name: typed }))}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <Dialog
          title={t('home.deleteTitle', { title: name })}
          message={t('cloud.deleteWarning')}
          confirm={{ label: t('common.delete'), kind: 'danger', onPress: remove }}
          onCancel={close}
        />
      )}
    </>
  );
}
