import { getLastRecordedPeriod, readClock } from './clock';
import { isCreditedToGoalie, isPenaltyKind, type EventKind } from './event-kinds';
import { createMatchEvent, listEarlierEvents } from './log';
import { findGoalieId, findGoalSlotKey, getSubstitutionStamp } from './on-field';
import { listPenaltyOptions } from './penalties';
import type { Game, MatchEvent, MatchEventDraft } from './types';

/** Returns `draft` as an event of `kind`, with the links and defaults that this kind requires. */
export function changeEventKind(
  draft: MatchEventDraft,
  kind: EventKind,
  game: Game,
): MatchEventDraft {
  const defaultSlotKeys: Partial<Record<EventKind, string | null>> = {
    goalie: findGoalSlotKey(game),
    substitution: draft.slotKey ?? game.slots[0]?.key,
  };
  return {
    ...draft,
    kind,
    playerId: kind === 'opppenalty' ? null : draft.playerId,
    goalId: kind === 'assist' ? draft.goalId : null,
    penalty: isPenaltyKind(kind) ? (draft.penalty ?? listPenaltyOptions(game)[0]) : null,
    slotKey: defaultSlotKeys[kind] ?? null,
    shift: kind === 'substitution' ? draft.shift : null,
  };
}

/** Returns an event of `kind` without a player, stamped at the epoch time `now`. */
export function startEventDraft(
  id: string,
  now: number,
  kind: EventKind,
  game: Game,
  log: MatchEvent[],
): MatchEventDraft {
  const stamp = kind === 'goalie' ? getSubstitutionStamp(game, log, now) : readClock(game, now);
  return changeEventKind(createMatchEvent(id, now, { kind, ...stamp }), kind, game);
}

/** Lists the goals that the assist `assistId` could be linked to, oldest first. */
export function listAssistableGoals(log: MatchEvent[], assistId?: string): MatchEvent[] {
  const others = log.filter((event) => event.id !== assistId);
  const assistedIds = new Set(others.map((event) => event.goalId));
  return others.filter((event) => event.kind === 'goal' && !assistedIds.has(event.id));
}

/**
 * Extends `changeEventKind` with defaults from `log`: an assist takes the latest goal without one,
 * and an event that becomes a save or a goal against takes the goalie in goal at its stamp.
 */
export function changeKindAndPrefill(
  draft: MatchEventDraft,
  kind: EventKind,
  game: Game,
  log: MatchEvent[],
): MatchEventDraft {
  const goalId = draft.goalId ?? listAssistableGoals(log, draft.id).at(-1)?.id ?? null;
  const playerId =
    isCreditedToGoalie(kind) && !isCreditedToGoalie(draft.kind)
      ? findGoalieId(game, listEarlierEvents(log, draft))
      : draft.playerId;
  return changeEventKind({ ...draft, goalId, playerId }, kind, game);
}

/** Returns the last period that an event can be moved to. A final game allows one more overtime. */
export function getLastEditablePeriod(game: Game, log: MatchEvent[]): number {
  if (game.status === 'live') return game.period;
  return Math.max(game.period, getLastRecordedPeriod(game.timing, log)) + 1;
}
