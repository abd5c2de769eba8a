import { type ReactElement, useState } from 'react';
import { useAppSelector } from '../../Stores/Hooks';

import { useWords } from '../../Helpers/useWords';

import { styles } from './SettingsScreenStyle';

import { View } from 'react-native';
import { Button } from '../../Components/Button';
import { Panel, PanelLine } from '../../Components/Panel';
import { Txt } from '../../Components/Txt';
import { ServerDialog } from '../Shared/ServerDialog';

export function ServerSection(): ReactElement {
  const { t } = useWords();
  const address = useAppSelector(state => state.account.serverAddress);
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Panel label={t('serverChoice.title')}>
      {address !== null && <PanelLine name={t('serverChoice.address')} value={address} />}
      <Txt kind="small" tone="muted">
        {t('serverChoice.purpose')}
      </Txt>
      <View style={styles.actions}>
        <Button
          kind="secondary"
          label={t(address === null ? 'serverChoice.choose' : 'serverChoice.change')}
          onPress={() => setChoosing(true)}
          style={styles.action}
        />
      </View>
      {isChoosing && <ServerDialog onClose={() => setChoosing(false)} />}
    </Panel>
  );
}
