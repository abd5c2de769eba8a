import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../Helpers/useAnnouncement';

import { layout, palette, radius, size, space } from '../Theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  text: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'busy'>;
}

const TONES = {
  info: { edge: palette.deepAccent, ground: palette.tint, icon: 'information-outline' },
  caution: { edge: palette.caution, ground: palette.cautionTint, icon: 'alert-outline' },
  danger: { edge: palette.danger, ground: palette.dangerTint, icon: 'alert-circle-outline' },
} as const;

/** A banner. Screen readers announce the caution and danger tones. */
export function Notice({ text, tone = 'info', icon, action }: Props): ReactElement {
  const look = TONES[tone];
  const urgent = tone !== 'info';
  useAnnouncement(urgent ? text : null);
  return (
    <View style={[styles.frame, { borderStartColor: look.edge, backgroundColor: look.ground }]}>
      <View style={styles.message}>
        <Icon name={icon ?? look.icon} size={size.inlineIcon} colour={look.edge} />
        <Txt kind="small" role={urgent ? 'alert' : undefined} style={layout.fill}>
          {text}
        </Txt>
      </View>
      {action && <Button {...action} kind="plain" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...layout.wrappingRow,
    rowGap: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: space.s,
    borderStartWidth: 3,
    borderRadius: radius.control,
  },
  message: { ...layout.row, flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingVertical: space.s },
  action: { minHeight: size.target },
});
