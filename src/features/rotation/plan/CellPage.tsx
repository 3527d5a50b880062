import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { FormField } from '@/components/FormField';
import { PlayerGrid } from '@/components/PlayerGrid';
import { SheetPage } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';
import { formatStamp } from '@/i18n/labels';
import { ROLES, type Role } from '@/lacrosse/formats';
import type { Game } from '@/lacrosse/game';
import { countSlotsByRole } from '@/lacrosse/lineup';
import { formatPlayer } from '@/lacrosse/roster';
import {
  addPin,
  findPlannedRole,
  getShiftStamp,
  removePin,
  swapPlannedPlayers,
  type RotationPlan,
} from '@/lacrosse/rotation';
import { joinDetails } from '@/lib/text';

import type { PlanRow } from './plan-rows';

interface CellPageProps {
  game: Game;
  plan: RotationPlan;
  rows: PlanRow[];
  playerId: string;
  shift: number;
  onChange: (plan: RotationPlan) => void;
}

export function CellPage({
  game,
  plan,
  rows,
  playerId,
  shift,
  onChange,
}: CellPageProps): ReactNode {
  const t = useTranslator();
  const row = rows.find(({ player }) => player.id === playerId);
  if (!row) return null;
  const cell = { player: playerId, shift };
  const { role, isPinned } = row.cells[shift];
  const slotCounts = countSlotsByRole(game.slots);
  const getStateLabel = (state: Role | null): string =>
    state ? t(`roles.${state}`) : t('lineup.bench');
  const partners = rows
    .filter(({ cells }) => cells[shift].isPresent && cells[shift].role !== role)
    .map(({ player }) => player);

  return (
    <SheetPage
      title={formatPlayer(row.player)}
      subtitle={joinDetails(
        formatStamp(t, game.timing, getShiftStamp(game.timing, plan.shiftsPerPeriod, shift)),
        getStateLabel(role),
      )}
      footer={
        isPinned && (
          <Button
            variant="secondary"
            label={t('rotation.unpin')}
            onPress={() => onChange(removePin(plan, cell))}
            testID="unpin"
          />
        )
      }
    >
      <ChipGroup
        label={t('rotation.pinTo')}
        options={[...ROLES.filter((option) => slotCounts[option] > 0), null]}
        value={isPinned ? role : undefined}
        onChange={(option) => onChange(addPin(plan, { ...cell, role: option }, slotCounts))}
        getLabel={getStateLabel}
        testID="pin"
      />
      <AppText variant="detail" color="inkMuted">
        {t('rotation.pinHint')}
      </AppText>
      {partners.length > 0 && (
        <FormField label={t('rotation.swapWith')}>
          <PlayerGrid
            players={partners}
            emphasizedIds={Object.values(plan.shifts[shift]).flat()}
            getDetail={({ id }) => getStateLabel(findPlannedRole(plan.shifts[shift], id))}
            onPick={({ id }) => onChange(swapPlannedPlayers(plan, cell, id, slotCounts))}
          />
        </FormField>
      )}
    </SheetPage>
  );
}
