import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';

import { MAX_OPTIONS, MAX_TEXT_LENGTH } from '../../../contracts/limits';
import { ASSESSMENT_TYPES, questionFaults, withoutOption, withType, type Assessment } from '../../Models/Assessment';

import { Button } from '../Button';
import { Choice } from '../Choice';
import { FieldFrame } from '../FieldFrame';
import { IconButton } from '../IconButton';
import { Select } from '../Select';
import { TextField } from '../TextField';

interface Props {
  assessment: Assessment;
  onChange: (assessment: Assessment) => void;
  showFaults: boolean;
}

function OptionFields({ assessment, onChange, showFaults }: Props): ReactElement {
  const { t } = useWords();
  const { options, correctIndex } = assessment;
  const nameOf = (index: number): string => t('tileForm.option', { number: index + 1 });
  const faulty = showFaults && questionFaults(assessment).includes('options');
  return (
    <>
      <FieldFrame label={t('tileForm.options')} error={faulty ? t('tileForm.optionsFault') : undefined}>
        {options.map((option, index) => (
          <View key={index} style={layout.row}>
            <View style={layout.fill}>
              <TextField
                hideLabel
                label={nameOf(index)}
                placeholder={nameOf(index)}
                maxLength={MAX_TEXT_LENGTH}
                value={option}
                onChangeText={text =>
                  onChange({ ...assessment, options: options.map((old, at) => (at === index ? text : old)) })
                }
              />
            </View>
            <IconButton
              small
              icon="close"
              label={t('tileForm.removeOption', { number: index + 1 })}
              disabled={options.length <= 2}
              onPress={() => onChange(withoutOption(assessment, index))}
            />
          </View>
        ))}
        <Button
          kind="plain"
          icon="plus"
          label={t('tileForm.addOption')}
          disabled={options.length >= MAX_OPTIONS}
          onPress={() => onChange({ ...assessment, options: [...options, ''] })}
        />
      </FieldFrame>
      <Select
        label={t('tileForm.rightAnswer')}
        options={[
          { value: undefined, label: t('tileForm.noRightAnswer') },
          ...options.map((option, value) => ({ value, label: option || nameOf(value) })),
        ]}
        value={correctIndex}
        onChange={index => onChange({ ...assessment, correctIndex: index })}
      />
    </>
  );
}

export function QuestionFields(props: Props): ReactElement {
  const { assessment, onChange, showFaults } = props;
  const { t } = useWords();
  return (
    <>
      <Choice
        label={t('tileForm.answerType')}
        options={ASSESSMENT_TYPES.map(value => ({ value, label: t(`tileForm.types.${value}`) }))}
        value={assessment.type}
        onChange={type => onChange(withType(assessment, type))}
      />
      <TextField
        multiline
        label={t('tileForm.prompt')}
        error={showFaults && questionFaults(assessment).includes('prompt') ? t('common.required') : undefined}
        maxLength={MAX_TEXT_LENGTH}
        value={assessment.prompt}
        onChangeText={prompt => onChange({ ...assessment, prompt })}
      />
      {assessment.type !== 'text' && <OptionFields {...props} />}
      <TextField
        multiline
        label={t('tileForm.feedback')}
        hint={t('tileForm.feedbackHint')}
        maxLength={MAX_TEXT_LENGTH}
        value={assessment.feedback ?? ''}
        onChangeText={feedback => onChange({ ...assessment, feedback })}
      />
    </>
  );
}
