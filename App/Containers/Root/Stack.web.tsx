// In a browser, the native stack would mount, unmount and lay out whole screens before it answered a tap.
import { createNavigatorFactory, StackRouter, useNavigationBuilder, type Route } from '@react-navigation/native';
import type { NativeStackNavigatorProps } from '@react-navigation/native-stack';
import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePainted } from '../../Helpers/usePainted';
import { useUsualTitle } from './useUsualTitle';

import { layout } from '../../Theme';
import { styles } from './ShellStyle';

import { TitleBar } from '../../Components/TitleBar';
import { Layer } from './Layer.web';

interface Mounted {
  render: (view: ReactElement) => ReactElement;
  screens: { key: string; navigation: ComponentProps<typeof Layer>['navigation']; screen: ReactElement }[];
}

const IDLE_CONTROLS = { menu: [], onBack: (): void => undefined, onHelp: (): void => undefined };

function ComingHeader({ route }: { route?: Route<string> }): ReactElement {
  const title = useUsualTitle(route);
  return <TitleBar {...IDLE_CONTROLS} title={route ? title : ''} />;
}

/** A move first shows the screen that it returns to, or the header of a new one. Screens come and go after that frame. */
function Navigator(props: NativeStackNavigatorProps): ReactElement {
  const latest = useNavigationBuilder(StackRouter, props);
  const front = latest.state.routes[latest.state.index];
  const settledKey = usePainted(front.key);

  const kept = useRef<Mounted>(null);
  const mounted = (settledKey !== front.key && kept.current) || {
    render: latest.render,
    screens: latest.state.routes.map(({ key }) => ({
      key,
      navigation: latest.descriptors[key].navigation,
      screen: latest.descriptors[key].render(),
    })),
  };
  useLayoutEffect(() => void (kept.current = mounted));
  const { render, screens } = mounted;
  const coming = screens.some(({ key }) => key === front.key) ? undefined : front;

  return render(
    <View style={layout.fill}>
      <Layer covered={!coming}>
        <View aria-hidden style={styles.untouchable}>
          <ComingHeader route={coming} />
        </View>
      </Layer>
      {screens.map(({ key, navigation, screen }) => (
        <Layer key={key} covered={key !== front.key} navigation={navigation}>
          {screen}
        </Layer>
      ))}
    </View>,
  );
}

export const Stack = createNavigatorFactory(Navigator)();
