import { useEffect, type ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { afterPaint } from '../../Helpers/AfterPaint';
import { importActions } from '../../Stores/Import/Slice';
import type { ScreenProps } from '../Root/ScreenProps';

import { Button } from '../../Components/Button';
import { StateMessage } from '../../Components/StateMessage';
import { Txt } from '../../Components/Txt';
import { JobProgress } from '../Shared/JobProgress';
import { Screen } from '../Shared/Screen';
import { TablePreview } from './TablePreview';

function Opening({ fileName, onCancel }: { fileName: string; onCancel: () => void }): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const job = useAppSelector(state => state.import.job);
  // What is wrong with the file itself would only be found again.
  const worthRetrying = !job?.failure?.key.startsWith('fileFaults.');
  const footer = job?.failure ? (
    <Button label={t('import.choose')} onPress={() => dispatch(importActions.pickRequested())} />
  ) : (
    <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} />
  );
  return (
    <Screen footer={footer}>
      <Txt kind="heading">{fileName}</Txt>
      {job && <JobProgress job={job} onRetry={worthRetrying ? () => dispatch(importActions.retried()) : undefined} />}
    </Screen>
  );
}

export default function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const fileName = useAppSelector(state => state.import.fileName);
  const preview = useAppSelector(state => state.import.preview);
  useEffect(
    () => navigation.addListener('beforeRemove', () => void afterPaint(() => dispatch(importActions.ended()))),
    [navigation, dispatch],
  );

  if (fileName === null) {
    const choose = { label: t('import.choose'), onPress: (): unknown => dispatch(importActions.pickRequested()) };
    return (
      <Screen>
        <StateMessage icon="file-import-outline" text={t('import.empty')} action={choose} />
      </Screen>
    );
  }
  return preview ? (
    <TablePreview fileName={fileName} preview={preview} />
  ) : (
    <Opening fileName={fileName} onCancel={navigation.goBack} />
  );
}
