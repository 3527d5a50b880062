import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslator } from '@/hooks/use-language';
import { formatStart } from '@/i18n/date-labels';
import type { EventDetails } from '@/lacrosse/schedule';
import { joinDetails } from '@/lib/text';

import { AppText } from './AppText';
import { Callout } from './Callout';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { layout } from './layout-styles';

/** When and where an event is, with its notes. */
export function EventSummary({ event }: { event: EventDetails }): ReactElement {
  const t = useTranslator();
  const lines: [IconName, string][] = [
    [
      'calendar-outline',
      joinDetails(
        formatStart(t, event.startAt),
        event.type === 'game' && event.scrimmage && t('schedule.scrimmage'),
      ),
    ],
    ['location-outline', event.location],
    ['document-text-outline', event.notes],
  ];
  return (
    <View style={layout.stack}>
      {event.cancelled && <Callout message={t('schedule.cancelled')} />}
      {lines
        .filter(([, text]) => text)
        .map(([icon, text]) => (
          <View key={icon} style={layout.row}>
            <Icon name={icon} size={18} color="inkMuted" />
            <AppText style={layout.fill}>{text}</AppText>
          </View>
        ))}
    </View>
  );
}

export function EditEventButton({
  eventId,
  disabled,
}: {
  eventId: string;
  disabled?: boolean;
}): ReactElement {
  const t = useTranslator();
  return (
    <IconButton
      icon="create-outline"
      label={t('schedule.edit')}
      disabled={disabled}
      onPress={() => router.navigate({ pathname: '/event-form', params: { eventId } })}
      testID="event-edit"
    />
  );
}
