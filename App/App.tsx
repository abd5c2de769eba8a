import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { WordsProvider } from './Helpers/useWords';

import { layout } from './Theme';

import type { Kymo } from './Launch';

import { ServicesContext } from './Containers/Root/ServicesContext';
import { Shell } from './Containers/Root/Shell';

export function KymoApp({ kymo }: { kymo: Kymo }): ReactElement {
  return (
    <ServicesContext value={kymo.services}>
      <Provider store={kymo.store}>
        <QueryClientProvider client={kymo.queries}>
          <WordsProvider>
            <GestureHandlerRootView style={layout.fill}>
              <SafeAreaProvider>
                <Shell router={kymo.router} />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </WordsProvider>
        </QueryClientProvider>
      </Provider>
    </ServicesContext>
  );
}
