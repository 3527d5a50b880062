import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import type { GameRecord } from '@/hooks/use-games';
import { useAllPlayers } from '@/hooks/use-players';
import { findGoalieId, findGoalSlotKey } from '@/lacrosse/game';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { ChipStrip } from './ChipStrip';
import type { Recorder } from './use-recorder';

export function GoalieStrip({
  record: { game, log },
  recorder,
}: {
  record: GameRecord;
  recorder: Recorder;
}): ReactElement {
  const { t } = useTranslation();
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
            onPress={() => recorder.startEvent('goalie')}
            testID="goalie-change"
          />
          <Chip
            icon="add"
            label={t('kinds.save')}
            onPress={() => recorder.recordShortcut('save')}
            testID="quick-save"
          />
        </>
      )}
      <Chip
        label={t('game.theirPenalty')}
        onPress={() => recorder.recordShortcut('opppenalty')}
        testID="record-opppenalty"
      />
    </ChipStrip>
  );
}
