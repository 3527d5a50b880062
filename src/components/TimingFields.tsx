import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslator } from '@/hooks/use-language';
import { MAX_PERIOD_COUNT, MAX_PERIOD_MINUTES, type Timing } from '@/lacrosse/formats';
import { MINUTE_MS, roundToMinutes } from '@/lib/dates';

import { layout } from './layout-styles';
import { Stepper } from './Stepper';

interface TimingFieldsProps {
  timing: Timing;
  onChange: (timing: Timing) => void;
}

export function TimingFields({ timing, onChange }: TimingFieldsProps): ReactElement {
  const t = useTranslator();
  return (
    <View style={layout.stack}>
      <Stepper
        label={t('timing.periodCount')}
        value={timing.periodCount}
        min={1}
        max={MAX_PERIOD_COUNT}
        onChange={(periodCount) => onChange({ ...timing, periodCount })}
        testID="timing-periodCount"
      />
      {(['periodMs', 'overtimeMs'] as const).map((key) => (
        <Stepper
          key={key}
          label={t(`timing.${key}`)}
          value={roundToMinutes(timing[key])}
          min={1}
          max={MAX_PERIOD_MINUTES}
          onChange={(minutes) => onChange({ ...timing, [key]: minutes * MINUTE_MS })}
          testID={`timing-${key}`}
        />
      ))}
    </View>
  );
}
