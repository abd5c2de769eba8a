import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useEager } from '../Helpers/useEager';

import { layout, palette, radius, size, space } from '../Theme';

import { steady } from '../Helpers/Steady';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Txt, type TxtProps } from './Txt';

export interface ButtonProps extends Pick<TxtProps, 'inBar'> {
  label: string;
  onPress: () => void;
  kind?: keyof typeof kinds;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Its work takes a while, so its spinner shows first. That goes without saying for one that can be `busy`. */
  lengthy?: boolean;
  style?: StyleProp<ViewStyle>;
}

const INKS = { primary: palette.ink, secondary: palette.ink, plain: palette.deepAccent, danger: palette.page };

export const Button = steady(function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = 'primary', icon, disabled, busy, lengthy = busy !== undefined, inBar, style } = props;
  const [spinning, spin] = useEager(busy, () => onPress());
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={lengthy ? () => spin(true) : onPress}
      style={[styles.frame, kinds[kind], style]}
    >
      {spinning ? <Spinner /> : icon && <Icon name={icon} size={size.inlineIcon} colour={INKS[kind]} />}
      <Txt
        centred
        kind={kind === 'primary' || kind === 'danger' ? 'strong' : 'body'}
        inBar={inBar}
        style={[layout.shrink, { color: INKS[kind] }]}
      >
        {label}
      </Txt>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  frame: {
    ...layout.row,
    justifyContent: 'center',
    minHeight: size.control,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});

const kinds = StyleSheet.create({
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.tint, borderWidth: 1, borderColor: palette.accent },
  plain: { paddingHorizontal: space.s },
  danger: { backgroundColor: palette.danger },
});
