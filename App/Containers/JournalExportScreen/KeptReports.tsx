import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useDates } from '../../Helpers/useDates';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import type { KeptReport } from '../../Models/Report';
import { journalExportActions } from '../../Stores/JournalExport/Slice';

import { Button } from '../../Components/Button';
import { PopupMenu, type MenuItem } from '../../Components/PopupMenu';
import { Row } from '../../Components/Row';
import { Txt } from '../../Components/Txt';

export const HAND_OVER =
  Platform.OS === 'web'
    ? ({ key: 'journalExport.download', icon: 'download' } as const)
    : ({ key: 'journalExport.share', icon: 'share-variant-outline' } as const);

function KeptRow({ report }: { report: KeptReport }): ReactElement {
  const { t } = useWords();
  const dates = useDates();
  const dispatch = useAppDispatch();
  const menu: MenuItem[] = [
    {
      label: t(HAND_OVER.key),
      icon: HAND_OVER.icon,
      onSelect: () => dispatch(journalExportActions.requested({ ...report, target: 'share' })),
    },
    {
      label: t('common.discard'),
      icon: 'delete-outline',
      danger: true,
      onSelect: () => dispatch(journalExportActions.discardRequested(report)),
    },
  ];
  const controls = (
    <>
      <Button kind="plain" label={t('common.retry')} onPress={() => dispatch(journalExportActions.requested(report))} />
      <PopupMenu label={t('common.optionsFor', { name: report.fileName })} items={menu} />
    </>
  );
  return <Row title={report.fileName} subtitle={dates.dayAndTime(report.createdAt)} trailing={controls} />;
}

/** The exports that were made but have not reached their target. */
export function KeptReports({ experimentId }: { experimentId: string }): ReactElement | null {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { kept, job } = useAppSelector(state => state.journalExport);
  const waiting = kept.filter(report => report.experimentId === experimentId);
  const idle = !job;

  useEffect(() => {
    if (idle) dispatch(journalExportActions.keptRequested({ experimentId }));
  }, [dispatch, experimentId, idle]);

  if (!idle || waiting.length === 0) return null;
  return (
    <View>
      <Txt role="heading" aria-level={2} kind="small" tone="muted">
        {t('journalExport.kept')}
      </Txt>
      {waiting.map(report => (
        <KeptRow key={report.id} report={report} />
      ))}
    </View>
  );
}
