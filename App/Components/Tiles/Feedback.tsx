import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { useAnnouncement } from '../../Helpers/useAnnouncement';
import { useWords } from '../../Helpers/useWords';

import { layout, palette, radius, space } from '../../Theme';

import { proseType, type ProseType } from './Prose';

import { Icon } from '../Icon';
import { Txt } from '../Txt';

const LOOKS = {
  right: { icon: 'check-circle', ink: palette.deepAccent, ground: palette.tint },
  wrong: { icon: 'lightbulb-on-outline', ink: palette.caution, ground: palette.cautionTint },
  given: { icon: 'information-outline', ink: palette.muted, ground: palette.wash },
} as const;

interface Props {
  verdict: keyof typeof LOOKS;
  feedback?: string;
  type: ProseType;
}

export function Feedback({ verdict, feedback = '', type }: Props): ReactElement {
  const { t } = useWords();
  const look = LOOKS[verdict];
  const small = proseType(type.fontSize * 0.86);
  const judgement = verdict === 'given' ? '' : `${t(`assessment.${verdict}`)} `;
  useAnnouncement(judgement + feedback);
  return (
    <View style={[styles.frame, { backgroundColor: look.ground }]}>
      <Icon name={look.icon} size={small.lineHeight} colour={look.ink} />
      <Txt style={[layout.fill, small]}>
        <Text style={[styles.judgement, { color: look.ink }]}>{judgement}</Text>
        {feedback}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: space.s, marginTop: space.s, padding: space.s, borderRadius: radius.control },
  judgement: { fontWeight: '700' },
});
