import { useFormik } from 'formik';
import { useMemo, useState } from 'react';

import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../../contracts/limits';
import { useNames } from '../../Helpers/useNames';
import { useNumbers } from '../../Helpers/useNumbers';
import { knownColumns } from '../../Models/Display';
import type { Experiment, Formula } from '../../Models/Experiment';
import type { Phrase } from '../../Models/Fault';
import { newId } from '../../Models/Id';
import type { Column, Run } from '../../Models/Run';
import { timeUnitOf } from '../../Signal/Align';
import { planFormulas } from '../../Signal/Formulas/Check';
import { type Input, inputsOf } from '../../Signal/Formulas/Parse';
import { inputsFor, quantityOf, unitOf, withSymbols } from '../../Signal/Formulas/Suggest';
import { numbersIn } from '../../Signal/Formulas/Tokens';
import type { NumberText } from '../../Signal/NumberText';
import { shownUnit } from '../../Signal/Units';
import { useAppSelector } from '../../Stores/Hooks';
import { selectUnits } from '../../Stores/Settings/Selectors';

/** A null name or unit follows the expression. */
interface Typed {
  expression: string;
  name: string | null;
  unit: string | null;
}

export interface FormulaDraft {
  /** As it was typed. */
  expression: string;
  /** As it would be saved. */
  formula: Formula;
  fault: Phrase | undefined;
  /** What the formula can read. */
  offered: { input: Input; column: Column }[];
  isChanged: boolean;
  isSubmitted: boolean;
  type: (field: keyof Typed, text: string) => void;
  submit: () => void;
}

function checked(
  id: string,
  typed: Typed,
  inputs: Input[],
  experiment: Experiment,
  columns: Column[],
): Pick<FormulaDraft, 'formula' | 'fault'> {
  const { expression } = typed;
  const name = typed.name ?? (expression.split('=').find(side => side.trim()) ?? '').trim().slice(0, MAX_NAME_LENGTH);
  const written: Formula = { id, name, unit: typed.unit ?? '', quantity: 'other', expression, inputs };
  const { steps, faults } = planFormulas([written, ...experiment.formulas.filter(other => other.id !== id)], columns);
  const term = steps.find(step => step.formula === written)?.term;
  if (!term) return { formula: written, fault: faults.find(fault => fault.formulaId === id)?.phrase };
  const unit = typed.unit ?? unitOf(term, timeUnitOf(experiment.setup)).slice(0, MAX_UNIT_LENGTH);
  return { formula: { ...written, unit, quantity: quantityOf(unit.trim()), inputs: inputsOf(term) }, fault: undefined };
}

/** Only a formula that fails as typed is tried with its columns' names read as their symbols. */
const settled: typeof checked = (id, typed, inputs, experiment, columns) => {
  const asTyped = checked(id, typed, inputs, experiment, columns);
  if (!asTyped.fault) return asTyped;
  const named = inputs.map(({ symbol }, index) => ({ symbol, name: columns[index].name }));
  const expression = withSymbols(typed.expression, named);
  return checked(id, { ...typed, expression, name: asTyped.formula.name }, inputs, experiment, columns);
};

/** A stored formula has no language, so a point that may group thousands is questioned only as it is first typed. */
function doubtIn(expression: string, saved: Formula | undefined, numbers: NumberText): Phrase | undefined {
  const accepted = numbersIn(saved?.expression ?? '');
  return numbersIn(expression)
    .filter(number => number.includes('.') && !accepted.includes(number))
    .map(numbers.doubtAbout)
    .find(Boolean);
}

export function useFormulaDraft(
  experiment: Experiment,
  runs: readonly Run[],
  saved: Formula | undefined,
  onSave: (formula: Formula) => void,
): FormulaDraft {
  const units = useAppSelector(selectUnits);
  const names = useNames();
  const numbers = useNumbers();
  const [id] = useState(() => saved?.id ?? newId());
  const columns = useMemo(
    () =>
      knownColumns(experiment, runs)
        .filter(column => column.id !== id)
        .map(column => ({ ...column, name: names.measurement(column.name), unit: shownUnit(column, units) })),
    [experiment, runs, id, units, names],
  );
  const inputs = useMemo(() => inputsFor(columns, saved?.inputs ?? [], saved?.expression), [columns, saved]);
  const [initialValues] = useState((): Typed => {
    const following = { expression: saved?.expression ?? '', name: null, unit: null };
    const { name, unit } = settled(id, following, inputs, experiment, columns).formula;
    return saved
      ? { ...following, name: saved.name === name ? null : saved.name, unit: saved.unit === unit ? null : saved.unit }
      : following;
  });

  const form = useFormik({
    initialValues,
    onSubmit({ expression, name, unit }): void {
      const tidy = { expression: expression.trim(), name: name?.trim() || null, unit: unit?.trim() ?? null };
      const { formula, fault } = settled(id, tidy, inputs, experiment, columns);
      if (!fault && !doubtIn(expression, saved, numbers)) onSave(formula);
    },
  });

  const draft = useMemo(
    () => settled(id, form.values, inputs, experiment, columns),
    [id, form.values, inputs, experiment, columns],
  );

  return {
    formula: draft.formula,
    fault: draft.fault ?? doubtIn(form.values.expression, saved, numbers),
    expression: form.values.expression,
    offered: inputs.map((input, index) => ({ input, column: columns[index] })),
    isChanged: form.dirty,
    isSubmitted: form.submitCount > 0,
    type: (field, text) => void form.setFieldValue(field, text),
    submit: () => void form.submitForm(),
  };
}
