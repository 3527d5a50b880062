import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';

import type { NewEvent } from '@/hooks/use-events';
import type { EventDetails } from '@/lacrosse/schedule';
import { buildStartAt, hasStartTime, parseStartAt } from '@/lib/dates';

const DEFAULT_START_HOUR = 17;
const DEFAULT_REPEAT_WEEKS = 8;

export interface EventForm extends Omit<EventDetails, 'startAt'> {
  day: Date;
  time: Date;
  isTimeSet: boolean;
  /** Empty if the event does not repeat. */
  weekdays: number[];
  /** Null until the coach changes the default. */
  until: Date | null;
}

export function convertToEventForm(
  details: EventDetails,
  isTimeSet = hasStartTime(details.startAt),
): EventForm {
  const { type, startAt, opponent, title, location, notes, cancelled, scrimmage } = details;
  const day = parseStartAt(startAt);
  const time = hasStartTime(startAt) ? day : setHours(day, DEFAULT_START_HOUR);
  return {
    type,
    opponent,
    title,
    location,
    notes,
    cancelled,
    scrimmage,
    day,
    time,
    isTimeSet,
    weekdays: [],
    until: null,
  };
}

export function getRepeatEnd({ day, until }: Pick<EventForm, 'day' | 'until'>): Date {
  return until ?? addWeeks(day, DEFAULT_REPEAT_WEEKS);
}

export function parseEventForm({ day, time, isTimeSet, weekdays, until, ...fields }: EventForm): {
  details: EventDetails;
  repeat: NewEvent['repeat'];
} {
  return {
    details: { ...fields, startAt: buildStartAt(day, isTimeSet ? time : null) },
    repeat: weekdays.length > 0 ? { weekdays, until: getRepeatEnd({ day, until }) } : undefined,
  };
}
