import { useFormik } from 'formik';
import { useEffect, useState } from 'react';

import { usePhrase } from '../../Helpers/usePhrase';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { usePageEditing, type PageEditing } from '../Shared/PageEditor/usePageEditing';

import {
  activityFaults,
  formOfActivity,
  readActivityForm,
  type ActivityFaults,
  type ActivityForm,
} from '../../Models/ActivityForm';
import type { Activity, Offer } from '../../Models/LabActivity';
import { libraryActions } from '../../Stores/Library/Slice';
import { uiActions } from '../../Stores/Ui/Slice';

export const STEPS = ['details', 'pages'] as const;
type Step = (typeof STEPS)[number];

export interface Authoring {
  form: ActivityForm;
  offers: readonly Offer[];
  editing: PageEditing;
  step: Step;
  unsaved: boolean;
  change: (change: Partial<ActivityForm>) => void;
  /** Nothing is marked wrong until the first try at saving. */
  errorOf: (field: keyof ActivityFaults) => string | undefined;
  turnTo: (step: Step) => void;
  save: () => void;
}

export function useAuthoring(activity: Activity, offers: readonly Offer[]): Authoring {
  const phrase = usePhrase();
  const dispatch = useAppDispatch();
  const saved = useAppSelector(state => state.library.saving === 'done');
  const editing = usePageEditing(activity.pages);
  const [step, setStep] = useState<Step>('details');

  const {
    values: form,
    dirty,
    submitCount,
    setValues,
    submitForm,
  } = useFormik<ActivityForm>({
    initialValues: formOfActivity(activity),
    onSubmit(values) {
      const finished = readActivityForm(values, editing.pages, offers);
      if (finished) dispatch(libraryActions.saveRequested(finished));
      else setStep('details');
    },
  });

  useEffect(() => {
    if (saved) dispatch(uiActions.moved({ how: 'restart', to: { name: 'Library', params: { tab: 'mine' } } }));
  }, [saved, dispatch]);
  useEffect(() => () => void dispatch(libraryActions.editorClosed()), [dispatch]);

  return {
    form,
    offers,
    editing,
    step,
    unsaved: (dirty || editing.changed) && !saved,
    change: change => void setValues(values => ({ ...values, ...change }), false),
    errorOf(field) {
      const fault = submitCount > 0 ? activityFaults(form)[field] : undefined;
      return fault && phrase(fault);
    },
    turnTo: setStep,
    save: () => void submitForm(),
  };
}
