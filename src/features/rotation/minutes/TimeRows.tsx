import { sortBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout-styles';
import { LegendItem } from '@/components/LegendItem';
import { Meter } from '@/components/Meter';
import { PlayerRow } from '@/components/PlayerRow';
import { ROLE_COLORS } from '@/constants/colors';
import { useDeferredSlice } from '@/hooks/use-first-paint';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers } from '@/hooks/use-players';
import { formatMinutes } from '@/i18n/labels';
import { ROLES, type Role } from '@/lacrosse/formats';
import type { PlayingTime } from '@/lacrosse/game';
import { findById } from '@/lib/collections';
import { roundToMinutes } from '@/lib/dates';
import { formatPercentage, joinDetails } from '@/lib/text';

const FIRST_PAINT_ROW_COUNT = 7;

function listPlayedRoles(time: PlayingTime): Role[] {
  return ROLES.filter((role) => time.msByRole[role] > 0);
}

export function RoleMeter({
  time,
  fullScaleMs,
}: {
  time: PlayingTime;
  fullScaleMs: number;
}): ReactElement {
  return (
    <Meter
      segments={listPlayedRoles(time).map((role) => ({
        fraction: time.msByRole[role] / fullScaleMs,
        color: ROLE_COLORS[role],
      }))}
    />
  );
}

/** The share of time present, followed by the roles, with their minutes if there are several. */
export function describePlayingTime(time: PlayingTime): string {
  const roles = listPlayedRoles(time);
  const roleLabels = roles.map((role) =>
    roles.length > 1 ? `${role}\u00a0${roundToMinutes(time.msByRole[role])}` : role,
  );
  return joinDetails(formatPercentage(time.playedMs, time.presentMs), ...roleLabels);
}

/** One bar per player, most minutes first, divided by role. */
export function TimeRows({
  times,
  isProgressive,
}: {
  times: PlayingTime[];
  /** For a screen's main content: paints the first screenful, then the rest. */
  isProgressive?: boolean;
}): ReactElement {
  const t = useTranslator();
  const players = useAllPlayers();
  const sorted = sortBy(
    times.filter(({ presentMs }) => presentMs > 0),
    [({ playedMs }) => -playedMs],
  );
  const shown = useDeferredSlice(sorted, isProgressive ? FIRST_PAINT_ROW_COUNT : Infinity);
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        {ROLES.map((role) => (
          <LegendItem key={role} color={ROLE_COLORS[role]} label={t(`roles.${role}`)} />
        ))}
      </View>
      <AppText variant="detail" color="inkMuted">
        {t('minutes.explanation')}
      </AppText>
      <View>
        {shown.map((time) => {
          const player = findById(players, time.playerId);
          return (
            player && (
              <PlayerRow
                key={player.id}
                player={player}
                subtitle={describePlayingTime(time)}
                onPress={() => router.navigate(`/player/${player.id}`)}
                trailing={
                  <MinutesLabel playedMs={time.playedMs} testID={`minutes-${player.number}`} />
                }
              >
                <RoleMeter time={time} fullScaleMs={sorted[0].playedMs} />
              </PlayerRow>
            )
          );
        })}
      </View>
    </View>
  );
}

export function MinutesLabel({
  playedMs,
  testID,
}: {
  playedMs: number;
  testID?: string;
}): ReactElement {
  const t = useTranslator();
  return (
    <AppText variant="strong" isTabular testID={testID} style={styles.minutes}>
      {formatMinutes(t, playedMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  minutes: { minWidth: 60, textAlign: 'right' },
});
