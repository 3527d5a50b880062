import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { useAlertOnRise } from '@/hooks/use-alert-on-rise';
import { useClockCheckpoints, useUpdateClock } from '@/hooks/use-clock-writes';
import { useGameClock } from '@/hooks/use-game-clock';
import { updateUndoStack } from '@/hooks/use-game-undo';
import { useTranslator } from '@/hooks/use-language';
import { showToast } from '@/hooks/use-notices';
import { createThemedStyles } from '@/hooks/use-theme';
import { getPeriodLabel } from '@/i18n/labels';
import { getRemainingMs, type Clock, type ClockCommand, type Game } from '@/lacrosse/game';
import { formatDuration } from '@/lib/dates';

/** The only part of the scoreboard that renders while the clock runs. */
function ClockText({
  clock,
  onCommand,
  onExpiredChange,
}: {
  clock: Clock;
  onCommand: (command: ClockCommand) => void;
  onExpiredChange: (hasExpired: boolean) => void;
}): ReactElement {
  const stamp = useGameClock(clock, (clockMs) => onCommand({ type: 'setElapsed', clockMs }));
  const remainingMs = getRemainingMs(clock.timing, stamp);
  const hasExpired = remainingMs === 0;
  useAlertOnRise(hasExpired ? 1 : 0);
  useEffect(() => onExpiredChange(hasExpired), [hasExpired, onExpiredChange]);
  return (
    <AppText
      variant="figure"
      color={hasExpired ? 'negative' : 'ink'}
      isTabular
      maxFontSizeMultiplier={1.1}
      testID="clock"
    >
      {formatDuration(remainingMs)}
    </AppText>
  );
}

function TeamScore({
  score,
  name,
  testID,
}: {
  score: number;
  name: string;
  testID: string;
}): ReactElement {
  return (
    <>
      <AppText variant="display" isTabular maxFontSizeMultiplier={1.1} testID={testID}>
        {score}
      </AppText>
      <AppText variant="caption" color="inkMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {name}
      </AppText>
    </>
  );
}

interface ScoreboardProps {
  game: Game;
  disabled: boolean;
  onOpponentGoal: () => void;
  onEditClock: () => void;
}

export function Scoreboard({
  game,
  disabled,
  onOpponentGoal,
  onEditClock,
}: ScoreboardProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const updateClock = useUpdateClock(game);
  useClockCheckpoints(game);
  const { period, timing } = game;
  const isRunning = game.runningSince !== null;
  const [hasExpired, setHasExpired] = useState(false);

  function advancePeriod(): void {
    const entry = { type: 'period', previousClock: game, changedAt: Date.now() } as const;
    updateUndoStack(game.id, (stack) => [...stack, entry]);
    updateClock({ type: 'setPeriod', period: period + 1 });
    showToast(t('game.periodEnded', { period: getPeriodLabel(t, timing, period) }));
  }

  return (
    <View style={styles.scoreboard}>
      <View accessible style={styles.side}>
        <TeamScore score={game.ourScore} name={t('game.us')} testID="score-us" />
      </View>
      <IconButton
        variant={hasExpired ? 'outlined' : 'filled'}
        icon={isRunning ? 'pause' : 'play'}
        label={t(isRunning ? 'game.pauseClock' : 'game.startClock')}
        disabled={disabled}
        onPress={() => updateClock({ type: isRunning ? 'pause' : 'start' })}
        testID="clock-toggle"
      />
      <Touchable
        accessibilityHint={t('game.correctClock')}
        disabled={disabled}
        onPress={onEditClock}
        testID="clock-edit"
        style={styles.clock}
      >
        <ClockText clock={game} onCommand={updateClock} onExpiredChange={setHasExpired} />
        <AppText variant="label" color="inkMuted" maxFontSizeMultiplier={1.2} testID="period">
          {getPeriodLabel(t, timing, period)}
        </AppText>
      </Touchable>
      <IconButton
        variant={hasExpired ? 'filled' : 'outlined'}
        icon="play-skip-forward"
        label={t('game.nextPeriod')}
        disabled={disabled}
        onPress={advancePeriod}
        testID="period-next"
      />
      <Touchable
        accessibilityHint={t('kinds.oppgoal')}
        disabled={disabled}
        onPress={onOpponentGoal}
        testID="quick-oppgoal"
        style={[styles.side, styles.opponent]}
      >
        <TeamScore score={game.theirScore} name={t('game.them')} testID="score-them" />
        <View style={styles.plus}>
          <Icon name="add-circle" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    scoreboard: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      height: 72,
      paddingHorizontal: SPACE.md,
    },
    side: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      height: 62,
      borderRadius: RADIUS.md,
      backgroundColor: colors.surfaceMuted,
    },
    opponent: { borderWidth: 1, borderColor: colors.outline },
    plus: { position: 'absolute', top: -6, right: -6 },
    clock: { width: 84, alignItems: 'center' },
  }),
);
