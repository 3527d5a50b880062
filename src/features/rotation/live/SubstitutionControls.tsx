import { useState, type ReactElement, type ReactNode } from 'react';

import { Chip } from '@/components/Chip';
import { layout } from '@/components/layout-styles';
import { Sheet } from '@/components/sheet';
import { useAlertOnRise } from '@/hooks/use-alert-on-rise';
import { useGameClock } from '@/hooks/use-game-clock';
import type { GameRecord } from '@/hooks/use-games';
import { useTranslator } from '@/hooks/use-language';
import { findNextShift, type RotationPlan } from '@/lacrosse/rotation';
import { formatDuration } from '@/lib/dates';

import { NextShiftPage } from './NextShiftPage';
import { OnFieldPage } from './OnFieldPage';
import { useSubstitutions, type Substitutions } from './use-substitutions';

interface NextShiftChipProps {
  record: GameRecord;
  plan: RotationPlan;
  substitutions: Substitutions;
  onPreview: () => void;
}

/** Counts down to the next planned shift. Once it is due, one tap makes the whole change. */
function NextShiftChip({
  record: { game, log },
  plan,
  substitutions,
  onPreview,
}: NextShiftChipProps): ReactNode {
  const t = useTranslator();
  const nextShift = findNextShift(game, log, plan, useGameClock(game));
  const isDue = nextShift?.startsInMs === 0;
  useAlertOnRise(isDue ? nextShift.index : 0);
  if (!nextShift) return null;

  const makeChange = (): void => {
    const target = substitutions.planField(nextShift.index);
    if (target) substitutions.applyShift(nextShift.index, target);
  };

  return isDue ? (
    <Chip
      isSelected
      label={t('subs.changeNow')}
      onPress={makeChange}
      testID="shift-apply"
      style={layout.fill}
    />
  ) : (
    <Chip
      label={t('subs.nextIn', { time: formatDuration(nextShift.startsInMs) })}
      onPress={onPreview}
      testID="shift-preview"
      style={layout.fill}
    />
  );
}

export function SubstitutionControls({ record }: { record: GameRecord }): ReactElement {
  const t = useTranslator();
  const substitutions = useSubstitutions(record);
  const [page, setPage] = useState<'field' | 'nextShift' | null>(null);
  const { plan } = record;
  return (
    <>
      {plan && (
        <NextShiftChip
          record={record}
          plan={plan}
          substitutions={substitutions}
          onPreview={() => setPage('nextShift')}
        />
      )}
      <Chip
        icon="swap-horizontal"
        label={t('subs.short')}
        onPress={() => setPage('field')}
        testID="open-subs"
      />
      {page && (
        <Sheet onClose={() => setPage(null)}>
          {page === 'nextShift' && plan ? (
            <NextShiftPage record={record} plan={plan} substitutions={substitutions} />
          ) : (
            <OnFieldPage
              record={record}
              substitutions={substitutions}
              onShowNextShift={() => setPage('nextShift')}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
