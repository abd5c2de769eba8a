import { type ReactElement, useSyncExternalStore } from 'react';

import { useWords } from '../../Helpers/useWords';
import { useServices } from '../Root/ServicesContext';

import { WorkProgress } from '../../Components/Analysis/WorkProgress';
import { Notice } from '../../Components/Notice';

/** The progress of calculated columns over a long run. It shows nothing once they are complete. */
export function CalculationNotice(): ReactElement | null {
  const { t } = useWords();
  const { calculated } = useServices();
  const calculation = useSyncExternalStore(calculated.listen, calculated.progress);

  if (calculation.state === 'idle') return null;
  if (calculation.state === 'working') return <WorkProgress share={calculation.share} onCancel={calculated.cancel} />;
  return (
    <Notice
      tone="caution"
      text={t('analysis.paused')}
      action={{ label: t('common.retry'), onPress: calculated.resume }}
    />
  );
}
