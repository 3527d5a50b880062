import type { TFunction } from 'i18next';
import ICAL from 'ical.js';

import { getEventTitle } from '@/i18n/labels';
import { buildExportUid, type ScheduleEvent } from '@/lacrosse/schedule';
import { hasStartTime, parseStartAt } from '@/lib/dates';

const EVENT_DURATION = 'PT1H30M';

function createComponent(
  name: string,
  properties: Record<string, string | ICAL.Time | ICAL.Duration>,
): ICAL.Component {
  const component = new ICAL.Component(name);
  for (const [key, value] of Object.entries(properties)) {
    // The library escapes line feeds, but not carriage returns.
    if (value)
      component.addPropertyWithValue(
        key,
        typeof value === 'string' ? value.replace(/\r\n?/g, '\n') : value,
      );
  }
  return component;
}

export function writeCalendar(
  t: TFunction,
  teamName: string,
  events: ScheduleEvent[],
  now: Date,
): string {
  const calendar = createComponent('vcalendar', {
    version: '2.0',
    prodid: '-//Stickside//Schedule//EN',
  });
  for (const event of events) {
    const isTimed = hasStartTime(event.startAt);
    calendar.addSubcomponent(
      createComponent('vevent', {
        uid: buildExportUid(event.id),
        dtstamp: ICAL.Time.fromJSDate(now, true),
        dtstart: isTimed
          ? ICAL.Time.fromJSDate(parseStartAt(event.startAt), true)
          : ICAL.Time.fromDateString(event.startAt),
        duration: ICAL.Duration.fromString(isTimed ? EVENT_DURATION : 'P1D'),
        summary: event.opponent
          ? `${teamName} ${getEventTitle(t, event)}`
          : getEventTitle(t, event),
        categories: event.type,
        location: event.location,
        description: event.notes,
        status: event.cancelled ? 'CANCELLED' : 'CONFIRMED',
      }),
    );
  }
  return `${calendar.toString()}\r\n`;
}
