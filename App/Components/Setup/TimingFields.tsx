import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useNames } from '../../Helpers/useNames';
import { useNumbers } from '../../Helpers/useNumbers';
import { useWords } from '../../Helpers/useWords';

import { styles } from './SetupStyle';

import type { Column } from '../../Models/Run';
import { convert, shownUnit, type UnitChoices } from '../../Signal/Units';
import type { SetupPart } from './SetupPart';

import { Choice } from '../Choice';
import { NumberField } from '../NumberField';
import { Select } from '../Select';

export interface TimingProps extends SetupPart {
  inputs: readonly Column[];
  capHz: number;
  units: UnitChoices;
}

function ThresholdFields({ form, onChange, errorOf, inputs, units }: TimingProps): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const trigger = inputs.find(input => input.id === form.triggerId);
  const ownUnit = trigger?.unit ?? '';
  const unit = trigger ? shownUnit(trigger, units) : '';
  return (
    <View style={styles.pair}>
      <View style={styles.half}>
        <Select
          label={t('setup.measurement')}
          options={inputs.map(input => ({ value: input.id, label: names.measurement(input.name) }))}
          value={form.triggerId}
          error={errorOf('triggerId')}
          onChange={triggerId => onChange({ triggerId })}
        />
      </View>
      <View style={styles.half}>
        <Select
          label={t('setup.direction')}
          options={(['rising', 'falling'] as const).map(value => ({ value, label: t(`setup.directions.${value}`) }))}
          value={form.direction}
          onChange={direction => onChange({ direction })}
        />
      </View>
      <View style={styles.half}>
        <NumberField
          label={t('setup.level')}
          unit={unit}
          value={form.level === null ? null : convert(form.level, ownUnit, unit)}
          error={errorOf('level')}
          onChange={level => onChange({ level: level === null ? null : convert(level, unit, ownUnit) })}
        />
      </View>
      <View style={styles.half}>
        <NumberField
          positive
          label={t('setup.preTrigger')}
          unit="s"
          value={form.preTriggerSeconds}
          error={errorOf('preTriggerSeconds')}
          onChange={preTriggerSeconds => onChange({ preTriggerSeconds })}
        />
      </View>
    </View>
  );
}

/** The sample rate, and when a run starts and stops. */
export function TimingFields(props: TimingProps): ReactElement {
  const { form, onChange, errorOf, capHz } = props;
  const { t } = useWords();
  const numbers = useNumbers();
  return (
    <>
      <NumberField
        positive
        label={t('setup.rate')}
        unit="Hz"
        hint={t('setup.rateCap', { cap: numbers.format(capHz) })}
        value={form.rateHz}
        error={errorOf('rateHz')}
        onChange={rateHz => onChange({ rateHz })}
      />
      <Choice
        label={t('setup.start')}
        options={(['manual', 'threshold'] as const).map(value => ({ value, label: t(`setup.conditions.${value}`) }))}
        value={form.start}
        onChange={start => onChange({ start })}
      />
      {form.start === 'threshold' && <ThresholdFields {...props} />}
      <Choice
        label={t('setup.stop')}
        options={(['manual', 'timed', 'count'] as const).map(value => ({
          value,
          label: t(`setup.conditions.${value}`),
        }))}
        value={form.stop}
        onChange={stop => onChange({ stop })}
      />
      {form.stop === 'timed' && (
        <NumberField
          positive
          label={t('setup.duration')}
          unit="s"
          value={form.seconds}
          error={errorOf('seconds')}
          onChange={seconds => onChange({ seconds })}
        />
      )}
      {form.stop === 'count' && (
        <NumberField
          positive
          whole
          label={t('setup.samples')}
          value={form.samples}
          error={errorOf('samples')}
          onChange={samples => onChange({ samples })}
        />
      )}
    </>
  );
}
