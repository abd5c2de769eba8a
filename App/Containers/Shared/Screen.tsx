import { useRoute } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useWords } from '../../Helpers/useWords';
import { useRoutes } from '../Root/ScreenProps';
import { useUsualTitle } from '../Root/useUsualTitle';

import { layout } from '../../Theme';
import { styles } from './ScreenStyle';

import { afterPaint } from '../../Helpers/AfterPaint';

import type { MenuItem } from '../../Components/PopupMenu';
import { TitleBar } from '../../Components/TitleBar';
import { InFront } from './InFront';
import { OngoingBar } from './OngoingBar';

interface Props {
  /** In place of the route's usual one. */
  title?: string;
  /** The screen's own items. Home and Settings follow them. */
  menu?: readonly MenuItem[];
  /** It stands in for a screen that is loading, and has no menu, which would close as that screen arrived. */
  waiting?: boolean;
  /** `page` and `wide` scroll, with padding and a gap between children. `fill` leaves all that to the screen. */
  body?: 'page' | 'wide' | 'fill';
  /** Pinned at the foot, as a wizard's Next is. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen. The help icon opens the topic named after the route. */
export function Screen({ title: ownTitle, menu = [], waiting, body = 'page', footer, children }: Props): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const route = useRoute();
  const { name } = route;
  const usualTitle = useUsualTitle(route);
  const title = ownTitle ?? usualTitle;
  useEffect(() => afterPaint(() => routes.setOptions({ title })), [routes, title]);

  const items = [...menu];
  if (name !== 'Home')
    items.push({ label: t('common.home'), icon: 'home-outline', onSelect: () => routes.popTo('Home') });
  if (name !== 'Settings') {
    items.push({ label: t('common.settings'), icon: 'cog-outline', onSelect: () => routes.navigate('Settings') });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <TitleBar
        title={title}
        menu={waiting ? [] : items}
        onBack={name === 'Home' ? undefined : routes.goBack}
        onHelp={name === 'Help' ? undefined : () => routes.push('Help', { topic: name })}
      />
      <SafeAreaView role="main" edges={['bottom', 'left', 'right']} style={layout.fill}>
        <InFront>
          <OngoingBar />
        </InFront>
        {body === 'fill' ? (
          <View style={layout.fill}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[layout.measure, body === 'wide' && styles.wide, styles.content]}
          >
            {children}
          </ScrollView>
        )}
        {!!footer && (
          <View style={styles.foot}>
            <View style={[layout.measure, styles.footContent]}>{footer}</View>
          </View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
