import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { layout } from '@/components/layout-styles';
import { Row } from '@/components/Row';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { SPACE } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-language';
import { EVENT_TYPES, isPlayed, type ScheduleEntry } from '@/lacrosse/schedule';
import { toggleItem } from '@/lib/collections';

import { getRepeatEnd, type EventForm } from './event-form';
import { getWeekdayName, WEEKDAYS } from './weekdays';

interface EventFieldsProps {
  form: EventForm;
  onChange: (changes: Partial<EventForm>) => void;
  /** Undefined for a new event. */
  event?: ScheduleEntry;
}

function RepeatFields({ form, onChange }: EventFieldsProps): ReactElement {
  const t = useTranslator();
  return (
    <>
      <View style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={getWeekdayName(t, weekday)}
            isSelected={form.weekdays.includes(weekday)}
            onPress={() => onChange({ weekdays: toggleItem(form.weekdays, weekday) })}
            testID={`repeat-${weekday}`}
            style={styles.weekday}
          />
        ))}
      </View>
      <View style={layout.columns}>
        <DateField
          mode="date"
          label={t('schedule.repeatUntil')}
          value={getRepeatEnd(form)}
          onChange={(until) => onChange({ until })}
          testID="repeat-until"
        />
      </View>
    </>
  );
}

export function EventFields({ form, onChange, event }: EventFieldsProps): ReactElement {
  const t = useTranslator();
  const hasStarted = event !== undefined && isPlayed(event);
  const isRepeating = form.weekdays.length > 0;
  const nameKey = form.type === 'game' ? 'opponent' : 'title';
  return (
    <>
      {!hasStarted && (
        <SegmentedControl
          label={t('schedule.type')}
          options={EVENT_TYPES}
          value={form.type}
          onChange={(type) => onChange({ type })}
          getLabel={(type) => t(`eventTypes.${type}`)}
          testID="event-type"
        />
      )}
      <TextField
        label={t(`schedule.${nameKey}`)}
        value={form[nameKey]}
        onChangeText={(text) => onChange({ [nameKey]: text })}
        autoCapitalize="words"
        autoCorrect={false}
        testID={`event-${nameKey}`}
      />
      <View style={layout.columns}>
        <DateField
          mode="date"
          label={t('schedule.date')}
          value={form.day}
          onChange={(day) => onChange({ day })}
          testID="event-date"
        />
        {form.isTimeSet && (
          <DateField
            mode="time"
            label={t('schedule.time')}
            value={form.time}
            onChange={(time) => onChange({ time })}
            testID="event-time"
          />
        )}
      </View>
      <TextField
        label={t('schedule.location')}
        value={form.location}
        onChangeText={(location) => onChange({ location })}
        testID="event-location"
      />
      <RowGroup>
        <Row
          role="checkbox"
          title={t('schedule.timeToBeSet')}
          isChecked={!form.isTimeSet}
          onPress={() => onChange({ isTimeSet: !form.isTimeSet })}
          testID="event-untimed"
        />
        {form.type === 'game' && (
          <Row
            role="checkbox"
            title={t('schedule.scrimmage')}
            subtitle={t('schedule.scrimmageHint')}
            isChecked={form.scrimmage}
            onPress={() => onChange({ scrimmage: !form.scrimmage })}
            testID="event-scrimmage"
          />
        )}
        {event && !hasStarted && (
          <Row
            role="checkbox"
            title={t('schedule.cancelled')}
            isChecked={form.cancelled}
            onPress={() => onChange({ cancelled: !form.cancelled })}
            testID="event-cancelled"
          />
        )}
        {!event && (
          <Row
            role="checkbox"
            title={t('schedule.repeatWeekly')}
            isChecked={isRepeating}
            onPress={() => onChange({ weekdays: isRepeating ? [] : [form.day.getDay()] })}
            testID="event-repeat"
          />
        )}
      </RowGroup>
      {isRepeating && <RepeatFields form={form} onChange={onChange} />}
      <TextField
        label={t('common.notes')}
        value={form.notes}
        onChangeText={(notes) => onChange({ notes })}
        multiline
        testID="event-notes"
      />
    </>
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  weekday: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
