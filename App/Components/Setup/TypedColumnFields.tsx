import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWords } from '../../Helpers/useWords';

import { layout } from '../../Theme';
import { styles } from './SetupStyle';

import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../../../contracts/limits';
import type { Column } from '../../Models/Run';
import { MAX_TYPED_COLUMNS, withTypedColumn } from '../../Models/TypedColumns';
import { quantityOfUnit } from '../../Signal/Units';
import type { SetupPart } from './SetupPart';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { TextField } from '../TextField';

/** Names the columns that the user will type. */
export function TypedColumnFields({ form, onChange, errorOf }: SetupPart): ReactElement {
  const { t } = useWords();
  const columns = form.typedColumns;
  const error = errorOf('typedColumns');

  function change(column: Column, fields: Partial<Column>): void {
    onChange({ typedColumns: columns.map(old => (old === column ? { ...old, ...fields } : old)) });
  }

  return (
    <>
      {columns.map((column, index) => (
        <View key={column.id} style={styles.column}>
          <View style={styles.columnName}>
            <TextField
              selectTextOnFocus
              label={t('setup.columnName', { number: index + 1 })}
              maxLength={MAX_NAME_LENGTH}
              value={column.name}
              onChangeText={name => change(column, { name })}
            />
          </View>
          <View style={layout.fill}>
            <TextField
              label={t('common.unit')}
              aria-label={t('setup.columnUnit', { number: index + 1 })}
              autoCapitalize="none"
              autoCorrect={false}
              maxLength={MAX_UNIT_LENGTH}
              value={column.unit}
              onChangeText={unit => change(column, { unit, quantity: quantityOfUnit(unit.trim()) })}
            />
          </View>
          <IconButton
            small
            icon="close"
            label={t('setup.removeColumn', { number: index + 1 })}
            disabled={form.mode === 'table' && columns.length === 1}
            onPress={() => onChange({ typedColumns: columns.filter(other => other !== column) })}
          />
        </View>
      ))}
      {!!error && <Notice tone="danger" text={error} />}
      <Button
        kind="secondary"
        icon="plus"
        label={t('setup.addColumn')}
        disabled={columns.length >= MAX_TYPED_COLUMNS}
        onPress={() => onChange({ typedColumns: withTypedColumn(columns) })}
      />
    </>
  );
}
