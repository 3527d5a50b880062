import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layout } from '@/components/layout-styles';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { selectDay } from '@/hooks/use-selected-day';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatDate } from '@/i18n/date-labels';
import type { ScheduleEntry } from '@/lacrosse/schedule';
import { formatDayKey, parseStartAt } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import { getWeekdayName, WEEKDAYS } from './weekdays';

interface DayCellProps {
  dayKey: string;
  isSelected: boolean;
  isToday: boolean;
  hasGame: boolean;
  hasTraining: boolean;
}

function DayCell({
  dayKey,
  isSelected,
  isToday,
  hasGame,
  hasTraining,
}: DayCellProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const day = parseStartAt(dayKey);
  const label = joinDetails(
    String(day.getDate()),
    isToday && t('schedule.today'),
    hasGame && t('eventTypes.game'),
    hasTraining && t('eventTypes.training'),
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => selectDay(day)}
      testID={`day-${dayKey}`}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText variant="strong" color={isSelected ? 'onInk' : 'ink'} maxFontSizeMultiplier={1.2}>
        {day.getDate()}
      </AppText>
      {(hasGame || hasTraining) && (
        <View style={styles.dots}>
          {hasGame && (
            <View
              testID="dot-game"
              style={[styles.dot, styles.solidDot, isSelected && styles.selectedDot]}
            />
          )}
          {hasTraining && (
            <View testID="dot-training" style={[styles.dot, isSelected && styles.selectedDot]} />
          )}
        </View>
      )}
    </Touchable>
  );
}

interface MonthGridProps {
  selectedDay: Date;
  today: Date;
  eventsByDay: Partial<Record<string, ScheduleEntry[]>>;
}

/** A solid dot marks a game and a ring marks a training. Weeks start on Sunday. */
export function MonthGrid({ selectedDay, today, eventsByDay }: MonthGridProps): ReactElement {
  const t = useTranslator();
  const styles = useStyles();
  const days = eachDayOfInterval({
    start: startOfMonth(selectedDay),
    end: endOfMonth(selectedDay),
  });
  const [selectedKey, todayKey] = [selectedDay, today].map(formatDayKey);
  return (
    <View role="radiogroup" aria-label={formatDate(t, selectedDay, 'month')} style={layout.grid}>
      {WEEKDAYS.map((weekday) => (
        <AppText key={weekday} variant="caption" color="inkMuted" isCentered style={styles.weekday}>
          {getWeekdayName(t, weekday)}
        </AppText>
      ))}
      {range(days[0].getDay()).map((index) => (
        <View key={index} style={styles.cell} />
      ))}
      {days.map(formatDayKey).map((dayKey, index) => {
        const types = eventsByDay[dayKey]?.map(({ type }) => type) ?? [];
        return (
          <DayCell
            key={index}
            dayKey={dayKey}
            isSelected={dayKey === selectedKey}
            isToday={dayKey === todayKey}
            hasGame={types.includes('game')}
            hasTraining={types.includes('training')}
          />
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    weekday: { width: '14.28%', marginBottom: SPACE.xs },
    cell: {
      width: '14.28%',
      height: TOUCH_TARGET,
      alignItems: 'center',
      paddingTop: 7,
      borderRadius: RADIUS.md,
    },
    today: { backgroundColor: colors.fill },
    selected: { backgroundColor: colors.ink },
    dots: { flexDirection: 'row', gap: 3, marginTop: 2 },
    dot: {
      width: 8,
      height: 8,
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderColor: colors.accent,
    },
    solidDot: { borderWidth: 4 },
    selectedDot: { borderColor: colors.onInk },
  }),
);
