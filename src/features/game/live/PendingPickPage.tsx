import type { ReactElement } from 'react';

import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { useAllPlayers } from '@/hooks/use-players';
import { formatStamp } from '@/i18n/labels';
import { getEventStamp } from '@/lacrosse/game';
import { findById } from '@/lib/collections';
import { joinDetails } from '@/lib/text';

import { PlayerPickerPage } from '../log/PlayerPickerPage';
import type { PendingPick } from './use-recorder';

interface PendingPickPageProps {
  record: GameRecord;
  /** Null while the sheet is closed, when the page is prerendered for a goal. */
  pending: PendingPick | null;
  onPick: (playerId: string | null) => void;
}

export function PendingPickPage({ record, pending, onPick }: PendingPickPageProps): ReactElement {
  const t = useTranslator();
  const scorer = findById(useAllPlayers(), pending?.goal?.playerId);
  const stamp = pending && getEventStamp(pending.goal ?? pending.draft);
  const subtitle = joinDetails(
    stamp && formatStamp(t, record.game.timing, stamp),
    scorer && `${t('kinds.goal')} #${scorer.number}`,
  );
  return (
    <PlayerPickerPage
      record={record}
      kind={pending?.draft.kind ?? 'goal'}
      subtitle={subtitle}
      disabledId={scorer?.id}
      onPick={onPick}
    />
  );
}
