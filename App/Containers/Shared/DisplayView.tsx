import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, type ReactElement, type Ref } from 'react';

import { useNumbers } from '../../Helpers/useNumbers';
import { useWords } from '../../Helpers/useWords';
import { useAppSelector } from '../../Stores/Hooks';
import { useServices } from '../Root/ServicesContext';
import { useDisplayData } from './Display/useDisplayData';
import { useLiveValue } from './Display/useLiveValue';

import type { Experiment } from '../../Models/Experiment';
import type { Column } from '../../Models/Run';
import type { DisplayConfig, DisplayTile } from '../../Models/Tile';
import { selectExperiment } from '../../Stores/Workspace/Selectors';
import { graphOf } from './Display/GraphOfData';
import { readingsOf } from './Display/ReadingsOfData';
import { tableOf } from './Display/TableOfData';

import type { DisplayHandle, DisplayPorts } from '../../Components/Displays/Canvas/Scene';
import { Graph } from '../../Components/Displays/Graph/Graph';
import { Readout } from '../../Components/Displays/Readout/Readout';
import { Table } from '../../Components/Displays/Table/Table';
import { StateMessage } from '../../Components/StateMessage';
import { TILE_ICONS } from '../../Components/TileIcons';

interface Props {
  tile: DisplayTile;
  large?: boolean;
  /** It lies in a page that scrolls. */
  inScroll?: boolean;
  ref?: Ref<DisplayHandle>;
}

interface KindProps extends Pick<Props, 'large' | 'ref'> {
  experiment: Experiment;
  config: DisplayConfig;
  ports: DisplayPorts;
  active: boolean;
}

/** One display of the open experiment's runs. It fills its parent, and draws only while its screen is in front. */
export const DisplayView = memo(function DisplayView({ tile, inScroll, ...view }: Props): ReactElement | null {
  const { ports } = useServices();
  const active = useIsFocused();
  const experiment = useAppSelector(selectExperiment);
  if (!experiment) return null;

  const shared = { ...view, experiment, config: tile.config, ports, active };
  if (tile.kind === 'graph') return <GraphDisplay {...shared} inScroll={inScroll} />;
  return tile.kind === 'table' ? <TableDisplay {...shared} /> : <ReadoutDisplay {...shared} kind={tile.kind} />;
});

function GraphDisplay({ experiment, config, ...view }: KindProps & Pick<Props, 'inScroll'>): ReactElement {
  const { t } = useWords();
  const data = useDisplayData(experiment);
  const fits = useAppSelector(state => state.workspace.fits);
  const graph = useMemo(() => {
    const quantityName = ({ quantity }: Column): string => (quantity === 'other' ? '' : t(`quantities.${quantity}`));
    return graphOf(data, config, { fits, quantityName });
  }, [t, data, config, fits]);
  return <Graph {...graph} {...view} />;
}

function TableDisplay({ experiment, config, ...view }: KindProps): ReactElement {
  const data = useDisplayData(experiment);
  const columns = useMemo(() => tableOf(data, config), [data, config]);
  return <Table columns={columns} hint={data.hint} {...view} />;
}

function ReadoutDisplay({
  experiment,
  config,
  kind,
  ...view
}: KindProps & { kind: 'bar' | 'meter' | 'digits' }): ReactElement {
  const data = useDisplayData(experiment);
  const numbers = useNumbers();
  const live = useLiveValue(experiment.inputs);
  const read = useMemo(
    () => readingsOf(data, config, kind === 'bar', { live, numbers }),
    [data, config, kind, live, numbers],
  );
  if (data.known.length === 0) return <StateMessage icon={TILE_ICONS[kind]} text={data.hint} />;
  return <Readout kind={kind} read={read} {...view} />;
}
