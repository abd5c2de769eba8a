import type { ReactElement } from 'react';

import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';

import type { Findings } from './Findings';
import type { Analysis } from './useAnalysis';

import { ReportPanel } from '../../Components/Analysis/ReportPanel';
import { WorkProgress } from '../../Components/Analysis/WorkProgress';
import { Notice } from '../../Components/Notice';
import { Panel } from '../../Components/Panel';
import { Toggle } from '../../Components/Toggle';
import { Txt } from '../../Components/Txt';
import { CalculationNotice } from '../Shared/CalculationNotice';

/** A panel for each tool that is on, over the statistics. */
export function Results({ analysis, findings }: { analysis: Analysis; findings: Findings }): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  const { statistics, spectrum, residuals, fit, cursor, secondGraph, showSecondGraph } = analysis;
  const { fitting } = fit;
  const graphShare = spectrum.share ?? residuals.share;
  const failure = spectrum.failure ?? residuals.failure ?? statistics.failure;

  return (
    <>
      <CalculationNotice />
      {findings.warnings.map(warning => (
        <Notice key={warning} tone="caution" text={warning} />
      ))}
      {failure && <Notice tone="danger" text={phrase(failure)} />}
      {graphShare !== undefined && <WorkProgress share={graphShare} onCancel={() => showSecondGraph(null)} />}
      {fitting && !fitting.failure && fitting.share !== null && (
        <WorkProgress share={fitting.share} onCancel={fit.cancel} />
      )}
      {fitting?.failure && (
        <Panel label={t(`fit.type.${fitting.request.type}`)}>
          <Notice tone="danger" text={phrase(fitting.failure)} />
          <Txt kind="small" tone="muted">
            {t('fit.tryAgain')}
          </Txt>
        </Panel>
      )}
      {findings.spectrum && <ReportPanel report={findings.spectrum} />}
      {findings.cursors.map((report, index) => (
        <ReportPanel key={index} report={report}>
          {index === 0 && (
            <Toggle
              label={t('cursor.second')}
              value={cursor.cursors.length > 1}
              onChange={on => cursor.setCount(on ? 2 : 1)}
            />
          )}
        </ReportPanel>
      ))}
      {findings.fit && (
        <ReportPanel report={findings.fit}>
          <Toggle
            label={t('fit.residuals')}
            value={secondGraph === 'residuals'}
            onChange={on => showSecondGraph(on ? 'residuals' : null)}
          />
        </ReportPanel>
      )}
      {statistics.share !== undefined && <WorkProgress share={statistics.share} />}
      {findings.statistics && <ReportPanel report={findings.statistics} />}
    </>
  );
}
