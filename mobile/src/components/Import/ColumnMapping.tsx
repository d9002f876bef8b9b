import type { ImportColumn, ImportResult } from '@throughline/domain/imports';
import { partition } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Inline, Row, RowGroup, Section, SelectSheet, Text } from '../Common';
import { ExpandableSection } from './ExpandableSection';
import type { ImportAnswers } from './useImport';

interface ColumnMappingProps extends Pick<ImportResult, 'columns' | 'fields'> {
  onChange(mapping: ImportAnswers['column_mapping']): unknown;
}

/** Lists the used and unused columns of a file. Tapping one changes the field that it is imported as. */
export function ColumnMapping({ columns, fields, onChange }: ColumnMappingProps): ReactNode {
  const [editedColumn, setEditedColumn] = useState<ImportColumn | null>(null);
  const [usedColumns, unusedColumns] = partition(columns, ({ field }) => field !== null);

  /** The column that held `newField` becomes unused. */
  function assignField(columnIndex: number, newField: string | null): unknown {
    const entries = columns.map(({ index, field }) => [index, field === newField ? null : field]);
    return onChange({ ...Object.fromEntries(entries), [columnIndex]: newField });
  }

  function renderColumn(column: ImportColumn): ReactNode {
    const label = fields.find(({ field }) => field === column.field)?.label;
    return (
      <Row
        key={column.index}
        title={column.name}
        titleSize={14}
        subtitle={column.sample || 'Empty'}
        onPress={() => setEditedColumn(column)}
        trailing={
          <Inline gap={2} style={styles.field}>
            <Text size={14} color={label ? 'secondary' : 'textMuted'} align="right" numberOfLines={2}>
              {label ?? 'Not imported'}
            </Text>
            <Icon name="menu-down" />
          </Inline>
        }
      />
    );
  }

  return (
    <>
      {usedColumns.length > 0 && (
        <Section title="Columns" detail="Imported as">
          <RowGroup>{usedColumns.map(renderColumn)}</RowGroup>
        </Section>
      )}
      <ExpandableSection title="Unused columns" items={unusedColumns} renderItem={renderColumn} />
      {editedColumn && (
        <SelectSheet
          title="Import this column as"
          subtitle={editedColumn.name}
          emptyLabel="Not imported"
          options={fields.map(({ field, label }) => ({ value: field, label }))}
          value={editedColumn.field}
          onSelect={(field) => assignField(editedColumn.index, field)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: '50%' } });
