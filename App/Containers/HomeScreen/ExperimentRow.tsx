import { memo, type ReactElement } from 'react';

import { useDates } from '../../Helpers/useDates';
import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';

import { MAX_NAME_LENGTH } from '../../../contracts/limits';
import type { ExperimentSummary } from '../../Models/Experiment';
import { mainRouteOf } from '../../Models/Route';
import { experimentsActions } from '../../Stores/Experiments/Slice';
import { selectIsRecordingIn } from '../../Stores/Recording/Selectors';
import { selectHostedSession } from '../../Stores/Session/Selectors';

import type { IconName } from '../../Components/Icon';
import { PopupMenu, type MenuItem } from '../../Components/PopupMenu';
import { Row } from '../../Components/Row';

export interface Question {
  about: ExperimentSummary;
  kind: 'rename' | 'delete';
}

interface Props {
  summary: ExperimentSummary;
  onAsk: (question: Question) => void;
}

function iconOf({ labActivityId, sourceSessionCode }: ExperimentSummary): IconName {
  if (sourceSessionCode) return 'account-group-outline';
  return labActivityId ? 'flask-outline' : 'chart-bell-curve';
}

export const ExperimentRow = memo(function ExperimentRow({ summary, onAsk }: Props): ReactElement {
  const { t } = useWords();
  const dates = useDates();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const { isPhone } = useLayout();
  const { id: experimentId, title } = summary;
  const busy = useAppSelector(state => selectIsRecordingIn(state, experimentId));

  const shared = useAppSelector(state => selectHostedSession(state)?.experimentId === experimentId);
  const makeActivity: MenuItem = {
    label: t('home.makeActivity'),
    icon: 'flask-plus-outline',
    onSelect: () => routes.navigate('ActivityEditor', { fromExperimentId: experimentId }),
  };
  const menu: MenuItem[] = [
    { label: t('common.rename'), icon: 'pencil-outline', onSelect: () => onAsk({ about: summary, kind: 'rename' }) },
    {
      label: t('home.duplicate'),
      icon: 'content-copy',
      disabled: busy,
      onSelect: () =>
        dispatch(
          experimentsActions.duplicateRequested({
            experimentId,
            title: t('home.copyTitle', { title }).slice(0, MAX_NAME_LENGTH),
          }),
        ),
    },
    {
      label: t('home.exportData'),
      icon: 'export-variant',
      onSelect: () => routes.navigate('DataExport', { experimentId }),
    },
    ...(isPhone ? [] : [makeActivity]),
    {
      label: t('common.delete'),
      icon: 'delete-outline',
      danger: true,
      disabled: busy || shared,
      onSelect: () => onAsk({ about: summary, kind: 'delete' }),
    },
  ];

  return (
    <Row
      icon={busy ? 'record-circle-outline' : iconOf(summary)}
      title={title}
      subtitle={
        busy
          ? t('home.recording')
          : `${t('home.runs', { count: summary.runCount })} · ${dates.dayAndTime(summary.updatedAt)}`
      }
      onPress={() => routes.navigate(mainRouteOf(summary), { experimentId })}
      trailing={<PopupMenu label={t('common.optionsFor', { name: title })} items={menu} />}
    />
  );
});
