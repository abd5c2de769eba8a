import { type ReactElement, useMemo } from 'react';

import { useNames } from '../../Helpers/useNames';
import { useNumbers } from '../../Helpers/useNumbers';
import { useWords } from '../../Helpers/useWords';
import { useRunColumns } from '../Shared/useRunColumns';

import type { Formula } from '../../Models/Experiment';
import type { Run } from '../../Models/Run';
import { firstValuesOf } from '../../Signal/Formulas/Sheet';

import { Notice } from '../../Components/Notice';
import { Panel } from '../../Components/Panel';
import { Txt } from '../../Components/Txt';

interface Props {
  run: Run;
  formula: Formula;
}

const SHOWN_VALUES = 4;

/** The first values that a formula gives, as a check before it is saved. */
export function Preview({ run, formula }: Props): ReactElement | null {
  const { t } = useWords();
  const names = useNames();
  const numbers = useNumbers();
  const { columns } = useRunColumns([run]);
  const values = useMemo(() => firstValuesOf(formula, columns), [formula, columns]);

  if (values.length === 0) return null;
  const texts = values.filter(Number.isFinite).map(value => numbers.format(value));
  if (texts.length === 0) return <Notice tone="caution" text={t('formula.noValues')} />;
  return (
    <Panel label={t('formula.preview', { run: names.run(run) })}>
      <Txt figures>{[...texts.slice(0, SHOWN_VALUES), ...(texts.length > SHOWN_VALUES ? ['…'] : [])].join(';  ')}</Txt>
    </Panel>
  );
}
