import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, lettering } from '../../Theme';

import { Direction } from '../Direction';
import { Panel } from '../Panel';
import { Txt } from '../Txt';

export interface ReportLine {
  name: string;
  value: string;
  /** A remark on the value, such as where it was found. */
  note?: string;
}

export interface Report {
  title: string;
  /** An equation in letters, and then with its numbers. */
  form?: string;
  equation?: string;
  lines: ReportLine[];
}

interface Props {
  report: Report;
  /** For reading from the back of a room. */
  large?: boolean;
  children?: ReactNode;
}

export function ReportPanel({ report: { title, form, equation, lines }, large, children }: Props): ReactElement {
  const enlarged = large && styles.large;
  return (
    <Panel label={title}>
      {!!equation && (
        <Direction mirrored={false}>
          <Txt figures kind={large ? 'body' : 'small'} tone="muted">
            {form}
          </Txt>
          <Txt figures selectable kind="strong" style={enlarged}>
            {equation}
          </Txt>
        </Direction>
      )}
      {lines.map(({ name, value, note }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={`${name}: ${value}${note ? `, ${note}` : ''}`}
          style={styles.line}
        >
          <Txt tone="muted" style={[styles.name, enlarged]}>
            {name}
            {!!note && <Txt kind={large ? 'body' : 'small'} tone="muted">{`  ${note}`}</Txt>}
          </Txt>
          <Txt figures selectable style={[layout.shrink, enlarged]}>
            {value}
          </Txt>
        </View>
      ))}
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  line: { ...layout.wrappingRow, rowGap: 0, justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1 },
  large: { fontSize: lettering.heading.fontSize },
});
