import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';

import type { FileJob, FileStage } from '../../Stores/FileJob';

import { StageProgress } from '../../Components/StageProgress';

interface Props {
  job: FileJob;
  /** In place of the usual names of stages. */
  labels?: Partial<Record<FileStage, string>>;
  onRetry?: () => void;
}

/** A bar for each stage that a file has reached. */
export function JobProgress({ job, labels, onRetry }: Props): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  const labelOf = (stage: FileStage): string => labels?.[stage] ?? t(`fileStages.${stage}`);
  return (
    <View style={layout.stack}>
      {job.finished.map(stage => (
        <StageProgress key={stage} label={labelOf(stage)} share={1} />
      ))}
      <StageProgress
        label={labelOf(job.stage)}
        share={job.share}
        error={job.failure ? phrase(job.failure) : undefined}
        onRetry={onRetry}
      />
    </View>
  );
}
