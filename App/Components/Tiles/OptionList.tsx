import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../Helpers/useWords';

import { layout, palette, radius, size, space } from '../../Theme';

import type { Assessment } from '../../Models/Assessment';
import type { ProseType } from './Prose';

import { fieldStyles } from '../FieldFrame';
import { Icon } from '../Icon';
import { PopupMenu } from '../PopupMenu';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';

interface Props {
  assessment: Assessment;
  type: ProseType;
  /** Without it, the options are only to be read. */
  onChoose?: (option: string) => void;
}

export function OptionList({ assessment: { prompt, options, response }, type, onChoose }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={prompt}>
      {options.map((option, index) => {
        const chosen = option === response;
        const radio = { 'aria-label': option, 'aria-checked': chosen };
        const style = [
          styles.option,
          { minHeight: Math.max(size.target, type.lineHeight * 1.9) },
          chosen && styles.chosen,
        ];
        const face = (
          <>
            <Icon
              name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
              size={type.lineHeight}
              colour={onChoose ? palette.deepAccent : palette.pale}
            />
            <Txt style={[layout.fill, type]}>{option}</Txt>
          </>
        );
        return onChoose ? (
          <Tappable key={index} role="radio" {...radio} onPress={() => onChoose(option)} style={style}>
            {face}
          </Tappable>
        ) : (
          <View key={index} role="radio" {...radio} accessible aria-disabled style={style}>
            {face}
          </View>
        );
      })}
    </View>
  );
}

export function OptionMenu({
  assessment: { prompt, options, response },
  type,
  onChoose,
}: Required<Props>): ReactElement {
  const { t } = useWords();
  const face = response ?? t('common.choose');
  const items = options.map(option => ({
    label: option,
    selected: option === response,
    onSelect: () => onChoose(option),
  }));
  return (
    <PopupMenu label={`${prompt} ${face}`} items={items} triggerStyle={[layout.row, fieldStyles.box]}>
      <Txt tone={response ? 'ink' : 'muted'} style={[layout.fill, type]}>
        {face}
      </Txt>
      <Icon name="chevron-down" size={type.lineHeight} />
    </PopupMenu>
  );
}

const styles = StyleSheet.create({
  option: { ...layout.row, paddingHorizontal: space.s, paddingVertical: space.xs, borderRadius: radius.control },
  chosen: { backgroundColor: palette.wash },
});
