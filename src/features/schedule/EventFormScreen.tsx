import { isValid } from 'date-fns/isValid';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ConfirmPage, Sheet, useDiscardGuard } from '@/components/sheet';
import { useDraft } from '@/hooks/use-draft';
import {
  useCreateEvent,
  useDeleteEvent,
  useEvent,
  useUpdateEvent,
  type SeriesScope,
} from '@/hooks/use-events';
import { useTranslator } from '@/hooks/use-language';
import { selectDay } from '@/hooks/use-selected-day';
import { createEventDetails, type ScheduleEntry } from '@/lacrosse/schedule';
import { parseStartAt } from '@/lib/dates';

import { DeleteEventPage } from './DeleteEventPage';
import { convertToEventForm, parseEventForm, type EventForm } from './event-form';
import { EventFields } from './EventFields';

export function EventFormScreen(): ReactElement {
  const { eventId, type, day } = useLocalSearchParams<{
    eventId?: string;
    type?: string;
    day?: string;
  }>();
  if (eventId) return <StoredEventEditor eventId={eventId} />;
  if (!day || !isValid(parseStartAt(day))) return <MissingRecordScreen />;
  return (
    <EventEditor
      initialForm={convertToEventForm(
        createEventDetails(type === 'training' ? type : 'game', day),
        true,
      )}
    />
  );
}

function StoredEventEditor({ eventId }: { eventId: string }): ReactElement {
  const event = useEvent(eventId);
  return event ? (
    <EventEditor event={event} initialForm={convertToEventForm(event)} />
  ) : (
    <MissingRecordScreen isLoading={event === undefined} />
  );
}

function EventEditor({
  event,
  initialForm,
}: {
  event?: ScheduleEntry;
  initialForm: EventForm;
}): ReactElement {
  const t = useTranslator();
  const [id] = useState(() => event?.id ?? randomUUID());
  const { draft, updateDraft, isEdited } = useDraft(() => initialForm);
  const { discardPrompt, leaveScreen } = useDiscardGuard(isEdited);
  const createEvent = useCreateEvent();
  const updateEvent = useUpdateEvent(id);
  const deleteEvent = useDeleteEvent(id);
  const [scope, setScope] = useState<SeriesScope>('single');
  const [page, setPage] = useState<'save' | 'delete' | null>(null);

  function closeEditor(navigate?: () => void): void {
    setPage(null);
    selectDay(draft.day);
    leaveScreen(navigate);
  }

  function saveEvent(): void {
    const { details, repeat } = parseEventForm(draft);
    const callbacks = { onSuccess: () => closeEditor() };
    if (event) updateEvent({ details, scope }, callbacks);
    else createEvent({ ...details, id, repeat }, callbacks);
  }

  const scopeOptions = event?.seriesId ? (
    <RowGroup>
      {(['single', 'following'] as const).map((option) => (
        <Row
          key={option}
          role="radio"
          title={t(`schedule.scopes.${option}`)}
          isChecked={scope === option}
          onPress={() => setScope(option)}
          testID={`scope-${option}`}
        />
      ))}
    </RowGroup>
  ) : null;

  return (
    <Screen
      title={event ? t('schedule.edit') : t(`schedule.add.${draft.type}`)}
      body="form"
      dock={
        <>
          {event && (
            <Button
              variant="secondary"
              icon="trash-outline"
              label={t('common.delete')}
              onPress={() => setPage('delete')}
              testID="event-delete"
            />
          )}
          <Button
            label={t('common.save')}
            onPress={scopeOptions ? () => setPage('save') : saveEvent}
            testID="event-save"
          />
        </>
      }
    >
      <EventFields form={draft} onChange={updateDraft} event={event} />
      {event && page && (
        <Sheet onClose={() => setPage(null)}>
          {page === 'save' ? (
            <ConfirmPage
              title={t('schedule.saveRepeating')}
              message={t('schedule.repeatingMessage')}
              confirmLabel={t('common.save')}
              onConfirm={saveEvent}
            >
              {scopeOptions}
            </ConfirmPage>
          ) : (
            <DeleteEventPage
              event={event}
              onConfirm={() =>
                deleteEvent(scope, { onSuccess: () => closeEditor(router.dismissAll) })
              }
            >
              {scopeOptions}
            </DeleteEventPage>
          )}
        </Sheet>
      )}
      {discardPrompt}
    </Screen>
  );
}
