import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEager } from '../Helpers/useEager';

import { layout, palette, size, space } from '../Theme';

import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props<Value> {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ tabs, value: given, onChange }: Props<Value>): ReactElement {
  const [open, turnTo] = useEager(given, onChange);
  return (
    <View style={layout.ruled}>
      <View role="tablist" style={[layout.measure, styles.tabs]}>
        {tabs.map(({ value, label }) => (
          <Tappable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={value === open}
            onPress={() => turnTo(value)}
            style={[styles.tab, value === open && styles.open]}
          >
            <Txt centred kind={value === open ? 'strong' : 'body'} tone={value === open ? 'accent' : 'muted'}>
              {label}
            </Txt>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  tab: {
    ...layout.centred,
    flexGrow: 1,
    minHeight: size.control,
    paddingHorizontal: space.s,
    borderBottomWidth: 3,
    borderBottomColor: palette.page,
  },
  open: { borderBottomColor: palette.deepAccent },
});
