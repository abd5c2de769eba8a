import type { ReactElement } from 'react';

import { useQuery } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';

import { MAX_UNIT_LENGTH } from '../../../contracts/limits';
import type { ChannelLabel, Measurement } from '../../Models/Measurement';
import { sensorsActions } from '../../Stores/Sensors/Slice';

import { Dialog } from '../../Components/Dialog';
import { Select } from '../../Components/Select';
import { TextField } from '../../Components/TextField';

interface Props {
  bareId: string;
  measurement: Measurement;
  onClose: () => void;
}

const OWN_NAME = '';
const MAX_LABEL_LENGTH = 60;

/** Says what a board's bare channel carries. */
export function LabelDialog({ bareId, measurement, onClose }: Props): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const dispatch = useAppDispatch();
  const { radio } = useServices();
  const saved: ChannelLabel | undefined = useAppSelector(({ sensors }) => sensors.labels[bareId]);
  const { data: kinds = [] } = useQuery({ queryKey: ['probeKinds'], queryFn: radio.probeKinds, staleTime: Infinity });
  const { values, setValues, handleChange, submitForm } = useFormik({
    initialValues: { kindId: OWN_NAME, part: 0, name: measurement.name, unit: measurement.unit, ...saved },
    onSubmit({ kindId, part, name, unit }) {
      const label = kindId === OWN_NAME ? { name: name.trim(), unit: unit.trim() } : { kindId, part };
      dispatch(sensorsActions.labelled({ bareId, label }));
      onClose();
    },
  });

  const kindOptions = kinds
    .map(kind => ({ value: kind.id, label: names.measurement(kind.name) }))
    .sort((a, b) => a.label.localeCompare(b.label));
  const parts = kinds.find(kind => kind.id === values.kindId)?.parts ?? [];
  const unit = parts[values.part]?.unit;
  const unnamed = values.kindId === OWN_NAME && values.name.trim() === '';
  return (
    <Dialog
      title={t('channelLabel.title')}
      confirm={{ label: t('common.save'), disabled: unnamed, onPress: submitForm }}
      onCancel={onClose}
    >
      <Select
        label={t('channelLabel.probe')}
        hint={unit ? t('channelLabel.unitHint', { unit }) : undefined}
        options={[{ value: OWN_NAME, label: t('channelLabel.own') }, ...kindOptions]}
        value={values.kindId}
        onChange={kindId => void setValues({ ...values, kindId, part: 0 })}
      />
      {parts.length > 1 && (
        <Select
          label={t('channelLabel.part')}
          options={parts.map((part, index) => ({ value: index, label: names.column(part) }))}
          value={values.part}
          onChange={part => void setValues({ ...values, part })}
        />
      )}
      {values.kindId === OWN_NAME && (
        <>
          <TextField
            label={t('common.name')}
            maxLength={MAX_LABEL_LENGTH}
            error={unnamed ? t('common.required') : undefined}
            value={values.name}
            onChangeText={handleChange('name')}
          />
          <TextField
            label={t('common.unit')}
            maxLength={MAX_UNIT_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            value={values.unit}
            onChangeText={handleChange('unit')}
          />
        </>
      )}
    </Dialog>
  );
}
