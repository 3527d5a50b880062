import { clamp, range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipGroup } from '@/components/ChipGroup';
import { FormField } from '@/components/FormField';
import { layout } from '@/components/layout-styles';
import { Stepper } from '@/components/Stepper';
import { useTranslator } from '@/hooks/use-language';
import { getPeriodLabel } from '@/i18n/labels';
import type { Timing } from '@/lacrosse/formats';
import { getPeriodMs, getRemainingMs, type Stamp } from '@/lacrosse/game';
import { MINUTE_MS, SECOND_MS } from '@/lib/dates';

interface DurationFieldsProps {
  durationMs: number;
  maxMs: number;
  onChange: (durationMs: number) => void;
  testID: string;
}

export function DurationFields({
  durationMs,
  maxMs,
  onChange,
  testID,
}: DurationFieldsProps): ReactElement {
  const t = useTranslator();
  const totalSeconds = Math.ceil(durationMs / SECOND_MS);
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  const setSeconds = (value: number): void => onChange(clamp(value * SECOND_MS, 0, maxMs));
  return (
    <View style={layout.stack}>
      <Stepper
        label={t('timing.minutes')}
        value={minutes}
        min={0}
        max={Math.floor(maxMs / MINUTE_MS)}
        onChange={(value) => setSeconds(value * 60 + seconds)}
        testID={`${testID}-minutes`}
      />
      {/* Stepping below 0 or to 60 carries into the minutes. */}
      <Stepper
        label={t('timing.seconds')}
        value={seconds}
        min={minutes > 0 ? -1 : 0}
        max={60}
        onChange={(value) => setSeconds(minutes * 60 + value)}
        testID={`${testID}-seconds`}
      />
    </View>
  );
}

interface StampFieldsProps {
  timing: Timing;
  stamp: Stamp;
  lastPeriod: number;
  onChange: (stamp: Stamp) => void;
}

/** Edits a stamp as the scoreboard shows it: a period and the time remaining. */
export function StampFields({
  timing,
  stamp,
  lastPeriod,
  onChange,
}: StampFieldsProps): ReactElement {
  const t = useTranslator();
  const periodMs = getPeriodMs(timing, stamp.period);
  return (
    <>
      <ChipGroup
        label={t('timing.period')}
        options={range(1, Math.max(lastPeriod, stamp.period) + 1)}
        value={stamp.period}
        onChange={(period) =>
          onChange({ period, clockMs: Math.min(stamp.clockMs, getPeriodMs(timing, period)) })
        }
        getLabel={(period) => getPeriodLabel(t, timing, period)}
        testID="stamp-period"
      />
      <FormField label={t('timing.timeLeft')}>
        <DurationFields
          durationMs={getRemainingMs(timing, stamp)}
          maxMs={periodMs}
          onChange={(remainingMs) =>
            onChange({ period: stamp.period, clockMs: periodMs - remainingMs })
          }
          testID="stamp"
        />
      </FormField>
    </>
  );
}
