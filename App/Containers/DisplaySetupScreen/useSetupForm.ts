import { useFormik } from 'formik';
import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useLateSelector } from '../Shared/useLateSelector';

import { MIN_RATE_HZ } from '../../../contracts/limits';
import type { Experiment } from '../../Models/Experiment';
import { same } from '../../Models/Same';
import { defaultRateHz } from '../../Models/SampleRate';
import { formOfSetup, readSetupForm, type SetupForm } from '../../Models/SetupForm';
import { typedColumnsFor } from '../../Models/TypedColumns';
import { selectRateCapHz } from '../../Stores/Sensors/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

interface SetupEditing {
  form: SetupForm;
  capHz: number;
  valid: boolean;
  onChange: (change: Partial<SetupForm>) => void;
}

/** Every valid state of the form goes straight into the experiment, so leaving the screen loses nothing. */
export function useSetupForm({ setup, inputs }: Experiment): SetupEditing {
  const dispatch = useAppDispatch();
  const capHz = Math.max(MIN_RATE_HZ, useAppSelector(selectRateCapHz));
  const rates = useAppSelector(state => state.settings.rates);
  const draft = useLateSelector(state => state.workspace.draft);
  const ownRate = useAppSelector(state => state.workspace.ownRate);
  const quantities = inputs.map(input => input.quantity);

  function apply(form: SetupForm): void {
    const next = readSetupForm(form, capHz).setup;
    if (!next || same(next, setup)) return;
    dispatch(workspaceActions.edited({ setup: next }));
  }

  const { values, setValues } = useFormik<SetupForm>({
    initialValues: {
      ...formOfSetup(setup, inputs),
      rateHz: draft && !ownRate ? defaultRateHz(quantities, rates, capHz) : Math.min(setup.rateHz, capHz),
      typedColumns: setup.mode === 'table' && draft ? typedColumnsFor('table', setup.typedColumns) : setup.typedColumns,
    },
    onSubmit: apply,
  });
  const onValues = useEffectEvent(apply);
  useEffect(() => onValues(values), [values]);

  function onChange(change: Partial<SetupForm>): void {
    if ('rateHz' in change) dispatch(workspaceActions.rateChosen());
    void setValues(form => ({ ...form, ...change }), false);
  }

  return {
    form: values,
    capHz,
    valid: readSetupForm(values, capHz).setup !== null,
    onChange,
  };
}
