import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';

import { readSetupForm, type SetupForm } from '../../Models/SetupForm';
import { typedColumnsFor } from '../../Models/TypedColumns';

import { Choice } from '../Choice';
import { TimingFields, type TimingProps } from './TimingFields';
import { TypedColumnFields } from './TypedColumnFields';

/** How an experiment or activity collects its data. Read the result with `readSetupForm`. */
export function SetupFields(props: Omit<TimingProps, 'errorOf'>): ReactElement {
  const { form, onChange, capHz } = props;
  const { t } = useWords();
  const phrase = usePhrase();
  const { faults } = readSetupForm(form, capHz);

  function errorOf(field: keyof SetupForm): string | undefined {
    const fault = faults[field];
    return fault && phrase(fault);
  }

  return (
    <View style={layout.stack}>
      <Choice
        label={t('setup.mode')}
        hint={t(`setup.modeHints.${form.mode}`)}
        options={(['continuous', 'keep', 'table'] as const).map(value => ({ value, label: t(`setup.modes.${value}`) }))}
        value={form.mode}
        onChange={mode => onChange({ mode, typedColumns: typedColumnsFor(mode, form.typedColumns) })}
      />
      {form.mode === 'continuous' ? (
        <TimingFields {...props} errorOf={errorOf} />
      ) : (
        <TypedColumnFields form={form} onChange={onChange} errorOf={errorOf} />
      )}
    </View>
  );
}
