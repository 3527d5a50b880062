import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { Row } from '@/components/Row';
import { SheetPage, useCloseSheet } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';
import type { Timing } from '@/lacrosse/formats';
import { MAX_SHIFTS_PER_PERIOD, type RotationOptions } from '@/lacrosse/rotation';
import { formatDuration } from '@/lib/dates';

interface OptionsPageProps {
  timing: Timing;
  options: RotationOptions;
  onChange: (changes: Partial<RotationOptions>) => void;
  /** Undefined if no plan is stored. */
  onRemovePlan?: () => void;
}

export function OptionsPage({
  timing,
  options,
  onChange,
  onRemovePlan,
}: OptionsPageProps): ReactElement {
  const t = useTranslator();
  const closeSheet = useCloseSheet();
  return (
    <SheetPage
      title={t('rotation.options')}
      subtitle={t('rotation.shiftLength', {
        length: formatDuration(timing.periodMs / options.shiftsPerPeriod),
      })}
      footer={<Button label={t('common.done')} onPress={closeSheet} />}
    >
      <ChipGroup
        label={t('rotation.shiftsPerPeriod')}
        options={range(1, MAX_SHIFTS_PER_PERIOD + 1)}
        value={options.shiftsPerPeriod}
        // Pins refer to shift indices, which change meaning with the number of shifts.
        onChange={(shiftsPerPeriod) =>
          shiftsPerPeriod !== options.shiftsPerPeriod && onChange({ shiftsPerPeriod, pins: [] })
        }
        getLabel={String}
        testID="shifts"
      />
      <View>
        <Row
          role="checkbox"
          title={t('rotation.anyRole')}
          subtitle={t('rotation.anyRoleHint')}
          isChecked={options.anyRole}
          onPress={() => onChange({ anyRole: !options.anyRole })}
          testID="any-role"
        />
        {options.pins.length > 0 && (
          <Row title={t('rotation.clearPins')} onPress={() => onChange({ pins: [] })} />
        )}
        {onRemovePlan && (
          <Row
            color="negative"
            title={t('rotation.remove')}
            onPress={onRemovePlan}
            testID="plan-remove"
          />
        )}
      </View>
    </SheetPage>
  );
}
