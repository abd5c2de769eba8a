import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useLayout } from '../Helpers/useLayout';
import { useWords } from '../Helpers/useWords';

import { layout, lettering, palette, size, space } from '../Theme';

import { emsOf } from '../Helpers/TextWidth';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { PopupMenu, type MenuItem } from './PopupMenu';
import { Txt } from './Txt';

interface Props {
  title: string;
  onBack?: () => void;
  onHelp?: () => void;
  menu: readonly MenuItem[];
}

const MAX_GROWTH = 1.5;

const Start = memo(function Start({ onBack }: Pick<Props, 'onBack'>): ReactElement {
  const { t } = useWords();
  return (
    <View style={styles.start}>
      {onBack && <IconButton icon="chevron-left" label={t('common.goBack')} onPress={onBack} />}
    </View>
  );
});

const End = memo(function End({ onHelp, menu }: Pick<Props, 'onHelp' | 'menu'>): ReactElement {
  const { t } = useWords();
  return (
    <View style={styles.end}>
      {onHelp && <IconButton icon="help-circle-outline" label={t('common.screenHelp')} onPress={onHelp} />}
      {menu.length > 0 ? (
        <PopupMenu label={t('common.menu')} items={menu} />
      ) : (
        <View style={styles.idleMenu}>
          <Icon name="dots-vertical" />
        </View>
      )}
    </View>
  );
});

export function TitleBar({ title, onBack, onHelp, menu }: Props): ReactElement {
  const { width, fontScale } = useLayout();
  const titleWidth = emsOf(title) * lettering.heading.fontSize * Math.min(fontScale, MAX_GROWTH);
  const cramped = titleWidth > width - size.target * 3 - space.s;
  return (
    <SafeAreaView role="banner" edges={['top', 'left', 'right']} style={styles.ground}>
      <View style={styles.bar}>
        <Start onBack={onBack} />
        <Txt
          role="heading"
          kind={cramped ? 'strong' : 'heading'}
          centred
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_GROWTH}
          style={[layout.shrink, cramped && styles.twoLines]}
        >
          {title}
        </Txt>
        <End onHelp={onHelp} menu={menu} />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: palette.accent },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: size.header, paddingHorizontal: space.xs },
  start: { flexGrow: 1, flexBasis: 0, minWidth: size.target },
  idleMenu: { ...layout.centred, width: size.target },
  twoLines: { lineHeight: 24 },
  end: { flexGrow: 1, flexBasis: 0, minWidth: size.target * 2, flexDirection: 'row', justifyContent: 'flex-end' },
});
