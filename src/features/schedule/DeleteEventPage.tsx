import type { ReactElement, ReactNode } from 'react';

import { ConfirmPage } from '@/components/sheet';
import { useGameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { getEventTitle } from '@/i18n/labels';
import { formatScore } from '@/lacrosse/game';
import { isPlayed, type ScheduleEntry } from '@/lacrosse/schedule';

interface DeleteEventPageProps {
  event: ScheduleEntry;
  onConfirm: () => void;
  children: ReactNode;
}

export function DeleteEventPage({
  event,
  onConfirm,
  children,
}: DeleteEventPageProps): ReactElement {
  const t = useTranslator();
  const record = useGameRecord(event.id);
  const ratingCount = record?.appearances.filter(({ rating }) => rating !== null).length ?? 0;
  const message =
    record && isPlayed(event)
      ? t('schedule.deleteGameMessage', {
          score: formatScore(record.game),
          events: t('game.eventCount', { count: record.log.length }),
          ratings: t('game.ratingCount', { count: ratingCount }),
        })
      : t('common.cannotUndo');
  return (
    <ConfirmPage
      title={t('common.deleteNamed', { name: getEventTitle(t, event) })}
      message={message}
      confirmLabel={t('common.delete')}
      isDestructive
      onConfirm={onConfirm}
    >
      {children}
    </ConfirmPage>
  );
}
