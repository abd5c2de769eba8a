import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useMeasuredSize } from '../../../Components/Displays/Canvas/useMeasuredSize';
import { useLayout } from '../../../Helpers/useLayout';
import { useWords } from '../../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../../Stores/Hooks';
import { useRoutes } from '../../Root/ScreenProps';
import { useSnapshot } from '../useSnapshot';

import { layout, palette, size } from '../../../Theme';
import { styles } from '../PageViewStyle';

import { knownColumns } from '../../../Models/Display';
import type { Experiment } from '../../../Models/Experiment';
import { openPageOf } from '../../../Models/Page';
import { DISPLAY_KINDS, isDisplayTile, type DisplayTile } from '../../../Models/Tile';
import { selectVisibleRuns } from '../../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../../Stores/Workspace/Slice';

import { Dialog } from '../../../Components/Dialog';
import type { DisplayHandle } from '../../../Components/Displays/Canvas/Scene';
import { Icon, type IconName } from '../../../Components/Icon';
import { IconButton } from '../../../Components/IconButton';
import { PopupMenu } from '../../../Components/PopupMenu';
import { TILE_ICONS } from '../../../Components/TileIcons';
import { Txt } from '../../../Components/Txt';
import { DisplaySettings } from '../DisplaySettings';
import { DisplayView } from '../DisplayView';
import { TileBoundary } from './TileBoundary';

interface Props {
  experiment: Experiment;
  tile: DisplayTile;
  inScroll: boolean;
}

/** A narrower tile moves its tools into the menu, all but the one for full screen. */
const ROOM_FOR_TOOLS = 300;

/** A display under its tools or, in a low window, beside them. */
export function DisplayTileView({ experiment, tile, inScroll }: Props): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const takeSnapshot = useSnapshot();
  const runs = useAppSelector(selectVisibleRuns);
  const { size: bar, onLayout } = useMeasuredSize();
  const display = useRef<DisplayHandle>(null);
  const [adjusting, setAdjusting] = useState(false);

  const place = { experimentId: experiment.id, tileId: tile.id };
  const edit = (edited: DisplayTile): void => void dispatch(workspaceActions.tileEdited(edited));
  const kindName = t(`tileKinds.${tile.kind}`);
  const kinds = DISPLAY_KINDS.map(kind => ({
    label: t(`tileKinds.${kind}`),
    icon: TILE_ICONS[kind],
    selected: kind === tile.kind,
    onSelect: () => edit({ ...tile, kind }),
  }));
  const tools: { icon: IconName; label: string; onSelect: () => void }[] = [
    { icon: 'camera-outline', label: t('displays.snapshot'), onSelect: () => takeSnapshot(display.current) },
    { icon: 'tune-variant', label: t('displays.settings'), onSelect: () => setAdjusting(true) },
  ];
  // The record bar's Analyse button serves a page's only display.
  if (openPageOf(experiment).tiles.filter(isDisplayTile).length > 1) {
    tools.unshift({
      icon: 'function-variant',
      label: t('displays.analyse'),
      onSelect: () => routes.navigate('Analysis', place),
    });
  }
  const { short } = useLayout();
  const roomy = short ? bar.height >= (tools.length + 2) * size.target : bar.width >= ROOM_FOR_TOOLS;

  return (
    <View style={short ? styles.besideTools : layout.fill}>
      <View style={short ? styles.toolRail : styles.tools} onLayout={onLayout}>
        <View style={!short && styles.kind}>
          <PopupMenu
            label={`${t('displays.type')}: ${kindName}`}
            items={roomy ? kinds : [...kinds, ...tools]}
            triggerStyle={styles.kindFace}
          >
            <Icon name={TILE_ICONS[tile.kind]} size={size.inlineIcon} colour={palette.deepAccent} />
            {!short && bar.width >= ROOM_FOR_TOOLS / 2 && (
              <Txt kind="small" tone="accent" numberOfLines={1} inBar style={layout.shrink}>
                {kindName}
              </Txt>
            )}
            <Icon name="chevron-down" size={size.inlineIcon} colour={palette.deepAccent} />
          </PopupMenu>
        </View>
        {roomy &&
          tools.map(({ icon, label, onSelect }) => (
            <IconButton key={icon} small icon={icon} colour={palette.muted} label={label} onPress={onSelect} />
          ))}
        <IconButton
          small
          icon="arrow-expand"
          colour={palette.muted}
          label={t('displays.fullScreen')}
          onPress={() => routes.navigate('Presentation', place)}
        />
      </View>
      <View style={layout.fill}>
        <TileBoundary tile={tile}>
          <DisplayView ref={display} tile={tile} inScroll={inScroll} />
        </TileBoundary>
      </View>
      {adjusting && (
        <Dialog title={t('displays.settings')} cancelLabel={t('common.done')} onCancel={() => setAdjusting(false)}>
          <DisplaySettings
            tile={tile}
            columns={knownColumns(experiment, runs)}
            setup={experiment.setup}
            onChange={edit}
          />
        </Dialog>
      )}
    </View>
  );
}
