import { type ReactElement, useRef, useState } from 'react';
import { FlatList, Keyboard, ScrollView, type TextInput, View } from 'react-native';

import { useLayout } from '../../../Helpers/useLayout';
import { useNames } from '../../../Helpers/useNames';
import { useNumbers } from '../../../Helpers/useNumbers';
import { useWords } from '../../../Helpers/useWords';
import { useRefusals } from './useRefusals';

import { layout, lettering, palette, space } from '../../../Theme';
import { MAX_CELL_WIDTH, MIN_CELL_WIDTH, sheetWidth, styles } from './RowsStyle';

import { longestWordEms } from '../../../Helpers/TextWidth';
import type { Column } from '../../../Models/Run';
import type { ColumnData } from '../../../Signal/ColumnData';
import type { Rows } from './useRows';

import { Dialog } from '../../../Components/Dialog';
import { IconButton } from '../../../Components/IconButton';
import { Txt } from '../../../Components/Txt';
import { RefusalLine } from './RefusalLine';
import { TypedCell } from './TypedCell';

interface Props {
  runId: string;
  rows: Rows;
  /** A typed table ends with an empty row to type in. Kept points are listed newest first, next to Keep. */
  mode: 'keep' | 'table';
}

/** Typed cells can be corrected and rows removed. Readings and calculated values are only shown. */
export function RowsEditor({ runId, rows, mode }: Props): ReactElement {
  const { t } = useWords();
  const names = useNames();
  const numbers = useNumbers();
  const { columns, typedColumns, count } = rows;
  const titleWidth = longestWordEms(columns.map(names.column)) * lettering.small.fontSize + space.s;
  const cellWidth = Math.min(Math.max(MIN_CELL_WIDTH, titleWidth) * useLayout().fontScale, MAX_CELL_WIDTH);
  const fields = useRef(new Map<number, TextInput | null>());
  const [doomedRow, setDoomedRow] = useState<number | null>(null);
  // The row after the one being typed is there before that is saved, so that Enter has somewhere to go.
  const [begunCount, setBegunCount] = useState(0);
  const [removals, setRemovals] = useState(0);
  const refusals = useRefusals(runId);
  const filledCount = Math.max(count, begunCount, ...refusals.cells.map(({ row }) => row + 1));
  const isEditable = typedColumns.length > 0 || mode === 'keep';
  const order =
    mode === 'keep'
      ? Array.from({ length: count }, (_, index) => count - 1 - index)
      : Array.from({ length: isEditable ? filledCount + 1 : count }, (_, index) => index);

  function askToRemove(row: number): void {
    // The cell being typed is saved before the rows move up.
    Keyboard.dismiss();
    setDoomedRow(row);
  }

  function remove(row: number): void {
    rows.remove(row);
    setDoomedRow(null);
    setBegunCount(0);
    refusals.removeRow(row);
    // The cells start afresh, so that nothing typed stays behind in a row that it was not meant for.
    setRemovals(removals + 1);
  }

  function nameOf(column: Column, row: number): string {
    return t('typedTable.cell', { column: names.column(column), row: row + 1 });
  }

  function cell(column: ColumnData, row: number): ReactElement {
    const value = column.values.at(row);
    const place = row * typedColumns.length + typedColumns.indexOf(column);
    if (!typedColumns.includes(column))
      return <Txt figures>{row < count ? numbers.format(value, { digits: 5 }) : ''}</Txt>;
    return (
      <TypedCell
        key={removals}
        ref={field => void fields.current.set(place, field)}
        label={nameOf(column, row)}
        saved={value}
        onSave={typed => rows.type(column, row, typed)}
        onType={() => setBegunCount(Math.max(begunCount, row + 1))}
        onEnter={() => fields.current.get(place + 1)?.focus()}
        refusal={refusals.at(column.id, row)}
        onRefusal={refusal => refusals.set(column.id, row, refusal)}
      />
    );
  }

  function renderRow({ item: row }: { item: number }): ReactElement {
    return (
      <View style={styles.row}>
        <Txt centred figures kind="small" tone="muted" style={styles.number}>
          {row + 1}
        </Txt>
        {columns.map(column => (
          <View key={column.id} style={styles.cell}>
            {cell(column, row)}
          </View>
        ))}
        <View style={styles.trailing}>
          {isEditable && row < count && (
            <IconButton
              small
              icon="close"
              colour={palette.muted}
              label={t('typedTable.removeRow', { row: row + 1 })}
              onPress={() => askToRemove(row)}
            />
          )}
        </View>
      </View>
    );
  }

  return (
    <View style={layout.fill}>
      {/* A cell is too narrow for its message, and a keyboard may cover the table's foot. */}
      <RefusalLine runId={runId} columns={typedColumns} nameOf={nameOf} />
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.sheet}>
        <View style={[styles.sheet, { width: sheetWidth(columns.length, cellWidth) }]}>
          <View style={styles.head}>
            <View style={styles.number} />
            {columns.map(column => (
              <Txt key={column.id} kind="small" tone="muted" style={styles.cell}>
                {names.column(column)}
              </Txt>
            ))}
            <View style={styles.trailing} />
          </View>
          <FlatList
            data={order}
            keyExtractor={String}
            renderItem={renderRow}
            keyboardShouldPersistTaps="handled"
            nestedScrollEnabled
            removeClippedSubviews={false}
            windowSize={5}
            style={layout.fill}
          />
        </View>
      </ScrollView>
      {doomedRow !== null && (
        <Dialog
          title={t('typedTable.removeRow', { row: doomedRow + 1 })}
          message={t('typedTable.removeMessage')}
          confirm={{ kind: 'danger', label: t('common.remove'), onPress: () => remove(doomedRow) }}
          onCancel={() => setDoomedRow(null)}
        />
      )}
    </View>
  );
}
