import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useWords } from '../../Helpers/useWords';
import { useProseType } from './Prose';

import { lettering, palette, space } from '../../Theme';

import { startsRightToLeft } from '../../Models/Bidi';
import { MAX_TEXT_LENGTH } from '../../../contracts/limits';
import { verdictOf, type Assessment } from '../../Models/Assessment';

import { Direction } from '../Direction';
import { fieldStyles } from '../FieldFrame';
import { Notice } from '../Notice';
import { Txt } from '../Txt';
import { Feedback } from './Feedback';
import { OptionList, OptionMenu } from './OptionList';
import { TileScroll } from './TileScroll';

interface Props {
  assessment: Assessment;
  /** Without it, the question is read-only, as on a phone. */
  onAnswer?: (response: string) => void;
  stacked?: boolean;
  large?: boolean;
}

export function Question({ assessment, onAnswer, stacked, large }: Props): ReactElement {
  const { t } = useWords();
  const type = useProseType(large);
  const [stage, setStage] = useState<'untouched' | 'typing' | 'answered'>('untouched');
  const { prompt, response, feedback } = assessment;
  const verdict = verdictOf(assessment);
  // Feedback on free text is often a model answer, so it waits until the student has left the field.
  const judged = verdict !== 'unanswered' && stage !== 'typing' && (verdict !== 'given' || !!feedback);

  function choose(option: string): void {
    setStage('answered');
    onAnswer?.(option);
  }

  function answerField(): ReactElement | null {
    if (assessment.type === 'dropdown' && onAnswer) {
      return <OptionMenu assessment={assessment} type={type} onChoose={choose} />;
    }
    if (assessment.type !== 'text')
      return <OptionList assessment={assessment} type={type} onChoose={onAnswer && choose} />;
    if (!onAnswer) return response ? <Txt style={type}>{response}</Txt> : null;
    return (
      <TextInput
        multiline
        aria-label={prompt}
        placeholder={t('assessment.yourAnswer')}
        placeholderTextColor={palette.muted}
        maxLength={MAX_TEXT_LENGTH}
        value={response ?? ''}
        onChangeText={onAnswer}
        onFocus={() => setStage('typing')}
        onBlur={() => setStage('answered')}
        style={[lettering.body, type, fieldStyles.box, styles.writing]}
      />
    );
  }

  return (
    <TileScroll stacked={stacked} followEnd={stage === 'answered'}>
      {!onAnswer && (
        <View style={styles.notice}>
          <Notice icon="tablet" text={t('assessment.needsTablet')} />
        </View>
      )}
      <Direction mirrored={startsRightToLeft(prompt)} style={styles.question}>
        <Txt kind="strong" style={[type, styles.prompt]}>
          {prompt}
        </Txt>
        {answerField()}
        <View role="status">{judged && <Feedback verdict={verdict} feedback={feedback} type={type} />}</View>
      </Direction>
    </TileScroll>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1 },
  prompt: { marginBottom: space.s },
  writing: { flexGrow: 1, color: palette.ink, textAlignVertical: 'top' },
  notice: { marginBottom: space.s },
});
