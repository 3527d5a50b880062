import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { NamePage, SheetPage, useCloseSheet } from '@/components/sheet';
import { useUpdateEvent } from '@/hooks/use-events';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { describeTiming } from '@/i18n/labels';

import { TimingPage } from '../TimingPage';

export function LiveMenuPage({
  record,
  onAddMissed,
}: {
  record: GameRecord;
  onAddMissed: () => void;
}): ReactElement {
  const t = useTranslator();
  const { game, event } = record;
  const { showsExtraEvents } = useSettings();
  const updateSettings = useUpdateSettings();
  const updateEvent = useUpdateEvent(event.id);
  const closeSheet = useCloseSheet();
  const [page, setPage] = useState<'menu' | 'opponent' | 'timing'>('menu');

  function openAttendance(): void {
    closeSheet();
    router.navigate(`/event/${event.id}`);
  }

  if (page === 'timing') return <TimingPage game={game} />;
  if (page === 'opponent') {
    return (
      <NamePage
        title={t('schedule.opponent')}
        initialName={event.opponent}
        onSave={(opponent) =>
          updateEvent(
            { details: { ...event, opponent }, scope: 'single' },
            { onSuccess: closeSheet },
          )
        }
      />
    );
  }
  return (
    <SheetPage title={t('game.options')}>
      <View>
        <Row
          icon="create-outline"
          title={t('game.nameOpponent')}
          subtitle={event.opponent}
          onPress={() => setPage('opponent')}
          testID="live-opponent"
        />
        <Row
          icon="add-circle-outline"
          title={t('game.addMissed')}
          onPress={onAddMissed}
          testID="log-add"
        />
        <Row
          icon="timer-outline"
          title={t('timing.title')}
          subtitle={describeTiming(t, game.timing)}
          onPress={() => setPage('timing')}
          testID="live-timing"
        />
        <Row icon="people-outline" title={t('attendance.title')} onPress={openAttendance} />
        <Row
          icon="apps-outline"
          role="checkbox"
          title={t('game.showExtraEvents')}
          subtitle={t('game.extraEvents')}
          isChecked={showsExtraEvents}
          onPress={() => updateSettings({ showsExtraEvents: !showsExtraEvents })}
          testID="toggle-extra-events"
        />
      </View>
    </SheetPage>
  );
}
