import type { Timing, Variant } from '../formats';
import type { Assignments, Slot } from '../lineup';
import type { EventKind } from './event-kinds';

export const GAME_STATUSES = ['scheduled', 'live', 'final'] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

export const MAX_RATING = 10;

/** A position in game time. `clockMs` is the time elapsed in the 1-based `period`. */
export interface Stamp {
  period: number;
  clockMs: number;
}

export interface Clock extends Stamp {
  /** Epoch milliseconds at which `clockMs` was sampled, or null while paused. */
  runningSince: number | null;
  /** Elapsed time at which each earlier period ended. */
  endedPeriodsMs: number[];
  timing: Timing;
}

export interface Score {
  ourScore: number;
  theirScore: number;
}

export interface Game extends Variant, Clock, Score {
  /** Equal to the id of the game's schedule event. */
  id: string;
  status: GameStatus;
  notes: string;
  /** The saved lineup chosen as the source of starters. */
  lineupId: string | null;
  /** Copied from the formation at the start, so that later edits cannot change the game. */
  slots: Slot[];
  starters: Assignments;
  /** Ids of the players expected at the start, in picker order. */
  squad: string[];
}

export const PENALTY_TYPES = [
  'technical',
  'personal',
  'green',
  'yellow',
  'red',
  'minor',
  'major',
] as const;

export interface Penalty {
  type: (typeof PENALTY_TYPES)[number];
  durationMs: number;
  releasable: boolean;
}

export interface MatchEventDraft {
  id: string;
  kind: EventKind;
  playerId: string | null;
  /** Null, like `clockMs`, for the goals of a score-only result. */
  period: number | null;
  clockMs: number | null;
  createdAt: string;
  /** Events with the same `batchId` are undone together. */
  batchId: string;
  /** For an assist, its goal. */
  goalId: string | null;
  penalty: Penalty | null;
  /** For a substitution or goalie change, the slot that `playerId` takes. */
  slotKey: string | null;
  /** For a substitution made from the rotation plan, the index of its shift. */
  shift: number | null;
  sequence?: number;
}

export interface MatchEvent extends MatchEventDraft {
  /** Recording order within the game. Breaks ties between equal stamps. */
  sequence: number;
}

/** A player without an attendance entry is present throughout. */
export interface Attendance {
  playerId: string;
  absent: boolean;
  arrival: Stamp | null;
  departure: Stamp | null;
}

export interface Appearance {
  playerId: string;
  /** Null if the coach skipped the rating. */
  rating: number | null;
}
