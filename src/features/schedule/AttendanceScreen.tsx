import { useLocalSearchParams } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EditEventButton, EventSummary } from '@/components/EventSummary';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout-styles';
import { MissingRecordScreen } from '@/components/MissingRecordScreen';
import { PlayerRow } from '@/components/PlayerRow';
import { Screen } from '@/components/Screen';
import { Sheet } from '@/components/sheet';
import { useAttendance, useEvent, useSaveAttendance } from '@/hooks/use-events';
import { useGameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useRoster } from '@/hooks/use-players';
import { formatStamp, getEventTitle } from '@/i18n/labels';
import type { Timing } from '@/lacrosse/formats';
import { createFullAttendance, getAttendance, type Attendance } from '@/lacrosse/game';
import type { Player } from '@/lacrosse/roster';
import { joinDetails } from '@/lib/text';

import { PartialAttendancePage } from './PartialAttendancePage';

function describeAttendance(
  t: TFunction,
  { absent, arrival, departure }: Attendance,
  timing: Timing | undefined,
): string {
  if (absent) return t('attendance.absent');
  if (!timing || !(arrival || departure)) return t('attendance.present');
  return joinDetails(
    arrival && t('attendance.arrivesAt', { time: formatStamp(t, timing, arrival) }),
    departure && t('attendance.leavesAt', { time: formatStamp(t, timing, departure) }),
  );
}

/** The detail screen of a training, and the attendance screen of a game. */
export function AttendanceScreen(): ReactElement {
  const t = useTranslator();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const event = useEvent(eventId);
  const attendance = useAttendance(eventId);
  const timing = useGameRecord(eventId)?.game.timing;
  const roster = useRoster();
  const saveAttendance = useSaveAttendance(eventId);
  const [editedPlayer, setEditedPlayer] = useState<Player | null>(null);
  if (!event || !attendance) return <MissingRecordScreen isLoading={event !== null} />;

  const presentCount = roster.filter(({ id }) => !getAttendance(attendance, id).absent).length;
  return (
    <Screen
      body="fixed"
      title={getEventTitle(t, event)}
      subtitle={t('attendance.summary', { present: presentCount, total: roster.length })}
      actions={event.type === 'training' && <EditEventButton eventId={eventId} />}
    >
      <FlatList
        data={roster}
        contentContainerStyle={layout.listContent}
        ListHeaderComponent={
          <View style={layout.stack}>
            <EventSummary event={event} />
            <AppText variant="detail" color="inkMuted">
              {t(roster.length > 0 ? 'attendance.hint' : 'attendance.noPlayers')}
            </AppText>
          </View>
        }
        renderItem={({ item: player }) => (
          <AttendanceRow
            player={player}
            stored={attendance.find(({ playerId }) => playerId === player.id)}
            timing={timing}
            onSave={saveAttendance}
            onEditTimes={setEditedPlayer}
          />
        )}
      />
      {editedPlayer && timing && (
        <Sheet onClose={() => setEditedPlayer(null)}>
          <PartialAttendancePage
            player={editedPlayer}
            entry={getAttendance(attendance, editedPlayer.id)}
            timing={timing}
            onChange={saveAttendance}
          />
        </Sheet>
      )}
    </Screen>
  );
}

interface AttendanceRowProps {
  player: Player;
  stored: Attendance | undefined;
  /** Undefined for a training. */
  timing: Timing | undefined;
  onSave: (entry: Attendance) => void;
  onEditTimes: (player: Player) => void;
}

function AttendanceRow({
  player,
  stored,
  timing,
  onSave,
  onEditTimes,
}: AttendanceRowProps): ReactElement {
  const t = useTranslator();
  const entry = stored ?? createFullAttendance(player.id);
  return (
    <PlayerRow
      player={player}
      subtitle={describeAttendance(t, entry, timing)}
      color={entry.absent ? 'inkMuted' : 'ink'}
      role="checkbox"
      isChecked={!entry.absent}
      onPress={() => onSave({ ...createFullAttendance(player.id), absent: !entry.absent })}
      testID={`attendance-${player.number}`}
      action={
        timing && (
          <IconButton
            icon="time-outline"
            label={joinDetails(t('attendance.lateOrEarly'), player.name)}
            onPress={() => onEditTimes(player)}
            testID={`attendance-times-${player.number}`}
          />
        )
      }
    />
  );
}
