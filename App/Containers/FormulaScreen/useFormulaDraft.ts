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
import { doubtIn, withUsableAdvice } from '../../Signal/Formulas/Doubts';
import { TIME_SYMBOL } from '../../Signal/Formulas/Functions';
import { type Input, inputsOf } from '../../Signal/Formulas/Parse';
import { builtInsOf, inputsFor, quantityOf, unitOf, withSymbols } from '../../Signal/Formulas/Suggest';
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

/** No column takes a symbol from the saved formula, or `t` from runs over time, which have no other name for it. */
function reservedSymbols({ setup, inputs }: Experiment, runs: readonly Run[], saved: Formula | undefined): string[] {
  const isOverTime = setup.mode === 'continuous' && (inputs.length > 0 || runs.at(-1)?.mode === 'continuous');
  return [...(saved ? builtInsOf(saved) : []), ...(isOverTime ? [TIME_SYMBOL] : [])];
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
  const inputs = useMemo(
    () => inputsFor(columns, saved?.inputs ?? [], reservedSymbols(experiment, runs, saved)),
    [columns, experiment, runs, saved],
  );
  const [initialValues] = useState((): Typed => {
    const following = { expression: saved?.expression ?? '', name: null, unit: null };
    const { name, unit } = settled(id, following, inputs, experiment, columns).formula;
    return saved
      ? { ...following, name: saved.name === name ? null : saved.name, unit: saved.unit === unit ? null : saved.unit }
      : following;
  });

  function objectionTo({ formula, fault }: ReturnType<typeof settled>): Phrase | undefined {
    return fault ? withUsableAdvice(fault, numbers) : doubtIn(formula, saved?.expression ?? '', numbers);
  }

  const form = useFormik({
    initialValues,
    onSubmit({ expression, name, unit }): void {
      const tidy = { expression: expression.trim(), name: name?.trim() || null, unit: unit?.trim() ?? null };
      const made = settled(id, tidy, inputs, experiment, columns);
      if (!objectionTo(made)) onSave(made.formula);
    },
  });

  const draft = useMemo(
    () => settled(id, form.values, inputs, experiment, columns),
    [id, form.values, inputs, experiment, columns],
  );

  return {
    formula: draft.formula,
    fault: objectionTo(draft),
    expression: form.values.expression,
    offered: inputs.map((input, index) => ({ input, column: columns[index] })),
    isChanged: form.dirty,
    isSubmitted: form.submitCount > 0,
    type: (field, text) => void form.setFieldValue(field, text),
    submit: () => void form.submitForm(),
  };
}
