import { compact } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object/pick';

import { MAX_LINE_LENGTH, MAX_NOTES_LENGTH } from '@/constants/limits';
import { parseStartAt, type StartAt } from '@/lib/dates';
import { normalizeText, sliceCodePoints } from '@/lib/text';

import {
  createImportMatcher,
  isPlayed,
  type EventDetails,
  type ImportedEvent,
  type ScheduleEntry,
} from '../schedule';
import { classifyTitle, findRecurringSide, hasDashFixtures } from './classify';

export interface CalendarOccurrence {
  uid: string;
  /** Identifies an occurrence of a repeating event. Empty if the event does not repeat. */
  occurrenceDate: string;
  startAt: StartAt;
  summary: string;
  location: string;
  description: string;
  category: string;
  isCancelled: boolean;
}

export interface CalendarFile {
  name: string;
  occurrences: CalendarOccurrence[];
  /** The UIDs for which the file defines every occurrence, rather than only an override. */
  completeUids: string[];
}

export interface CalendarRow {
  event: ImportedEvent;
  summary: string;
  status: 'new' | 'unclassified' | 'update' | 'played';
  isSelected: boolean;
}

export interface CalendarPreview {
  rows: CalendarRow[];
  /** Upcoming stored occurrences that the file's repeat rules no longer produce. */
  droppedIds: string[];
}

function buildRow(
  occurrence: CalendarOccurrence,
  ourNames: string[],
  usesDashFixtures: boolean,
): CalendarRow {
  const { summary, category, occurrenceDate } = occurrence;
  const { type, title, cancelled, ...guesses } = classifyTitle(summary, {
    ourNames,
    category,
    isRepeating: occurrenceDate !== '',
    usesDashFixtures,
  });
  const details: EventDetails = {
    ...guesses,
    type: type ?? 'training',
    title,
    startAt: occurrence.startAt,
    location: sliceCodePoints(normalizeText(occurrence.location), MAX_LINE_LENGTH),
    notes: sliceCodePoints(occurrence.description.normalize('NFC'), MAX_NOTES_LENGTH),
    cancelled: cancelled || occurrence.isCancelled,
  };
  const event = {
    ...details,
    sourceDetails: details,
    sourceUid: occurrence.uid,
    sourceOccurrence: occurrenceDate,
  };
  return { event, summary, status: type ? 'new' : 'unclassified', isSelected: type !== null };
}

/** Applies only the fields that changed in the file, so that the coach's corrections are kept. */
function mergeWithStored(row: CalendarRow, stored: ScheduleEntry | undefined): CalendarRow {
  if (!stored) return row;
  const { sourceUid, sourceDetails } = row.event;
  const previousDetails = stored.sourceUid === sourceUid ? stored.sourceDetails : null;
  const fields = Object.keys(sourceDetails) as (keyof EventDetails)[];
  const unchangedFields = fields.filter(
    (field) => sourceDetails[field] === previousDetails?.[field],
  );
  // Our own export has no previous version, and carries no title or scrimmage flag.
  const event = {
    ...row.event,
    ...pick(stored, previousDetails ? unchangedFields : ['title', 'scrimmage']),
  };
  return {
    ...row,
    event,
    status: isPlayed(stored) ? 'played' : 'update',
    isSelected: !isPlayed(stored),
  };
}

export function buildCalendarPreview(
  file: CalendarFile,
  teamName: string,
  storedEvents: ScheduleEntry[],
  now: Date,
): CalendarPreview {
  const summaries = file.occurrences.map(({ summary }) => summary);
  const ourNames = compact([findRecurringSide(summaries, teamName), file.name, teamName]);
  const usesDashFixtures = hasDashFixtures(summaries, ourNames);
  const findMatch = createImportMatcher(storedEvents);
  const rows = file.occurrences.map((occurrence) =>
    buildRow(occurrence, ourNames, usesDashFixtures),
  );
  const matched = new Set(rows.map(({ event }) => findMatch(event)));
  const completeUids = new Set(file.completeUids);
  const dropped = storedEvents.filter(
    (event) =>
      event.sourceUid &&
      completeUids.has(event.sourceUid) &&
      !matched.has(event) &&
      !event.cancelled &&
      !event.sourceDetails?.cancelled &&
      !isPlayed(event) &&
      parseStartAt(event.startAt) > now,
  );
  return {
    rows: rows.map((row) => mergeWithStored(row, findMatch(row.event))),
    droppedIds: dropped.map(({ id }) => id),
  };
}
