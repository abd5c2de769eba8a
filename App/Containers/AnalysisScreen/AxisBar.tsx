import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useNames } from '../../Helpers/useNames';
import { useWords } from '../../Helpers/useWords';
import { useRoutes } from '../Root/ScreenProps';

import { layout, palette, size } from '../../Theme';
import { styles } from './AnalysisScreenStyle';

import type { Run } from '../../Models/Run';
import type { ColumnData } from '../../Signal/ColumnData';
import type { Subject } from './Subject';
import type { PlotChoice } from './usePlotChoice';

import { Icon, type IconName } from '../../Components/Icon';
import { IconButton } from '../../Components/IconButton';
import { type MenuItem, PopupMenu } from '../../Components/PopupMenu';
import { Txt } from '../../Components/Txt';

interface ChipProps {
  label: string;
  face: string;
  icon?: IconName;
  items: MenuItem[];
  /** Its colour alone shows that it opens a list. */
  tight?: boolean;
}

const ROOM_FOR_THREE = 480;

function Chip({ label, face, icon, items, tight }: ChipProps): ReactElement {
  return (
    <View style={styles.chipSlot}>
      <PopupMenu label={`${label}: ${face}`} items={items} triggerStyle={styles.chip}>
        {icon && <Icon name={icon} size={size.inlineIcon} colour={palette.deepAccent} />}
        <Txt kind="small" tone={tight ? 'accent' : 'ink'} numberOfLines={1} inBar style={layout.shrink}>
          {face}
        </Txt>
        {!tight && <Icon name="menu-down" size={size.inlineIcon} />}
      </PopupMenu>
    </View>
  );
}

interface Props {
  run: Run;
  runs: readonly Run[];
  onRun: (runId: string) => void;
  columns: readonly ColumnData[];
  subject: Subject;
  choice: PlotChoice;
}

/** Chooses the run and the column on each axis. */
export function AxisBar({ run, runs, onRun, columns, subject, choice }: Props): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const routes = useRoutes();
  const tight = useLayout().width < ROOM_FOR_THREE && runs.length > 1;

  function columnItems(axis: 'xId' | 'yId', chosen: ColumnData | undefined): MenuItem[] {
    function addFormula(): void {
      choice.awaitFormula(axis);
      routes.navigate('Formula', { experimentId: run.experimentId });
    }
    return [
      ...columns.map(column => ({
        label: names.column(column),
        selected: column === chosen,
        onSelect: () => choice.choose({ [axis]: column.id }),
      })),
      { label: t('formula.add'), icon: 'plus', onSelect: addFormula },
    ];
  }

  const timeItem = {
    label: names.clock(run).name,
    selected: !choice.x,
    onSelect: () => choice.choose({ xId: null }),
  };
  const runItems = runs.map(other => ({
    label: names.run(other),
    selected: other === run,
    onSelect: () => onRun(other.id),
  }));
  const isPoints = choice.marks === 'points';
  return (
    <View style={styles.axisBar}>
      <View style={styles.chips}>
        {runs.length > 1 && <Chip label={t('analysis.run')} face={subject.runName} items={runItems} />}
        <Chip
          tight={tight}
          icon="arrow-up"
          label={t('analysis.yAxis')}
          face={subject.y.name}
          items={columnItems('yId', choice.y)}
        />
        <Chip
          tight={tight}
          icon="arrow-right"
          label={t('analysis.xAxis')}
          face={subject.x.name}
          items={[timeItem, ...columnItems('xId', choice.x)]}
        />
      </View>
      <IconButton
        small
        icon="chart-scatter-plot"
        label={t('analysis.points')}
        selected={isPoints}
        onPress={() => choice.choose({ marks: isPoints ? 'line' : 'points' })}
      />
    </View>
  );
}
