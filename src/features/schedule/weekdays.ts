import { setDay } from 'date-fns/setDay';
import { range } from 'es-toolkit/math';
import type { TFunction } from 'i18next';

import { formatDate } from '@/i18n/date-labels';

/** As returned by `Date.getDay`: 0 is Sunday. */
export const WEEKDAYS = range(7);

export function getWeekdayName(t: TFunction, weekday: number): string {
  return formatDate(t, setDay(0, weekday), 'weekday');
}
