import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';

import { RADIUS, SPACE } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useColors } from '@/hooks/use-theme';
import { formatDayKey, parseStartAt } from '@/lib/dates';
import type { DateInputProps } from '@/services';

export function BrowserDateInput({
  mode,
  value,
  onChange,
  label,
  colorScheme,
  testID,
}: DateInputProps): ReactElement {
  const colors = useColors();

  function handleText(text: string): void {
    const date = parseStartAt(mode === 'date' ? text : `${formatDayKey(value)}T${text}`);
    if (text !== '' && isValid(date)) onChange(date);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      data-testid={testID}
      value={mode === 'date' ? formatDayKey(value) : lightFormat(value, 'HH:mm')}
      onChange={(event) => handleText(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: 48,
        paddingInline: SPACE.md,
        borderRadius: RADIUS.md,
        border: `1px solid ${colors.outline}`,
        background: colors.surfaceMuted,
        color: colors.ink,
        colorScheme,
        font: `15px ${FONT_FAMILIES.regular}`,
      }}
    />
  );
}
