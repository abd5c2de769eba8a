import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useNames } from '../../../Helpers/useNames';
import { useNumbers } from '../../../Helpers/useNumbers';
import { useWords } from '../../../Helpers/useWords';
import { useRefusedCells } from './useRefusals';

import type { Rows } from './useRows';

import { EntryDialog } from '../../../Components/EntryDialog';
import { NumberField } from '../../../Components/NumberField';
import { PanelLine } from '../../../Components/Panel';
import { LeaveGuard } from '../LeaveGuard';

interface Props {
  rows: Rows;
  row: number;
  onClose: () => void;
}

/** Asks for the values that go with the readings just kept. Discarding removes the point. */
export function KeptPointDialog({ rows, row, onClose }: Props): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const numbers = useNumbers();
  const { columns, typedColumns } = rows;
  const fields = useRef<(TextInput | null)[]>([]);
  const [values, setValues] = useState(() => typedColumns.map((): number | null => null));
  const [isBegun, setBegun] = useState(false);
  const { guarded } = useRefusedCells();
  const firstEmpty = values.indexOf(null);

  function save(): void {
    typedColumns.forEach((column, index) => rows.type(column, row, values[index]));
    onClose();
  }

  function discard(): void {
    rows.remove(row);
    onClose();
  }

  return (
    <EntryDialog
      title={t('keep.point', { row: row + 1 })}
      confirm={{ label: t('common.save'), disabled: firstEmpty >= 0 }}
      complete={firstEmpty < 0}
      onDone={save}
      onIncomplete={() => fields.current[firstEmpty]?.focus()}
      cancelLabel={t('common.discard')}
      onCancel={discard}
    >
      {submit => (
        <>
          {columns
            .filter(column => column.origin === 'sensor')
            .map(column => (
              <PanelLine
                key={column.id}
                name={names.column(column)}
                value={numbers.format(column.values.at(row), { digits: 5 })}
              />
            ))}
          {typedColumns.map((column, index) => (
            <NumberField
              key={column.id}
              ref={field => void (fields.current[index] = field)}
              autoFocus={index === 0}
              selectTextOnFocus={false}
              label={names.column(column)}
              hint={
                row > 0
                  ? t('keep.previous', { value: numbers.format(column.values.at(row - 1), { digits: 12 }) })
                  : undefined
              }
              value={values[index]}
              onChange={value => setValues(values.map((old, which) => (which === index ? value : old)))}
              onChangeText={() => setBegun(true)}
              submitBehavior="submit"
              // react-native-web knows only this older name.
              blurOnSubmit={false}
              onSubmitEditing={submit}
            />
          ))}
          <LeaveGuard unsaved={isBegun && !guarded} />
        </>
      )}
    </EntryDialog>
  );
}
