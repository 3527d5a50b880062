import { listPlayingTime, readAttendanceSummary, readSeasonDebt } from '@/db/playing-time';
import { recordPlayedAsPlanned, saveRotationPlan } from '@/db/rotation-plans';
import type { Player } from '@/lacrosse/roster';
import type { PlanContext, RotationPlan } from '@/lacrosse/rotation';
import type { ScheduleEvent } from '@/lacrosse/schedule';
import type { AttendanceSummary, GamePlayingTime } from '@/lacrosse/season';

import { useDatabaseQuery } from './use-database';
import type { GameRecord } from './use-games';
import { useRoster } from './use-players';
import { useSeasonScope } from './use-stats';
import { useTeam } from './use-teams';
import { useWrite, type Write } from './use-write';

/**
 * Replays a whole season, which the screens of one game do not change. It therefore has no topics,
 * and is discarded as soon as no focused screen uses it.
 */
export function useSeasonDebt(
  event: ScheduleEvent,
  isEnabled = true,
): PlanContext['seasonDebt'] | undefined {
  return useDatabaseQuery(
    ['season-debt', event.seasonId],
    [],
    (session) => readSeasonDebt(session, event),
    { gcTime: 0, enabled: isEnabled },
  );
}

export function usePlanContext(
  { game, event, attendance }: GameRecord,
  isEnabled = true,
): PlanContext | undefined {
  const players = useRoster();
  const seasonDebt = useSeasonDebt(event, isEnabled);
  return seasonDebt && { game, players, attendance, seasonDebt };
}

/** A null plan removes the stored one. */
export function useSaveRotationPlan(gameId: string): Write<RotationPlan | null> {
  return useWrite(['games'], (session, plan) => saveRotationPlan(session, gameId, plan));
}

export function useRecordPlayedAsPlanned(): Write<string> {
  const { id } = useTeam();
  return useWrite(['games', 'results'], (session, gameId, context) =>
    recordPlayedAsPlanned(session, id, gameId, context),
  );
}

export function usePlayingTime(): GamePlayingTime[] | undefined {
  const scope = useSeasonScope();
  return useDatabaseQuery(['playing-time', scope], ['results', 'events'], (session) =>
    listPlayingTime(session, scope),
  );
}

export function useAttendanceSummary(player: Player): AttendanceSummary | undefined {
  const scope = useSeasonScope();
  return useDatabaseQuery(
    ['attendance-summary', scope, player.id],
    ['results', 'events', 'players'],
    (session) => readAttendanceSummary(session, scope, player, new Date()),
  );
}
