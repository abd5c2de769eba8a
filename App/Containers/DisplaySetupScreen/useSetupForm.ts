import { useFormik } from 'formik';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';

import { MIN_RATE_HZ } from '../../../contracts/limits';
import type { Experiment, Setup } from '../../Models/Experiment';
import { same } from '../../Models/Same';
import { defaultRateHz } from '../../Models/SampleRate';
import { formOfSetup, readSetupForm, type SetupForm } from '../../Models/SetupForm';
import { typedColumnsFor } from '../../Models/TypedColumns';
import type { RootState } from '../../Stores/Reducers';
import { selectRateCapHz } from '../../Stores/Sensors/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

interface SetupEditing {
  form: SetupForm;
  capHz: number;
  valid: boolean;
  isChanged: boolean;
  onChange: (change: Partial<SetupForm>) => void;
}

function firstForm({ setup, inputs }: Experiment, capHz: number, { settings, workspace }: RootState): SetupForm {
  const { draft, ownRate } = workspace;
  const quantities = inputs.map(input => input.quantity);
  return {
    ...formOfSetup(setup, inputs),
    rateHz: draft && !ownRate ? defaultRateHz(quantities, settings.rates, capHz) : Math.min(setup.rateHz, capHz),
    typedColumns: setup.mode === 'table' && draft ? typedColumnsFor('table', setup.typedColumns) : setup.typedColumns,
  };
}

/** Every valid state of the form goes straight into the experiment, so only one with a fault can be lost. */
export function useSetupForm(experiment: Experiment): SetupEditing {
  const dispatch = useAppDispatch();
  const capHz = Math.max(MIN_RATE_HZ, useAppSelector(selectRateCapHz));
  const store = useStore<RootState>();
  const [initialValues] = useState(() => firstForm(experiment, capHz, store.getState()));
  const editing = useRef<{ field: string; from: Setup }>(null);

  function apply(form: SetupForm): void {
    const { setup, faults } = readSetupForm(form, capHz);
    // A refused number was a sound one a keystroke earlier, and 1,800 must not stay as 1.8.
    const { field = '', from } = editing.current ?? {};
    const next = field !== 'typedColumns' && field in faults ? from : setup;
    if (!next || same(next, experiment.setup)) return;
    dispatch(workspaceActions.edited({ setup: next }));
  }

  const { values, dirty, setValues } = useFormik({ initialValues, onSubmit: apply });
  const onValues = useEffectEvent(apply);
  useEffect(() => onValues(values), [values]);

  function onChange(change: Partial<SetupForm>): void {
    const [field] = Object.keys(change);
    if (editing.current?.field !== field) editing.current = { field, from: experiment.setup };
    if ('rateHz' in change) dispatch(workspaceActions.rateChosen());
    void setValues(form => ({ ...form, ...change }), false);
  }

  return {
    form: values,
    capHz,
    valid: readSetupForm(values, capHz).setup !== null,
    isChanged: dirty,
    onChange,
  };
}
