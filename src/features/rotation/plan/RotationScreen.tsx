import { use, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyState } from '@/components/EmptyState';
import { ExportPage } from '@/components/export';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Sheet, useDiscardGuard } from '@/components/sheet';
import { SPACE } from '@/constants/layout';
import { useDraft } from '@/hooks/use-draft';
import { ScenePaintedContext } from '@/hooks/use-first-paint';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { usePlanContext, useSaveRotationPlan } from '@/hooks/use-rotation';
import { useTeam } from '@/hooks/use-teams';
import { ROLES } from '@/lacrosse/formats';
import {
  createRotationPlan,
  DEFAULT_ROTATION_OPTIONS,
  isPlanCurrent,
  type PlanContext,
  type RotationOptions,
  type RotationPlan,
} from '@/lacrosse/rotation';
import { formatDuration } from '@/lib/dates';

import { CellPage } from './CellPage';
import { OptionsPage } from './OptionsPage';
import { buildPlanRows, type PlanRow } from './plan-rows';
import { RotationCard } from './RotationCard';
import { RotationGrid } from './RotationGrid';

export function RotationScreen({ record }: { record: GameRecord }): ReactElement {
  const t = useTranslator();
  const context = usePlanContext(record);
  // The editor runs the planner when it mounts, which would delay the transition.
  const hasPainted = use(ScenePaintedContext);
  return context && hasPainted ? (
    <RotationEditor record={record} context={context} />
  ) : (
    <Screen title={t('rotation.title')} />
  );
}

type Page = 'options' | 'export' | { playerId: string; shift: number };

function RotationEditor({
  record,
  context,
}: {
  record: GameRecord;
  context: PlanContext;
}): ReactElement {
  const t = useTranslator();
  const { game, event } = record;
  const team = useTeam();
  const savePlan = useSaveRotationPlan(game.id);
  const {
    draft: plan,
    updateDraft,
    isEdited,
  } = useDraft(() =>
    record.plan && isPlanCurrent(context, record.plan)
      ? record.plan
      : createRotationPlan(context, record.plan ?? DEFAULT_ROTATION_OPTIONS),
  );
  const { discardPrompt, leaveScreen } = useDiscardGuard(isEdited);
  const [page, setPage] = useState<Page | null>(null);
  const rows = buildPlanRows(context, plan);

  const replanWith = (changes: Partial<RotationOptions>): void =>
    updateDraft(createRotationPlan(context, { ...plan, ...changes }));

  function applyPins({ pins }: RotationPlan): void {
    setPage(null);
    replanWith({ pins });
  }

  function closeEditor(): void {
    setPage(null);
    leaveScreen();
  }

  return (
    <Screen
      body="fixed"
      title={t('rotation.title')}
      subtitle={t('rotation.shiftLength', {
        length: formatDuration(game.timing.periodMs / plan.shiftsPerPeriod),
      })}
      banner={
        rows.length > 0 && (
          <AppText variant="detail" color="inkMuted" style={styles.hint}>
            {t('rotation.hint')}
          </AppText>
        )
      }
      actions={
        <IconButton
          icon="share-outline"
          label={t('rotation.shareCard')}
          onPress={() => setPage('export')}
          testID="plan-share"
        />
      }
      dock={
        <>
          <Button
            variant="secondary"
            icon="options-outline"
            label={t('rotation.options')}
            onPress={() => setPage('options')}
            testID="plan-options"
          />
          <Button
            label={t('rotation.use')}
            onPress={() => savePlan(plan, { onSuccess: closeEditor })}
            testID="plan-save"
          />
        </>
      }
    >
      {rows.length === 0 ? (
        <EmptyState title={t('team.emptyTitle')} message={t('rotation.noPlayers')} />
      ) : (
        <RotationGrid
          rows={rows}
          timing={game.timing}
          shiftsPerPeriod={plan.shiftsPerPeriod}
          onPressCell={(playerId, shift) => setPage({ playerId, shift })}
        >
          <PlanWarnings rows={rows} slotCount={game.slots.length} />
        </RotationGrid>
      )}
      {page && (
        <Sheet onClose={() => setPage(null)}>
          {page === 'options' && (
            <OptionsPage
              timing={game.timing}
              options={plan}
              onChange={replanWith}
              onRemovePlan={
                record.plan ? () => savePlan(null, { onSuccess: closeEditor }) : undefined
              }
            />
          )}
          {page === 'export' && (
            <ExportPage
              kind="handout"
              title={t('rotation.shareCard')}
              fileTitle={`${team.name} ${t('rotation.title')}`}
              renderImage={(size) => (
                <RotationCard
                  size={size}
                  team={team}
                  event={event}
                  timing={game.timing}
                  plan={plan}
                  rows={rows}
                />
              )}
            />
          )}
          {typeof page === 'object' && (
            <CellPage game={game} plan={plan} rows={rows} {...page} onChange={applyPins} />
          )}
        </Sheet>
      )}
      {discardPrompt}
    </Screen>
  );
}

function PlanWarnings({ rows, slotCount }: { rows: PlanRow[]; slotCount: number }): ReactElement {
  const t = useTranslator();
  const filledCells = rows.flatMap(({ cells }) => cells).filter(({ role }) => role);
  const shortRoles = ROLES.filter((role) =>
    filledCells.some((cell) => cell.isOutOfPosition && !cell.isPinned && cell.role === role),
  );
  return (
    <>
      {shortRoles.length > 0 && (
        <Callout
          message={t('rotation.outOfPosition', {
            roles: shortRoles.map((role) => t(`roles.${role}`)).join(', '),
          })}
          testID="plan-out-of-position"
        />
      )}
      {filledCells.length < slotCount * rows[0].cells.length && (
        <Callout message={t('rotation.emptySlots')} testID="plan-empty-slots" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.sm },
});
