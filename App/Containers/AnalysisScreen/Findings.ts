import { cursorReports, fitReport, spectrumReport, statisticsReport, type Voice } from './Reports';
import type { Analysis } from './useAnalysis';

import type { Report } from '../../Components/Analysis/ReportPanel';

/** All that the tools have to say, for the panels and for a snapshot's caption. */
export interface Findings {
  warnings: string[];
  statistics?: Report;
  fit?: Report;
  cursors: Report[];
  spectrum?: Report;
}

export function findingsOf(voice: Voice, { subject, statistics, fit, cursor, spectrum }: Analysis): Findings {
  const { t } = voice;
  const { result } = statistics;
  return {
    warnings: [
      ...(result?.count === 0 ? [t('analysis.noSamples')] : []),
      ...(result?.hasGap && result.count > 0 ? [t('analysis.gap')] : []),
      ...(result?.hasOverload ? [t('analysis.overload')] : []),
    ],
    statistics: result && statisticsReport(voice, subject, result),
    fit: fit.saved && fitReport(voice, fit.saved),
    cursors: cursorReports(voice, subject, cursor),
    spectrum: spectrum.result && spectrumReport(voice, subject, spectrum.result),
  };
}
