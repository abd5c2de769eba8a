import { memo, Children, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import { useBarGrowth } from '../Helpers/useBarGrowth';
import { useMirrored } from '../Helpers/useMirrored';

import { lettering, palette } from '../Theme';

import { runsRightToLeft, withUprightFigures } from '../Models/Bidi';

export interface TxtProps extends TextProps {
  kind?: Exclude<keyof typeof lettering, 'figures'>;
  tone?: keyof typeof tones;
  centred?: boolean;
  /** For readings: tabular figures that never mirror. */
  figures?: boolean;
  /** It lies in a bar around a display, where a phone's large text grows less. */
  inBar?: boolean;
}

export const Txt = memo(function Txt({
  kind = 'body',
  tone = 'ink',
  centred,
  figures,
  inBar,
  style,
  children,
  ...text
}: TxtProps): ReactElement {
  const mirrored = useMirrored();
  const barGrowth = useBarGrowth();
  const content =
    typeof children === 'string'
      ? withUprightFigures(children, mirrored)
      : Children.map(children, child => (typeof child === 'string' ? withUprightFigures(child, mirrored) : child));
  const runsFromRight = typeof children === 'string' && runsRightToLeft(children, mirrored);
  // Phones swap left and right themselves in a mirrored layout. Browsers do not.
  const start = mirrored && Platform.OS === 'web' ? alignments.right : alignments.left;
  const alignment = centred ? alignments.centre : start;
  return (
    <Text
      {...(inBar && { maxFontSizeMultiplier: barGrowth })}
      {...text}
      style={[
        box.narrowable,
        lettering[kind],
        tones[tone],
        alignment,
        figures && lettering.figures,
        runsFromRight && alignments.fromRight,
        style,
      ]}
    >
      {content}
    </Text>
  );
});

// In a row, browsers would keep text as wide as its longest word and push its neighbours off the screen.
const box = StyleSheet.create({ narrowable: { minWidth: 0 } });

const alignments = StyleSheet.create({
  left: { textAlign: 'left' },
  right: { textAlign: 'right' },
  centre: { textAlign: 'center' },
  fromRight: { writingDirection: 'rtl' },
});

const tones = StyleSheet.create({
  ink: { color: palette.ink },
  muted: { color: palette.muted },
  accent: { color: palette.deepAccent },
  danger: { color: palette.danger },
  inverse: { color: palette.page },
});
