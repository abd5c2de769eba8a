import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEager } from '../Helpers/useEager';

import { layout, palette, size } from '../Theme';

import { FieldFrame, fieldStyles } from './FieldFrame';
import { Icon } from './Icon';
import type { SelectProps } from './Select';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

/** One of a few options, all on show side by side. */
export function Choice<Value>({ options, value, onChange, disabled, ...texts }: SelectProps<Value>): ReactElement {
  const [shown, choose] = useEager(value as Value, onChange);
  return (
    <FieldFrame {...texts}>
      <View role="radiogroup" aria-label={texts.label} style={layout.wrappingRow}>
        {options.map((option, index) => {
          const chosen = option.value === shown;
          return (
            <Tappable
              key={index}
              role="radio"
              aria-label={option.label}
              aria-checked={chosen}
              disabled={disabled || option.disabled}
              onPress={() => choose(option.value)}
              style={[fieldStyles.box, styles.option, chosen && styles.chosen]}
            >
              {option.icon && (
                <Icon name={option.icon} size={size.inlineIcon} colour={chosen ? palette.page : palette.deepAccent} />
              )}
              <Txt centred tone={chosen ? 'inverse' : 'ink'} style={layout.shrink}>
                {option.label}
              </Txt>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { ...layout.row, flexGrow: 1, maxWidth: '100%', justifyContent: 'center' },
  chosen: { borderColor: palette.deepAccent, backgroundColor: palette.deepAccent },
});
