import { memo, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout, palette, size, space } from '../Theme';

import { Direction } from './Direction';
import { Icon, type IconName } from './Icon';
import { SheetExit } from './Menu/Anchoring';
import { MenuAnchor } from './Menu/MenuAnchor';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export interface MenuItem {
  label: string;
  onSelect: () => void;
  icon?: IconName;
  /** A second line, such as why the item is disabled. */
  hint?: string;
  /** Set it, true or false, for one of several choices. */
  selected?: boolean;
  disabled?: boolean;
  danger?: boolean;
}

interface Props {
  /** The trigger's name for screen readers. */
  label: string;
  items: readonly MenuItem[];
  /** The trigger's face. Three dots by default. */
  children?: ReactNode;
  triggerStyle?: StyleProp<ViewStyle>;
  disabled?: boolean;
}

export function PopupMenu({ label, items, children, triggerStyle, disabled }: Props): ReactElement {
  const [opened, setOpened] = useState(false);
  const close = useCallback(() => setOpened(false), []);
  const height = items.reduce((sum, { hint }) => sum + size.control + (hint ? space.m : 0), 0);
  const trigger = (
    <Tappable
      aria-label={label}
      aria-haspopup="menu"
      aria-expanded={opened}
      disabled={disabled}
      onPress={() => setOpened(true)}
      style={triggerStyle ?? styles.trigger}
    >
      {children ?? <Icon name="dots-vertical" />}
    </Tappable>
  );

  const options = <Options items={items} onChosen={close} />;
  return (
    <MenuAnchor label={label} opened={opened} trigger={trigger} options={options} height={height} onDismiss={close} />
  );
}

interface Choosing {
  onChosen: () => void;
}

const Options = memo(function Options({ items, onChosen }: Pick<Props, 'items'> & Choosing): ReactElement {
  return (
    <Direction role="menu">
      {items.map((item, index) => (
        <Option key={index} {...item} onChosen={onChosen} />
      ))}
    </Direction>
  );
});

function Option({
  label,
  icon,
  hint,
  selected,
  disabled,
  danger,
  onSelect,
  onChosen,
}: MenuItem & Choosing): ReactElement {
  const exit = useContext(SheetExit);

  function choose(): void {
    onChosen();
    onSelect();
  }

  const name = (
    <Txt kind={selected ? 'strong' : 'body'} tone={danger ? 'danger' : 'ink'} style={!hint && layout.fill}>
      {label}
    </Txt>
  );
  return (
    <Tappable
      role="menuitem"
      aria-label={hint ? `${label}, ${hint}` : label}
      aria-current={selected}
      disabled={disabled}
      onPress={() => exit(choose)}
      style={styles.option}
    >
      {icon && <Icon name={icon} size={size.inlineIcon} colour={danger ? palette.danger : palette.deepAccent} />}
      {hint ? (
        <View style={layout.fill}>
          {name}
          <Txt kind="small">{hint}</Txt>
        </View>
      ) : (
        name
      )}
      {selected && <Icon name="check" size={size.inlineIcon} colour={palette.deepAccent} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  trigger: { ...layout.centred, minWidth: size.target, minHeight: size.target },
  option: {
    ...layout.row,
    gap: space.m,
    minHeight: size.control,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
});
