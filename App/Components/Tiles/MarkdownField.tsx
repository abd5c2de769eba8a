import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCaret } from '../../Helpers/useCaret';
import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';

import { MAX_TEXT_LENGTH } from '../../../contracts/limits';
import { MARKS, toggleMark, type Mark } from './Marks';

import type { IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Panel } from '../Panel';
import { TextField } from '../TextField';
import { RichText } from './RichText';

const ICONS: Record<Mark, IconName> = {
  heading: 'format-title',
  bold: 'format-bold',
  bullets: 'format-list-bulleted',
  numbers: 'format-list-numbered',
  subscript: 'format-subscript',
  superscript: 'format-superscript',
};

export function MarkdownField({
  value,
  onChange,
}: {
  value: string;
  onChange: (markdown: string) => void;
}): ReactElement {
  const { t } = useWords();
  const [field, rewrite] = useCaret(value, text => onChange(text.length > MAX_TEXT_LENGTH ? value : text));
  return (
    <View style={layout.tightStack}>
      <View role="toolbar" style={layout.wrappingRow}>
        {MARKS.map(mark => (
          <IconButton
            key={mark}
            icon={ICONS[mark]}
            label={t(`tileForm.marks.${mark}`)}
            onPress={() => rewrite(selected => toggleMark(selected, mark))}
          />
        ))}
      </View>
      <TextField
        {...field}
        multiline
        hideLabel
        autoFocus
        label={t('tileKinds.text')}
        maxLength={MAX_TEXT_LENGTH}
        value={value}
        style={styles.input}
      />
      {value.trim() !== '' && (
        <Panel label={t('tileForm.preview')}>
          <RichText markdown={value} />
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 220 } });
