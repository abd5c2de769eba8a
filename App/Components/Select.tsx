import type { ReactElement } from 'react';

import { useWords } from '../Helpers/useWords';

import { layout, size } from '../Theme';

import { FieldFrame, fieldStyles, type FieldTexts } from './FieldFrame';
import { Icon } from './Icon';
import { PopupMenu, type MenuItem } from './PopupMenu';
import { Txt } from './Txt';

export interface Option<Value> extends Pick<MenuItem, 'label' | 'icon' | 'hint' | 'disabled'> {
  value: Value;
}

export interface SelectProps<Value> extends FieldTexts {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** A drop-down list. */
export function Select<Value>({ options, value, onChange, disabled, ...texts }: SelectProps<Value>): ReactElement {
  const { t } = useWords();
  const chosen = options.find(option => option.value === value);
  const face = chosen?.label ?? t('common.choose');
  const items = options.map(option => ({
    ...option,
    selected: option === chosen,
    onSelect: () => onChange(option.value),
  }));
  return (
    <FieldFrame {...texts}>
      <PopupMenu
        label={`${texts.label}: ${face}`}
        items={items}
        disabled={disabled}
        triggerStyle={[layout.row, fieldStyles.box, !!texts.error && fieldStyles.invalid]}
      >
        <Txt tone={chosen ? 'ink' : 'muted'} style={layout.fill}>
          {face}
        </Txt>
        <Icon name="chevron-down" size={size.inlineIcon} />
      </PopupMenu>
    </FieldFrame>
  );
}
