import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useDeferredSlice } from '@/hooks/use-first-paint';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';

export interface TableColumn {
  key: string;
  header: string;
  /** The unabbreviated header, for screen readers. */
  label: string;
}

export interface TableRow {
  key: string;
  label: string;
  /** One per column. */
  values: string[];
  /** Each cell gets the id `<testID>-<column key>`. */
  testID?: string;
  isEmphasized?: boolean;
}

const MAX_CELL_FONT_SCALE = 1.2;
const FIRST_PAINT_COLUMN_COUNT = 6;
const FIRST_PAINT_ROW_COUNT = 16;

/** The first column stays in place while the others scroll sideways. */
export function StatTable({
  columns,
  rows,
  isProgressive,
}: {
  columns: TableColumn[];
  rows: TableRow[];
  /** For a screen's main content: paints the first screenful, then the rest. */
  isProgressive?: boolean;
}): ReactElement {
  const styles = useStyles();
  const shownColumns = useDeferredSlice(
    columns,
    isProgressive ? FIRST_PAINT_COLUMN_COUNT : Infinity,
  );
  const shownRows = useDeferredSlice(rows, isProgressive ? FIRST_PAINT_ROW_COUNT : Infinity);
  const cellProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CELL_FONT_SCALE,
    style: styles.cell,
  };
  return (
    <View style={styles.table}>
      <View style={styles.labels}>
        {shownRows.map((row) => (
          <AppText key={row.key} variant="label" {...cellProps}>
            {row.label}
          </AppText>
        ))}
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        {shownColumns.map((column, index) => (
          <View key={column.key} style={styles.column}>
            <AppText variant="caption" color="inkMuted" isCentered {...cellProps}>
              {column.header}
            </AppText>
            {shownRows.map(({ key, label, values, testID, isEmphasized }) => (
              <AppText
                key={key}
                variant={isEmphasized || values[index] !== '0' ? 'label' : 'detail'}
                color={values[index] === '0' ? 'inkMuted' : 'ink'}
                accessibilityHint={`${label}, ${column.label}`}
                testID={testID && `${testID}-${column.key}`}
                isCentered
                {...cellProps}
              >
                {values[index]}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    table: { flexDirection: 'row' },
    labels: { minWidth: 48, maxWidth: '44%', justifyContent: 'flex-end' },
    grow: { flexGrow: 1 },
    column: { flexGrow: 1, minWidth: 34 },
    cell: {
      lineHeight: 32,
      paddingHorizontal: SPACE.xs,
      borderBottomWidth: 1,
      borderColor: colors.fill,
    },
  }),
);
