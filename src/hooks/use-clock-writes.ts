import useLatestCallback from 'use-latest-callback';

import { saveClockCheckpoint, saveLiveClock, updateClock } from '@/db/games';
import {
  applyClockCommand,
  createClockCheckpoint,
  type Clock,
  type ClockCommand,
  type Game,
} from '@/lacrosse/game';

import { usePatchGameRecord, type GameRecord } from './use-games';
import { useLeaveListener } from './use-leave-listener';
import { useIsModeLocked } from './use-mode-lock';
import { useWrite, type Write } from './use-write';

function replaceLiveClock(record: GameRecord, clock: Clock): GameRecord {
  return record.game.status === 'live' ? { ...record, game: { ...record.game, ...clock } } : record;
}

/** Updates the cache first, so that an event tapped right afterwards gets the new period and time. */
export function useUpdateClock(game: Game): (command: ClockCommand) => void {
  const { id } = game;
  const patchRecord = usePatchGameRecord(id);
  const write = useWrite<Clock>(
    [],
    (session, clock) => saveLiveClock(session, id, clock),
    'autosave',
  );
  return useLatestCallback((command: ClockCommand) => {
    const clock = applyClockCommand(game, command, Date.now());
    patchRecord((record) => replaceLiveClock(record, clock));
    write(clock);
  });
}

/** Checkpoints a running clock when the caller can no longer watch for a change of device time. */
export function useClockCheckpoints(game: Game): void {
  const isLocked = useIsModeLocked(game);
  const patchRecord = usePatchGameRecord(game.id);
  const write = useWrite<number>(
    [],
    (session, now) => saveClockCheckpoint(session, game.id, now),
    'autosave',
  );
  useLeaveListener(() => {
    if (isLocked || game.runningSince === null) return;
    const now = Date.now();
    // `game` can be stale at unmount, so the cache and the database each resample their own clock.
    patchRecord((record) => {
      const checkpoint = createClockCheckpoint(record.game, now);
      return checkpoint ? replaceLiveClock(record, checkpoint) : record;
    });
    write(now);
  });
}

/** Applies several commands in one transaction, and refreshes the plan and minutes they affect. */
export function useCorrectClock(gameId: string): Write<ClockCommand[]> {
  return useWrite(['games', 'results'], async (session, commands, context) => {
    for (const command of commands) await updateClock(session, gameId, command, context);
  });
}
