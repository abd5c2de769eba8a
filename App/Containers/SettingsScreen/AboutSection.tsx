import { useEffect, type ReactElement } from 'react';

import { useMegabytes } from '../../Helpers/useMegabytes';
import { useWords } from '../../Helpers/useWords';
import { useAppDispatch, useAppSelector } from '../../Stores/Hooks';
import { useRoutes } from '../Root/ScreenProps';
import { useServices } from '../Root/ServicesContext';

import { experimentsActions } from '../../Stores/Experiments/Slice';

import { Button } from '../../Components/Button';
import { Panel, PanelLine } from '../../Components/Panel';

export function AboutSection(): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const dispatch = useAppDispatch();
  const megabytes = useMegabytes();
  const { device } = useServices().ports;
  const usedBytes = useAppSelector(state => state.experiments.usedBytes);
  useEffect(() => {
    dispatch(experimentsActions.usageRequested());
  }, [dispatch]);

  return (
    <Panel label={t('preferences.about')}>
      <PanelLine
        name={t('preferences.storageUsed')}
        value={usedBytes === null ? t('common.loading') : t('preferences.megabytes', { size: megabytes(usedBytes) })}
      />
      <Button kind="secondary" label={t('licences.title')} onPress={() => routes.navigate('Licences')} />
      <PanelLine name={t('preferences.version')} value={device.appVersion()} />
    </Panel>
  );
}
