import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/Row';
import { ConfirmPage, NamePage, SheetPage, useCloseSheet } from '@/components/sheet';
import { useUpdateEvent } from '@/hooks/use-events';
import { clearUndoStacks } from '@/hooks/use-game-undo';
import { useRevertGameStart, type GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { showToast, useNotices } from '@/hooks/use-notices';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { describeTiming } from '@/i18n/labels';
import { canRevertStart } from '@/lacrosse/game';

import { TimingPage } from '../TimingPage';

export function LiveMenuPage({
  record,
  onAddMissed,
}: {
  record: GameRecord;
  onAddMissed: () => void;
}): ReactElement {
  const t = useTranslator();
  const { game, event, log } = record;
  const { showsExtraEvents } = useSettings();
  const updateSettings = useUpdateSettings();
  const updateEvent = useUpdateEvent(event.id);
  const revertGameStart = useRevertGameStart();
  // A failed write may hold an event, which a retry would add to a scheduled game.
  const hasFailedWrites = useNotices(({ failedWrites }) => failedWrites.length > 0);
  const closeSheet = useCloseSheet();
  const [page, setPage] = useState<'menu' | 'opponent' | 'timing' | 'revert'>('menu');

  function openAttendance(): void {
    closeSheet();
    router.navigate(`/event/${event.id}`);
  }

  function handleReverted(): void {
    clearUndoStacks();
    closeSheet();
    router.dismissTo(`/game/${game.id}`);
    showToast(t('game.reverted'));
  }

  if (page === 'revert') {
    return (
      <ConfirmPage
        title={t('game.revertTitle')}
        message={t('game.revertMessage')}
        confirmLabel={t('game.revert')}
        isDestructive
        onConfirm={() => revertGameStart(game.id, { onSuccess: handleReverted })}
        onCancel={() => setPage('menu')}
      />
    );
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
        {canRevertStart(game, log) && !hasFailedWrites && (
          <Row
            icon="arrow-undo-outline"
            title={t('game.revert')}
            subtitle={t('game.revertHint')}
            onPress={() => setPage('revert')}
            testID="live-revert"
          />
        )}
      </View>
    </SheetPage>
  );
}
