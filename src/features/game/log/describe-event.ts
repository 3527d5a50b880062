import type { TFunction } from 'i18next';

import { getKindLabel } from '@/i18n/labels';
import type { Mode } from '@/lacrosse/formats';
import {
  findPenaltyWarning,
  type EventKind,
  type MatchEvent,
  type MatchEventDraft,
  type Penalty,
} from '@/lacrosse/game';
import { formatPlayer, type Player } from '@/lacrosse/roster';
import { findById } from '@/lib/collections';
import { formatDuration } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

export function describePenalty(t: TFunction, { type, durationMs }: Penalty): string {
  return `${t(`penalties.types.${type}`)} ${formatDuration(durationMs)}`;
}

/** The label for an event of `kind` that has no player. */
export function getNoPlayerLabel(t: TFunction, kind: EventKind): string {
  if (kind === 'assist' || kind === 'goalie' || kind === 'oppgoal' || kind === 'substitution')
    return t(`game.noPlayer.${kind}`);
  return t('game.noPlayer.other');
}

/** The player of an event, with its penalty or slot. */
export function describeEventDetail(
  t: TFunction,
  event: MatchEventDraft,
  players: Player[],
): string {
  const player = findById(players, event.playerId);
  const playerLabel = player ? formatPlayer(player) : getNoPlayerLabel(t, event.kind);
  if (event.kind === 'oppgoal') return player ? t('game.inGoal', { player: playerLabel }) : '';
  return joinDetails(
    event.kind !== 'opppenalty' && playerLabel,
    event.penalty && describePenalty(t, event.penalty),
    event.kind === 'substitution' && event.slotKey,
  );
}

export function describeEvent(
  t: TFunction,
  event: MatchEventDraft,
  mode: Mode,
  players: Player[],
): string {
  return joinDetails(getKindLabel(t, event.kind, mode), describeEventDetail(t, event, players));
}

/** The confirmation that `event` was saved, with any penalty warning that `savedLog` gives. */
export function describeSavedEvent(
  t: TFunction,
  event: MatchEventDraft,
  mode: Mode,
  players: Player[],
  savedLog: MatchEvent[],
): string {
  const warning =
    event.penalty && event.playerId ? findPenaltyWarning(savedLog, event.playerId) : null;
  return joinDetails(
    t('common.savedNamed', { name: describeEvent(t, event, mode, players) }),
    warning && t(`penalties.warnings.${warning}`),
  );
}
