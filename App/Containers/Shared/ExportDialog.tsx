import { useState, type ReactElement } from 'react';

import { useDates } from '../../Helpers/useDates';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { exportActions, RESOLUTIONS, type Resolution } from '../../Stores/Export/Slice';
import type { FileJob } from '../../Stores/FileJob';

import { Choice } from '../../Components/Choice';
import { Dialog } from '../../Components/Dialog';
import { JobProgress } from './JobProgress';

/** One dialog whose content changes, because iOS cannot present a second while the first is closing. */
export default function ExportDialog({ job }: { job: FileJob }): ReactElement {
  const { t } = useWords();
  const dates = useDates();
  const dispatch = useAppDispatch();
  const conflict = useAppSelector(state => state.export.conflict);
  const [resolution, setResolution] = useState<Resolution>('keepBoth');
  const save = {
    label: t('common.save'),
    kind: resolution === 'replace' ? 'danger' : 'primary',
    onPress: (): unknown => dispatch(exportActions.conflictResolved(resolution)),
  } as const;
  return (
    <Dialog
      title={t(conflict ? 'cloud.newerTitle' : 'dataExport.exporting')}
      confirm={conflict ? save : undefined}
      cancelLabel={t('common.cancel')}
      onCancel={() => dispatch(exportActions.ended())}
    >
      {conflict ? (
        <Choice
          label={t('cloud.newer', { name: conflict.name, date: dates.dayAndTime(conflict.updatedAt) })}
          options={RESOLUTIONS.map(value => ({ value, label: t(`cloud.${value}`) }))}
          value={resolution}
          onChange={setResolution}
        />
      ) : (
        <JobProgress job={job} onRetry={() => dispatch(exportActions.retried())} />
      )}
    </Dialog>
  );
}
