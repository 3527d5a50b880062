import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Deferred } from '@/components/Deferred';
import { layout } from '@/components/layout-styles';
import { PlayerRow } from '@/components/PlayerRow';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/sheet';
import { TextField } from '@/components/TextField';
import { MAX_NOTES_LENGTH } from '@/constants/limits';
import { useDraft } from '@/hooks/use-draft';
import {
  useAutosaveAppearances,
  useAutosaveGameNotes,
  useSaveGameReview,
} from '@/hooks/use-game-review';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useIsModeLocked } from '@/hooks/use-mode-lock';
import { useAllPlayers } from '@/hooks/use-players';
import { getEventTitle } from '@/i18n/labels';
import {
  exceedsNotesLimit,
  formatScore,
  listAppearedPlayers,
  listRecordedPlayerIds,
  type Appearance,
} from '@/lacrosse/game';
import type { Player } from '@/lacrosse/roster';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { ModeLockNotice } from '../ModeLockNotice';
import { RatingList } from './RatingList';
import { RatingPad } from './RatingPad';

export function RatingsScreen({ record }: { record: GameRecord }): ReactElement {
  const t = useTranslator();
  const { game, event, log } = record;
  const players = useAllPlayers();
  const isLocked = useIsModeLocked(game);
  const saveReview = useSaveGameReview(game.id);
  const autosaveAppearances = useAutosaveAppearances(game.id);
  const autosaveNotes = useAutosaveGameNotes(game.id);
  const { draft, updateDraft } = useDraft(() => ({
    appearances: record.appearances,
    notes: game.notes,
  }));
  // Notes over the limit are the only input that is not stored as it changes.
  const hasInvalidNotes = exceedsNotesLimit(draft.notes);
  const { discardPrompt, leaveScreen } = useDiscardGuard(hasInvalidNotes);
  const recordedIds = listRecordedPlayerIds(game, log);
  const findAppearance = (id: string): Appearance | undefined =>
    draft.appearances.find(({ playerId }) => playerId === id);
  const appeared = listAppearedPlayers(game, log, draft.appearances, players);
  const tickable = players.filter(
    ({ id, archived }) => !recordedIds.includes(id) && (!archived || findAppearance(id)),
  );
  const [selectedId, setSelectedId] = useState<string | undefined>(appeared[0]?.id);
  const selectedPlayer = findById(appeared, selectedId);

  /** An undefined `appearance` removes the player's. */
  function replaceAppearance(id: string, appearance: Appearance | undefined): void {
    const appearances = [
      ...draft.appearances.filter(({ playerId }) => playerId !== id),
      ...(appearance ? [appearance] : []),
    ];
    updateDraft({ appearances });
    autosaveAppearances(appearances);
  }

  function changeNotes(notes: string): void {
    updateDraft({ notes });
    if (!exceedsNotesLimit(notes)) autosaveNotes(notes);
  }

  function togglePlayed(playerId: string): void {
    replaceAppearance(playerId, findAppearance(playerId) ? undefined : { playerId, rating: null });
    setSelectedId(playerId);
  }

  function ratePlayer(player: Player, rating: number | null): void {
    replaceAppearance(player.id, { playerId: player.id, rating });
    setSelectedId(appeared[appeared.indexOf(player) + 1]?.id);
  }

  const openGame = (): void => leaveScreen(() => router.dismissTo(`/game/${game.id}`));
  return (
    <Screen
      body="form"
      title={t('ratings.title')}
      subtitle={joinDetails(formatScore(game), getEventTitle(t, event))}
      banner={<ModeLockNotice game={game} />}
      dock={
        <View style={[layout.fill, layout.stack]}>
          {selectedPlayer && !isLocked && (
            <RatingPad
              player={selectedPlayer}
              rating={findAppearance(selectedPlayer.id)?.rating ?? null}
              onRate={(rating) => ratePlayer(selectedPlayer, rating)}
            />
          )}
          <Button
            label={t('common.save')}
            disabled={isLocked}
            onPress={() => saveReview(draft, { onSuccess: openGame })}
            testID="ratings-save"
          />
        </View>
      }
    >
      <TextField
        label={t('ratings.notes')}
        value={draft.notes}
        error={hasInvalidNotes ? t('errors.textTooLong', { limit: MAX_NOTES_LENGTH }) : null}
        readOnly={isLocked}
        onChangeText={changeNotes}
        onFocus={() => setSelectedId(undefined)}
        multiline
        testID="ratings-notes"
      />
      {appeared.length > 0 && (
        <RowGroup title={t('ratings.played')}>
          <RatingList
            players={appeared}
            appearances={draft.appearances}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
        </RowGroup>
      )}
      <Deferred>
        {tickable.length > 0 && (
          <RowGroup title={t('ratings.alsoPlayed')}>
            {tickable.map((player) => (
              <PlayerRow
                key={player.id}
                player={player}
                role="checkbox"
                isChecked={appeared.includes(player)}
                disabled={isLocked}
                onPress={() => togglePlayed(player.id)}
                testID={`played-${player.number}`}
              />
            ))}
          </RowGroup>
        )}
      </Deferred>
      {discardPrompt}
    </Screen>
  );
}
