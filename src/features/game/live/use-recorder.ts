import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { GameLogWriter } from '@/hooks/use-game-log';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { useAllPlayers } from '@/hooks/use-players';
import { findGoalieId, type EventKind, type MatchEventDraft } from '@/lacrosse/game';
import { listAssistableGoals, startEventDraft } from '@/lacrosse/game/event-drafts';

import { describeSavedEvent } from '../log/describe-event';

/**
 * A second tap on the same one-tap shortcut within this interval is ignored. The guard in
 * `components/double-tap.ts` is shorter and skips synthesised taps, so that it never blocks fast
 * input across controls. A shortcut has no picker to absorb a slower or synthesised repeat, which
 * would record a second event.
 */
const DOUBLE_TAP_MS = 400;

/** An event that has its id and stamp, and waits for its player. */
export interface PendingPick {
  draft: MatchEventDraft;
  /** For an assist, its goal. */
  goal?: MatchEventDraft;
}

export interface Recorder {
  pending: PendingPick | null;
  /** Returns an unsaved event, stamped with the current game time. */
  createDraft: (kind: EventKind) => MatchEventDraft;
  /** Stamps an event and asks for its player. */
  startEvent: (kind: EventKind) => void;
  pickPlayer: (playerId: string | null) => void;
  cancelPick: () => void;
  updateEvent: (event: MatchEventDraft) => void;
  /** Records in one tap, crediting the goalie who is in goal. */
  recordShortcut: (kind: 'save' | 'oppgoal' | 'opppenalty') => void;
}

export function useRecorder({ game, log }: GameRecord, writer: GameLogWriter): Recorder {
  const t = useTranslator();
  const players = useAllPlayers();
  const [pending, setPending] = useState<PendingPick | null>(null);
  const lastShortcutRef = useRef({ kind: '', time: 0 });
  const createDraft = (kind: EventKind): MatchEventDraft =>
    startEventDraft(randomUUID(), Date.now(), kind, game, log);

  function saveAndAnnounce(events: MatchEventDraft[]): void {
    const event = events[events.length - 1];
    writer.saveEvents(events, (savedLog) =>
      showToast(describeSavedEvent(t, event, game.mode, players, savedLog)),
    );
  }

  function startEvent(kind: EventKind): void {
    const goal = kind === 'assist' ? listAssistableGoals(log).at(-1) : undefined;
    if (kind === 'assist' && !goal) showToast(t('errors.assistWithoutGoal'));
    else setPending({ draft: { ...createDraft(kind), goalId: goal?.id ?? null }, goal });
  }

  function pickPlayer(playerId: string | null): void {
    if (!pending) return;
    const event = { ...pending.draft, playerId };
    setPending(
      event.kind === 'goal'
        ? {
            goal: event,
            draft: { ...createDraft('assist'), goalId: event.id, batchId: event.batchId },
          }
        : null,
    );
    if (event.kind === 'assist' && playerId === null) return;
    // The goal of the same batch is saved again, in case its own write failed.
    saveAndAnnounce(pending.goal?.batchId === event.batchId ? [pending.goal, event] : [event]);
  }

  function recordShortcut(kind: EventKind): void {
    const time = performance.now();
    const last = lastShortcutRef.current;
    if (last.kind === kind && time - last.time < DOUBLE_TAP_MS) return;
    lastShortcutRef.current = { kind, time };
    saveAndAnnounce([
      { ...createDraft(kind), playerId: kind === 'opppenalty' ? null : findGoalieId(game, log) },
    ]);
  }

  return {
    pending,
    createDraft,
    startEvent: useLatestCallback(startEvent),
    pickPlayer: useLatestCallback(pickPlayer),
    recordShortcut: useLatestCallback(recordShortcut),
    cancelPick: () => setPending(null),
    updateEvent: (event) => saveAndAnnounce([event]),
  };
}
