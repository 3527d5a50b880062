import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Chip } from '@/components/Chip';
import { layout } from '@/components/layout-styles';
import { NumberCircle } from '@/components/NumberCircle';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/sheet';
import { goBack } from '@/hooks/navigation';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { useAllPlayers, useRoster, useSavePlayers } from '@/hooks/use-players';
import { describePositions } from '@/i18n/labels';
import { validateName } from '@/lacrosse/names';
import { validateNumber } from '@/lacrosse/roster';
import {
  buildRosterPreview,
  hasNameColumn,
  type ColumnMapping,
  type PreviewRow,
  type RosterTable,
} from '@/lacrosse/roster-import';
import { joinDetails } from '@/lib/text';

import { ImportRow } from '../ImportRow';
import { ColumnsPage } from './ColumnsPage';
import { RosterRowPage } from './RosterRowPage';

const FIRST_PAINT_ROW_COUNT = 7;

export function RosterPreview({
  table,
  onRestart,
}: {
  table: RosterTable;
  onRestart: () => void;
}): ReactElement {
  const t = useTranslator();
  const players = useAllPlayers();
  const roster = useRoster();
  const savePlayers = useSavePlayers();
  const [mapping, setMapping] = useState(table.mapping);
  const [rows, setRows] = useState(() => buildRosterPreview(table, players, randomUUID));
  const [page, setPage] = useState<'columns' | { index: number } | null>(null);
  const selected = rows.filter(({ isSelected }) => isSelected).map(({ player }) => player);
  const numberHolders = [...roster, ...selected];

  function updateRow(index: number, changes: Partial<PreviewRow>): void {
    setRows(rows.map((row, rowIndex) => (rowIndex === index ? { ...row, ...changes } : row)));
    setPage(null);
  }

  /** A row that cannot be saved as it stands opens its editor instead. */
  function toggleRow(index: number): void {
    const { player, isSelected, sourceNumber, notes } = rows[index];
    const hasNumber = sourceNumber !== null || notes.includes('missingNumber');
    const isValid =
      hasNumber &&
      !validateName(player.name) &&
      !validateNumber(player.number, player.id, numberHolders);
    if (isSelected || isValid) updateRow(index, { isSelected: !isSelected });
    else setPage({ index });
  }

  function changeMapping(newMapping: ColumnMapping): void {
    setMapping(newMapping);
    setRows(buildRosterPreview({ ...table, mapping: newMapping }, players, randomUUID));
  }

  function handleImported(): void {
    showToast(t('rosterImport.added', { count: selected.length }));
    goBack();
  }

  return (
    <Screen
      body="fixed"
      title={t('rosterImport.title')}
      actions={
        <Chip
          label={t('rosterImport.columns')}
          onPress={() => setPage('columns')}
          testID="import-columns"
        />
      }
      dock={
        <>
          <Button variant="secondary" label={t('common.startOver')} onPress={onRestart} />
          <Button
            label={t('rosterImport.commit', { count: selected.length })}
            disabled={selected.length === 0}
            onPress={() => savePlayers(selected, { onSuccess: handleImported })}
            testID="import-commit"
          />
        </>
      }
    >
      <FlatList
        data={rows}
        initialNumToRender={FIRST_PAINT_ROW_COUNT}
        contentContainerStyle={layout.listContent}
        ListHeaderComponent={
          <>
            {!hasNameColumn(mapping) && <Callout message={t('rosterImport.noNameColumn')} />}
            {rows.some(({ notes }) => notes.includes('garbled')) && (
              <Callout message={t('rosterImport.garbledHelp')} testID="import-garbled" />
            )}
          </>
        }
        renderItem={({ item: { player, notes, isSelected, sourceNumber }, index }) => (
          <ImportRow
            leading={<NumberCircle value={isSelected ? player.number : (sourceNumber ?? '–')} />}
            title={player.name || '—'}
            subtitle={isSelected ? describePositions(t, player) : undefined}
            warning={joinDetails(
              ...notes.map((note) => t(`rosterImport.notes.${note}`, { number: sourceNumber })),
            )}
            isSelected={isSelected}
            onToggle={() => toggleRow(index)}
            onEdit={() => setPage({ index })}
          />
        )}
      />
      {page && (
        <Sheet onClose={() => setPage(null)}>
          {page === 'columns' ? (
            <ColumnsPage table={table} mapping={mapping} onChange={changeMapping} />
          ) : (
            <RosterRowPage
              row={rows[page.index]}
              numberHolders={numberHolders}
              onSave={(player) =>
                updateRow(page.index, {
                  player,
                  sourceNumber: player.number,
                  isSelected: true,
                  notes: [],
                })
              }
            />
          )}
        </Sheet>
      )}
    </Screen>
  );
}
