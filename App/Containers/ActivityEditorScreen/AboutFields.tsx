import type { ReactElement } from 'react';

import { useWords } from '../../Helpers/useWords';

import type { Authoring } from './useAuthoring';

import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '../../../contracts/limits';
import { LEVELS, SUBJECTS } from '../../Models/LabActivity';

import { Choice } from '../../Components/Choice';
import { NumberField } from '../../Components/NumberField';
import { Select } from '../../Components/Select';
import { TextField } from '../../Components/TextField';

export function AboutFields({ form, change, errorOf }: Authoring): ReactElement {
  const { t } = useWords();
  return (
    <>
      <TextField
        label={t('author.activityTitle')}
        error={errorOf('title')}
        maxLength={MAX_NAME_LENGTH}
        value={form.title}
        onChangeText={title => change({ title })}
      />
      <TextField
        multiline
        label={t('author.question')}
        maxLength={MAX_TEXT_LENGTH}
        value={form.question}
        onChangeText={question => change({ question })}
      />
      <Select
        label={t('library.subject')}
        options={SUBJECTS.map(value => ({ value, label: t(`library.subjects.${value}`) }))}
        value={form.subject}
        onChange={subject => change({ subject })}
      />
      <Choice
        label={t('author.level')}
        options={LEVELS.map(value => ({ value, label: t(`library.levels.${value}`) }))}
        value={form.level}
        onChange={level => change({ level })}
      />
      <NumberField
        positive
        label={t('author.minutes')}
        error={errorOf('minutes')}
        value={form.minutes}
        onChange={minutes => change({ minutes })}
      />
    </>
  );
}
