import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { layout } from '@/components/layout-styles';
import { PlayerGrid } from '@/components/PlayerGrid';
import { SectionLabel } from '@/components/SectionLabel';
import { SheetPage } from '@/components/sheet';
import { useSaveAttendance } from '@/hooks/use-events';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers } from '@/hooks/use-players';
import { getKindLabel } from '@/i18n/labels';
import {
  createFullAttendance,
  EVENT_KIND_RULES,
  findGoalieId,
  getAttendance,
  getOnField,
  listPickerPlayers,
  type EventKind,
} from '@/lacrosse/game';
import { listAssignedIds } from '@/lacrosse/lineup';
import { formatPlayer } from '@/lacrosse/roster';

import { getNoPlayerLabel } from './describe-event';

interface PlayerPickerPageProps {
  record: GameRecord;
  kind: EventKind;
  subtitle?: string;
  disabledId?: string | null;
  onPick: (playerId: string | null) => void;
  onBack?: () => void;
}

export function PlayerPickerPage({
  record,
  kind,
  subtitle,
  disabledId,
  onPick,
  onBack,
}: PlayerPickerPageProps): ReactElement {
  const t = useTranslator();
  const { game, log, attendance } = record;
  const allPlayers = useAllPlayers();
  const saveAttendance = useSaveAttendance(game.id);
  const players = listPickerPlayers(game, allPlayers, kind);
  const absentPlayers = players.filter(({ id }) => getAttendance(attendance, id).absent);
  // A player who was absent before the start never had a cell, so leaves no gap.
  const listed = players.filter(
    (player) => game.squad.includes(player.id) || !absentPlayers.includes(player),
  );
  const emphasizedIds = EVENT_KIND_RULES[kind].listsGoaliesFirst
    ? [findGoalieId(game, log)]
    : listAssignedIds(getOnField(game, log));

  return (
    <SheetPage
      title={kind === 'oppgoal' ? t('game.whoWasInGoal') : getKindLabel(t, kind, game.mode)}
      subtitle={subtitle}
      onBack={onBack}
      footer={
        <Button
          variant="secondary"
          label={getNoPlayerLabel(t, kind)}
          onPress={() => onPick(null)}
          testID="pick-none"
        />
      }
    >
      {absentPlayers.length > 0 && (
        <ScrollView horizontal contentContainerStyle={layout.row}>
          <SectionLabel text={t('attendance.absent')} />
          {absentPlayers.map((player) => (
            <Chip
              key={player.id}
              icon="add"
              label={formatPlayer(player)}
              onPress={() => saveAttendance(createFullAttendance(player.id))}
              testID={`arrived-${player.number}`}
            />
          ))}
        </ScrollView>
      )}
      <PlayerGrid
        players={listed}
        hiddenIds={absentPlayers.map(({ id }) => id)}
        emphasizedIds={emphasizedIds}
        disabledId={disabledId}
        onPick={({ id }) => onPick(id)}
      />
    </SheetPage>
  );
}
