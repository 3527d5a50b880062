import { sortBy } from 'es-toolkit/array';

import { parseStartAt, type StartAt } from '@/lib/dates';

import type { GameStatus, Score } from './game';

export const EVENT_TYPES = ['game', 'training'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export interface EventDetails {
  type: EventType;
  startAt: StartAt;
  /** Empty for a training, and for a game whose opponent is not named yet. */
  opponent: string;
  /** Names a training, or an imported game that has no opponent. */
  title: string;
  location: string;
  notes: string;
  cancelled: boolean;
  /** A scrimmage is excluded from the record and the season statistics. */
  scrimmage: boolean;
}

export interface ScheduleEvent extends EventDetails {
  id: string;
  teamId: string;
  seasonId: string;
  /** Shared by the occurrences of one weekly repeat. */
  seriesId: string | null;
  /** The iCalendar UID of an imported event. */
  sourceUid: string | null;
  /** The original date of an imported occurrence. Empty if the source event does not repeat. */
  sourceOccurrence: string;
  /** What the file said at the last import. */
  sourceDetails: EventDetails | null;
}

export interface ScheduleEntry extends ScheduleEvent {
  /** Null for a training. */
  game: (Score & { status: GameStatus }) | null;
}

export interface ImportedEvent extends EventDetails {
  sourceUid: string;
  sourceOccurrence: string;
  sourceDetails: EventDetails;
}

export function createEventDetails(type: EventType, startAt: StartAt): EventDetails {
  return {
    type,
    startAt,
    opponent: '',
    title: '',
    location: '',
    notes: '',
    cancelled: false,
    scrimmage: false,
  };
}

export function isPlayed({ game }: Pick<ScheduleEntry, 'game'>): boolean {
  return game !== null && game.status !== 'scheduled';
}

export function sortByStart<Item extends { startAt: StartAt }>(items: Item[]): Item[] {
  // Parses each `startAt` once instead of once per comparison.
  const entries = items.map((item) => ({ item, time: parseStartAt(item.startAt).getTime() }));
  return sortBy(entries, ['time']).map(({ item }) => item);
}

export function buildExportUid(eventId: string): string {
  return `${eventId}@stickside`;
}

/** Returns a lookup of the stored event that an imported one updates, our own exports included. */
export function createImportMatcher<Stored extends ScheduleEvent>(
  storedEvents: Stored[],
): (imported: ImportedEvent) => Stored | undefined {
  const eventsByKey = new Map<string, Stored>();
  for (const event of storedEvents) {
    eventsByKey.set(`${buildExportUid(event.id)}/`, event);
    if (event.sourceUid) eventsByKey.set(`${event.sourceUid}/${event.sourceOccurrence}`, event);
  }
  return (imported) => eventsByKey.get(`${imported.sourceUid}/${imported.sourceOccurrence}`);
}
