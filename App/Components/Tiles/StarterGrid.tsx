import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../Helpers/useWords';

import { size, space } from '../../Theme';

import { steady } from '../../Helpers/Steady';
import { clamp } from '../../Models/Clamp';
import { STARTERS, type StarterName } from '../../Models/Starters';

import { Tappable } from '../Tappable';
import { Txt } from '../Txt';
import { PageMiniature } from './PageMiniature';

interface Props {
  names: readonly StarterName[];
  chosen?: StarterName;
  onChoose: (name: StarterName) => void;
}

const NARROWEST = 104;
const MOST_IN_A_ROW = 4;

export const StarterGrid = steady(function StarterGrid({ names, chosen, onChoose }: Props): ReactElement {
  const { t } = useWords();
  const [room, setRoom] = useState<number>(size.dialog);
  const perRow = clamp(Math.floor(room / NARROWEST), 1, MOST_IN_A_ROW);
  const width = Math.floor((room + space.s) / perRow) - space.s;

  return (
    <View
      role="radiogroup"
      aria-label={t('builder.layout')}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
      style={styles.grid}
    >
      {names.map(name => {
        const tiles = STARTERS[name];
        const label = t(tiles.length === 1 ? `tileKinds.${tiles[0].kind}` : `builder.starters.${name}`);
        return (
          <Tappable
            key={name}
            role="radio"
            aria-label={label}
            aria-checked={name === chosen}
            onPress={() => onChoose(name)}
            style={[styles.starter, { width }]}
          >
            <PageMiniature tiles={tiles} width={width} chosen={name === chosen} />
            <Txt centred kind="small" tone={name === chosen ? 'accent' : 'ink'}>
              {label}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, rowGap: space.m },
  starter: { gap: space.xs },
});
