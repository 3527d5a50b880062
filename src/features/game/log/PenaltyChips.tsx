import { sortBy } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { useTranslator } from '@/hooks/use-language';
import type { Variant } from '@/lacrosse/formats';
import { applyPenaltyOption, listPenaltyOptions, type Penalty } from '@/lacrosse/game';
import { formatDuration, SECOND_MS } from '@/lib/dates';

import { describePenalty } from './describe-event';

interface PenaltyChipsProps {
  variant: Variant;
  penalty: Penalty;
  onChange: (penalty: Penalty) => void;
}

export function PenaltyChips({ variant, penalty, onChange }: PenaltyChipsProps): ReactElement {
  const t = useTranslator();
  return (
    <>
      {sortBy(listPenaltyOptions(variant), ['durationMs']).map((option, index) => (
        <Chip
          key={index}
          role="radio"
          // A card is known by its colour, a men's penalty by its length.
          label={
            ['green', 'yellow', 'red'].includes(option.type)
              ? t(`penalties.types.${option.type}`)
              : formatDuration(option.durationMs)
          }
          aria-label={describePenalty(t, option)}
          isSelected={option.type === penalty.type && option.durationMs === penalty.durationMs}
          onPress={() => onChange(applyPenaltyOption(penalty, option))}
          testID={`penalty-${option.type}-${option.durationMs / SECOND_MS}`}
        />
      ))}
      <Chip
        role="checkbox"
        label={t('penalties.releasable')}
        isSelected={penalty.releasable}
        onPress={() => onChange({ ...penalty, releasable: !penalty.releasable })}
        testID="penalty-releasable"
      />
    </>
  );
}
