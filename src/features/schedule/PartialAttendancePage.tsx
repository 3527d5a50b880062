import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { SheetPage, useCloseSheet } from '@/components/sheet';
import { useTranslator } from '@/hooks/use-language';
import { formatStamp } from '@/i18n/labels';
import type { Timing } from '@/lacrosse/formats';
import type { Attendance, Stamp } from '@/lacrosse/game';
import { formatPlayer, type Player } from '@/lacrosse/roster';
import { getShiftPosition, getShiftStamp } from '@/lacrosse/rotation';

interface PartialAttendancePageProps {
  player: Player;
  entry: Attendance;
  timing: Timing;
  onChange: (entry: Attendance) => void;
}

export function PartialAttendancePage({
  player,
  entry,
  timing,
  onChange,
}: PartialAttendancePageProps): ReactElement {
  const t = useTranslator();
  const closeSheet = useCloseSheet();
  // An option is a shift index at two shifts per period: the start or the middle of a period.
  const getStamp = (option: number): Stamp => getShiftStamp(timing, 2, option);
  const getOption = (stamp: Stamp | null): number | null =>
    stamp && getShiftPosition(timing, 2, stamp);
  const options = range(1, timing.periodCount * 2);
  const optionsByKey = {
    arrival: options.filter((option) => option < (getOption(entry.departure) ?? Infinity)),
    departure: options.filter((option) => option > (getOption(entry.arrival) ?? 0)),
  };

  return (
    <SheetPage
      title={formatPlayer(player)}
      footer={<Button label={t('common.done')} onPress={closeSheet} testID="attendance-done" />}
    >
      {(['arrival', 'departure'] as const).map((key) => (
        <ChipGroup
          key={key}
          label={t(`attendance.${key}.label`)}
          options={[null, ...optionsByKey[key]]}
          value={getOption(entry[key])}
          onChange={(option) =>
            onChange({ ...entry, absent: false, [key]: option === null ? null : getStamp(option) })
          }
          getLabel={(option) =>
            option === null ? t(`attendance.${key}.none`) : formatStamp(t, timing, getStamp(option))
          }
          testID={key}
        />
      ))}
    </SheetPage>
  );
}
