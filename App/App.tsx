import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { layout } from './Theme';

import type { Kymo } from './Launch';
import { translator } from './Localization';

import { ServicesContext } from './Containers/Root/ServicesContext';
import { Shell } from './Containers/Root/Shell';

export function KymoApp({ kymo }: { kymo: Kymo }): ReactElement {
  return (
    <ServicesContext value={kymo.services}>
      <Provider store={kymo.store}>
        <QueryClientProvider client={kymo.queries}>
          <I18nextProvider i18n={translator}>
            <GestureHandlerRootView style={layout.fill}>
              <SafeAreaProvider>
                <Shell router={kymo.router} />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}
