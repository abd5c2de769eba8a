import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';
import { useAppDispatch } from '../../Stores/Hooks';

import { layout } from '../../Theme';
import { styles } from './PageViewStyle';

import type { Experiment } from '../../Models/Experiment';
import { openPageOf } from '../../Models/Page';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { IconButton } from '../../Components/IconButton';
import { Txt } from '../../Components/Txt';

/** Steps through an experiment's pages, if it has more than one. */
export function PageTurner({
  experiment,
  upright,
}: {
  experiment: Experiment;
  upright?: boolean;
}): ReactElement | null {
  const { t } = useWords();
  const dispatch = useAppDispatch();
  const { pages } = experiment;
  if (pages.length < 2) return null;

  const page = openPageOf(experiment);
  const index = pages.indexOf(page);
  const place = t(upright ? 'player.position' : 'live.pageOf', { number: index + 1, total: pages.length });
  const turnTo = (pageIndex: number): void => void dispatch(workspaceActions.edited({ pageIndex }));
  return (
    <View style={upright ? styles.uprightTurner : [layout.row, layout.ruled]}>
      <IconButton
        icon="chevron-left"
        label={t('live.previousPage')}
        disabled={index === 0}
        onPress={() => turnTo(index - 1)}
      />
      <Txt centred aria-live="polite" numberOfLines={1} inBar style={!upright && layout.fill}>
        {page.title && !upright ? `${place} · ${page.title}` : place}
      </Txt>
      <IconButton
        icon="chevron-right"
        label={t('live.nextPage')}
        disabled={index === pages.length - 1}
        onPress={() => turnTo(index + 1)}
      />
    </View>
  );
}
