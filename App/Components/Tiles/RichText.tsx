import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';

import { useMirrored } from '../../Helpers/useMirrored';
import { proseType, useProseType, type ProseType } from './Prose';

import { layout, palette, radius, space } from '../../Theme';

import { startsRightToLeft, withUprightFigures } from '../../Models/Bidi';
import { blocksOf, type Block, type Span } from './Markdown';

import { Direction } from '../Direction';
import { Txt } from '../Txt';

const HEADING_SCALES = [1, 1.6, 1.25, 1.05];
const SCRIPT_SCALE = 0.72;
// Downward shifts, as shares of the type size. A phone stands an inline view on the baseline, which lifts its text.
const SCRIPT_SHIFTS = Platform.select({ web: { sub: 0.2, sup: -0.38 }, default: { sub: 0.4, sup: -0.18 } });

function Words({ span: { text, bold, italic, script }, fontSize }: { span: Span; fontSize: number }): ReactElement {
  const mirrored = useMirrored();
  const face = [bold && styles.bold, italic && styles.italic];
  if (!script) return <Text style={face}>{mirrored ? withUprightFigures(text, true) : text}</Text>;

  const small = { fontSize: fontSize * SCRIPT_SCALE };
  const shift = fontSize * SCRIPT_SHIFTS[script];
  if (Platform.OS === 'web') return <Text style={[face, small, styles.shifted, { top: shift }]}>{text}</Text>;
  // Nested text cannot leave the baseline on phones.
  return (
    <View style={{ transform: [{ translateY: shift }] }}>
      <Txt style={[face, small]}>{text}</Txt>
    </View>
  );
}

function Passage({ block, type, first }: { block: Block; type: ProseType; first: boolean }): ReactElement {
  const { heading, listDepth, marker, quoted, spans } = block;
  const own = heading ? proseType(type.fontSize * (HEADING_SCALES[heading] ?? 1)) : type;
  const indent = type.fontSize * 1.6;
  const gap = first ? 0 : type.fontSize * (listDepth > 0 ? 0.25 : heading || quoted ? 0.75 : 0.5);
  return (
    <View
      style={[
        styles.passage,
        quoted && styles.quote,
        { marginTop: gap, marginStart: Math.max(0, listDepth - 1) * indent },
      ]}
    >
      {listDepth > 0 && (
        <Txt tone="accent" style={[own, styles.bold, { minWidth: indent, flexShrink: 0, paddingEnd: space.xs }]}>
          {marker}
        </Txt>
      )}
      <Txt
        role={heading ? 'heading' : undefined}
        aria-level={heading ? Math.max(2, heading) : undefined}
        style={[layout.fill, own, heading > 0 && styles.bold]}
      >
        {spans.map((span, index) => (
          <Words key={index} span={span} fontSize={own.fontSize} />
        ))}
      </Txt>
    </View>
  );
}

/** Markdown with headings, lists, quotes, bold, italics, H~2~O and m^2^. Anything else stays plain text. */
export function RichText({
  markdown,
  large,
  scale,
}: {
  markdown: string;
  large?: boolean;
  scale?: number;
}): ReactElement {
  const type = useProseType(large, scale);
  const blocks = useMemo(() => blocksOf(markdown), [markdown]);
  return (
    <Direction mirrored={startsRightToLeft(markdown)}>
      {blocks.map((block, index) => (
        <Passage key={index} block={block} type={type} first={index === 0} />
      ))}
    </Direction>
  );
}

const styles = StyleSheet.create({
  passage: { flexDirection: 'row' },
  quote: {
    paddingVertical: space.s,
    paddingHorizontal: space.s + space.xs,
    borderStartWidth: 3,
    borderStartColor: palette.caution,
    borderRadius: radius.control,
    backgroundColor: palette.cautionTint,
  },
  bold: { fontWeight: '700' },
  // The app's font has no italic face, and iOS does not slant one.
  italic: { fontStyle: 'italic', ...(Platform.OS === 'ios' && { fontFamily: 'System' }) },
  shifted: { position: 'relative', lineHeight: 1 },
});
