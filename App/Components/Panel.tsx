import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, palette, radius, space } from '../Theme';

import { Txt } from './Txt';

interface PanelProps {
  label: string;
  children: ReactNode;
}

export function Panel({ label, children }: PanelProps): ReactElement {
  return (
    <View style={styles.section}>
      <Txt role="heading" aria-level={2} tone="muted">
        {label}
      </Txt>
      <View style={styles.box}>{children}</View>
    </View>
  );
}

interface PanelLineProps {
  name: string;
  value: string;
}

export function PanelLine({ name, value }: PanelLineProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${name}: ${value}`} style={styles.line}>
      <Txt tone="muted" style={styles.name}>
        {name}
      </Txt>
      <Txt figures selectable style={layout.shrink}>
        {value}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.xs },
  box: {
    gap: space.s,
    padding: space.m,
    borderWidth: 1,
    borderColor: palette.accent,
    borderRadius: radius.panel,
    backgroundColor: palette.tint,
  },
  line: { ...layout.wrappingRow, rowGap: 0, justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1 },
});
