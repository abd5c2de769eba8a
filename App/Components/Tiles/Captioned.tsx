import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useProseType } from './Prose';

import { layout, space } from '../../Theme';

import { Txt } from '../Txt';

interface Props {
  caption: string;
  stacked?: boolean;
  large?: boolean;
  /** A picture that fills its parent. */
  children: ReactNode;
}

const CAPTION_SCALE = 0.9;

export function Captioned({ caption, stacked, large, children }: Props): ReactElement {
  const type = useProseType(large, CAPTION_SCALE);
  return (
    <View style={[styles.frame, !stacked && layout.fill]}>
      <View style={stacked ? styles.stackedPicture : layout.fill}>{children}</View>
      {!!caption && (
        <ScrollView nestedScrollEnabled style={[styles.caption, !stacked && styles.boundedCaption]}>
          <Txt centred tone="muted" style={type}>
            {caption}
          </Txt>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.s, padding: space.s + space.xs },
  stackedPicture: { width: '100%', aspectRatio: 12 / 13, maxHeight: 360, alignSelf: 'center' },
  caption: { flexGrow: 0 },
  boundedCaption: { maxHeight: '40%' },
});
