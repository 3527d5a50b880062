import { range } from 'es-toolkit/math';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { SheetPage } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';
import { SELECTABLE_FIELDS, type ColumnMapping, type RosterTable } from '@/lacrosse/roster-import';
import { joinDetails } from '@/lib/text';

const MAX_LISTED_COLUMNS = 100;
const SAMPLE_ROW_COUNT = 3;

type SelectableField = (typeof SELECTABLE_FIELDS)[number];

interface ColumnsPageProps {
  table: RosterTable;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnsPage({
  table: { header, rows },
  mapping,
  onChange,
}: ColumnsPageProps): ReactElement {
  const t = useTranslator();
  const [field, setField] = useState<SelectableField | null>(null);
  const columnCount = Math.min(
    Math.max(header.length, ...rows.map((row) => row.length)),
    MAX_LISTED_COLUMNS,
  );
  const getColumnName = (column: number | undefined): string =>
    column === undefined
      ? t('rosterImport.noColumn')
      : header[column] || t('rosterImport.column', { number: column + 1 });
  const getSamples = (column: number): string =>
    joinDetails(...rows.slice(0, SAMPLE_ROW_COUNT).map((row) => row[column]));

  function selectColumn(selectedField: SelectableField, column: number | undefined): void {
    // A full name takes precedence, so choosing a part of the name has to clear it.
    const isNamePart =
      column !== undefined && (selectedField === 'firstName' || selectedField === 'lastName');
    onChange({ ...mapping, ...(isNamePart && { name: undefined }), [selectedField]: column });
    setField(null);
  }

  return (
    <SheetPage
      title={field ? t(`rosterImport.fields.${field}`) : t('rosterImport.columns')}
      onBack={field ? () => setField(null) : undefined}
    >
      <View>
        {field
          ? [undefined, ...range(columnCount)].map((column) => (
              <Row
                key={String(column)}
                role="radio"
                title={getColumnName(column)}
                subtitle={column === undefined ? '' : getSamples(column)}
                isChecked={mapping[field] === column}
                onPress={() => selectColumn(field, column)}
                testID={`column-${column ?? 'none'}`}
              />
            ))
          : SELECTABLE_FIELDS.map((option) => (
              <Row
                key={option}
                title={t(`rosterImport.fields.${option}`)}
                subtitle={getColumnName(mapping[option])}
                onPress={() => setField(option)}
                testID={`field-${option}`}
              />
            ))}
      </View>
    </SheetPage>
  );
}
