import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { layout } from '../../Theme';

import { openPageOf } from '../../Models/Page';
import {
  STARTER_NAMES,
  starterDropsWork,
  starterOf,
  STARTERS,
  withStarter,
  type StarterName,
} from '../../Models/Starters';
import { isDisplayKind } from '../../Models/Tile';
import { selectExperiment } from '../../Stores/Workspace/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { Button } from '../../Components/Button';
import { Dialog } from '../../Components/Dialog';
import { FieldFrame } from '../../Components/FieldFrame';
import { StarterGrid } from '../../Components/Tiles/StarterGrid';

const WITH_A_DISPLAY = STARTER_NAMES.filter(name => STARTERS[name].some(slot => isDisplayKind(slot.kind)));

/** Starter layouts for the open page of the open experiment, and the way into the Page Builder. */
export function LayoutChooser(): ReactElement | null {
  const { t } = useWords();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const experiment = useAppSelector(selectExperiment);
  const [doubted, setDoubted] = useState<StarterName | null>(null);
  if (!experiment) return null;

  const { id: experimentId, pages } = experiment;
  const open = openPageOf(experiment);

  function apply(name: StarterName): void {
    setDoubted(null);
    dispatch(
      workspaceActions.edited({
        pages: pages.map(page => (page === open ? { ...page, tiles: withStarter(page.tiles, name) } : page)),
      }),
    );
  }

  return (
    <View style={layout.stack}>
      <FieldFrame
        label={pages.length > 1 ? t('builder.layoutOfPage', { number: pages.indexOf(open) + 1 }) : t('builder.layout')}
      >
        <StarterGrid
          names={WITH_A_DISPLAY}
          chosen={starterOf(open.tiles)}
          onChoose={name => (starterDropsWork(open.tiles, name) ? setDoubted(name) : apply(name))}
        />
      </FieldFrame>
      <Button
        kind="secondary"
        icon="view-dashboard-edit-outline"
        label={t('builder.title')}
        onPress={() => routes.navigate('PageBuilder', { experimentId })}
      />
      {doubted && (
        <Dialog
          title={t('builder.replaceTitle')}
          message={t('builder.replaceWarning')}
          confirm={{ kind: 'danger', label: t('builder.replace'), onPress: () => apply(doubted) }}
          onCancel={() => setDoubted(null)}
        />
      )}
    </View>
  );
}
