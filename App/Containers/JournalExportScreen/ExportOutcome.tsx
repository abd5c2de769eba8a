import type { ReactElement } from 'react';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';

import { space } from '../../Theme';
import { styles } from './JournalExportScreenStyle';

import type { FileJob } from '../../Stores/FileJob';
import { journalExportActions } from '../../Stores/JournalExport/Slice';

import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { Txt } from '../../Components/Txt';
import { JobProgress } from '../Shared/JobProgress';

const CODE_SIZE = 180;

export function ExportProgress({ job }: { job: FileJob }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const labels = {
    writing: t('journalExport.stage.make'),
    sharing: t('journalExport.stage.share'),
    uploading: t('journalExport.stage.upload'),
  };
  return (
    <>
      <JobProgress job={job} labels={labels} onRetry={() => dispatch(journalExportActions.retried())} />
      <Button
        kind="secondary"
        label={t(job.failure ? 'common.close' : 'common.cancel')}
        onPress={() => dispatch(journalExportActions.dismissed())}
      />
    </>
  );
}

export function LinkDialog({ link }: { link: string }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  return (
    <Dialog
      title={t('journalExport.link')}
      message={t('journalExport.linkHint')}
      onCancel={() => dispatch(journalExportActions.dismissed())}
    >
      <Txt selectable kind="small" tone="accent">
        {link}
      </Txt>
      <View aria-hidden style={styles.code}>
        <QrCode value={link} size={CODE_SIZE} quietZone={space.s} />
      </View>
    </Dialog>
  );
}
