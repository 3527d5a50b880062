import { partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SlotField, useProjection } from '@/components/field';
import { SectionLabel } from '@/components/SectionLabel';
import { SheetPage } from '@/components/sheet';
import { Touchable } from '@/components/Touchable';
import { MAX_SHEET_WIDTH, RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useSaveAttendance } from '@/hooks/use-events';
import { useGameClock } from '@/hooks/use-game-clock';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useLineupMoves } from '@/hooks/use-lineup-moves';
import { useActiveTeam } from '@/hooks/use-teams';
import { useColors } from '@/hooks/use-theme';
import { formatMinutes } from '@/i18n/labels';
import { fitFrame } from '@/lacrosse/field';
import {
  getAttendance,
  getOnField,
  isPresentAt,
  listPickerPlayers,
  markPresent,
  measurePlayingTime,
} from '@/lacrosse/game';
import { listBenchPlayers } from '@/lacrosse/lineup';
import { shortenName } from '@/lacrosse/names';
import type { Player, PlayerDraft } from '@/lacrosse/roster';
import { sortByOverdue } from '@/lacrosse/rotation';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import type { Substitutions } from './use-substitutions';

const BENCH_WIDTH = 104;

interface OnFieldPageProps {
  record: GameRecord;
  substitutions: Substitutions;
  onShowNextShift: () => void;
}

export function OnFieldPage({
  record,
  substitutions,
  onShowNextShift,
}: OnFieldPageProps): ReactElement {
  const t = useTranslator();
  const { game, log, attendance, plan } = record;
  const { team, players } = useActiveTeam();
  const window = useWindowDimensions();
  const fieldWidth = Math.min(window.width, MAX_SHEET_WIDTH) - BENCH_WIDTH;
  const projection = useProjection(game, {
    width: fieldWidth,
    height: fitFrame({ width: fieldWidth, height: window.height * 0.58 }).height,
  });
  const saveAttendance = useSaveAttendance(game.id);
  const now = useGameClock(game);
  const onField = getOnField(game, log);
  const { selection, pressTarget } = useLineupMoves(onField, substitutions.changeField);

  const times = measurePlayingTime(record, now);
  const getMinutes = ({ id }: PlayerDraft): string =>
    formatMinutes(t, times.find(({ playerId }) => playerId === id)?.playedMs ?? 0);
  const offField = listBenchPlayers(onField, listPickerPlayers(game, players, 'substitution'));
  const [bench, away] = partition(offField, ({ id }) =>
    isPresentAt(getAttendance(attendance, id), now),
  );
  const selectedPlayer = findById(players, selection.playerId);

  /** Selects the vacated slot, so that the next tap on the bench fills it. */
  function recordDeparture(player: Player): void {
    substitutions.recordDeparture(player.id, now);
    pressTarget({ slotKey: selection.slotKey });
  }

  return (
    <SheetPage
      title={t('subs.title')}
      subtitle={t('subs.hint')}
      hasOwnList
      footer={
        <>
          <Button
            variant="secondary"
            icon="medkit-outline"
            label={t('subs.outForGame')}
            disabled={!selectedPlayer}
            onPress={() => selectedPlayer && recordDeparture(selectedPlayer)}
            testID="subs-out"
          />
          {plan && (
            <Button variant="secondary" label={t('subs.nextShift')} onPress={onShowNextShift} />
          )}
        </>
      }
    >
      <View style={[styles.body, { height: projection.viewport.height }]}>
        <SlotField
          projection={projection}
          formation={game}
          assignments={onField}
          players={players}
          uniform={team.uniform}
          selectedKey={selection.slotKey}
          getCaption={getMinutes}
          onPressSlot={({ key }) => pressTarget({ slotKey: key, playerId: onField[key] })}
        />

        <ScrollView tabIndex={0} style={styles.bench} contentContainerStyle={styles.benchContent}>
          <SectionLabel text={t('lineup.bench')} />
          {sortByOverdue(bench, times).map((player) => (
            <BenchEntry
              key={player.id}
              player={player}
              detail={getMinutes(player)}
              isSelected={player === selectedPlayer}
              onPress={() => pressTarget({ playerId: player.id })}
              testID={`bench-${player.number}`}
            />
          ))}
          {away.length > 0 && <SectionLabel text={t('subs.away')} />}
          {away.map((player) => (
            <BenchEntry
              key={player.id}
              player={player}
              detail={t('subs.markHere')}
              onPress={() => saveAttendance(markPresent(getAttendance(attendance, player.id), now))}
              testID={`arrived-${player.number}`}
            />
          ))}
        </ScrollView>
      </View>
    </SheetPage>
  );
}

interface BenchEntryProps {
  player: Player;
  detail: string;
  isSelected?: boolean;
  onPress: () => void;
  testID: string;
}

function BenchEntry({
  player,
  detail,
  isSelected,
  onPress,
  testID,
}: BenchEntryProps): ReactElement {
  const colors = useColors();
  const textProps = {
    color: isSelected ? 'onInk' : 'ink',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.1,
  } as const;
  return (
    <Touchable
      onPress={onPress}
      testID={testID}
      style={[styles.entry, { backgroundColor: isSelected ? colors.ink : colors.fill }]}
    >
      <AppText
        variant="label"
        {...textProps}
      >{`${player.number} ${shortenName(player.name, 4.6)}`}</AppText>
      <AppText variant="detail" {...textProps}>
        {joinDetails(player.position, detail)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', marginVertical: SPACE.sm },
  bench: { width: BENCH_WIDTH, flexGrow: 0 },
  benchContent: { gap: SPACE.xs, paddingHorizontal: 6 },
  entry: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.sm,
  },
});
