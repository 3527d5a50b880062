import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Deferred } from '@/components/Deferred';
import { layout } from '@/components/layout-styles';
import { PlayerFields } from '@/components/PlayerFields';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/sheet';
import { useDraft } from '@/hooks/use-draft';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { useRoster, useSavePlayers } from '@/hooks/use-players';
import { validateName } from '@/lacrosse/names';
import { ATTRIBUTES, calculateOverall, formatPlayer, type PlayerDraft } from '@/lacrosse/roster';
import { findById } from '@/lib/collections';

import { AttributeField } from './AttributeField';
import { convertToForm, createEmptyForm, parseAttributes, parsePlayerForm } from './player-form';

export function PlayerFormScreen(): ReactElement {
  const t = useTranslator();
  const { playerId } = useLocalSearchParams<{ playerId?: string }>();
  const roster = useRoster();
  const existing = findById(roster, playerId);
  const usedNumbers = roster.map(({ number }) => number);
  const savePlayers = useSavePlayers();
  const nameInputRef = useRef<TextInput>(null);
  const { draft, updateDraft, resetDraft, isEdited, isSubmitted, markSubmitted } = useDraft(() =>
    existing ? convertToForm(existing) : createEmptyForm(randomUUID(), usedNumbers),
  );
  const { discardPrompt, leaveScreen } = useDiscardGuard(isEdited);
  const attributes = parseAttributes(draft);

  function savePlayer(onSaved: (player: PlayerDraft) => void): void {
    markSubmitted();
    const player = parsePlayerForm(draft, roster);
    if (player) savePlayers([player], { onSuccess: () => onSaved(player) });
    else if (validateName(draft.name)) nameInputRef.current?.focus();
  }

  function startNextPlayer(saved: PlayerDraft): void {
    showToast(t('player.added', { player: formatPlayer(saved) }));
    resetDraft({
      ...createEmptyForm(randomUUID(), [...usedNumbers, saved.number]),
      position: saved.position,
    });
    nameInputRef.current?.focus();
  }

  return (
    <Screen
      title={t(existing ? 'player.edit' : 'player.add')}
      body="form"
      dock={
        <>
          {!existing && (
            <Button
              variant="secondary"
              label={t('player.saveAndAddAnother')}
              onPress={() => savePlayer(startNextPlayer)}
              testID="player-save-another"
            />
          )}
          <Button
            label={t('common.save')}
            onPress={() => savePlayer(() => leaveScreen())}
            testID="player-save"
          />
        </>
      }
    >
      <PlayerFields
        value={draft}
        onChange={updateDraft}
        roster={roster}
        isSubmitted={isSubmitted}
        nameProps={{ ref: nameInputRef, autoFocus: !existing }}
      />
      <Deferred>
        <Card
          title={t('player.attributes')}
          accessory={
            attributes && (
              <Badge
                label={`${t('player.overall')} ${calculateOverall({ ...attributes, position: draft.position })}`}
              />
            )
          }
        >
          <View style={layout.stack}>
            {ATTRIBUTES.map((attribute) => (
              <AttributeField
                key={attribute}
                attribute={attribute}
                text={draft[attribute]}
                onChange={updateDraft}
              />
            ))}
          </View>
        </Card>
      </Deferred>
      {discardPrompt}
    </Screen>
  );
}
