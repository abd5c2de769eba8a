import { useLayout } from '../../../Helpers/useLayout';
import { useWords } from '../../../Helpers/useWords';
import { useRoutes } from '../../Root/ScreenProps';

import type { Experiment } from '../../../Models/Experiment';

import type { MenuItem } from '../../../Components/PopupMenu';

interface Tasks {
  rename: () => void;
  /** Left out where the page has no graph. */
  sketch?: () => void;
}

/** The header's menu: setting up, working with the data, then handing it on. */
export function useExperimentMenu(
  { id: experimentId, sourceSessionCode }: Experiment,
  { rename, sketch }: Tasks,
): MenuItem[] {
  const { t } = useWords();
  const { isPhone } = useLayout();
  const routes = useRoutes();
  const own = sourceSessionCode === undefined;
  const authors = own && !isPhone;

  const items: (MenuItem | false | undefined)[] = [
    own && {
      label: t('live.sensors'),
      icon: 'access-point',
      onSelect: () => routes.navigate('SensorConnect', { experimentId }),
    },
    own && {
      label: t('setup.title'),
      icon: 'timer-cog-outline',
      onSelect: () => routes.navigate('DisplaySetup', { experimentId }),
    },
    authors && {
      label: t('live.pageBuilder'),
      icon: 'view-dashboard-edit-outline',
      onSelect: () => routes.navigate('PageBuilder', { experimentId }),
    },
    sketch && { label: t('prediction.open'), icon: 'draw', onSelect: sketch },
    {
      label: t('formula.add'),
      icon: 'calculator-variant-outline',
      onSelect: () => routes.navigate('Formula', { experimentId }),
    },
    {
      label: t('journal.title'),
      icon: 'notebook-outline',
      onSelect: () => routes.navigate('Journal', { experimentId }),
    },
    {
      label: t('journal.addImage'),
      icon: 'image-plus-outline',
      onSelect: () => routes.navigate('Annotate', { experimentId }),
    },
    {
      label: t('live.present'),
      icon: 'presentation',
      onSelect: () => routes.navigate('Presentation', { experimentId }),
    },
    own && {
      label: t('live.share'),
      icon: 'broadcast',
      onSelect: () => routes.navigate('ShareSession', { experimentId }),
    },
    {
      label: t('home.exportData'),
      icon: 'export-variant',
      onSelect: () => routes.navigate('DataExport', { experimentId }),
    },
    {
      label: t('home.cloudFiles'),
      icon: 'cloud-outline',
      onSelect: () => routes.navigate('CloudFiles', { experimentId }),
    },
    authors && {
      label: t('home.makeActivity'),
      icon: 'flask-outline',
      onSelect: () => routes.navigate('ActivityEditor', { fromExperimentId: experimentId }),
    },
    { label: t('home.renameTitle'), icon: 'pencil-outline', onSelect: rename },
  ];
  return items.filter(item => !!item);
}
