import GLYPHS from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

interface Props extends TextProps {
  name: keyof typeof GLYPHS;
  size: number;
  color: string;
}

const looks: Record<string, TextStyle> = {};

/** The library's own component styles each icon inline, which a browser must work out anew for every one. */
export function Glyph({ name, size, color, style, ...text }: Props): ReactElement {
  const look = (looks[size + color] ??= StyleSheet.create({
    look: { fontFamily: 'MaterialDesignIcons', fontSize: size, fontWeight: 'normal', color, userSelect: 'none' },
  }).look);
  return (
    <Text {...text} style={[look, style]}>
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
