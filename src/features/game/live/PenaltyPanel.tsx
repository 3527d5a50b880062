import { maxBy } from 'es-toolkit/array';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { SPACE } from '@/constants/layout';
import { useAlertOnRise } from '@/hooks/use-alert-on-rise';
import { useGameClock } from '@/hooks/use-game-clock';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers } from '@/hooks/use-players';
import { countPlayerAdvantage, listActivePenalties, type MatchEvent } from '@/lacrosse/game';
import { findById } from '@/lib/collections';
import { formatDuration } from '@/lib/dates';
import { formatSignedNumber } from '@/lib/text';

import { PenaltyChips } from '../log/PenaltyChips';
import { ChipStrip } from './ChipStrip';

const STRENGTHS = [
  { key: 'down', tone: 'negative' },
  { key: 'even', tone: 'neutral' },
  { key: 'up', tone: 'positive' },
] as const;

interface PenaltyPanelProps {
  record: GameRecord;
  onChange: (event: MatchEvent) => void;
}

function PenaltyTimers({ record: { game, log } }: { record: GameRecord }): ReactNode {
  const t = useTranslator();
  const players = useAllPlayers();
  const penalties = listActivePenalties(game, log, useGameClock(game));
  const advantage = countPlayerAdvantage(penalties);
  useAlertOnRise(-penalties.length);
  if (penalties.length === 0) return null;

  const strength = STRENGTHS[Math.sign(advantage) + 1];
  return (
    <View style={styles.timers}>
      <Badge
        label={`${t(`penalties.strength.${strength.key}`)}${Math.abs(advantage) > 1 ? ` ${formatSignedNumber(advantage)}` : ''}`}
        tone={strength.tone}
        testID="strength"
      />
      {penalties.map(({ event, remainingMs }) => {
        const player = findById(players, event.playerId);
        const offender = player
          ? `#${player.number}`
          : t(event.kind === 'penalty' ? 'game.us' : 'game.them');
        return (
          <Badge
            key={event.id}
            label={`${offender} ${formatDuration(remainingMs)}`}
            tone={event.kind === 'penalty' ? 'warning' : 'neutral'}
            testID="penalty-timer"
          />
        );
      })}
    </View>
  );
}

/** The running penalties and, until the next event, the options for the one just recorded. */
export function PenaltyPanel({ record, onChange }: PenaltyPanelProps): ReactElement {
  const { game, log } = record;
  const lastEvent = maxBy(log, ({ sequence }) => sequence);
  return (
    <>
      {log.some(({ penalty }) => penalty) && <PenaltyTimers record={record} />}
      {lastEvent?.penalty && (
        <ChipStrip>
          <PenaltyChips
            variant={game}
            penalty={lastEvent.penalty}
            onChange={(penalty) => onChange({ ...lastEvent, penalty })}
          />
        </ChipStrip>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  timers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
});
