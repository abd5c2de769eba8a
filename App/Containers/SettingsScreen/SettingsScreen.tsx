import type { ReactElement } from 'react';

import { styles } from './SettingsScreenStyle';

import { View } from 'react-native';
import { Screen } from '../Shared/Screen';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { LanguageSection } from './LanguageSection';
import { RatesSection } from './RatesSection';
import { ServerSection } from './ServerSection';
import { UnitsSection } from './UnitsSection';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <View style={styles.sections}>
        <LanguageSection />
        <UnitsSection />
        <RatesSection />
        <AccountSection />
        <ServerSection />
        <AboutSection />
      </View>
    </Screen>
  );
}
