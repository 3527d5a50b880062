import { addMonths } from 'date-fns/addMonths';
import { groupBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BannerArea } from '@/components/BannerArea';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { layout } from '@/components/layout-styles';
import { Screen } from '@/components/Screen';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import { useMonthEvents } from '@/hooks/use-events';
import { useStartUnscheduledGame } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { selectDay, useSelectedDay } from '@/hooks/use-selected-day';
import { formatDate } from '@/i18n/date-labels';
import type { EventType } from '@/lacrosse/schedule';
import { formatDayKey, parseStartAt } from '@/lib/dates';

import { EventRow } from './EventRow';
import { MonthGrid } from './MonthGrid';

function useToday(): Date {
  const [todayKey, setTodayKey] = useState(() => formatDayKey(new Date()));
  useEffect(() => {
    // The app can stay in the background for days.
    const subscription = AppState.addEventListener('change', () =>
      setTodayKey(formatDayKey(new Date())),
    );
    return () => subscription.remove();
  }, []);
  return parseStartAt(todayKey);
}

export function ScheduleScreen(): ReactElement {
  const t = useTranslator();
  const today = useToday();
  const day = useSelectedDay((state) => state.day) ?? today;
  const events = useMonthEvents(day);
  const startUnscheduledGame = useStartUnscheduledGame();
  const eventsByDay = groupBy(events ?? [], ({ startAt }) => formatDayKey(parseStartAt(startAt)));
  const dayEvents = eventsByDay[formatDayKey(day)] ?? [];
  const openForm = (type: EventType): void =>
    router.navigate({ pathname: '/event-form', params: { type, day: formatDayKey(day) } });

  return (
    <Screen
      isTab
      title={formatDate(t, day, 'month')}
      banner={<BannerArea slot="schedule" />}
      actions={
        <>
          <IconButton
            icon="chevron-back"
            label={t('schedule.previousMonth')}
            onPress={() => selectDay(addMonths(day, -1))}
            isRepeatable
            testID="month-previous"
          />
          <IconButton
            icon="chevron-forward"
            label={t('schedule.nextMonth')}
            onPress={() => selectDay(addMonths(day, 1))}
            isRepeatable
            testID="month-next"
          />
          <IconButton
            icon="download-outline"
            label={t('calendarImport.title')}
            onPress={() => router.navigate('/import-calendar')}
            testID="import-calendar"
          />
        </>
      }
      dock={
        <>
          <Button
            variant="secondary"
            label={t('schedule.playNow')}
            onPress={() =>
              startUnscheduledGame(undefined, {
                onSuccess: (gameId) => router.navigate(`/game/${gameId}/live`),
              })
            }
            testID="play-now"
          />
          <Button
            variant="secondary"
            label={t('schedule.add.training')}
            onPress={() => openForm('training')}
            testID="add-training"
          />
          <Button
            label={t('schedule.add.game')}
            onPress={() => openForm('game')}
            testID="add-game"
          />
        </>
      }
    >
      <MonthGrid selectedDay={day} today={today} eventsByDay={eventsByDay} />
      <View>
        <View style={styles.dayHeader}>
          <AppText variant="strong" role="heading" style={layout.fill}>
            {formatDate(t, day, 'weekdayAndDay')}
          </AppText>
          {formatDayKey(day) !== formatDayKey(today) && (
            <Chip label={t('schedule.today')} onPress={() => selectDay(today)} testID="go-today" />
          )}
        </View>
        {dayEvents.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
        {events && dayEvents.length === 0 && (
          <AppText color="inkMuted">{t('schedule.noEvents')}</AppText>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dayHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    marginTop: -SPACE.md,
  },
});
