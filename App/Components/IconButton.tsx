import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { layout, palette, radius, size } from '../Theme';

import { steady } from '../Helpers/Steady';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Set it, true or false, for a tool that stays on. */
  selected?: boolean;
  small?: boolean;
  colour?: string;
  disabled?: boolean;
}

export const IconButton = steady(function IconButton({
  icon,
  label,
  onPress,
  selected,
  small,
  colour,
  disabled,
}: Props): ReactElement {
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.frame, selected && styles.selected]}
    >
      <Icon name={icon} size={small ? size.inlineIcon : size.icon} colour={colour} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  frame: { ...layout.centred, width: size.target, height: size.target, borderRadius: radius.control },
  selected: { backgroundColor: palette.accent },
});
