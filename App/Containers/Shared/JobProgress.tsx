import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePhrase } from '../../Helpers/usePhrase';

import { layout } from '../../Theme';

import type { FileJob } from '../../Stores/FileJob';

import { StageProgress } from '../../Components/StageProgress';

interface Props {
  job: FileJob;
  onRetry?: () => void;
}

/** A bar for each stage that a file has reached. */
export function JobProgress({ job, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const phrase = usePhrase();
  return (
    <View style={layout.stack}>
      {job.finished.map(stage => (
        <StageProgress key={stage} label={t(`fileStages.${stage}`)} share={1} />
      ))}
      <StageProgress
        label={t(`fileStages.${job.stage}`)}
        share={job.share}
        error={job.failure ? phrase(job.failure) : undefined}
        onRetry={onRetry}
      />
    </View>
  );
}
