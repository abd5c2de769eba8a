import type { ReactElement } from 'react';

import { usePhrase } from '../../Helpers/usePhrase';
import { useWords } from '../../Helpers/useWords';

import { ANSWERS, type Answer, type ImportChoices, type ImportPreview } from '../../Models/DataImport';

import { Choice } from '../../Components/Choice';
import { Notice } from '../../Components/Notice';

interface Props {
  preview: ImportPreview;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

/** What the file leaves open, and what was left out of it. */
export function Remarks({ preview: { questions, refusal, notes }, choices, onChoose }: Props): ReactElement {
  const { t } = useWords();
  const phrase = usePhrase();
  return (
    <>
      {refusal && <Notice tone="danger" text={phrase(refusal)} />}
      {questions.map(({ kind, phrase: question }) => (
        <Choice<Answer>
          key={kind}
          label={phrase(question)}
          error={choices[kind] ? undefined : t('import.answerFirst')}
          options={ANSWERS[kind].map(answer => ({ value: answer, label: t(`importQuestions.answers.${answer}`) }))}
          value={choices[kind]}
          onChange={answer => onChoose({ [kind]: answer })}
        />
      ))}
      {notes.length > 0 && <Notice tone="caution" text={notes.map(phrase).join('\n\n')} />}
    </>
  );
}
