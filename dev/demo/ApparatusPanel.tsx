import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';

import { useLayout } from '../../App/Helpers/useLayout';

import { layout, palette, size, space } from '../../App/Theme';

import type { Hub } from '../../App/Services/Hub';
import { bench } from './apparatus/Bench';
import { STATIONS } from './apparatus/Stations';

import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../App/Components/Icon';
import { PopupMenu } from '../../App/Components/PopupMenu';
import { Tappable } from '../../App/Components/Tappable';
import { Txt } from '../../App/Components/Txt';

/** Lets a person with no hardware act on the simulated apparatus. It docks under the app, so it hides nothing. */
export function ApparatusPanel({ hub }: { hub: Hub }): ReactElement {
  const { wide, height } = useLayout();
  const state = useSyncExternalStore(bench.listen, bench.state);
  const [open, setOpen] = useState(false);
  const [station, setStation] = useState(STATIONS[0]);

  // It turns to the apparatus of the sensor connected last.
  useEffect(
    () =>
      hub.listen(event => {
        if (event.type !== 'attached') return;
        const its = STATIONS.find(({ models }) => models.includes(event.sensor.device.model));
        setStation(shown => (shown.models.length > 0 && its ? its : shown));
      }),
    [hub],
  );

  const items = STATIONS.map(other => ({
    label: other.name,
    selected: other === station,
    onSelect: () => setStation(other),
  }));
  return (
    <View role="complementary" aria-label="Simulated apparatus" style={styles.dock}>
      <View style={layout.row}>
        <Tappable
          aria-label="Apparatus"
          aria-expanded={open}
          onPress={() => setOpen(!open)}
          style={[styles.handle, layout.fill]}
        >
          <Icon name={open ? 'chevron-down' : 'chevron-up'} size={size.inlineIcon} />
          <Txt kind="small">Apparatus</Txt>
        </Tappable>
        <Txt kind="small" tone="muted" style={!open && styles.aside}>
          {open ? station.name : 'Simulated sensors'}
        </Txt>
        {open && (
          <PopupMenu label="Change apparatus" items={items} triggerStyle={styles.handle}>
            <Txt kind="small" tone="accent">
              Change
            </Txt>
            <Icon name="unfold-more-horizontal" size={size.inlineIcon} colour={palette.deepAccent} />
          </PopupMenu>
        )}
      </View>
      {open && (
        <ScrollView
          style={{ maxHeight: height / 4 }}
          contentContainerStyle={[styles.controls, wide && styles.sideBySide]}
        >
          {station.controls(state)}
          <Txt kind="small" tone="muted" style={wide && styles.note}>
            {station.note}
          </Txt>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: 1, borderTopColor: palette.outline, backgroundColor: palette.wash },
  handle: { ...layout.row, minHeight: size.target, paddingHorizontal: space.m },
  aside: { paddingEnd: space.m },
  controls: { gap: space.s, paddingHorizontal: space.m, paddingBottom: space.s },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.l },
  note: { flexGrow: 1, flexBasis: 240 },
});
