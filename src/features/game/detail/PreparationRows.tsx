import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Row } from '@/components/Row';
import { Sheet, SheetPage } from '@/components/sheet';
import { useSetStartingLineup, type GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useSavedLineups } from '@/hooks/use-lineups';
import { useRoster } from '@/hooks/use-players';
import { useSeasonDebt } from '@/hooks/use-rotation';
import { describeTiming } from '@/i18n/labels';
import { isSameVariant } from '@/lacrosse/formats';
import { listAssignedIds } from '@/lacrosse/lineup';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { TimingPage } from '../TimingPage';

/** The optional choices before a game. */
export function PreparationRows({ record }: { record: GameRecord }): ReactElement {
  const t = useTranslator();
  const { game, plan } = record;
  const roster = useRoster();
  const lineups = (useSavedLineups() ?? []).filter(({ formation }) =>
    isSameVariant(formation, game),
  );
  const setStartingLineup = useSetStartingLineup(game.id);
  // Prefetches for the rotation screen.
  useSeasonDebt(record.event);
  const [page, setPage] = useState<'starters' | 'timing' | null>(null);
  const closeSheet = (): void => setPage(null);
  const savedLineup = findById(lineups, game.lineupId);
  const sourceName = plan
    ? t('rotation.firstShift')
    : (savedLineup?.name ?? t('game.currentLineup'));

  return (
    <>
      <RowGroup>
        <Row
          icon="shirt-outline"
          title={t('game.starters')}
          subtitle={joinDetails(
            sourceName,
            `${listAssignedIds(game.starters).length}/${game.slots.length}`,
          )}
          onPress={() => setPage('starters')}
          testID="game-starters"
        />
        <Row
          icon="timer-outline"
          title={t('timing.title')}
          subtitle={describeTiming(t, game.timing)}
          onPress={() => setPage('timing')}
          testID="game-timing"
        />
        <Row
          icon="people-outline"
          title={t('attendance.title')}
          subtitle={t('attendance.summary', { present: game.squad.length, total: roster.length })}
          onPress={() => router.navigate(`/event/${game.id}`)}
          testID="game-attendance"
        />
        <Row
          icon="swap-horizontal-outline"
          title={t(plan ? 'rotation.title' : 'rotation.plan')}
          subtitle={
            plan ? t('rotation.shiftCount', { count: plan.shifts.length }) : t('rotation.pitch')
          }
          onPress={() => router.navigate(`/game/${game.id}/rotation`)}
          testID="plan-rotation"
        />
      </RowGroup>
      {page && (
        <Sheet onClose={closeSheet}>
          {page === 'timing' ? (
            <TimingPage game={game} />
          ) : (
            <SheetPage
              title={t('game.starters')}
              subtitle={plan ? t('game.startersFromPlan') : undefined}
            >
              <View>
                {[{ id: null, name: t('game.currentLineup') }, ...lineups].map(({ id, name }) => (
                  <Row
                    key={String(id)}
                    role="radio"
                    title={name}
                    isChecked={id === (savedLineup?.id ?? null)}
                    onPress={() => setStartingLineup(id, { onSuccess: closeSheet })}
                    testID="starters-option"
                  />
                ))}
              </View>
            </SheetPage>
          )}
        </Sheet>
      )}
    </>
  );
}
