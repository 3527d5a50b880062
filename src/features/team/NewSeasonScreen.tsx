import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { NameField } from '@/components/NameField';
import { PlayerRow } from '@/components/PlayerRow';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/sheet';
import { useDraft } from '@/hooks/use-draft';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { useRoster } from '@/hooks/use-players';
import { useActiveTeam, useStartSeason } from '@/hooks/use-teams';
import { validateName } from '@/lacrosse/names';
import { toggleItem } from '@/lib/collections';

/** Increments the year in the current season's name, or falls back to this year. */
function suggestSeasonName(currentName: string): string {
  const incremented = currentName.replace(/\d{4}/g, (year) => String(Number(year) + 1));
  return incremented === currentName ? String(new Date().getFullYear()) : incremented;
}

export function NewSeasonScreen(): ReactElement {
  const t = useTranslator();
  const { seasons } = useActiveTeam();
  const roster = useRoster();
  const startSeason = useStartSeason();
  const { draft, updateDraft, isEdited, isSubmitted, markSubmitted } = useDraft(() => ({
    id: randomUUID(),
    name: suggestSeasonName(seasons[0].name),
    returningIds: roster.map(({ id }) => id),
  }));
  const { discardPrompt, leaveScreen } = useDiscardGuard(isEdited);

  function handleStarted(): void {
    showToast(t('season.started', { name: draft.name }));
    leaveScreen(router.dismissAll);
  }

  function saveSeason(): void {
    markSubmitted();
    if (validateName(draft.name) === null) startSeason(draft, { onSuccess: handleStarted });
  }

  return (
    <Screen
      title={t('season.new')}
      body="form"
      dock={<Button label={t('season.start')} onPress={saveSeason} testID="season-start" />}
    >
      <NameField
        label={t('season.name')}
        value={draft.name}
        onChangeText={(name) => updateDraft({ name })}
        isSubmitted={isSubmitted}
        testID="season-name"
      />
      <AppText color="inkMuted">{t('season.explanation')}</AppText>
      {roster.length > 0 && (
        <RowGroup title={t('season.whoReturns')}>
          {roster.map((player) => (
            <PlayerRow
              key={player.id}
              player={player}
              role="checkbox"
              isChecked={draft.returningIds.includes(player.id)}
              onPress={() =>
                updateDraft({ returningIds: toggleItem(draft.returningIds, player.id) })
              }
              testID={`returning-${player.number}`}
            />
          ))}
        </RowGroup>
      )}
      {discardPrompt}
    </Screen>
  );
}
