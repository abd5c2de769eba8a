import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { useMirrored } from '../../Helpers/useMirrored';
import { useWords } from '../../Helpers/useWords';

import { palette } from '../../Theme';

import { APP_NAME } from '../../Config/Identity';
import { LINKS } from './Links';
import type { Router } from './Moves';
import type { LazyRouteName } from './ScreenSource';
import { SCREENS } from './Screens';
import { stackAt } from './StackAt';

import { StateMessage } from '../../Components/StateMessage';
import HomeScreen from '../HomeScreen/HomeScreen';
import { Screen } from '../Shared/Screen';
import { LazyScreen } from './LazyScreen';
import { Stack } from './Stack';

const LINKING = { ...LINKS, getStateFromPath: stackAt };

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };

// From iOS 26 a swipe anywhere would go back, and so take every rightward stroke from graphs and drawings.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const WINDOW_TITLE = {
  formatter: (options?: { title?: string }): string =>
    options?.title && options.title !== APP_NAME ? `${options.title} – ${APP_NAME}` : APP_NAME,
};

function FailedScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useWords();
  return (
    <Screen>
      <StateMessage
        icon="alert-circle-outline"
        text={t('common.screenFailed')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

function contain({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary FallbackComponent={FailedScreen}>{children}</ErrorBoundary>;
}

export function ScreenStack({ router }: { router: Router }): ReactElement {
  return (
    <NavigationContainer
      ref={router}
      linking={LINKING}
      theme={THEME}
      documentTitle={WINDOW_TITLE}
      direction={useMirrored() ? 'rtl' : 'ltr'}
    >
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={contain}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {(Object.keys(SCREENS) as LazyRouteName[]).map(name => (
          <Stack.Screen key={name} name={name} component={LazyScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
