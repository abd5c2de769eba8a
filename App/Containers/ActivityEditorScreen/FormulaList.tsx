import type { ReactElement } from 'react';

import { useNames } from '../../Helpers/useNames';
import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';
import type { Authoring } from './useAuthoring';

import { sourcesOf } from '../../Models/Experiment';
import { checkFormulas } from '../../Signal/Formulas/Check';

import { FieldFrame } from '../../Components/FieldFrame';
import { IconButton } from '../../Components/IconButton';
import { Row } from '../../Components/Row';

/** Formulas are written in an experiment, where they can be tried on data. Here they are kept or dropped. */
export function FormulaList({ form, change }: Authoring): ReactElement | null {
  const { t } = useWords();
  const names = useNames();
  const phrase = usePhrase();
  const { formulas } = form;
  if (formulas.length === 0) return null;

  const [fault] = checkFormulas(formulas, sourcesOf(form));
  return (
    <FieldFrame label={t('author.formulas')} error={fault && phrase(fault.phrase)}>
      {formulas.map(formula => (
        <Row
          key={formula.id}
          icon="calculator-variant-outline"
          title={names.column(formula)}
          subtitle={formula.expression}
          trailing={
            <IconButton
              small
              icon="close"
              label={t('author.remove', { name: formula.name })}
              onPress={() => change({ formulas: formulas.filter(other => other !== formula) })}
            />
          }
        />
      ))}
    </FieldFrame>
  );
}
