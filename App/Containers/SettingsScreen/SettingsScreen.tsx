import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { styles } from './SettingsScreenStyle';

import { View } from 'react-native';
import { Screen } from '../Shared/Screen';
import { AccountSection } from './AccountSection';
import { ServerSection } from './ServerSection';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.settings')}>
      <View style={styles.sections}>
        <AccountSection />
        <ServerSection />
      </View>
    </Screen>
  );
}
