import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLayout } from '../../Helpers/useLayout';
import { useWords } from '../../Helpers/useWords';
import { useRoutes } from '../Root/ScreenProps';

import { lettering, palette, size, space } from '../../Theme';
import { styles } from './HomeScreenStyle';

import { longestWordEms } from '../../Helpers/TextWidth';
import { newId } from '../../Models/Id';

import { Icon, type IconName } from '../../Components/Icon';
import { Tappable } from '../../Components/Tappable';
import { Txt } from '../../Components/Txt';

interface HomeAction {
  label: string;
  icon: IconName;
  open: () => void;
}

export function HomeActions(): ReactElement {
  const { t } = useWords();
  const routes = useRoutes();
  const { wide, width, height, fontScale, largeText } = useLayout();
  const actions: HomeAction[] = [
    {
      label: t('home.newExperiment'),
      icon: 'chart-bell-curve',
      open: () => routes.navigate('SensorConnect', { experimentId: newId(), flow: 'new' }),
    },
    { label: t('home.openActivity'), icon: 'flask-outline', open: () => routes.navigate('Library') },
    { label: t('home.joinSession'), icon: 'account-group-outline', open: () => routes.navigate('JoinSession') },
    { label: t('home.help'), icon: 'help-circle-outline', open: () => routes.navigate('Help') },
  ];
  const columns = (wide || width > height ? 4 : 2) / (largeText ? 2 : 1);
  const room = (Math.min(width, styles.list.maxWidth) - space.l) / columns - space.m;
  const cramped = longestWordEms(actions.map(({ label }) => label)) * lettering.body.fontSize * fontScale > room;
  return (
    <View style={[styles.actions, wide && styles.roomyActions]}>
      {actions.map(({ label, icon, open }, index) => (
        <Tappable
          key={icon}
          aria-label={label}
          onPress={open}
          style={[
            styles.action,
            { flexBasis: `${80 / columns}%` },
            wide && styles.roomyAction,
            index === 0 && styles.mainAction,
          ]}
        >
          <Icon
            name={icon}
            size={wide ? size.target : size.icon}
            colour={index === 0 ? palette.ink : palette.deepAccent}
          />
          <View style={styles.actionLabel}>
            <Txt centred kind={cramped ? 'small' : 'body'}>
              {label}
            </Txt>
          </View>
        </Tappable>
      ))}
    </View>
  );
}
