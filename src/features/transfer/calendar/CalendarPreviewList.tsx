import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { layout } from '@/components/layout-styles';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet, SheetPage } from '@/components/sheet';
import { TextField } from '@/components/TextField';
import { goBack } from '@/hooks/navigation';
import { useDraft } from '@/hooks/use-draft';
import { useImportEvents } from '@/hooks/use-events';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { selectDay } from '@/hooks/use-selected-day';
import { useTeam } from '@/hooks/use-teams';
import { formatStart } from '@/i18n/date-labels';
import { getEventTitle } from '@/i18n/labels';
import {
  buildCalendarPreview,
  type CalendarFile,
  type CalendarRow,
} from '@/lacrosse/calendar-import';
import { EVENT_TYPES, type ScheduleEntry } from '@/lacrosse/schedule';
import { parseStartAt } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import { ImportRow } from '../ImportRow';

interface CalendarPreviewListProps {
  file: CalendarFile;
  storedEvents: ScheduleEntry[];
  onRestart: () => void;
}

export function CalendarPreviewList({
  file,
  storedEvents,
  onRestart,
}: CalendarPreviewListProps): ReactElement {
  const t = useTranslator();
  const team = useTeam();
  const importEvents = useImportEvents();
  const {
    draft: { rows, droppedIds },
    updateDraft,
  } = useDraft(() => buildCalendarPreview(file, team.name, storedEvents, new Date()));
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const events = rows.filter(({ isSelected }) => isSelected).map(({ event }) => event);

  function replaceRow(index: number, replacement: CalendarRow): void {
    updateDraft({ rows: rows.map((row, rowIndex) => (rowIndex === index ? replacement : row)) });
    setEditedIndex(null);
  }

  function handleImported(): void {
    const starts = events.map(({ startAt }) => parseStartAt(startAt));
    const now = new Date();
    selectDay(starts.find((start) => start >= now) ?? starts.at(-1) ?? now);
    showToast(t('calendarImport.imported', { count: events.length }));
    goBack();
  }

  return (
    <Screen
      body="fixed"
      title={t('calendarImport.title')}
      subtitle={file.name}
      dock={
        <>
          <Button variant="secondary" label={t('common.startOver')} onPress={onRestart} />
          <Button
            label={t('calendarImport.commit', { count: events.length })}
            disabled={events.length + droppedIds.length === 0}
            onPress={() => importEvents({ events, droppedIds }, { onSuccess: handleImported })}
            testID="import-commit"
          />
        </>
      }
    >
      <FlatList
        data={rows}
        contentContainerStyle={layout.listContent}
        ListHeaderComponent={
          droppedIds.length > 0 ? (
            <Callout message={t('calendarImport.dropped', { count: droppedIds.length })} />
          ) : null
        }
        renderItem={({ item: row, index }) => {
          const { event, status, isSelected } = row;
          return (
            <ImportRow
              title={getEventTitle(t, event)}
              subtitle={joinDetails(
                status !== 'unclassified' && t(`eventTypes.${event.type}`),
                formatStart(t, event.startAt),
              )}
              warning={joinDetails(
                event.cancelled && t('schedule.cancelled'),
                event.type === 'game' && event.scrimmage && t('schedule.scrimmage'),
                status !== 'new' && t(`calendarImport.statuses.${status}`),
              )}
              isSelected={isSelected}
              disabled={status === 'played'}
              onToggle={() => replaceRow(index, { ...row, isSelected: !isSelected })}
              onEdit={() => setEditedIndex(index)}
            />
          );
        }}
      />
      {editedIndex !== null && (
        <Sheet onClose={() => setEditedIndex(null)}>
          <CalendarRowPage row={rows[editedIndex]} onSave={(row) => replaceRow(editedIndex, row)} />
        </Sheet>
      )}
    </Screen>
  );
}

function CalendarRowPage({
  row,
  onSave,
}: {
  row: CalendarRow;
  onSave: (row: CalendarRow) => void;
}): ReactElement {
  const t = useTranslator();
  const { draft, updateDraft } = useDraft(() => row.event);
  const status = row.status === 'unclassified' ? 'new' : row.status;
  return (
    <SheetPage
      title={row.summary || getEventTitle(t, draft)}
      subtitle={formatStart(t, draft.startAt)}
      footer={
        <Button
          label={t('common.done')}
          onPress={() => onSave({ ...row, event: draft, status, isSelected: true })}
          testID="import-row-save"
        />
      }
    >
      <SegmentedControl
        label={t('schedule.type')}
        options={EVENT_TYPES}
        value={draft.type}
        onChange={(type) => updateDraft({ type })}
        getLabel={(type) => t(`eventTypes.${type}`)}
        testID="event-type"
      />
      {draft.type === 'game' && (
        <TextField
          label={t('schedule.opponent')}
          value={draft.opponent}
          onChangeText={(opponent) => updateDraft({ opponent })}
          testID="event-opponent"
        />
      )}
    </SheetPage>
  );
}
