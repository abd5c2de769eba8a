import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../Helpers/useLayout';

import { layout, lettering, palette, size, space } from '../Theme';

import { steady } from '../Helpers/Steady';
import { longestWordEms } from '../Helpers/TextWidth';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props {
  title: string;
  subtitle?: string;
  /** An icon's name, or anything that fits its slot. */
  icon?: IconName | ReactElement;
  onPress?: () => void;
  /** Set it, true or false, to make the row a checkbox. */
  checked?: boolean;
  disabled?: boolean;
  /** Read-only detail, such as a live value, in place of the chevron. */
  detail?: ReactNode;
  /** Controls of their own, beside the part that is pressed. */
  trailing?: ReactNode;
}

export const Row = steady(function Row({
  title,
  subtitle,
  icon,
  onPress,
  checked,
  disabled,
  detail,
  trailing,
}: Props): ReactElement {
  const { fontScale, largeText, isPhone } = useLayout();
  const checkable = checked !== undefined;
  const lead = (largeText && isPhone ? undefined : icon) ?? (checkable ? checkIcon(checked) : undefined);
  // The detail goes below the title before a word of the title is broken.
  const flexBasis = longestWordEms([title]) * lettering.body.fontSize * fontScale;
  const content = (
    <>
      {typeof lead === 'string' ? <Icon name={lead} colour={palette.deepAccent} /> : lead}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis }]}>
          <Txt>{title}</Txt>
          {!!subtitle && (
            <Txt kind="small" tone="muted">
              {subtitle}
            </Txt>
          )}
        </View>
        {detail}
      </View>
      {!detail && onPress && !checkable && !trailing && <Icon name="chevron-right" colour={palette.pale} />}
    </>
  );
  return (
    <View style={[layout.row, layout.ruled]}>
      {onPress ? (
        <Tappable
          role={checkable ? 'checkbox' : 'button'}
          aria-checked={checked}
          disabled={disabled}
          onPress={onPress}
          style={styles.main}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
});

function checkIcon(checked: boolean): IconName {
  return checked ? 'checkbox-marked' : 'checkbox-blank-outline';
}

const styles = StyleSheet.create({
  body: { ...layout.wrappingRow, flex: 1, rowGap: 0 },
  texts: { flexGrow: 1, flexShrink: 1, minWidth: '50%' },
  main: { ...layout.row, flex: 1, gap: space.m, minHeight: size.control, paddingVertical: space.s },
});
