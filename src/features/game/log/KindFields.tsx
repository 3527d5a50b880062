import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Callout } from '@/components/Callout';
import { RowGroup } from '@/components/Card';
import { ChipGroup } from '@/components/ChipGroup';
import { FormField } from '@/components/FormField';
import { layout } from '@/components/layout-styles';
import { Row } from '@/components/Row';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers } from '@/hooks/use-players';
import { formatStamp } from '@/i18n/labels';
import {
  getEventStamp,
  getOnField,
  listEarlierEvents,
  type Game,
  type MatchEvent,
  type MatchEventDraft,
  type Penalty,
} from '@/lacrosse/game';
import { findById } from '@/lib/collections';
import { MINUTE_MS } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import { describeEventDetail } from './describe-event';
import { PenaltyChips } from './PenaltyChips';
import { DurationFields } from './TimeFields';

const MAX_PENALTY_MS = 15 * MINUTE_MS;

interface AssistedGoalFieldProps {
  game: Game;
  goals: MatchEvent[];
  goalId: string | null;
  onChange: (goalId: string) => void;
}

export function AssistedGoalField({
  game,
  goals,
  goalId,
  onChange,
}: AssistedGoalFieldProps): ReactElement {
  const t = useTranslator();
  const players = useAllPlayers();
  if (goals.length === 0) return <Callout message={t('errors.assistWithoutGoal')} />;
  return (
    <RowGroup title={t('game.assistedGoal')}>
      {[...goals].reverse().map((goal) => {
        const stamp = getEventStamp(goal);
        return (
          <Row
            key={goal.id}
            role="radio"
            title={joinDetails(
              stamp && formatStamp(t, game.timing, stamp),
              describeEventDetail(t, goal, players),
            )}
            isChecked={goal.id === goalId}
            onPress={() => onChange(goal.id)}
          />
        );
      })}
    </RowGroup>
  );
}

interface SlotKeyFieldProps {
  record: GameRecord;
  draft: MatchEventDraft;
  onChange: (slotKey: string) => void;
}

/** Labels each slot with the player who held it just before `draft`. */
export function SlotKeyField({ record, draft, onChange }: SlotKeyFieldProps): ReactElement {
  const t = useTranslator();
  const players = useAllPlayers();
  const onField = getOnField(record.game, listEarlierEvents(record.log, draft));

  function getLabel(slotKey: string): string {
    const player = findById(players, onField[slotKey]);
    return joinDetails(slotKey, player && `#${player.number}`);
  }

  return (
    <ChipGroup
      label={t('game.replaces')}
      options={record.game.slots.map(({ key }) => key)}
      value={draft.slotKey ?? undefined}
      onChange={onChange}
      getLabel={getLabel}
    />
  );
}

export function PenaltyFields({
  game,
  penalty,
  onChange,
}: {
  game: Game;
  penalty: Penalty;
  onChange: (penalty: Penalty) => void;
}): ReactElement {
  const t = useTranslator();
  return (
    <FormField label={t('penalties.length')}>
      <View style={layout.wrap}>
        <PenaltyChips variant={game} penalty={penalty} onChange={onChange} />
      </View>
      <DurationFields
        durationMs={penalty.durationMs}
        maxMs={MAX_PENALTY_MS}
        onChange={(durationMs) => onChange({ ...penalty, durationMs })}
        testID="penalty"
      />
    </FormField>
  );
}
