import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { layout } from '../../Theme';
import { styles } from './PlayerScreenStyle';

import { assessmentsOf, verdictOf } from '../../Models/Assessment';
import type { Experiment } from '../../Models/Experiment';
import { openPageOf, type Page } from '../../Models/Page';
import { selectUnboundInputs } from '../../Stores/Sensors/Selectors';
import { workspaceActions } from '../../Stores/Workspace/Slice';

import { Button } from '../../Components/Button';
import { PopupMenu, type MenuItem } from '../../Components/PopupMenu';
import { Txt } from '../../Components/Txt';

/** Back, the place among the pages, which opens their list, and Next: a foot or, in a low window, a rail. */
export function StepBar({ experiment }: { experiment: Experiment }): ReactElement {
  const { t } = useWords();
  const { isPhone, wide, short } = useLayout();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const lacksSensor = useAppSelector(state => selectUnboundInputs(state).length > 0);
  const { id: experimentId, pages, inputs } = experiment;
  const open = openPageOf(experiment);
  const index = pages.indexOf(open);
  const position = t('player.position', { number: index + 1, total: pages.length });
  const title = isPhone || short ? '' : open.title;
  const turnTo = (pageIndex: number): void => void dispatch(workspaceActions.edited({ pageIndex }));
  const button = {
    inBar: true,
    style: short ? styles.railButton : wide ? styles.roomyButton : styles.narrowButton,
  };

  function entryFor(page: Page, at: number): MenuItem {
    const count = assessmentsOf([page]).filter(assessment => verdictOf(assessment) === 'unanswered').length;
    return {
      label: page.title || t('builder.page', { number: at + 1 }),
      hint: count > 0 ? t('player.unanswered', { count }) : undefined,
      selected: page === open,
      onSelect: () => turnTo(at),
    };
  }

  const progress = (
    <View aria-hidden style={short ? styles.railProgress : styles.progress}>
      {pages.map((page, at) => (
        <View key={page.id} style={[styles.ahead, at <= index && styles.reached]} />
      ))}
    </View>
  );
  const back = (
    <Button
      {...button}
      kind="secondary"
      label={t('common.back')}
      disabled={index === 0}
      onPress={() => turnTo(index - 1)}
    />
  );
  const place = (
    <PopupMenu label={`${title} ${position}`.trim()} items={pages.map(entryFor)} triggerStyle={styles.position}>
      {!!title && (
        <Txt kind="small" tone="accent" numberOfLines={1}>
          {title}
        </Txt>
      )}
      <Txt centred aria-live="polite" kind="strong" inBar>
        {position}
      </Txt>
    </PopupMenu>
  );
  const next =
    index < pages.length - 1 ? (
      <Button {...button} label={t('common.next')} onPress={() => turnTo(index + 1)} />
    ) : (
      <Button
        {...button}
        label={t('player.finish')}
        onPress={() => routes.navigate('JournalExport', { experimentId })}
      />
    );

  if (short) {
    return (
      <View style={styles.rail}>
        {progress}
        <ScrollView contentContainerStyle={styles.railControls}>
          {back}
          {place}
          {next}
        </ScrollView>
      </View>
    );
  }
  return (
    <View>
      {progress}
      <View style={styles.foot}>
        <View style={styles.side}>
          {back}
          {wide && inputs.length > 0 && (
            <Button
              kind="plain"
              icon={lacksSensor ? 'connection' : 'access-point'}
              label={t(lacksSensor ? 'player.connect' : 'live.sensors')}
              onPress={() => routes.navigate('SensorConnect', { experimentId })}
              style={layout.shrink}
            />
          )}
        </View>
        <View style={styles.middle}>{place}</View>
        <View style={[styles.side, styles.endSide]}>{next}</View>
      </View>
    </View>
  );
}
