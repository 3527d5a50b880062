import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers } from '@/hooks/use-players';
import { findGoalieId, findGoalSlotKey } from '@/lacrosse/game';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { ChipStrip } from './ChipStrip';
import type { Recorder } from './use-recorder';

interface GoalieStripProps {
  record: GameRecord;
  onChangeGoalie: () => void;
  onShortcut: Recorder['recordShortcut'];
}

export function GoalieStrip({
  record: { game, log },
  onChangeGoalie,
  onShortcut,
}: GoalieStripProps): ReactElement {
  const t = useTranslator();
  const goalie = findById(useAllPlayers(), findGoalieId(game, log));
  const saveCount = log.filter(
    ({ kind, playerId }) => kind === 'save' && playerId === goalie?.id,
  ).length;
  const goalieLabel = goalie
    ? joinDetails(`#${goalie.number}`, t('game.saveCount', { count: saveCount }))
    : t('game.noPlayer.goalie');
  return (
    <ChipStrip>
      {findGoalSlotKey(game) !== null && (
        <>
          <Chip
            icon="shield-outline"
            label={goalieLabel}
            aria-label={joinDetails(t('kinds.goalie'), goalieLabel)}
            onPress={onChangeGoalie}
            testID="goalie-change"
          />
          <Chip
            icon="add"
            label={t('kinds.save')}
            onPress={() => onShortcut('save')}
            testID="quick-save"
          />
        </>
      )}
      <Chip
        label={t('game.theirPenalty')}
        onPress={() => onShortcut('opppenalty')}
        testID="record-opppenalty"
      />
    </ChipStrip>
  );
}
