import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEager } from '../Helpers/useEager';

import { layout, palette, size } from '../Theme';

import { steady } from '../Helpers/Steady';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole line can be pressed. */
export const Toggle = steady(function Toggle({ label, hint, value, onChange, disabled }: Props): ReactElement {
  const [on, turn] = useEager(value, onChange);
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={on}
      disabled={disabled}
      onPress={() => turn(!on)}
      style={styles.line}
    >
      <View style={layout.fill}>
        <Txt>{label}</Txt>
        {!!hint && (
          <Txt kind="small" tone="muted">
            {hint}
          </Txt>
        )}
      </View>
      <Icon
        name={on ? 'toggle-switch' : 'toggle-switch-off-outline'}
        size={size.target}
        colour={on ? palette.deepAccent : palette.outline}
      />
    </Tappable>
  );
});

const styles = StyleSheet.create({ line: { ...layout.row, minHeight: size.target } });
