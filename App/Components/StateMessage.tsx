import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, palette, size, space } from '../Theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Txt } from './Txt';

interface Props {
  /** Without an icon, it shows a spinner. */
  icon?: IconName;
  text?: string;
  action?: ButtonProps;
}

/** What a screen or list shows while it is loading, empty or failed. */
export function StateMessage({ icon, text, action }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      {icon ? <Icon name={icon} size={size.header} colour={palette.pale} /> : <Spinner large label={text} />}
      {!!text && (
        <Txt centred tone="muted" style={styles.text}>
          {text}
        </Txt>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...layout.centred, flexGrow: 1, gap: space.m, padding: space.m },
  text: { maxWidth: size.dialog },
});
