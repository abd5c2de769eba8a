import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QrCode from 'react-native-qrcode-svg';

import { usePhrase } from '../../Helpers/usePhrase';
import { useAppDispatch } from '../../Stores/Hooks';

import { space } from '../../Theme';
import { styles } from './JournalExportScreenStyle';

import { journalExportActions, type ExportJob } from '../../Stores/JournalExport/Slice';

import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { StageProgress } from '../../Components/StageProgress';
import { Txt } from '../../Components/Txt';

const CODE_SIZE = 180;

export function JobProgress({ job: { stage, share, failure, subject } }: { job: ExportJob }): ReactElement {
  const { t } = useTranslation();
  const phrase = usePhrase();
  const dispatch = useAppDispatch();
  return (
    <>
      {stage !== 'make' && <StageProgress label={t('journalExport.stage.make')} share={1} />}
      <StageProgress
        label={t(`journalExport.stage.${stage}`)}
        share={share}
        error={failure && phrase(failure)}
        onRetry={() => dispatch(journalExportActions.requested(subject))}
      />
      <Button
        kind="secondary"
        label={t(failure ? 'common.close' : 'common.cancel')}
        onPress={() => dispatch(journalExportActions.dismissed())}
      />
    </>
  );
}

export function LinkDialog({ link }: { link: string }): ReactElement {
  const { t } = useTranslation();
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
