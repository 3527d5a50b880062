import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import { listAttendance, saveAttendance } from '@/db/attendance';
import {
  createEvent,
  deleteEvent,
  findEvent,
  importEvents,
  listEvents,
  listEventsAround,
  updateEvent,
  type CalendarImport,
  type NewEvent,
  type SeriesScope,
} from '@/db/events';
import type { Attendance } from '@/lacrosse/game';
import type { EventDetails, ScheduleEntry } from '@/lacrosse/schedule';

import { useDatabaseQuery } from './use-database';
import { useTeam } from './use-teams';
import { useWrite, type Write } from './use-write';

export type { NewEvent, SeriesScope };

export function useMonthEvents(day: Date): ScheduleEntry[] | undefined {
  const { id } = useTeam();
  const monthStart = startOfMonth(day);
  return useDatabaseQuery(['month-events', id, monthStart], ['events', 'results'], (session) =>
    listEventsAround(session, id, monthStart, endOfMonth(monthStart)),
  );
}

export function useAllEvents(): ScheduleEntry[] | undefined {
  const { id } = useTeam();
  return useDatabaseQuery(['events', id], ['events', 'results'], (session) =>
    listEvents(session, id),
  );
}

/** Null if the active team has no such event. */
export function useEvent(eventId: string): ScheduleEntry | null | undefined {
  const { id } = useTeam();
  return useDatabaseQuery(['event', id, eventId], ['events', 'results'], (session) =>
    findEvent(session, id, eventId),
  );
}

export function useCreateEvent(): Write<NewEvent> {
  const { id } = useTeam();
  return useWrite(['events'], (session, event) => createEvent(session, id, event));
}

export function useUpdateEvent(
  eventId: string,
): Write<{ details: EventDetails; scope: SeriesScope }> {
  return useWrite(['events'], (session, { details, scope }) =>
    updateEvent(session, eventId, details, scope),
  );
}

export function useDeleteEvent(eventId: string): Write<SeriesScope> {
  return useWrite(['events', 'results'], (session, scope) => deleteEvent(session, eventId, scope));
}

export function useImportEvents(): Write<CalendarImport> {
  const { id } = useTeam();
  return useWrite(['events'], (session, calendar, context) =>
    importEvents(session, id, calendar, context),
  );
}

export function useAttendance(eventId: string): Attendance[] | undefined {
  return useDatabaseQuery(['attendance', eventId], ['events', 'players'], (session) =>
    listAttendance(session, eventId),
  );
}

export function useSaveAttendance(eventId: string): Write<Attendance> {
  return useWrite(
    ['events'],
    (session, entry, context) => saveAttendance(session, eventId, entry, context),
    'append',
  );
}
