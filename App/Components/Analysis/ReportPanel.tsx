import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useMirrored } from '../../Helpers/useMirrored';

import { layout, lettering, space } from '../../Theme';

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

/** Its type is small under a phone's graph, and large enough for the back of a room on a whiteboard. */
export function ReportPanel({ report, children }: { report: Report; children?: ReactNode }): ReactElement {
  const { title, form, equation, lines } = report;
  const { isPhone, board } = useLayout();
  const sized = [isPhone && lettering.small, board && styles.large];
  // A note follows its name, even a Latin one such as R².
  const noted = useMirrored() && styles.fromRight;
  const aside = board ? 'body' : 'small';
  return (
    <Panel label={title}>
      <View style={isPhone ? styles.close : layout.tightStack}>
        {!!equation && (
          <Direction mirrored={false}>
            <Txt figures kind={aside} tone="muted">
              {form}
            </Txt>
            <Txt figures selectable kind="strong" style={sized}>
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
            <Txt tone="muted" style={[styles.name, sized, !!note && noted]}>
              {name}
              {!!note && <Txt kind={aside} tone="accent">{`  ${note}`}</Txt>}
            </Txt>
            <Txt figures selectable style={[layout.shrink, sized]}>
              {value}
            </Txt>
          </View>
        ))}
        {children}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  close: { gap: space.xs, marginVertical: -space.s },
  line: { ...layout.wrappingRow, rowGap: 0, justifyContent: 'flex-end' },
  name: { flexGrow: 1, flexShrink: 1 },
  fromRight: { writingDirection: 'rtl' },
  large: { fontSize: lettering.heading.fontSize },
});
