import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';

import { layout } from '../../Theme';

import { chosenColumns, marksOf, xColumnIdOf } from '../../Models/Display';
import type { Setup } from '../../Models/Experiment';
import type { Column } from '../../Models/Run';
import { DISPLAY_KINDS, type AxisRange, type DisplayConfig, type DisplayTile } from '../../Models/Tile';
import { shownUnit } from '../../Signal/Units';
import { selectUnits } from '../../Stores/Settings/Selectors';
import { rangeIn, valueRangeIn } from './Display/DisplayData';

import { Choice } from '../../Components/Choice';
import { NumberField } from '../../Components/NumberField';
import { Row } from '../../Components/Row';
import { Select } from '../../Components/Select';
import { TILE_ICONS } from '../../Components/TileIcons';
import { Toggle } from '../../Components/Toggle';
import { Txt } from '../../Components/Txt';
import { RangeFields } from './Display/RangeFields';

interface Props {
  tile: DisplayTile;
  columns: readonly Column[];
  /** Kept and typed points have other defaults than a run over time. */
  setup?: Pick<Setup, 'mode' | 'typedColumns'>;
  onChange: (tile: DisplayTile) => void;
}

const OVER_TIME: NonNullable<Props['setup']> = { mode: 'continuous', typedColumns: [] };
const USUAL_FOLLOW_SECONDS = 10;

/** The form for a display's type, measurements, axes and ranges. */
export function DisplaySettings({ tile, columns, setup = OVER_TIME, onChange }: Props): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const unitChoices = useAppSelector(selectUnits);
  const { kind, config } = tile;
  const edit = (change: Partial<DisplayConfig>): void => onChange({ ...tile, config: { ...config, ...change } });

  const known = columns.map(column => ({ ...column, unit: shownUnit(column, unitChoices) }));
  const xColumn = kind === 'graph' ? known.find(column => column.id === xColumnIdOf(config, setup)) : undefined;
  const clock = names.clock(setup);
  const across = xColumn ?? clock;
  const offered = known.filter(column => column !== xColumn);
  const chosen = chosenColumns(config, offered);
  const scales = chosen
    .filter((column, index) => chosen.findIndex(({ unit }) => unit === column.unit) === index)
    .slice(0, 2);

  function toggle(column: Column): void {
    const next = offered.filter(other => (other === column) !== chosen.includes(other));
    edit({ measurementIds: next.length === offered.length ? [] : next.map(({ id }) => id) });
  }

  function fixScale(changed: number, range: AxisRange | undefined): void {
    const [y, y2] = scales.map(({ unit }, place) => {
      const kept = valueRangeIn(config, unit, place);
      return place === changed ? range : kept && { ...kept, unit };
    });
    edit({ ranges: { x: config.ranges?.x, y, y2 } });
  }

  return (
    <View key={tile.id} style={layout.stack}>
      <Select
        label={t('displays.type')}
        options={DISPLAY_KINDS.map(value => ({ value, label: t(`tileKinds.${value}`), icon: TILE_ICONS[value] }))}
        value={kind}
        onChange={next => onChange({ ...tile, kind: next })}
      />
      {offered.length > 0 && (
        <View role="group" aria-label={t('displays.measurements')}>
          <Txt kind="small" tone="muted">
            {t('displays.measurements')}
          </Txt>
          {offered.map(column => (
            <Row
              key={column.id}
              title={names.column(column)}
              checked={chosen.includes(column)}
              disabled={chosen.length === 1 && chosen[0] === column}
              onPress={() => toggle(column)}
            />
          ))}
        </View>
      )}
      {kind === 'graph' && (
        <>
          <Select
            label={t('displays.xAxis')}
            options={[
              { value: '', label: names.column(clock) },
              ...known.map(column => ({ value: column.id, label: names.column(column) })),
            ]}
            value={xColumn?.id ?? ''}
            disabled={known.length < 2}
            onChange={id => edit({ axes: id ? { x: id } : {} })}
          />
          <Choice
            label={t('displays.marks')}
            options={[
              { value: 'line' as const, label: t('displays.line'), icon: 'chart-line-variant' },
              { value: 'points' as const, label: t('displays.points'), icon: 'scatter-plot' },
            ]}
            value={marksOf(config, setup.mode)}
            onChange={marks => edit({ marks })}
          />
          {!xColumn && setup.mode === 'continuous' && (
            <FollowFields seconds={config.followSeconds} onChange={followSeconds => edit({ followSeconds })} />
          )}
          <RangeFields
            key={across.unit}
            name={names.measurement(across.name)}
            unit={across.unit}
            range={rangeIn(config.ranges?.x, across.unit)}
            onChange={x => edit({ ranges: { ...config.ranges, x } })}
          />
        </>
      )}
      {kind !== 'table' &&
        scales.map(({ name, unit, quantity }, place) => (
          <RangeFields
            key={unit}
            name={quantity === 'other' ? names.measurement(name) : t(`quantities.${quantity}`)}
            unit={unit}
            range={valueRangeIn(config, unit, place)}
            onChange={range => fixScale(place, range)}
          />
        ))}
    </View>
  );
}

function FollowFields({ seconds, onChange }: { seconds?: number; onChange: (seconds?: number) => void }): ReactElement {
  const { t } = useWords();
  const [typed, setTyped] = useState<number | null | undefined>(seconds);

  function change(next: typeof typed): void {
    setTyped(next);
    onChange(next && next > 0 ? next : undefined);
  }

  return (
    <View>
      <Toggle
        label={t('displays.follow')}
        value={typed !== undefined}
        onChange={on => change(on ? USUAL_FOLLOW_SECONDS : undefined)}
      />
      {typed !== undefined && (
        <NumberField
          positive
          label={t('displays.followSpan')}
          unit="s"
          value={typed}
          error={seconds ? undefined : t('setup.aboveZero')}
          onChange={change}
        />
      )}
    </View>
  );
}
